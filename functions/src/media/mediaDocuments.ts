import { createHash } from "node:crypto";
import { findMediaId, type MediaKind } from "@wijha/domain";
import type { CollectionReference, Firestore } from "firebase-admin/firestore";

const ID_PART_LENGTH = 16;

/** `full` is a JPEG and the square variants are WebP. Only an avatar has the `avatar` variant, which pages inline. */
export interface ImageVariants {
	full: Buffer;
	thumbnail: Buffer;
	avatar: Buffer | null;
}

/** `media/{mediaId}` */
export interface MediaDocument extends ImageVariants {
	pageId: string;
	kind: MediaKind;
	createdAt: Date;
}

export function getMediaCollection(firestore: Firestore): CollectionReference {
	return firestore.collection("media");
}

/**
 * The first half of the id is a hash of pageId, so ownership is checked without a read.
 * The second half is a hash of the upload, so a repeated upload has the same id and a URL is immutable.
 */
export function computeMediaId(pageId: string, kind: MediaKind, base64: string): string {
	return computeIdPart(pageId) + computeIdPart(`${pageId}:${kind}:${base64}`);
}

/** Returns the media id in imageUrl, unless it is not a media URL or belongs to another page. */
export function findOwnMediaId(pageId: string, imageUrl: string | null): string | undefined {
	const mediaId = imageUrl === null ? undefined : findMediaId(imageUrl);
	return mediaId?.startsWith(computeIdPart(pageId)) ? mediaId : undefined;
}

function computeIdPart(value: string): string {
	return createHash("sha256").update(value).digest("hex").slice(0, ID_PART_LENGTH);
}
