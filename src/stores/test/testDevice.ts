import { randomUUID } from "node:crypto";
import { createPageFieldsEdit, type PageEdit } from "@wijha/domain";
import { TEST_LOCALE } from "@wijha/domain/test";
import { noop } from "es-toolkit";
import { openGuestPage } from "../sync/guestPage";
import { openOwnerPage } from "../sync/ownerPage";
import type { OpenPage } from "../sync/pageController";
import { MAX_BACKOFF_MS } from "../sync/retryingTask";
import { createFakeServer, type FakeServer, LATENCY_MS, type Network } from "./fakeServer";
import { createMemoryImageFiles } from "./memoryImageFiles";
import { createMemoryStorage } from "./memoryStorage";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T12:00:00Z") }));
afterEach(() => jest.useRealTimers());

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Advances the fake clock far enough for every debounce and retry to run. */
export function runPendingWork(): Promise<void> {
	return jest.advanceTimersByTimeAsync(2 * MAX_BACKOFF_MS);
}

export function createBioEdit(en: string): PageEdit {
	return createPageFieldsEdit({ bio: { ar: "", en } });
}

/** One installation of the app: its storage, image files and connection to `server`. */
export function createTestDevice(server: FakeServer = createFakeServer()) {
	const network: Network = { fault: "none", snapshotLatencyMs: 4 * LATENCY_MS };
	let isOnline = true;
	let currentPage: OpenPage | undefined;

	const dependencies = {
		...server.createConnection(network),
		...createMemoryImageFiles(),
		storage: createMemoryStorage(),
		auth: { signOut: jest.fn() },
		crashReporter: { reportError: jest.fn() },
		createId: randomUUID,
		getPageLocale: () => TEST_LOCALE,
		isOnline: () => isOnline,
	};

	/** Starts the app, or restarts it, as the owner `uid`. It does not wait for the server. */
	async function startAsOwner(uid = "owner"): Promise<OpenPage> {
		await currentPage?.close();
		currentPage = await openOwnerPage(dependencies, uid, noop);
		return currentPage;
	}

	async function startAsGuest(): Promise<OpenPage> {
		await currentPage?.close();
		currentPage = await openGuestPage(dependencies, noop);
		return currentPage;
	}

	function setOnline(nextIsOnline: boolean): void {
		isOnline = nextIsOnline;
		network.fault = isOnline ? "none" : "requestLost";
		currentPage?.resumeSync?.();
	}

	return { ...dependencies, network, startAsOwner, startAsGuest, setOnline };
}

/** Returns a signed-in device that has loaded its page. */
export async function startSyncedDevice(server: FakeServer = createFakeServer()) {
	const device = createTestDevice(server);
	const page = await device.startAsOwner();
	await runPendingWork();
	return { server, device, page };
}
