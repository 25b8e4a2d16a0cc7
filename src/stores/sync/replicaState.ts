import {
	createEmptyPageContent,
	type PageContent,
	type PageEdit,
	type PageLocale,
	type Publication,
	type User,
} from "@wijha/domain";
import type { RejectionReason } from "./pageController";

export interface QueuedEdit {
	/** A page edit has exactly one field, so a field that is rejected or uploading blocks no other. */
	edit: PageEdit;
	rejection: { reason: RejectionReason; count: number } | null;
}

/** The device's copy of one page. */
export interface ReplicaState {
	deviceId: string;
	/** An account's last server snapshot with the edits acknowledged since, or a guest's draft. */
	savedContent: PageContent;
	hasServerSnapshot: boolean;
	/** The page revision of savedContent. It restarts at 0 with the app, so a restored database is accepted. */
	revision: number;
	publication: Publication;
	user: User | null;
	/** The batch whose outcome is unknown. It is resent unchanged until it is acknowledged or rejected. */
	sentEdits: QueuedEdit[];
	/** The sequence number of the latest batch. */
	sequenceNumber: number;
	/** The edits that follow sentEdits: at most one for each content document or page field. */
	pendingEdits: QueuedEdit[];
	/** The images that no content refers to any more, until they are removed. */
	unusedImageUrls: string[];
	/** The server URL of each image uploaded since the app started, by local URL. An open form can still hold the latter. */
	uploadedImageUrls: Record<string, string>;
	/** A guest's changes with every edit. An account's is that of the last draft that it queued. */
	guestDraftVersion: string | null;
}

export function createReplicaState(deviceId: string, locale: PageLocale): ReplicaState {
	return {
		deviceId,
		savedContent: createEmptyPageContent(locale),
		hasServerSnapshot: false,
		revision: 0,
		publication: { handle: null, status: "draft" },
		user: null,
		sentEdits: [],
		sequenceNumber: 0,
		pendingEdits: [],
		unusedImageUrls: [],
		uploadedImageUrls: {},
		guestDraftVersion: null,
	};
}

/** Returns every edit that the server has not acknowledged, oldest first. */
export function listQueuedEdits({ sentEdits, pendingEdits }: ReplicaState): PageEdit[] {
	return [...sentEdits, ...pendingEdits].map(({ edit }) => edit);
}

export function hasQueuedEdits({ sentEdits, pendingEdits }: ReplicaState): boolean {
	return sentEdits.length > 0 || pendingEdits.length > 0;
}
