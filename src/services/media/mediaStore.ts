import {
	type MediaKind,
	type MediaUploadError,
	type Result,
	uploadMediaRequestSchema,
} from "@wijha/domain";
import type { CallFunction } from "../firebase/callFunction";

export interface MediaStore {
	/** Resolves to the image's URL, or to the reason why the store refuses it. Rejects on a fault. */
	upload(file: { base64: string }, kind: MediaKind): Promise<Result<string, MediaUploadError>>;
	remove(url: string): Promise<void>;
}

// The largest image needs about a minute at 100 kbit/s.
const UPLOAD_TIMEOUT_MS = 60_000;

export function createMediaStore(callFunction: CallFunction): MediaStore {
	return {
		upload: async ({ base64 }, kind) => {
			const request = uploadMediaRequestSchema.safeParse({ kind, base64 });
			if (!request.success) return { ok: false, error: "imageTooLarge" };
			return callFunction("uploadMedia", request.data, { timeoutMs: UPLOAD_TIMEOUT_MS });
		},
		remove: async (url) => {
			await callFunction("removeMedia", { url });
		},
	};
}
