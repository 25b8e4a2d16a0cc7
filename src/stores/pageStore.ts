import {
	applyPageEdits,
	createEmptyPageContent,
	type PageEdit,
	type Publication,
	pageEditSchema,
} from "@wijha/domain";
import { create } from "zustand";
import type { PageController, PageState } from "./sync/pageController";

export { PAGE_DOCUMENT_ID, type SyncStatus } from "./sync/pageController";

export const usePageStore = create<PageState>(() => ({
	loadStatus: "loading",
	content: createEmptyPageContent({ defaultLang: "en", countryCode: "SA", timeZone: "UTC" }),
	publication: { handle: null, status: "draft" },
	syncStatus: "saved",
	hasPendingEdits: false,
	rejectedDocumentIds: new Set(),
	rejectionReasons: new Map(),
	waitingGuestDraft: null,
}));

/** Serves the store while no page is open. */
export const IN_MEMORY_PAGE_CONTROLLER: PageController = {
	dispatchEdits: (edits) =>
		usePageStore.setState(({ content }) => ({ content: applyPageEdits(content, edits) })),
	flushEdits: async () => !usePageStore.getState().hasPendingEdits,
};

let controller = IN_MEMORY_PAGE_CONTROLLER;

export function setPageController(nextController: PageController): void {
	controller = nextController;
}

/** Shows `edits` at once and saves them. Throws for an invalid edit, which could not be read back from storage. */
export function dispatchEdits(edits: readonly PageEdit[]): void {
	controller.dispatchEdits(edits.map((edit) => pageEditSchema.parse(edit)));
}

/** Saves without the usual pause. Resolves to whether every edit is on the server, or for a guest on the device. */
export function flushEdits(): Promise<boolean> {
	return controller.flushEdits();
}

export function retryPageLoad(): void {
	controller.resumeSync?.();
}

/** Shows a handle or status that a callable has confirmed, without waiting for the Firestore snapshot. */
export function recordPublication(fields: Partial<Publication>): void {
	controller.recordPublication?.(fields);
}

export function retryRejectedEdit(documentId: string): void {
	controller.retryRejectedEdit?.(documentId);
}

/** Returns the document to the server's version. When only its image was refused, its other changes stay. */
export function discardRejectedEdit(documentId: string): void {
	controller.discardRejectedEdit?.(documentId);
}

export function addGuestDraft(): void {
	controller.addGuestDraft?.();
}

export function discardGuestDraft(): void {
	controller.discardGuestDraft?.();
}
