import type { MediaStore } from "@/services/media/mediaStore";

interface MemoryMediaStore extends MediaStore {
	/** The base64 content of each stored file, by URL. */
	files: Map<string, string>;
}

export function createMemoryMediaStore(): MemoryMediaStore {
	const files = new Map<string, string>();
	let uploadCount = 0;
	return {
		files,
		upload: async ({ base64 }, kind) => {
			uploadCount += 1;
			// As with uploadMedia, repeating an upload returns the same URL.
			const existingUrl = [...files.keys()].find((url) => files.get(url) === base64);
			const url = existingUrl ?? `memory://${kind}/${uploadCount}`;
			files.set(url, base64);
			return { ok: true, value: url };
		},
		remove: async (url) => {
			files.delete(url);
		},
	};
}
