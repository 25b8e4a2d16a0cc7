import { buildLocalImageUrl, type PageEdit } from "@wijha/domain";
import { compact, difference } from "es-toolkit";
import { findEditImageFileName, findEditImageUrl, replaceEditImageUrl } from "./editImages";
import { listQueuedEdits, type ReplicaState } from "./replicaState";

/** Replaces the local image fileName with imageUrl in pendingEdits, which makes those edits sendable. */
export function recordUpload(
	state: ReplicaState,
	fileName: string,
	imageUrl: string,
): ReplicaState {
	const pendingEdits = state.pendingEdits.map((queuedEdit) =>
		findEditImageFileName(queuedEdit.edit) === fileName
			? { edit: replaceEditImageUrl(queuedEdit.edit, imageUrl), rejection: null }
			: queuedEdit,
	);
	return {
		...state,
		pendingEdits,
		uploadedImageUrls: { ...state.uploadedImageUrls, [buildLocalImageUrl(fileName)]: imageUrl },
		// The image can be replaced during its upload. Otherwise trackUnusedImages drops this entry.
		unusedImageUrls: [...state.unusedImageUrls, imageUrl],
	};
}

export function resolveUploadedImage(
	edit: PageEdit,
	uploadedImageUrls: ReplicaState["uploadedImageUrls"],
): PageEdit {
	const imageUrl = findEditImageUrl(edit);
	const uploadedUrl = imageUrl && uploadedImageUrls[imageUrl];
	return uploadedUrl ? replaceEditImageUrl(edit, uploadedUrl) : edit;
}

/** Returns the images of savedContent and of every queued edit. */
export function listUsedImageUrls(state: ReplicaState): string[] {
	const { page, menuItems } = state.savedContent;
	return compact([
		page.avatarUrl,
		...menuItems.map(({ photoUrl }) => photoUrl),
		...listQueuedEdits(state).map(findEditImageUrl),
	]);
}

/** Adds the images that only previousState uses to unusedImageUrls, and drops those that are in use again. */
export function trackUnusedImages(previousState: ReplicaState, state: ReplicaState): ReplicaState {
	const candidateUrls = [...state.unusedImageUrls, ...listUsedImageUrls(previousState)];
	const unusedImageUrls = new Set(difference(candidateUrls, listUsedImageUrls(state)));
	return { ...state, unusedImageUrls: [...unusedImageUrls] };
}

export function recordImageRemoval(
	state: ReplicaState,
	imageUrls: readonly string[],
): ReplicaState {
	if (imageUrls.length === 0) return state;
	return { ...state, unusedImageUrls: difference(state.unusedImageUrls, imageUrls) };
}
