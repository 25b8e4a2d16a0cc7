import { randomUUID } from "node:crypto";
import { TEST_LOCALE } from "@wijha/domain/test";
import { noop } from "es-toolkit";
import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import { type BackendServices, createBackendServices } from "@/services/firebase/backendServices";
import { openOwnerPage } from "@/stores/sync/ownerPage";
import type { OpenPage, PageState } from "@/stores/sync/pageController";
import type { SyncDependencies } from "@/stores/sync/syncDependencies";
import { createMemoryImageFiles } from "@/stores/test/memoryImageFiles";
import { createMemoryStorage, type MemoryStorage } from "@/stores/test/memoryStorage";
import { API_KEY, FUNCTIONS_REGION, HOST, PORTS, PROJECT_ID } from "../../dev/environment";
import type { SeededAccount } from "../../dev/seed/createAccount";

interface EmulatorClient extends BackendServices {
	close(): Promise<void>;
}

export interface EmulatorDevice extends EmulatorClient {
	page: OpenPage;
	storage: MemoryStorage;
	pickImage(base64: string): string;
	waitForState(isExpected: (state: PageState) => boolean): Promise<PageState>;
}

/** Returns the app's real backend services, connected to the emulators and signed in as `account`. */
export async function signInToEmulators(account: SeededAccount): Promise<EmulatorClient> {
	const app = initializeApp({ apiKey: API_KEY, projectId: PROJECT_ID }, randomUUID());
	const auth = getAuth(app);
	const firestore = getFirestore(app);
	const functions = getFunctions(app, FUNCTIONS_REGION);
	connectAuthEmulator(auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
	connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
	connectFunctionsEmulator(functions, HOST, PORTS.functions);

	const services = createBackendServices({ auth, firestore, functions });
	await services.auth.signInWithPassword(account.email, account.password);
	return { ...services, close: () => deleteApp(app) };
}

/** Runs the sync code against the emulators, with in-memory device storage. Resolves when the page has loaded. */
export async function startEmulatorDevice(account: SeededAccount): Promise<EmulatorDevice> {
	const client = await signInToEmulators(account);
	const storage = createMemoryStorage();
	const { localImages, readFileBase64, pickImage } = createMemoryImageFiles();
	const dependencies: SyncDependencies = {
		...client,
		storage,
		localImages,
		readFileBase64,
		crashReporter: { reportError: noop },
		createId: randomUUID,
		getPageLocale: () => TEST_LOCALE,
		isOnline: () => true,
	};
	let checkState: (() => void) | undefined;
	const page = await openOwnerPage(dependencies, account.uid, () => checkState?.());

	function waitForState(isExpected: (state: PageState) => boolean): Promise<PageState> {
		return new Promise((resolve) => {
			checkState = () => {
				const state = page.getPageState();
				if (isExpected(state)) resolve(state);
			};
			checkState();
		});
	}

	async function closeDevice(): Promise<void> {
		await page.close();
		await client.close();
	}

	await waitForState(({ loadStatus }) => loadStatus === "ready");
	return { ...client, page, storage, pickImage, waitForState, close: closeDevice };
}
