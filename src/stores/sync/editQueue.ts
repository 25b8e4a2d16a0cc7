import {
	createPageFieldsEdit,
	type PageEdit,
	type PageFields,
	pickChangedFields,
} from "@wijha/domain";
import { resolveUploadedImage } from "./imageState";
import { PAGE_DOCUMENT_ID } from "./pageController";
import { listQueuedEdits, type QueuedEdit, type ReplicaState } from "./replicaState";

/** Adds `edits` to pendingEdits. Page fields that keep their value are left out, so they overwrite no other device's edit. */
export function enqueueEdits(state: ReplicaState, edits: readonly PageEdit[]): ReplicaState {
	const currentPage = { ...state.savedContent.page, ...mergePageFields(listQueuedEdits(state)) };
	const changedFields = pickChangedFields(currentPage, mergePageFields(edits));
	const fieldEdits = Object.entries(changedFields).map(([field, value]) =>
		createPageFieldsEdit({ [field]: value }),
	);
	const documentEdits = edits.filter(({ type }) => type !== "updatePage");
	const queuedEdits = [...fieldEdits, ...documentEdits].map((edit) => ({
		edit: resolveUploadedImage(edit, state.uploadedImageUrls),
		rejection: null,
	}));
	return { ...state, pendingEdits: coalesceEdits([...state.pendingEdits, ...queuedEdits]) };
}

/** Keeps the last edit of each document or page field, at the index of its first, so a category still precedes its items. */
export function coalesceEdits(queuedEdits: readonly QueuedEdit[]): QueuedEdit[] {
	const editsByPath = new Map<string, QueuedEdit>();
	for (const queuedEdit of queuedEdits) editsByPath.set(getEditPath(queuedEdit.edit), queuedEdit);
	return [...editsByPath.values()];
}

export function getEditDocumentId(edit: PageEdit): string {
	if (edit.type === "updatePage") return PAGE_DOCUMENT_ID;
	return edit.type === "setDocument" ? edit.document.id : edit.id;
}

function getEditPath(edit: PageEdit): string {
	return edit.type === "updatePage"
		? Object.keys(edit.fields).join()
		: `${edit.collection}/${getEditDocumentId(edit)}`;
}

function mergePageFields(edits: readonly PageEdit[]): Partial<PageFields> {
	const fields: Partial<PageFields> = {};
	for (const edit of edits) {
		if (edit.type === "updatePage") Object.assign(fields, edit.fields);
	}
	return fields;
}
