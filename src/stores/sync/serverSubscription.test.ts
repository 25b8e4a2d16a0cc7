import { createTestContent, createTestLinks, createTestUser } from "@wijha/domain/test";
import { REQUEST_TIMEOUT_MS } from "@/services/requestErrors";
import { createFakeServer, createFirebaseError, LATENCY_MS } from "../test/fakeServer";
import {
	createBioEdit,
	createTestDevice,
	runPendingWork,
	startSyncedDevice,
} from "../test/testDevice";

describe("the first load on a device", () => {
	async function startUnreachableDevice() {
		const device = createTestDevice();
		device.network.fault = "requestLost";
		const page = await device.startAsOwner();
		await jest.advanceTimersByTimeAsync(LATENCY_MS);
		return { device, page };
	}

	it("fails when initializeAccount is unreachable", async () => {
		const { page } = await startUnreachableDevice();

		expect(page.getPageState().loadStatus).toBe("failed");
	});

	it("returns to loading on a retry", async () => {
		const { page } = await startUnreachableDevice();

		page.resumeSync();

		expect(page.getPageState().loadStatus).toBe("loading");
	});

	it("recovers automatically when the network fault ends", async () => {
		const { device, page } = await startUnreachableDevice();

		device.network.fault = "none";
		await runPendingWork();

		expect(page.getPageState().loadStatus).toBe("ready");
	});

	it("fails when no snapshot arrives within the request timeout", async () => {
		const device = createTestDevice();
		device.network.snapshotLatencyMs = 2 * REQUEST_TIMEOUT_MS;
		const page = await device.startAsOwner();

		await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

		expect(page.getPageState().loadStatus).toBe("failed");
	});

	it("subscribes again after a listener error", async () => {
		const device = createTestDevice();
		jest
			.spyOn(device.pageRepository, "subscribeToPage")
			.mockImplementationOnce((_uid, _onPage, onError) => {
				onError(createFirebaseError("permission-denied"));
				return () => {};
			});

		const page = await device.startAsOwner();
		await runPendingWork();

		expect(page.getPageState().loadStatus).toBe("ready");
	});

	it("signs out when the Auth user no longer exists", async () => {
		const device = createTestDevice();
		device.callFunction.mockRejectedValueOnce(createFirebaseError("functions/unauthenticated"));

		await device.startAsOwner();
		await runPendingWork();

		expect(device.auth.signOut).toHaveBeenCalledTimes(1);
	});
});

describe("a later start", () => {
	it("shows the stored page while offline", async () => {
		const content = createTestContent({ blocks: createTestLinks(2) });
		const { device } = await startSyncedDevice(createFakeServer(content));
		device.setOnline(false);

		const page = await device.startAsOwner();

		expect(page.getPageState()).toMatchObject({ loadStatus: "ready", content });
	});

	it("has the stored user while offline", async () => {
		const user = createTestUser({ plan: "pro", planExpiresAt: new Date("2028-01-01") });
		const { device, server } = await startSyncedDevice();
		server.setUser(user);
		device.setOnline(false);

		const page = await device.startAsOwner();

		expect(page.getUser()).toEqual(user);
	});

	it("does not call initializeAccount again", async () => {
		const { device } = await startSyncedDevice();

		await device.startAsOwner();
		await runPendingWork();

		expect(device.callFunction).toHaveBeenCalledTimes(1);
	});
});

it("ignores a snapshot that predates an acknowledged edit", async () => {
	const { device } = await startSyncedDevice();
	device.network.snapshotLatencyMs = 5000;
	const page = await device.startAsOwner();

	page.dispatchEdits([createBioEdit("Coffee")]);
	await jest.advanceTimersByTimeAsync(device.network.snapshotLatencyMs);

	expect(page.getPageState().content.page.bio.en).toBe("Coffee");
});

it("follows a publication change, which does not increase the revision", async () => {
	const { page, server } = await startSyncedDevice();
	const publication = { handle: "dallah", status: "published" } as const;

	server.page = { ...server.page, publication };
	await runPendingWork();

	expect(page.getPageState().publication).toEqual(publication);
});

it("shows a confirmed handle before its snapshot arrives", async () => {
	const { page } = await startSyncedDevice();

	page.recordPublication({ handle: "dallah" });

	expect(page.getPageState().publication).toEqual({ handle: "dallah", status: "draft" });
});
