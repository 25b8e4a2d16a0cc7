import type { CallableRequest } from "@wijha/domain";
import type { Dependencies } from "../dependencies";
import type { OwnerRequest } from "../lib/callables";
import { getPageRef } from "../lib/references";
import { findOwnMediaId, getMediaCollection } from "./mediaDocuments";

/** Deletes the caller's image at `url`, unless the page still uses it: equal uploads share one document. */
export async function removeMedia(
	{ firestore }: Dependencies,
	{ uid, data: { url } }: OwnerRequest<CallableRequest<"removeMedia">>,
): Promise<null> {
	const mediaId = findOwnMediaId(uid, url);
	if (!mediaId) return null;

	const pageRef = getPageRef(firestore, uid);
	await firestore.runTransaction(async (transaction) => {
		// Every edit writes the page, so the transaction's lock on it also blocks changes to menu items.
		const pageSnapshot = await transaction.get(pageRef);
		const itemsWithImage = await pageRef
			.collection("menuItems")
			.where("photoUrl", "==", url)
			.limit(1)
			.get();
		if (pageSnapshot.get("avatarUrl") !== url && itemsWithImage.empty) {
			transaction.delete(getMediaCollection(firestore).doc(mediaId));
		}
	});
	return null;
}
