import {
	buildMediaUrl,
	type CallableRequest,
	type CallableResponse,
	getEffectivePlan,
	MAX_DOCUMENT_COUNTS,
	type Plan,
	userSchema,
} from "@wijha/domain";
import type { Dependencies } from "../dependencies";
import { assertActivePage } from "../lib/activePage";
import type { OwnerRequest } from "../lib/callables";
import { getPageRef, getUserRef } from "../lib/references";
import { encodeImageVariants } from "./encodeImageVariants";
import { computeMediaId, getMediaCollection, type MediaDocument } from "./mediaDocuments";

/** Bounds an account's storage. Each is above what the plan publishes, for hidden items and pending removals. */
export const MAX_IMAGE_COUNTS: Record<Plan, number> = {
	free: 100,
	starter: 300,
	pro: MAX_DOCUMENT_COUNTS.menuItems + 100,
};

export async function uploadMedia(
	{ firestore, getCurrentTime, publicBaseUrl }: Dependencies,
	{
		uid,
		data: { kind, base64 },
	}: Pick<OwnerRequest<CallableRequest<"uploadMedia">>, "uid" | "data">,
): Promise<CallableResponse<"uploadMedia">> {
	const variants = await encodeImageVariants(Buffer.from(base64, "base64"), kind);
	if (!variants.ok) return variants;

	const now = getCurrentTime();
	const mediaCollection = getMediaCollection(firestore);
	const mediaRef = mediaCollection.doc(computeMediaId(uid, kind, base64));
	const mediaUrl = buildMediaUrl(publicBaseUrl, mediaRef.id);
	return firestore.runTransaction(async (transaction) => {
		assertActivePage(await transaction.get(getPageRef(firestore, uid)));
		if ((await transaction.get(mediaRef)).exists) return { ok: true, value: mediaUrl };

		const user = userSchema.parse((await transaction.get(getUserRef(firestore, uid))).data());
		const maxImageCount = MAX_IMAGE_COUNTS[getEffectivePlan(user, now)];
		const ownImages = await transaction.get(
			mediaCollection.where("pageId", "==", uid).limit(maxImageCount).count(),
		);
		if (ownImages.data().count >= maxImageCount) return { ok: false, error: "quotaExceeded" };

		transaction.create(mediaRef, {
			pageId: uid,
			kind,
			createdAt: now,
			...variants.value,
		} satisfies MediaDocument);
		return { ok: true, value: mediaUrl };
	});
}
