import type { User } from "@wijha/domain";
import type { PageSnapshot } from "@/services/firebase/pageRepository";
import { getRequestErrorReason, REQUEST_TIMEOUT_MS } from "@/services/requestErrors";
import { receiveSnapshot } from "./editBatches";
import type { PageState } from "./pageController";
import type { Replica } from "./replica";
import { createRetryingTask } from "./retryingTask";
import type { SyncDependencies } from "./syncDependencies";

interface ServerListener {
	/** Called after the replica has received a snapshot. */
	onSnapshot(): void;
	onUser(user: User): void;
	onLoadStatusChange(): void;
}

/** Keeps the replica up to date with the account's page and user documents. */
interface ServerSubscription {
	/** Subscribes now, or restarts the load timeout when already subscribed. */
	connect(): void;
	getLoadStatus(): PageState["loadStatus"];
	stop(): void;
}

export function createServerSubscription(
	dependencies: SyncDependencies,
	uid: string,
	replica: Replica,
	{ onSnapshot, onUser, onLoadStatusChange }: ServerListener,
): ServerSubscription {
	const { pageRepository, userRepository, crashReporter } = dependencies;
	let subscriptions: (() => void)[] = [];
	let loadTimer: ReturnType<typeof setTimeout> | undefined;
	let hasLoadFailed = false;
	let isStopped = false;

	const subscriptionTask = createRetryingTask({
		runAttempt: async () => {
			// A snapshot proves that the documents exist. Calling again could recreate those of an account that is being deleted.
			if (!replica.getState().hasServerSnapshot) await initializeAccount(dependencies);
			if (!isStopped) await listenUntilError().finally(unsubscribeAll);
		},
		onAttemptEnd: markLoadFailed,
		crashReporter,
	});

	// The SDK reconnects a listener after a network fault, and ends it after any other error.
	function listenUntilError(): Promise<never> {
		return new Promise((_resolve, reject) => {
			subscriptions = [
				userRepository.subscribeToUser(uid, onUser, reject),
				pageRepository.subscribeToPage(uid, handleSnapshot, reject),
			];
		});
	}

	function unsubscribeAll(): void {
		for (const unsubscribe of subscriptions) unsubscribe();
		subscriptions = [];
	}

	function handleSnapshot(snapshot: PageSnapshot): void {
		clearTimeout(loadTimer);
		replica.updateState((state) => receiveSnapshot(state, snapshot));
		onSnapshot();
	}

	function markLoadFailed(): void {
		hasLoadFailed = true;
		onLoadStatusChange();
	}

	return {
		connect: () => {
			hasLoadFailed = false;
			clearTimeout(loadTimer);
			loadTimer = setTimeout(markLoadFailed, REQUEST_TIMEOUT_MS);
			subscriptionTask.requestRun();
		},
		getLoadStatus: () => {
			if (replica.getState().hasServerSnapshot) return "ready";
			return hasLoadFailed ? "failed" : "loading";
		},
		stop: () => {
			isStopped = true;
			clearTimeout(loadTimer);
			subscriptionTask.stop();
			unsubscribeAll();
		},
	};
}

async function initializeAccount({
	auth,
	callFunction,
	getPageLocale,
}: SyncDependencies): Promise<void> {
	try {
		await callFunction("initializeAccount", getPageLocale());
	} catch (error) {
		// The Auth user no longer exists, so no retry can succeed.
		if (getRequestErrorReason(error) === "signedOut") await auth.signOut();
		throw error;
	}
}
