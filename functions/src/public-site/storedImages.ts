import type { ImageVariant } from "@wijha/page-renderer";
import { withTimeout } from "es-toolkit";
import type { DocumentData, DocumentReference, Firestore } from "firebase-admin/firestore";
import { getPageRef } from "../lib/references";
import { findOwnMediaId, getMediaCollection } from "../media/mediaDocuments";
import { type PublishedPage, READ_TIMEOUT_MS } from "./publishedPages";

/** Returns undefined for an unknown image and for one of a suspended page. The app's editor loads a draft's images by URL. */
export async function readPublicImage(
	firestore: Firestore,
	mediaId: string,
	variant: ImageVariant,
): Promise<Buffer | undefined> {
	const image = await readFields(getMediaCollection(firestore).doc(mediaId), ["pageId", variant]);
	if (!image) return undefined;
	const page = await readFields(getPageRef(firestore, image.pageId), ["status"]);
	return page?.status === "suspended" ? undefined : image[variant];
}

/** Returns undefined when the page has no avatar or its avatarUrl is not one of its own images. */
export async function readAvatar(
	firestore: Firestore,
	{ id, content }: PublishedPage,
	variant: ImageVariant,
): Promise<Buffer | undefined> {
	const mediaId = findOwnMediaId(id, content.page.avatarUrl);
	if (!mediaId) return undefined;
	const image = await readFields(getMediaCollection(firestore).doc(mediaId), [variant]);
	return image?.[variant] ?? undefined;
}

async function readFields(
	documentRef: DocumentReference,
	fieldMask: string[],
): Promise<DocumentData | undefined> {
	const [snapshot] = await withTimeout(
		() => documentRef.firestore.getAll(documentRef, { fieldMask }),
		READ_TIMEOUT_MS,
	);
	return snapshot?.data();
}
