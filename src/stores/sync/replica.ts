import { applyPageEdits, findLocalImageFileName, type PageContent } from "@wijha/domain";
import type { LocalImageStore } from "@/services/device/deviceServices";
import { listUsedImageUrls, recordImageRemoval, trackUnusedImages } from "./imageState";
import { createReplicaState, listQueuedEdits, type ReplicaState } from "./replicaState";
import { createReplicaStorage } from "./replicaStorage";
import { createRetryingTask } from "./retryingTask";
import { reuseUnchangedContent } from "./reuseUnchangedContent";
import type { SyncDependencies } from "./syncDependencies";

/** Holds a ReplicaState in memory and writes every change to the device. */
export interface Replica {
	getState(): ReplicaState;
	/** Returns savedContent with the queued edits applied. */
	getContent(): PageContent;
	updateState(getNextState: (state: ReplicaState) => ReplicaState): void;
	/** Resolves when the current state is on the device, or its write has failed. */
	saveState(): Promise<void>;
	hasSaveFailed(): boolean;
	/** Saves the state and ignores later updates. */
	close(): Promise<void>;
}

/** Loads the replica of ownerId, or starts an empty one. Rejects when the device's storage cannot be read. */
export async function openReplica(
	dependencies: SyncDependencies,
	ownerId: string,
	onChange: () => void,
): Promise<Replica> {
	const { createId, getPageLocale, localImages, crashReporter } = dependencies;
	const replicaStorage = createReplicaStorage(dependencies, ownerId);
	let state =
		(await replicaStorage.readRecord()) ?? createReplicaState(createId(), getPageLocale());
	let storedState = state;
	let content = computeContent(state);
	let isClosed = false;
	const saveTask = createRetryingTask({
		runAttempt: writeState,
		onAttemptEnd: onChange,
		crashReporter,
	});

	function updateState(getNextState: (state: ReplicaState) => ReplicaState): void {
		const nextState = getNextState(state);
		if (isClosed || nextState === state) return;
		state = trackUnusedImages(state, nextState);
		content = reuseUnchangedContent(content, computeContent(state));
		saveTask.requestRun();
		onChange();
	}

	async function writeState(): Promise<void> {
		while (storedState !== state) {
			const writtenState = state;
			await replicaStorage.writeRecord(writtenState);
			storedState = writtenState;
		}
		// A file is deleted only once the stored state no longer refers to it.
		const deletedUrls = deleteLocalImages(localImages, state.unusedImageUrls);
		updateState((currentState) => recordImageRemoval(currentState, deletedUrls));
	}

	return {
		getState: () => state,
		getContent: () => content,
		updateState,
		saveState: saveTask.requestRun,
		hasSaveFailed: saveTask.hasFailed,
		close: async () => {
			isClosed = true;
			await saveTask.requestRun();
			saveTask.stop();
		},
	};
}

/** Removes the stored replica of ownerId and its local images. The replica must not be open. */
export async function eraseReplica(dependencies: SyncDependencies, ownerId: string): Promise<void> {
	const replicaStorage = createReplicaStorage(dependencies, ownerId);
	const state = await replicaStorage.readRecord();
	await replicaStorage.removeRecord();
	if (!state) return;
	const imageUrls = [...listUsedImageUrls(state), ...state.unusedImageUrls];
	deleteLocalImages(dependencies.localImages, imageUrls);
}

function computeContent(state: ReplicaState): PageContent {
	return applyPageEdits(state.savedContent, listQueuedEdits(state));
}

/** Deletes the local images among imageUrls and returns their URLs. */
function deleteLocalImages(localImages: LocalImageStore, imageUrls: readonly string[]): string[] {
	const deletedUrls: string[] = [];
	for (const imageUrl of imageUrls) {
		const fileName = findLocalImageFileName(imageUrl);
		if (fileName === undefined) continue;
		localImages.deleteImage(fileName);
		deletedUrls.push(imageUrl);
	}
	return deletedUrls;
}
