import type { Result } from "@wijha/domain";
import {
	MAX_REPORT_DETAILS_LENGTH,
	type ReportError,
	type ReportReason,
} from "@wijha/page-renderer";
import { addDays } from "date-fns/addDays";
import { millisecondsInHour } from "date-fns/constants";
import type { Dependencies } from "../dependencies";
import { type RateLimit, tryConsumeRateLimit } from "../lib/rateLimit";
import type { PublishedPage } from "../public-site/publishedPages";

const REPORT_RATE_LIMIT: RateLimit = { name: "report", maxCount: 5, windowMs: millisecondsInHour };
const REPORT_RETENTION_DAYS = 180;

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
	if (!(await tryConsumeRateLimit(dependencies, REPORT_RATE_LIMIT, clientAddress)))
		return { ok: false, error: "rateLimited" };

	const createdAt = dependencies.getCurrentTime();
	const expiresAt = addDays(createdAt, REPORT_RETENTION_DAYS);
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
