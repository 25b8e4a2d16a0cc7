import {
	buildLocalImageUrl,
	MAX_PICKED_IMAGE_BYTES,
	type MediaKind,
	type Result,
} from "@wijha/domain";
import { attemptAsync } from "es-toolkit";
import {
	getMediaLibraryPermissionsAsync,
	type ImagePickerOptions,
	launchImageLibraryAsync,
	PermissionStatus,
} from "expo-image-picker";
import { createId } from "@/lib/createId";
import type { LocalImageStore } from "../device/deviceServices";
import { compressImage } from "./compressImage";

type ImagePickError = "permissionDenied" | "tooLarge" | "unreadable" | "storageFull";

const PICKER_OPTIONS: Record<MediaKind, ImagePickerOptions> = {
	// The system's crop step encodes the image again, and at full quality the result can exceed the original's size.
	avatar: { mediaTypes: "images", allowsEditing: true, aspect: [1, 1], quality: 0.85 },
	menuPhoto: { mediaTypes: "images" },
};

/** Opens the system picker and saves a compressed copy of the chosen image. The value is its local image URL, or null when the user cancels. */
export async function pickImage(
	kind: MediaKind,
	localImages: LocalImageStore,
): Promise<Result<string | null, ImagePickError>> {
	// The system picker normally needs no permission, so none is requested and it is read only after a failure.
	const [, selection] = await attemptAsync(() => launchImageLibraryAsync(PICKER_OPTIONS[kind]));
	if (!selection) {
		const { status } = await getMediaLibraryPermissionsAsync();
		return {
			ok: false,
			error: status === PermissionStatus.DENIED ? "permissionDenied" : "unreadable",
		};
	}

	const asset = selection.assets?.[0];
	if (!asset) return { ok: true, value: null };
	if ((asset.fileSize ?? 0) > MAX_PICKED_IMAGE_BYTES) return { ok: false, error: "tooLarge" };

	const [, image] = await attemptAsync(() => compressImage(asset.uri, asset.mimeType));
	if (!image) return { ok: false, error: "unreadable" };

	const fileName = `${createId()}.${image.format}`;
	const [saveError] = await attemptAsync(() => localImages.saveImage(image.uri, fileName));
	return saveError
		? { ok: false, error: "storageFull" }
		: { ok: true, value: buildLocalImageUrl(fileName) };
}
