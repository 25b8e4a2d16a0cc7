import {
	MAX_STORED_IMAGE_BYTES,
	MAX_STORED_IMAGE_SIDE_PX,
	type MediaKind,
	type MediaUploadError,
	type Result,
} from "@wijha/domain";
import type { Sharp } from "sharp";
import type { ImageVariants } from "./mediaDocuments";

/** A small file can declare enough pixels to exhaust the instance's memory. */
const MAX_INPUT_PIXELS = 4096 * 4096;
/** Three device pixels per CSS pixel of a menu photo, and two of the avatar. */
const THUMBNAIL_SIDE_PX = 264;
const AVATAR_SIDE_PX = 192;
const THUMBNAIL_BUDGET_BYTES = 14_000;
const AVATAR_BUDGET_BYTES = 4500;
const QUALITY_STEPS = [82, 70, 58, 46];
const MIN_QUALITY = 35;
// The signatures of JPEG, PNG and WebP in hexadecimal. No other format, SVG above all, reaches a decoder.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

/** Decodes an upload and encodes each stored size from its pixels, which drops all metadata. */
export async function encodeImageVariants(
	bytes: Buffer,
	kind: MediaKind,
): Promise<Result<ImageVariants, MediaUploadError>> {
	if (bytes.length > MAX_STORED_IMAGE_BYTES) return { ok: false, error: "imageTooLarge" };
	if (!SIGNATURE_PATTERN.test(bytes.toString("hex", 0, 12)))
		return { ok: false, error: "unsupportedImage" };

	const { default: sharp } = await import("sharp");
	const image = sharp(bytes, { autoOrient: true, failOn: "error" }).flatten({
		background: "#ffffff",
	});
	try {
		const { width, height } = await image.metadata();
		if (width * height > MAX_INPUT_PIXELS) return { ok: false, error: "imageTooLarge" };
		const [full, thumbnail, avatar] = await Promise.all([
			encodeFullImage(image),
			encodeSquareImage(image, THUMBNAIL_SIDE_PX, THUMBNAIL_BUDGET_BYTES),
			kind === "avatar" ? encodeSquareImage(image, AVATAR_SIDE_PX, AVATAR_BUDGET_BYTES) : null,
		]);
		return full.length > MAX_STORED_IMAGE_BYTES
			? { ok: false, error: "imageTooLarge" }
			: { ok: true, value: { full, thumbnail, avatar } };
	} catch {
		// sharp rejects corrupt and truncated input with a plain Error that has no code.
		return { ok: false, error: "unsupportedImage" };
	}
}

function encodeFullImage(image: Sharp): Promise<Buffer> {
	const resizedImage = image.clone().resize(MAX_STORED_IMAGE_SIDE_PX, MAX_STORED_IMAGE_SIDE_PX, {
		fit: "inside",
		withoutEnlargement: true,
	});
	return encodeWithinBudget(
		(quality) => resizedImage.jpeg({ quality, progressive: true }).toBuffer(),
		MAX_STORED_IMAGE_BYTES,
	);
}

function encodeSquareImage(image: Sharp, sidePx: number, budgetBytes: number): Promise<Buffer> {
	const resizedImage = image.clone().resize(sidePx, sidePx);
	return encodeWithinBudget(
		(quality) => resizedImage.webp({ quality, effort: 6, smartSubsample: true }).toBuffer(),
		budgetBytes,
	);
}

/** Returns the highest quality that fits budgetBytes, or MIN_QUALITY when none does. */
async function encodeWithinBudget(
	encodeImage: (quality: number) => Promise<Buffer>,
	budgetBytes: number,
): Promise<Buffer> {
	for (const quality of QUALITY_STEPS) {
		const encodedImage = await encodeImage(quality);
		if (encodedImage.length <= budgetBytes) return encodedImage;
	}
	return encodeImage(MIN_QUALITY);
}
