import { applyPageEdits } from "@wijha/domain";
import { difference, minBy } from "es-toolkit";
import type { PageSnapshot } from "@/services/firebase/pageRepository";
import { findEditImageFileName } from "./editImages";
import { coalesceEdits } from "./editQueue";
import { getRejectionCount, isRejectionFinal } from "./rejectedEdits";
import type { QueuedEdit, ReplicaState } from "./replicaState";
import { reuseUnchangedContent } from "./reuseUnchangedContent";

// Small enough to upload within the request timeout on a slow connection.
export const MAX_BATCH_LENGTH = 100;

/** Returns the edits of the next batch. An edit that was rejected goes alone, after all others, which isolates the cause. */
export function selectNextBatch({ pendingEdits }: ReplicaState): QueuedEdit[] {
	const sendableEdits = pendingEdits.filter(
		(queuedEdit) =>
			!isRejectionFinal(queuedEdit) && findEditImageFileName(queuedEdit.edit) === undefined,
	);
	const newEdits = sendableEdits.filter(({ rejection }) => rejection === null);
	if (newEdits.length > 0) return newEdits.slice(0, MAX_BATCH_LENGTH);
	const leastRejectedEdit = minBy(sendableEdits, getRejectionCount);
	return leastRejectedEdit ? [leastRejectedEdit] : [];
}

/** Moves the next batch to sentEdits, unless an earlier batch must be resent first. */
export function startBatch(state: ReplicaState, nowMs: number): ReplicaState {
	if (state.sentEdits.length > 0) return state;
	const sentEdits = selectNextBatch(state);
	if (sentEdits.length === 0) return state;
	return {
		...state,
		sentEdits,
		pendingEdits: difference(state.pendingEdits, sentEdits),
		// After a failed storage write, a plain counter would repeat a number and the server would skip the batch.
		sequenceNumber: Math.max(state.sequenceNumber + 1, nowMs),
	};
}

/** Transactions have no latency compensation, so the batch is merged into savedContent as it leaves the queue. */
export function acknowledgeBatch(state: ReplicaState, revision: number): ReplicaState {
	if (state.sentEdits.length === 0) return state;
	const edits = state.sentEdits.map(({ edit }) => edit);
	return {
		...state,
		savedContent: applyPageEdits(state.savedContent, edits),
		revision,
		sentEdits: [],
	};
}

/** Returns sentEdits to the front of the queue, except those that a newer edit replaces. */
export function rejectBatch(state: ReplicaState): ReplicaState {
	const rejectedEdits = state.sentEdits.map(
		(queuedEdit): QueuedEdit => ({
			edit: queuedEdit.edit,
			rejection: { reason: "refused", count: getRejectionCount(queuedEdit) + 1 },
		}),
	);
	return {
		...state,
		sentEdits: [],
		pendingEdits: coalesceEdits([...rejectedEdits, ...state.pendingEdits]),
	};
}

/** Takes `snapshot` unless it predates an acknowledged batch. A snapshot that includes sentEdits acknowledges them. */
export function receiveSnapshot(state: ReplicaState, snapshot: PageSnapshot): ReplicaState {
	if (snapshot.revision < state.revision) return state;
	const appliedSequenceNumber = snapshot.appliedSequenceNumbers[state.deviceId] ?? 0;
	return {
		...state,
		savedContent: reuseUnchangedContent(state.savedContent, snapshot.content),
		hasServerSnapshot: true,
		revision: snapshot.revision,
		publication: snapshot.publication,
		sentEdits: appliedSequenceNumber >= state.sequenceNumber ? [] : state.sentEdits,
	};
}
