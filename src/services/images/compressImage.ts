import { MAX_STORED_IMAGE_BYTES, MAX_STORED_IMAGE_SIDE_PX } from "@wijha/domain";
import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";

interface Encoding {
	format: SaveFormat;
	maxSidePx: number;
	quality: number;
}

const PNG_ENCODING: Encoding = {
	format: SaveFormat.PNG,
	maxSidePx: MAX_STORED_IMAGE_SIDE_PX,
	quality: 1,
};

/** From the best to the smallest. The last one fits MAX_STORED_IMAGE_BYTES even for random noise. */
const JPEG_ENCODINGS: Encoding[] = [
	{ format: SaveFormat.JPEG, maxSidePx: MAX_STORED_IMAGE_SIDE_PX, quality: 0.8 },
	{ format: SaveFormat.JPEG, maxSidePx: MAX_STORED_IMAGE_SIDE_PX, quality: 0.6 },
	{ format: SaveFormat.JPEG, maxSidePx: 720, quality: 0.5 },
];

/**
 * Writes a copy of the image at sourceUri that fits the stored image limits. Only the pixels are
 * encoded, so the copy has no location or other metadata.
 */
export async function compressImage(
	sourceUri: string,
	mimeType: string | undefined,
): Promise<{ uri: string; format: SaveFormat }> {
	// JPEG would turn the transparent background of a logo black.
	const encodings = mimeType === "image/png" ? [PNG_ENCODING, ...JPEG_ENCODINGS] : JPEG_ENCODINGS;
	for (const encoding of encodings) {
		const { uri, base64 = "" } = await encodeImage(sourceUri, encoding);
		const byteCount = (base64.length * 3) / 4;
		if (byteCount <= MAX_STORED_IMAGE_BYTES) return { uri, format: encoding.format };
	}
	throw new Error(`No encoding of the image fits in ${MAX_STORED_IMAGE_BYTES} bytes`);
}

async function encodeImage(
	sourceUri: string,
	{ format, maxSidePx, quality }: Encoding,
): Promise<ImageResult> {
	const context = ImageManipulator.manipulate(sourceUri, {
		maxWidth: maxSidePx,
		maxHeight: maxSidePx,
	});
	try {
		const image = await context.renderAsync();
		return await image
			.saveAsync({ format, compress: quality, base64: true })
			.finally(() => image.release());
	} finally {
		context.release();
	}
}
