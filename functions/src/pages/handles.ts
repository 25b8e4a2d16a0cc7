import {
	type CallableRequest,
	type CallableResponse,
	MAX_HANDLES_PER_ACCOUNT,
	parseHandle,
} from "@wijha/domain";
import type { DocumentSnapshot, Timestamp } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { assertActivePage } from "../lib/activePage";
import type { OwnerRequest } from "../lib/callables";
import { getHandleRef, getPageRef } from "../lib/references";

/** `handles/{handle}`. The handle of a deleted account has no owner and is held until expiresAt. */
export type HandleDocument = { ownerId: string } | { ownerId: null; expiresAt: Timestamp };

export async function checkHandle(
	{ firestore, getCurrentTime }: Dependencies,
	{ uid, data }: OwnerRequest<CallableRequest<"checkHandle">>,
): Promise<CallableResponse<"checkHandle">> {
	const handle = parseHandle(data.handle);
	if (!handle.ok) return handle;
	const handleSnapshot = await getHandleRef(firestore, handle.value).get();
	return isHandleAvailable(handleSnapshot, uid, getCurrentTime())
		? handle
		: { ok: false, error: "taken" };
}

/** Makes data.handle the current handle of the page. Former handles stay with their owner and redirect. */
export async function claimHandle(
	{ firestore, getCurrentTime }: Dependencies,
	{ uid, data }: OwnerRequest<CallableRequest<"claimHandle">>,
): Promise<CallableResponse<"claimHandle">> {
	const handle = parseHandle(data.handle);
	if (!handle.ok) return handle;
	const pageRef = getPageRef(firestore, uid);
	const handleRef = getHandleRef(firestore, handle.value);

	return firestore.runTransaction(async (transaction) => {
		assertActivePage(await transaction.get(pageRef));
		const handleSnapshot = await transaction.get(handleRef);
		if (!isHandleAvailable(handleSnapshot, uid, getCurrentTime()))
			return { ok: false, error: "taken" };

		if (handleSnapshot.get("ownerId") !== uid) {
			// The transaction's lock on the page serializes one owner's claims, so this query needs none.
			const ownedHandles = await firestore
				.collection("handles")
				.where("ownerId", "==", uid)
				.limit(MAX_HANDLES_PER_ACCOUNT)
				.get();
			if (ownedHandles.size === MAX_HANDLES_PER_ACCOUNT)
				return { ok: false, error: "tooManyHandles" };
			transaction.set(handleRef, { ownerId: uid } satisfies HandleDocument);
		}
		transaction.update(pageRef, { handle: handle.value });
		return handle;
	});
}

function isHandleAvailable(handleSnapshot: DocumentSnapshot, uid: string, now: Date): boolean {
	const handle = handleSnapshot.data() as HandleDocument | undefined;
	if (!handle) return true;
	return handle.ownerId === null ? handle.expiresAt.toDate() <= now : handle.ownerId === uid;
}
