import { buildThumbnailUrl, findLocalImageFileName, type PageContent } from "@wijha/domain";
import { compact } from "es-toolkit";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { LocalImageStore } from "@/services/device/deviceServices";

// Together these keep the HTML string, which is copied to the web view, to a few megabytes.
const MAX_INLINE_IMAGE_COUNT = 60;
const MAX_INLINE_IMAGE_SIDE_PX = 540;

/** Whether the web view can request imageUrl itself. Any other image has to be inlined. */
export function isImageFetchable(imageUrl: string, isOnline: boolean): boolean {
	return isOnline && findLocalImageFileName(imageUrl) === undefined;
}

export function listImagesToInline({ page, menuItems }: PageContent, isOnline: boolean): string[] {
	const photoUrls = menuItems.filter(({ hidden }) => !hidden).map(({ photoUrl }) => photoUrl);
	return compact([page.avatarUrl, ...photoUrls])
		.filter((imageUrl) => !isImageFetchable(imageUrl, isOnline))
		.slice(0, MAX_INLINE_IMAGE_COUNT);
}

/** Maps imageUrls to data URLs. An uploaded image comes from expo-image's disk cache, and is left out when it is not there. */
export async function loadInlineImages(
	imageUrls: readonly string[],
	localImages: LocalImageStore,
): Promise<Map<string, string>> {
	const results = await Promise.allSettled(
		imageUrls.map(async (imageUrl): Promise<[string, string]> => {
			const fileName = findLocalImageFileName(imageUrl);
			return [
				imageUrl,
				await encodeDataUrl(
					fileName ? localImages.getImageUri(fileName) : buildThumbnailUrl(imageUrl),
				),
			];
		}),
	);
	return new Map(
		results.filter((result) => result.status === "fulfilled").map(({ value }) => value),
	);
}

async function encodeDataUrl(uri: string): Promise<string> {
	const source = await Image.loadAsync(
		{ uri },
		{ maxWidth: MAX_INLINE_IMAGE_SIDE_PX, maxHeight: MAX_INLINE_IMAGE_SIDE_PX },
	);
	const image = await ImageManipulator.manipulate(source).renderAsync();
	const { base64 } = await image.saveAsync({
		format: SaveFormat.WEBP,
		compress: 0.75,
		base64: true,
	});
	return `data:image/webp;base64,${base64}`;
}
