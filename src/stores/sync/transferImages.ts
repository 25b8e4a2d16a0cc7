import { findLocalImageFileName, type MediaKind } from "@wijha/domain";
import { getRequestErrorReason } from "@/services/requestErrors";
import { findEditImageFileName } from "./editImages";
import { recordImageRemoval, recordUpload } from "./imageState";
import { isRejectionFinal, rejectImage } from "./rejectedEdits";
import type { ReplicaState } from "./replicaState";
import type { SyncContext } from "./syncContext";

/** Returns the kind of each local image that an edit waits for, by file name. */
export function collectPendingUploads({ pendingEdits }: ReplicaState): Map<string, MediaKind> {
	const kindsByFileName = new Map<string, MediaKind>();
	for (const queuedEdit of pendingEdits) {
		const fileName = findEditImageFileName(queuedEdit.edit);
		if (fileName === undefined || isRejectionFinal(queuedEdit)) continue;
		kindsByFileName.set(fileName, queuedEdit.edit.type === "updatePage" ? "avatar" : "menuPhoto");
	}
	return kindsByFileName;
}

/** Attempts each pending upload until one times out, then rejects with the first fault, if any. */
export async function uploadImages(context: SyncContext, onUpload: () => void): Promise<void> {
	const errors: unknown[] = [];
	for (const [fileName, kind] of collectPendingUploads(context.replica.getState())) {
		if (!context.canSend()) break;
		try {
			await uploadImage(context, fileName, kind);
			onUpload();
		} catch (error) {
			errors.push(error);
			// Each further upload would take as long to time out, with syncStatus still "saving".
			if (getRequestErrorReason(error) === "timeout") break;
		}
	}
	if (errors.length > 0) throw errors[0];
}

/** Removes the unused images from the server. The replica deletes the local ones. */
export async function removeUnusedImages({
	mediaStore,
	replica,
	canSend,
}: SyncContext): Promise<void> {
	await replica.saveState();
	while (canSend()) {
		const { unusedImageUrls } = replica.getState();
		const imageUrl = unusedImageUrls.find((url) => findLocalImageFileName(url) === undefined);
		if (imageUrl === undefined) return;
		await mediaStore.remove(imageUrl);
		replica.updateState((state) => recordImageRemoval(state, [imageUrl]));
	}
}

async function uploadImage(
	{ mediaStore, localImages, readFileBase64, replica }: SyncContext,
	fileName: string,
	kind: MediaKind,
): Promise<void> {
	let base64: string;
	try {
		base64 = await readFileBase64(localImages.getImageUri(fileName));
	} catch {
		replica.updateState((state) => rejectImage(state, fileName, "imageMissing"));
		return;
	}
	const upload = await mediaStore.upload({ base64 }, kind);
	replica.updateState((state) =>
		upload.ok
			? recordUpload(state, fileName, upload.value)
			: rejectImage(state, fileName, upload.error),
	);
}
