import {
	buildLocalImageUrl,
	diffPageContent,
	type PageContent,
	type PageEdit,
} from "@wijha/domain";
import { findEditImageFileName, replaceEditImageUrl } from "./editImages";
import { enqueueEdits } from "./editQueue";
import { hasOwnContent, mergeGuestDraft } from "./mergeGuestDraft";
import { eraseReplica, type Replica } from "./replica";
import { hasQueuedEdits } from "./replicaState";
import { createReplicaStorage, GUEST_OWNER_ID } from "./replicaStorage";
import type { SyncDependencies } from "./syncDependencies";

/** Moves the guest draft into an account's queue, and erases it once the server has all of it. */
interface DraftMigration {
	/** Decides what happens to the draft. Call it when the replica has a current server snapshot. */
	evaluateDraft(): void;
	eraseDraftIfSynced(): void;
	getWaitingDraft(): PageContent | null;
	addDraft(): void;
	discardDraft(): void;
	/** Resolves when the current file operation has ended. */
	waitUntilIdle(): Promise<void>;
}

type MigrationStatus = "undecided" | "waitingForOwner" | "adding" | "finished";

export async function openDraftMigration(
	dependencies: SyncDependencies,
	replica: Replica,
	{ onChange, onEnqueue }: { onChange(): void; onEnqueue(): void },
): Promise<DraftMigration | undefined> {
	const guestState = await createReplicaStorage(dependencies, GUEST_OWNER_ID).readRecord();
	if (!guestState) return undefined;
	const { savedContent: draft, guestDraftVersion } = guestState;
	const { reportError } = dependencies.crashReporter;
	let status: MigrationStatus = isDraftQueued() ? "adding" : "undecided";
	let currentOperation = Promise.resolve();

	// The version is stored together with the edits, so an interrupted upload resumes from the queue.
	function isDraftQueued(): boolean {
		return replica.getState().guestDraftVersion === guestDraftVersion;
	}

	function setStatus(nextStatus: MigrationStatus): void {
		status = nextStatus;
		onChange();
	}

	async function enqueueDraft(): Promise<void> {
		const content = replica.getContent();
		const draftEdits = diffPageContent(content, mergeGuestDraft(content, draft));
		const edits = await Promise.all(draftEdits.map((edit) => copyEditImage(dependencies, edit)));
		replica.updateState((state) => ({ ...enqueueEdits(state, edits), guestDraftVersion }));
		onEnqueue();
	}

	function addDraft(): void {
		setStatus("adding");
		currentOperation = enqueueDraft().catch(reportError);
	}

	function eraseDraft(): void {
		setStatus("finished");
		currentOperation = eraseReplica(dependencies, GUEST_OWNER_ID).catch(reportError);
	}

	return {
		evaluateDraft: () => {
			if (status !== "undecided") return;
			if (!hasOwnContent(replica.getContent())) addDraft();
			else if (hasOwnContent(draft)) setStatus("waitingForOwner");
			else eraseDraft();
		},
		eraseDraftIfSynced: () => {
			if (status === "adding" && isDraftQueued() && !hasQueuedEdits(replica.getState()))
				eraseDraft();
		},
		getWaitingDraft: () => (status === "waitingForOwner" ? draft : null),
		addDraft: () => {
			if (status === "waitingForOwner") addDraft();
		},
		discardDraft: () => {
			if (status === "waitingForOwner") eraseDraft();
		},
		waitUntilIdle: () => currentOperation,
	};
}

/** The account deletes each image after uploading it, while the draft must stay complete until the end. */
async function copyEditImage(
	{ localImages, createId }: SyncDependencies,
	edit: PageEdit,
): Promise<PageEdit> {
	const fileName = findEditImageFileName(edit);
	if (fileName === undefined) return edit;
	const copyFileName = `${createId()}-${fileName}`;
	try {
		await localImages.saveImage(localImages.getImageUri(fileName), copyFileName);
		return replaceEditImageUrl(edit, buildLocalImageUrl(copyFileName));
	} catch {
		// The upload then reads the draft's own file, or reports it as missing.
		return edit;
	}
}
