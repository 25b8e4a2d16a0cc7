import type { PageContent } from "@wijha/domain";
import { findEditImageFileName, replaceEditImageUrl } from "./editImages";
import { getEditDocumentId } from "./editQueue";
import { PAGE_DOCUMENT_ID, type RejectionReason } from "./pageController";
import type { QueuedEdit, ReplicaState } from "./replicaState";

/** At this count an edit is no longer resent automatically, and its row offers Retry and Discard. */
const MAX_REJECTION_COUNT = 3;

export function getRejectionCount({ rejection }: QueuedEdit): number {
	return rejection?.count ?? 0;
}

export function isRejectionFinal(queuedEdit: QueuedEdit): boolean {
	return getRejectionCount(queuedEdit) >= MAX_REJECTION_COUNT;
}

/** Returns the reason of each final rejection, by document id. */
export function collectRejectionReasons(state: ReplicaState): Map<string, RejectionReason> {
	const reasons = new Map<string, RejectionReason>();
	for (const { edit, rejection } of state.pendingEdits.filter(isRejectionFinal)) {
		if (rejection) reasons.set(getEditDocumentId(edit), rejection.reason);
	}
	return reasons;
}

/** The same image would be refused again, so the first rejection is final. */
export function rejectImage(
	state: ReplicaState,
	fileName: string,
	reason: RejectionReason,
): ReplicaState {
	const pendingEdits = state.pendingEdits.map((queuedEdit) =>
		findEditImageFileName(queuedEdit.edit) === fileName
			? { edit: queuedEdit.edit, rejection: { reason, count: MAX_REJECTION_COUNT } }
			: queuedEdit,
	);
	return { ...state, pendingEdits };
}

/** Gives the rejected edits of documentId one more attempt. */
export function retryRejectedEdits(state: ReplicaState, documentId: string): ReplicaState {
	const pendingEdits = state.pendingEdits.map((queuedEdit) =>
		isRejectedEditOf(queuedEdit, documentId) ? allowOneAttempt(queuedEdit) : queuedEdit,
	);
	return { ...state, pendingEdits };
}

/** Gives every edit that the rules denied one more attempt. */
export function retryRefusedEdits(state: ReplicaState): ReplicaState {
	const pendingEdits = state.pendingEdits.map((queuedEdit) =>
		isRejectionFinal(queuedEdit) && queuedEdit.rejection?.reason === "refused"
			? allowOneAttempt(queuedEdit)
			: queuedEdit,
	);
	return { ...state, pendingEdits };
}

/** Drops the rejected edits of documentId. An edit whose image was rejected stays, with the server's image. */
export function discardRejectedEdits(state: ReplicaState, documentId: string): ReplicaState {
	const savedImageUrl = getDocumentImageUrl(state.savedContent, documentId);
	const pendingEdits = state.pendingEdits.flatMap((queuedEdit) => {
		if (!isRejectedEditOf(queuedEdit, documentId)) return [queuedEdit];
		if (queuedEdit.rejection?.reason === "refused") return [];
		return [{ edit: replaceEditImageUrl(queuedEdit.edit, savedImageUrl), rejection: null }];
	});
	return { ...state, pendingEdits };
}

function isRejectedEditOf(queuedEdit: QueuedEdit, documentId: string): boolean {
	return isRejectionFinal(queuedEdit) && getEditDocumentId(queuedEdit.edit) === documentId;
}

function allowOneAttempt({ edit, rejection }: QueuedEdit): QueuedEdit {
	return { edit, rejection: rejection && { ...rejection, count: MAX_REJECTION_COUNT - 1 } };
}

function getDocumentImageUrl(content: PageContent, documentId: string): string | null {
	if (documentId === PAGE_DOCUMENT_ID) return content.page.avatarUrl;
	return content.menuItems.find(({ id }) => id === documentId)?.photoUrl ?? null;
}
