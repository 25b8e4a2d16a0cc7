import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { createPageFieldsEdit } from "@wijha/domain";
import { AppState } from "react-native";
import { useAccountStore } from "./accountStore";
import { useConnectionStore } from "./connectionStore";
import { dispatchEdits, retryPageLoad, usePageStore } from "./pageStore";
import {
	enterGuestMode,
	leaveGuestMode,
	removeDeletedAccount,
	signOut,
	startSession,
} from "./session";
import { getInstallationId, setAppearance, useSettingsStore } from "./settingsStore";
import { createFakeServer, LATENCY_MS } from "./test/fakeServer";
import { createBioEdit, createTestDevice, runPendingWork } from "./test/testDevice";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("./test/memoryStorage").createMemoryStorage(),
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native", () => ({
	AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-localization", () => ({
	getLocales: () => [{ languageCode: "en", regionCode: "SA" }],
	getCalendars: () => [{ timeZone: "Asia/Riyadh" }],
}));

const AUTH_USER = { uid: "owner", email: "owner@example.com" };
let stopSession: (() => void) | undefined;

async function stopApp(): Promise<void> {
	await jest.advanceTimersByTimeAsync(0);
	stopSession?.();
	for (const store of [useAccountStore, useConnectionStore, useSettingsStore]) {
		store.setState(store.getInitialState());
	}
}

beforeEach(async () => {
	await stopApp();
	AsyncStorage.values.clear();
});

async function installApp() {
	const server = createFakeServer();
	const auth = { signOut: jest.fn(), subscribeToAuthUser: jest.fn(() => jest.fn()) };
	const services = { ...createTestDevice(server), auth };

	async function restartApp(): Promise<void> {
		await stopApp();
		stopSession = startSession(services);
		await jest.advanceTimersByTimeAsync(0);
	}

	async function emitAuthUser(authUser: typeof AUTH_USER | null): Promise<void> {
		auth.subscribeToAuthUser.mock.lastCall[0](authUser);
		await runPendingWork();
	}

	await restartApp();
	return { server, services, restartApp, emitAuthUser };
}

async function installSignedInApp() {
	const app = await installApp();
	await app.emitAuthUser(AUTH_USER);
	return app;
}

function getBio(): string {
	return usePageStore.getState().content.page.bio.en;
}

describe("starting a session", () => {
	it("is signed out on a fresh install", async () => {
		await installApp();

		expect(useAccountStore.getState().session).toEqual({ status: "signedOut" });
	});

	it("restores the settings and the installation id", async () => {
		const { restartApp } = await installApp();
		setAppearance("dark");
		const installationId = getInstallationId();

		await restartApp();

		expect(useSettingsStore.getState()).toMatchObject({ appearance: "dark", installationId });
	});

	it("restores guest mode", async () => {
		const { restartApp, emitAuthUser } = await installApp();
		enterGuestMode();

		await restartApp();
		await emitAuthUser(null);

		expect(useAccountStore.getState().session).toEqual({ status: "guest" });
	});

	it("opens the last account's page before the Auth SDK answers", async () => {
		const { restartApp } = await installSignedInApp();
		dispatchEdits([createBioEdit("Coffee")]);

		await restartApp();

		expect([usePageStore.getState().loadStatus, getBio()]).toEqual(["ready", "Coffee"]);
	});

	it("ends a restored session that the Auth SDK no longer has", async () => {
		const { restartApp, emitAuthUser } = await installSignedInApp();

		await restartApp();
		await emitAuthUser(null);

		expect(useAccountStore.getState()).toEqual({ session: { status: "signedOut" }, user: null });
	});

	it("fails to load a page from unreadable storage until a retry succeeds", async () => {
		await installApp();
		const getAllKeys = jest
			.spyOn(AsyncStorage, "getAllKeys")
			.mockRejectedValue(new Error("I/O error"));
		enterGuestMode();
		await runPendingWork();
		getAllKeys.mockRestore();
		expect(usePageStore.getState().loadStatus).toBe("failed");

		retryPageLoad();
		await runPendingWork();

		expect(usePageStore.getState().loadStatus).toBe("ready");
	});
});

describe("ending a session", () => {
	it("keeps the draft when the guest returns to Welcome", async () => {
		await installApp();
		enterGuestMode();
		await runPendingWork();
		dispatchEdits([createBioEdit("Coffee")]);

		leaveGuestMode();
		enterGuestMode();
		await runPendingWork();

		expect(getBio()).toBe("Coffee");
	});

	it("empties the page store on sign-out", async () => {
		const { services } = await installSignedInApp();
		dispatchEdits([createBioEdit("Coffee")]);

		await signOut(services);

		expect(usePageStore.getState()).toEqual(usePageStore.getInitialState());
	});

	it("sends the edits that were pending at sign-out after the next sign-in", async () => {
		const { server, services, emitAuthUser } = await installSignedInApp();
		dispatchEdits([createBioEdit("Coffee")]);
		await signOut(services);

		await emitAuthUser(AUTH_USER);

		expect(server.page.content.page.bio.en).toBe("Coffee");
	});

	it("leaves no data or image of a deleted account on the device", async () => {
		const { services } = await installSignedInApp();
		dispatchEdits([createPageFieldsEdit({ avatarUrl: services.pickImage("avatar") })]);

		await removeDeletedAccount(services, AUTH_USER.uid);
		await runPendingWork();

		expect([...AsyncStorage.values].join()).not.toContain(AUTH_USER.uid);
		expect(services.files.size).toBe(0);
	});

	it.each([
		["erases the page of an account that another device deleted", true, false],
		["keeps the page of an account whose sign-in was revoked", false, true],
	])("%s", async (_description, isDeleting, isPageExpected) => {
		const { server, emitAuthUser } = await installSignedInApp();
		dispatchEdits([createBioEdit("Coffee")]);
		server.setUser({ ...server.user, isDeleting });

		await emitAuthUser(null);

		expect([...AsyncStorage.values].join().includes("Coffee")).toBe(isPageExpected);
	});
});

describe("device events", () => {
	it("sends edits immediately when the app goes to the background", async () => {
		const { server } = await installSignedInApp();
		dispatchEdits([createBioEdit("Coffee")]);

		AppState.addEventListener.mock.lastCall[1]("background");
		await jest.advanceTimersByTimeAsync(LATENCY_MS);

		expect(server.page.content.page.bio.en).toBe("Coffee");
	});

	it("queues edits while disconnected and sends them on reconnection", async () => {
		await installSignedInApp();
		const [emitNetInfo] = NetInfo.addEventListener.mock.lastCall;
		emitNetInfo({ isConnected: false });
		dispatchEdits([createBioEdit("Coffee")]);
		await runPendingWork();
		expect(usePageStore.getState().syncStatus).toBe("offline");

		emitNetInfo({ isConnected: true });
		await jest.advanceTimersByTimeAsync(2 * LATENCY_MS);

		expect(usePageStore.getState().syncStatus).toBe("saved");
	});

	it("turns off NetInfo's reachability request", async () => {
		await installApp();

		expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
	});
});

it("throws for a list with an invalid edit and applies none of it", async () => {
	await installSignedInApp();
	const edits = [createBioEdit("Coffee"), createPageFieldsEdit({ bgColor: "red" })];

	expect(() => dispatchEdits(edits)).toThrow("bgColor");
	expect(getBio()).toBe("");
});
