import { type CallableRequest, type CallableResponse, publicationSchema } from "@wijha/domain";
import type { Dependencies } from "../dependencies";
import { assertActivePage } from "../lib/activePage";
import type { OwnerRequest } from "../lib/callables";
import { getPageRef } from "../lib/references";

/** Publishes or unpublishes the page. Only an operator changes the status of a suspended page. */
export function setPageStatus(
	{ firestore, getCurrentTime }: Dependencies,
	{ uid, data: { status } }: OwnerRequest<CallableRequest<"setPageStatus">>,
): Promise<CallableResponse<"setPageStatus">> {
	const pageRef = getPageRef(firestore, uid);
	return firestore.runTransaction(async (transaction) => {
		const pageSnapshot = await transaction.get(pageRef);
		assertActivePage(pageSnapshot);
		const publication = publicationSchema.parse(pageSnapshot.data());
		if (publication.status === "suspended") return { ok: false, error: "suspended" };
		if (publication.handle === null) return { ok: false, error: "handleRequired" };

		transaction.update(pageRef, {
			status,
			publishedAt: status === "published" ? getCurrentTime() : null,
		});
		return { ok: true, value: { ...publication, status } };
	});
}
