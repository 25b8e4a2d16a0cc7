import {
	disableNetwork,
	enableNetwork,
	type Firestore,
	type Unsubscribe,
} from "firebase/firestore";
import { commitEditBatch, type EditBatch } from "./commitEditBatch";
import { type PageSnapshot, subscribeToPage } from "./subscribeToPage";

export type { EditBatch, PageSnapshot };

export interface PageRepository {
	/** Calls onPage with each complete state of the page that the server confirms. */
	subscribeToPage(
		uid: string,
		onPage: (snapshot: PageSnapshot) => void,
		onError: (error: unknown) => void,
	): Unsubscribe;
	/** Applies `batch` atomically and at most once. Resolves to a revision of the page that includes it. */
	commitBatch(uid: string, batch: EditBatch): Promise<number>;
	/** Makes the subscriptions reconnect now. The SDK's own backoff waits for up to a minute. */
	restartConnection(): Promise<void>;
}

export function createPageRepository(firestore: Firestore): PageRepository {
	return {
		subscribeToPage: (uid, onPage, onError) => subscribeToPage(firestore, uid, onPage, onError),
		commitBatch: (uid, batch) => commitEditBatch(firestore, uid, batch),
		restartConnection: async () => {
			await disableNetwork(firestore);
			await enableNetwork(firestore);
		},
	};
}
