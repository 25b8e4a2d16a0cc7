import {
	applyPageEdits,
	createEmptyPageContent,
	type PageContent,
	type PageEdit,
	type Publication,
} from "@wijha/domain";
import { create } from "zustand";

export type SyncStatus = "savedOnDevice" | "saving" | "saved" | "offline" | "storageFailed";

interface PageState {
	loadStatus: "loading" | "ready" | "failed";
	/** The last server snapshot with the pending edits applied. */
	content: PageContent;
	publication: Publication;
	syncStatus: SyncStatus;
	/** The documents whose edits the server keeps rejecting. The page document's id is "page". */
	rejectedDocumentIds: ReadonlySet<string>;
}

export const usePageStore = create<PageState>(() => ({
	loadStatus: "loading",
	content: createEmptyPageContent({ defaultLang: "en", countryCode: "SA", timeZone: "UTC" }),
	publication: { handle: null, status: "draft" },
	syncStatus: "saved",
	rejectedDocumentIds: new Set(),
}));

export function dispatchEdits(edits: readonly PageEdit[]): void {
	usePageStore.setState(({ content }) => ({ content: applyPageEdits(content, edits) }));
}

export function retryPageLoad(): void {}
