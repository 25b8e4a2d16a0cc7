import type { Result } from "@wijha/domain";
import {
	MAX_REPORT_DETAILS_LENGTH,
	type ReportError,
	type ReportReason,
} from "@wijha/page-renderer";
import { HttpsError } from "firebase-functions/https";
import type { Dependencies } from "../dependencies";
import { consumeRateLimit, type RateLimit } from "../lib/rateLimit";
import type { PublishedPage } from "../public-site/publishedPages";

const HOUR_MS = 60 * 60 * 1000;
const REPORT_RATE_LIMIT: RateLimit = { name: "report", maxCount: 5, windowMs: HOUR_MS };
const REPORT_RETENTION_MS = 180 * 24 * HOUR_MS;

/** `reports/{id}`. It holds nothing about the reporter. */
export interface Report {
	pageId: string;
	/** The page's handle when it was reported. */
	handle: string;
	reason: ReportReason;
	details: string;
	createdAt: Date;
	expiresAt: Date;
}

interface ReportSubmission {
	reason: ReportReason | undefined;
	details: string;
	clientAddress: string;
}

export async function submitReport(
	dependencies: Dependencies,
	page: Pick<PublishedPage, "id" | "handle">,
	{ reason, details, clientAddress }: ReportSubmission,
): Promise<Result<null, ReportError>> {
	if (!reason) return { ok: false, error: "reasonRequired" };
	if (details.length > MAX_REPORT_DETAILS_LENGTH) return { ok: false, error: "detailsTooLong" };
	try {
		await consumeRateLimit(dependencies, REPORT_RATE_LIMIT, clientAddress);
	} catch (error) {
		if (error instanceof HttpsError && error.code === "resource-exhausted")
			return { ok: false, error: "rateLimited" };
		throw error;
	}

	const createdAt = dependencies.getCurrentTime();
	const expiresAt = new Date(createdAt.getTime() + REPORT_RETENTION_MS);
	const report: Report = {
		pageId: page.id,
		handle: page.handle,
		reason,
		details,
		createdAt,
		expiresAt,
	};
	await dependencies.firestore.collection("reports").add(report);
	return { ok: true, value: null };
}
