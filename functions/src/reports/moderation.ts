import { dateSchema, type PageStatus, parseHandle, type Result } from "@wijha/domain";
import type { Firestore } from "firebase-admin/firestore";
import { getHandleRef, getPageRef } from "../lib/references";
import type { Report } from "./submitReport";

const MAX_LISTED_REPORTS = 200;

type ModerationAction = "suspend" | "restore";

/** Lists the latest reports, newest first. */
export async function listReports(firestore: Firestore): Promise<Omit<Report, "expiresAt">[]> {
	const { docs } = await firestore
		.collection("reports")
		.orderBy("createdAt", "desc")
		.limit(MAX_LISTED_REPORTS)
		.get();
	return docs.map((snapshot) => {
		const { createdAt, handle, pageId, reason, details } = snapshot.data();
		return { createdAt: dateSchema.parse(createdAt), handle, pageId, reason, details };
	});
}

/** Suspends or restores the page that has or had the handle, and returns its new status. */
export async function moderatePage(
	firestore: Firestore,
	action: ModerationAction,
	handleInput: string,
): Promise<Result<PageStatus, "unknownHandle">> {
	const handle = parseHandle(handleInput);
	const pageId = handle.ok && (await getHandleRef(firestore, handle.value).get()).get("ownerId");
	if (!pageId) return { ok: false, error: "unknownHandle" };

	const pageRef = getPageRef(firestore, pageId);
	return firestore.runTransaction(async (transaction) => {
		// Suspension leaves publishedAt unchanged, so it records whether the owner had published the page.
		const ownerStatus = (await transaction.get(pageRef)).get("publishedAt") ? "published" : "draft";
		const status = action === "suspend" ? "suspended" : ownerStatus;
		transaction.update(pageRef, { status });
		return { ok: true, value: status };
	});
}
