import type { ImageVariant } from "@wijha/page-renderer";
import { withTimeout } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { findOwnMediaId, getMediaCollection } from "../media/mediaDocuments";
import { type PublishedPage, READ_TIMEOUT_MS } from "./publishedPages";

export async function readImageVariant(
	firestore: Firestore,
	mediaId: string,
	variant: ImageVariant,
): Promise<Buffer | undefined> {
	const [snapshot] = await withTimeout(
		() => firestore.getAll(getMediaCollection(firestore).doc(mediaId), { fieldMask: [variant] }),
		READ_TIMEOUT_MS,
	);
	return snapshot?.get(variant) ?? undefined;
}

/** Returns undefined when the page has no avatar or its avatarUrl is not one of its own images. */
export async function readAvatar(
	firestore: Firestore,
	{ id, content }: PublishedPage,
	variant: ImageVariant,
): Promise<Buffer | undefined> {
	const mediaId = findOwnMediaId(id, content.page.avatarUrl);
	return mediaId ? readImageVariant(firestore, mediaId, variant) : undefined;
}
