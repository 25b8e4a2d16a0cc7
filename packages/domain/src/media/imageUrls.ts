const LOCAL_IMAGE_PREFIX = "local:";
const MEDIA_URL_PATTERN = /^https?:\/\/.+\/media\/([a-f\d]{32})$/;

/** An avatarUrl or photoUrl for an image that is only on this device. It is replaced before the edit is synced. */
export function buildLocalImageUrl(fileName: string): string {
	return LOCAL_IMAGE_PREFIX + fileName;
}

export function findLocalImageFileName(imageUrl: string): string | undefined {
	return imageUrl.startsWith(LOCAL_IMAGE_PREFIX)
		? imageUrl.slice(LOCAL_IMAGE_PREFIX.length)
		: undefined;
}

export function buildMediaUrl(publicBaseUrl: string, mediaId: string): string {
	return `${publicBaseUrl}/media/${mediaId}`;
}

/** The URL of the small square version of the image at mediaUrl. */
export function buildThumbnailUrl(mediaUrl: string): string {
	return `${mediaUrl}/thumbnail`;
}

export function findMediaId(imageUrl: string): string | undefined {
	return MEDIA_URL_PATTERN.exec(imageUrl)?.[1];
}
