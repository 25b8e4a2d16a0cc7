import type { MediaUploadError, PageContent, PageEdit, Publication, User } from "@wijha/domain";

export type SyncStatus = "savedOnDevice" | "saving" | "saved" | "offline" | "storageFailed";

/** "refused" is a write that the rules deny. "imageMissing" is a local image that cannot be read. */
export type RejectionReason = "refused" | "imageMissing" | MediaUploadError;

/** Stands for `pages/{uid}` where the other ids are those of content documents. */
export const PAGE_DOCUMENT_ID = "page";

export interface PageState {
	loadStatus: "loading" | "ready" | "failed";
	/** The last server snapshot with the pending edits applied. */
	content: PageContent;
	publication: Publication;
	syncStatus: SyncStatus;
	/** Whether the account has edits that the server has not acknowledged. */
	hasPendingEdits: boolean;
	/** The documents whose edits the server keeps rejecting. */
	rejectedDocumentIds: ReadonlySet<string>;
	/** The reason for each of rejectedDocumentIds. */
	rejectionReasons: ReadonlyMap<string, RejectionReason>;
	/** A guest draft that the owner must add or discard, because the account already has content. */
	waitingGuestDraft: PageContent | null;
}

/** The actions on the open page. A guest's page has none of the optional ones. */
export interface PageController {
	dispatchEdits(edits: readonly PageEdit[]): void;
	flushEdits(): Promise<boolean>;
	/** Retries loading and sending now instead of after the backoff delay. */
	resumeSync?(): void;
	recordPublication?(fields: Partial<Publication>): void;
	retryRejectedEdit?(documentId: string): void;
	discardRejectedEdit?(documentId: string): void;
	addGuestDraft?(): void;
	discardGuestDraft?(): void;
}

export interface OpenPage extends PageController {
	getPageState(): PageState;
	getUser(): User | null;
	/** Stops all background work and resolves after the last write to the device. */
	close(): Promise<void>;
}
