import { randomUUID } from "node:crypto";
import { buildLocalImageUrl } from "@wijha/domain";
import type { DeviceServices } from "@/services/device/deviceServices";

interface MemoryImageFiles extends Pick<DeviceServices, "localImages" | "readFileBase64"> {
	/** The base64 content of each local image. A file's name is also its URI. */
	files: Map<string, string>;
	/** Stores a picked image and returns its local URL. */
	pickImage(base64: string): string;
}

export function createMemoryImageFiles(): MemoryImageFiles {
	const files = new Map<string, string>();

	async function readFileBase64(uri: string): Promise<string> {
		const base64 = files.get(uri);
		if (base64 === undefined) throw new Error(`File ${uri} does not exist`);
		return base64;
	}

	return {
		files,
		readFileBase64,
		localImages: {
			saveImage: async (sourceUri, fileName) => {
				files.set(fileName, await readFileBase64(sourceUri));
			},
			getImageUri: (fileName) => fileName,
			deleteImage: (fileName) => files.delete(fileName),
		},
		pickImage: (base64) => {
			const fileName = `${randomUUID()}.jpg`;
			files.set(fileName, base64);
			return buildLocalImageUrl(fileName);
		},
	};
}
