import { getFirebaseErrorCode } from "@/services/requestErrors";
import { acknowledgeBatch, rejectBatch, selectNextBatch, startBatch } from "./editBatches";
import { getRejectionCount } from "./rejectedEdits";
import type { SyncContext } from "./syncContext";

/** The Firestore error codes that prove that a batch was not applied, because of its content. */
const REJECTION_CODES = new Set(["permission-denied", "invalid-argument"]);

/** Sends the queue one batch at a time. Rejects when the next attempt should wait for the backoff delay. */
export async function sendEdits(context: SyncContext): Promise<void> {
	const { replica, canSend } = context;
	while (canSend()) {
		replica.updateState((state) => startBatch(state, Date.now()));
		if (replica.getState().sentEdits.length === 0) return;
		await sendBatch(context);
	}
}

async function sendBatch({ pageRepository, uid, replica }: SyncContext): Promise<void> {
	const { deviceId, sequenceNumber, sentEdits } = replica.getState();
	const edits = sentEdits.map(({ edit }) => edit);
	// After a restart, the batch is recognised as a repeat only if it was stored with its sequenceNumber.
	await replica.saveState();
	try {
		const revision = await pageRepository.commitBatch(uid, { deviceId, sequenceNumber, edits });
		replica.updateState((state) => acknowledgeBatch(state, revision));
	} catch (error) {
		if (!REJECTION_CODES.has(getFirebaseErrorCode(error))) throw error;
		replica.updateState(rejectBatch);
		// An edit with one rejection may only have shared its batch with the cause, so it does not wait.
		const nextBatch = selectNextBatch(replica.getState());
		if (nextBatch.some((queuedEdit) => getRejectionCount(queuedEdit) > 1)) throw error;
	}
}
