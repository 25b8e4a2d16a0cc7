import { noop, withTimeout } from "es-toolkit";
import { REQUEST_TIMEOUT_MS } from "@/services/requestErrors";
import type { SyncStatus } from "./pageController";
import type { Replica } from "./replica";
import { hasQueuedEdits } from "./replicaState";
import { createRetryingTask } from "./retryingTask";
import { sendEdits } from "./sendEdits";
import type { SyncContext } from "./syncContext";
import type { SyncDependencies } from "./syncDependencies";
import { collectPendingUploads, removeUnusedImages, uploadImages } from "./transferImages";

export const DEBOUNCE_DELAY_MS = 700;

/** Decides when the queued edits and their images are sent. */
interface SyncEngine {
	/** Syncs once DEBOUNCE_DELAY_MS have passed without another call. */
	scheduleSync(): void;
	startSync(): void;
	/** Syncs now. Resolves to whether the queue is empty, after at most REQUEST_TIMEOUT_MS. */
	flushEdits(): Promise<boolean>;
	getSyncStatus(): SyncStatus;
	stopSync(): void;
}

export function createSyncEngine(
	dependencies: SyncDependencies,
	uid: string,
	replica: Replica,
	onChange: () => void,
): SyncEngine {
	const { isOnline, crashReporter } = dependencies;
	const context: SyncContext = { ...dependencies, uid, replica, canSend };
	let debounceTimer: ReturnType<typeof setTimeout> | undefined;
	let isStopped = false;

	const editTask = createRetryingTask({
		runAttempt: async () => {
			await sendEdits(context);
			if (replica.getState().unusedImageUrls.length > 0) imageTask.requestRun();
		},
		canRun: canSend,
		onAttemptEnd: onChange,
		crashReporter,
	});
	// Images have their own task, so a slow upload delays no text. Uploads and removals share it:
	// equal images have one URL, so a concurrent removal could delete what was just uploaded.
	const imageTask = createRetryingTask({
		runAttempt: async () => {
			await uploadImages(context, editTask.requestRun);
			await removeUnusedImages(context);
		},
		canRun: canSend,
		onAttemptEnd: onChange,
		crashReporter,
	});

	function canSend(): boolean {
		return (
			!isStopped &&
			debounceTimer === undefined &&
			isOnline() &&
			replica.getState().hasServerSnapshot
		);
	}

	function cancelDebounce(): void {
		clearTimeout(debounceTimer);
		debounceTimer = undefined;
	}

	function scheduleSync(): void {
		cancelDebounce();
		debounceTimer = setTimeout(startSync, DEBOUNCE_DELAY_MS);
	}

	/** Resolves when every queued edit has had an attempt. */
	async function startSync(): Promise<void> {
		cancelDebounce();
		const imageRun = imageTask.requestRun();
		await editTask.requestRun();
		if (editTask.hasFailed() || !hasQueuedEdits(replica.getState())) return;
		await imageRun;
		await editTask.requestRun();
	}

	async function flushEdits(): Promise<boolean> {
		// After the timeout the sync continues, and the result reports the remaining edits.
		await withTimeout(startSync, REQUEST_TIMEOUT_MS).catch(noop);
		return !hasQueuedEdits(replica.getState());
	}

	function getSyncStatus(): SyncStatus {
		const state = replica.getState();
		if (!hasQueuedEdits(state)) return "saved";
		if (replica.hasSaveFailed()) return "storageFailed";
		const hasFailed =
			editTask.hasFailed() ||
			(imageTask.hasFailed() && collectPendingUploads(state).size > 0) ||
			state.pendingEdits.some(({ rejection }) => rejection !== null);
		return hasFailed || !isOnline() ? "offline" : "saving";
	}

	function stopSync(): void {
		isStopped = true;
		cancelDebounce();
		editTask.stop();
		imageTask.stop();
	}

	return { scheduleSync, startSync, flushEdits, getSyncStatus, stopSync };
}
