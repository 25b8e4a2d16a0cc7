import { applyPageEdits } from "@wijha/domain";
import type { OpenPage } from "./pageController";
import { openReplica } from "./replica";
import { GUEST_OWNER_ID } from "./replicaStorage";
import type { SyncDependencies } from "./syncDependencies";

/** Opens the guest's draft. It has no server, so edits change savedContent directly. */
export async function openGuestPage(
	dependencies: SyncDependencies,
	onChange: () => void,
): Promise<OpenPage> {
	const replica = await openReplica(dependencies, GUEST_OWNER_ID, onChange);
	return {
		getPageState: () => ({
			loadStatus: "ready",
			content: replica.getContent(),
			publication: replica.getState().publication,
			syncStatus: replica.hasSaveFailed() ? "storageFailed" : "savedOnDevice",
			hasPendingEdits: false,
			rejectedDocumentIds: new Set(),
			rejectionReasons: new Map(),
			waitingGuestDraft: null,
		}),
		getUser: () => null,
		dispatchEdits: (edits) =>
			replica.updateState((state) => ({
				...state,
				savedContent: applyPageEdits(state.savedContent, edits),
				guestDraftVersion: dependencies.createId(),
			})),
		flushEdits: async () => {
			await replica.saveState();
			return !replica.hasSaveFailed();
		},
		close: replica.close,
	};
}
