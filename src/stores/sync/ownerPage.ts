import type { User } from "@wijha/domain";
import { once } from "es-toolkit";
import { openDraftMigration } from "./draftMigration";
import { enqueueEdits } from "./editQueue";
import type { OpenPage, PageState } from "./pageController";
import {
	collectRejectionReasons,
	discardRejectedEdits,
	retryRefusedEdits,
	retryRejectedEdits,
} from "./rejectedEdits";
import { openReplica } from "./replica";
import { hasQueuedEdits, type ReplicaState } from "./replicaState";
import { createServerSubscription } from "./serverSubscription";
import type { SyncDependencies } from "./syncDependencies";
import { createSyncEngine } from "./syncEngine";

/** Opens the device's copy of the page of `uid` and keeps it in sync with the server. */
export async function openOwnerPage(
	dependencies: SyncDependencies,
	uid: string,
	onChange: () => void,
): Promise<OpenPage> {
	const { pageRepository, crashReporter, isOnline } = dependencies;
	const replica = await openReplica(dependencies, uid, handleReplicaChange);
	const engine = createSyncEngine(dependencies, uid, replica, onChange);
	const migration = await openDraftMigration(dependencies, replica, {
		onChange,
		onEnqueue: engine.startSync,
	});
	const subscription = createServerSubscription(dependencies, uid, replica, {
		onSnapshot: once(handleFirstSnapshot),
		onUser: handleUser,
		onLoadStatusChange: onChange,
	});

	function handleReplicaChange(): void {
		migration?.eraseDraftIfSynced();
		onChange();
	}

	function handleFirstSnapshot(): void {
		migration?.evaluateDraft();
		engine.startSync();
	}

	// A renewed plan can make the rules accept what they denied.
	function handleUser(user: User): void {
		updateAndSync((state) => ({ ...retryRefusedEdits(state), user }));
	}

	function updateAndSync(getNextState: (state: ReplicaState) => ReplicaState): void {
		replica.updateState(getNextState);
		engine.startSync();
	}

	function getPageState(): PageState {
		const state = replica.getState();
		const rejectionReasons = collectRejectionReasons(state);
		return {
			loadStatus: subscription.getLoadStatus(),
			content: replica.getContent(),
			publication: state.publication,
			syncStatus: engine.getSyncStatus(),
			hasPendingEdits: hasQueuedEdits(state),
			rejectedDocumentIds: new Set(rejectionReasons.keys()),
			rejectionReasons,
			waitingGuestDraft: migration?.getWaitingDraft() ?? null,
		};
	}

	subscription.connect();
	engine.startSync();
	return {
		getPageState,
		getUser: () => replica.getState().user,
		dispatchEdits: (edits) => {
			engine.scheduleSync();
			replica.updateState((state) => enqueueEdits(state, edits));
		},
		flushEdits: engine.flushEdits,
		resumeSync: () => {
			if (isOnline()) pageRepository.restartConnection().catch(crashReporter.reportError);
			subscription.connect();
			engine.startSync();
			onChange();
		},
		recordPublication: (fields) =>
			replica.updateState((state) => ({
				...state,
				publication: { ...state.publication, ...fields },
			})),
		retryRejectedEdit: (documentId) =>
			updateAndSync((state) => retryRejectedEdits(state, documentId)),
		discardRejectedEdit: (documentId) =>
			updateAndSync((state) => discardRejectedEdits(state, documentId)),
		addGuestDraft: migration?.addDraft,
		discardGuestDraft: migration?.discardDraft,
		close: async () => {
			subscription.stop();
			engine.stopSync();
			await migration?.waitUntilIdle();
			await replica.close();
		},
	};
}
