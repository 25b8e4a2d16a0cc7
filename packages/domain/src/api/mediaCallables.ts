import * as z from "zod";
import { MAX_STORED_IMAGE_BYTES, MEDIA_KINDS } from "../media";
import { imageUrlSchema } from "../page";
import type { Result } from "../result";
import { createTextSchema } from "../text";
import type { CallableDefinition } from "./callableDefinition";

const MAX_BASE64_LENGTH = Math.ceil(MAX_STORED_IMAGE_BYTES / 3) * 4;

export const uploadMediaRequestSchema = z.strictObject({
	kind: z.enum(MEDIA_KINDS),
	base64: createTextSchema(MAX_BASE64_LENGTH),
});
export const removeMediaRequestSchema = z.strictObject({ url: imageUrlSchema });

export type MediaUploadError = "unsupportedImage" | "imageTooLarge" | "quotaExceeded";

export interface MediaCallables {
	/** Returns the image's URL. Repeating an upload returns the same URL and stores nothing more. */
	uploadMedia: CallableDefinition<
		typeof uploadMediaRequestSchema,
		Result<string, MediaUploadError>
	>;
	/** Removes the caller's image, unless it no longer exists or the page still uses it. */
	removeMedia: CallableDefinition<typeof removeMediaRequestSchema, null>;
}
