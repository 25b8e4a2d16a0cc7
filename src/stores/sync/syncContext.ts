import type { Replica } from "./replica";
import type { SyncDependencies } from "./syncDependencies";

/** What sending one account's edits and images needs. */
export interface SyncContext extends SyncDependencies {
	uid: string;
	replica: Replica;
	/** Returns false while offline, during the debounce delay and after the page is closed. */
	canSend(): boolean;
}
