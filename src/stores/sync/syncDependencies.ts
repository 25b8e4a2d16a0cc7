import type { PageLocale } from "@wijha/domain";
import type { Services } from "@/services/services";
import type { StorageDependencies } from "../storage/recordStorage";

/** Everything that the sync code uses outside itself. It imports no native module, so it also runs in Node. */
export interface SyncDependencies
	extends StorageDependencies,
		Pick<
			Services,
			| "callFunction"
			| "pageRepository"
			| "userRepository"
			| "mediaStore"
			| "localImages"
			| "readFileBase64"
		> {
	auth: Pick<Services["auth"], "signOut">;
	createId(): string;
	/** Returns the locale fields of a new page. */
	getPageLocale(): PageLocale;
	isOnline(): boolean;
}
