import { createBlockEdit, createDeleteEdit, createPageFieldsEdit } from "@wijha/domain";
import { createTestContent, createTestLink, createTestLinks } from "@wijha/domain/test";
import { createFakeServer, LATENCY_MS } from "../test/fakeServer";
import { createBioEdit, runPendingWork, startSyncedDevice } from "../test/testDevice";
import { MAX_BATCH_LENGTH } from "./editBatches";
import { DEBOUNCE_DELAY_MS } from "./syncEngine";

describe("saving", () => {
	it("shows an edit immediately", async () => {
		const { page } = await startSyncedDevice();

		page.dispatchEdits([createBioEdit("Coffee")]);

		expect(page.getPageState().content.page.bio.en).toBe("Coffee");
	});

	it("reports saved only after the server's acknowledgement", async () => {
		const { page } = await startSyncedDevice();

		page.dispatchEdits([createBioEdit("Coffee")]);
		await jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS + LATENCY_MS);
		expect(page.getPageState()).toMatchObject({ syncStatus: "saving", hasPendingEdits: true });

		await jest.advanceTimersByTimeAsync(LATENCY_MS);
		expect(page.getPageState()).toMatchObject({ syncStatus: "saved", hasPendingEdits: false });
	});

	it("sends 20 quick keystrokes as one edit", async () => {
		const { page, server } = await startSyncedDevice();

		for (let length = 1; length <= 20; length += 1) {
			page.dispatchEdits([createBioEdit("x".repeat(length))]);
			await jest.advanceTimersByTimeAsync(200);
		}
		await runPendingWork();

		expect(server.appliedBatches).toMatchObject([{ edits: [createBioEdit("x".repeat(20))] }]);
	});

	it("sends a backlog in order, in batches of MAX_BATCH_LENGTH", async () => {
		const { page, server } = await startSyncedDevice();
		const edits = createTestLinks(MAX_BATCH_LENGTH + 1).map(createBlockEdit);

		page.dispatchEdits(edits);
		await runPendingWork();

		expect(server.appliedBatches.map((batch) => batch.edits)).toEqual([
			edits.slice(0, MAX_BATCH_LENGTH),
			edits.slice(MAX_BATCH_LENGTH),
		]);
	});

	it("changes the identity of only the edited document", async () => {
		const blocks = createTestLinks(3);
		const { page } = await startSyncedDevice(createFakeServer(createTestContent({ blocks })));
		const previousBlocks = page.getPageState().content.blocks;

		page.dispatchEdits([createBlockEdit({ ...blocks[1], hidden: true })]);

		const { content } = page.getPageState();
		expect(content.blocks.map((block) => previousBlocks.includes(block))).toEqual([
			true,
			false,
			true,
		]);
	});

	it("keeps the content's identity through the acknowledgement and the snapshot", async () => {
		const { page } = await startSyncedDevice();
		page.dispatchEdits([createBioEdit("Coffee"), createBlockEdit(createTestLink())]);
		const expectedContent = page.getPageState().content;

		await runPendingWork();

		expect(page.getPageState().content).toBe(expectedContent);
	});
});

describe("flushEdits", () => {
	it("resolves to true without waiting for the debounce delay", async () => {
		const { page } = await startSyncedDevice();
		page.dispatchEdits([createBioEdit("Coffee")]);

		const isSaved = page.flushEdits();
		await jest.advanceTimersByTimeAsync(2 * LATENCY_MS);

		expect(await isSaved).toBe(true);
	});

	it("resolves to false immediately while offline", async () => {
		const { page, device } = await startSyncedDevice();
		device.setOnline(false);
		page.dispatchEdits([createBioEdit("Coffee")]);

		expect(await page.flushEdits()).toBe(false);
	});

	it("resolves to false when the server never answers", async () => {
		const { page, device } = await startSyncedDevice();
		device.pageRepository.commitBatch = () => new Promise(() => {});
		page.dispatchEdits([createBioEdit("Coffee")]);

		const isSaved = page.flushEdits();
		await runPendingWork();

		expect(await isSaved).toBe(false);
	});
});

describe("faults", () => {
	it("reports offline for an edit made without a connection", async () => {
		const { page, device } = await startSyncedDevice();
		device.setOnline(false);

		page.dispatchEdits([createBioEdit("Coffee")]);

		expect(page.getPageState().syncStatus).toBe("offline");
	});

	it("sends an offline edit after a restart, as soon as the connection returns", async () => {
		const { page, device, server } = await startSyncedDevice();
		device.setOnline(false);
		page.dispatchEdits([createBioEdit("Coffee")]);
		await device.startAsOwner();

		device.setOnline(true);
		await jest.advanceTimersByTimeAsync(LATENCY_MS);

		expect(server.page.content.page.bio.en).toBe("Coffee");
	});

	it("reports offline during a server outage and recovers automatically", async () => {
		const { page, device } = await startSyncedDevice();
		device.network.fault = "requestLost";
		page.dispatchEdits([createBioEdit("Coffee")]);
		await runPendingWork();
		expect(page.getPageState().syncStatus).toBe("offline");

		device.network.fault = "none";
		await runPendingWork();

		expect(page.getPageState().syncStatus).toBe("saved");
	});

	it("applies a batch once although its acknowledgements are lost", async () => {
		const { page, device, server } = await startSyncedDevice();
		device.network.fault = "responseLost";

		page.dispatchEdits([createBioEdit("Coffee")]);
		await runPendingWork();
		await device.startAsOwner();
		await runPendingWork();

		expect(server.appliedBatches).toHaveLength(1);
	});

	it("reports storageFailed while an edit is neither stored nor sent", async () => {
		const { page, device } = await startSyncedDevice();
		device.setOnline(false);
		device.storage.remainingWriteCount = 0;

		page.dispatchEdits([createBioEdit("Coffee")]);
		await runPendingWork();

		expect(page.getPageState().syncStatus).toBe("storageFailed");
	});

	it("keeps syncing across a restart while the storage is full", async () => {
		const { page, device, server } = await startSyncedDevice();
		device.storage.remainingWriteCount = 0;
		page.dispatchEdits([createBioEdit("Coffee")]);
		await runPendingWork();

		(await device.startAsOwner()).dispatchEdits([createBioEdit("Tea")]);
		await runPendingWork();

		expect(server.page.content.page.bio.en).toBe("Tea");
	});

	it("never sends one account's pending edits for another account", async () => {
		const { page, device, server } = await startSyncedDevice();
		page.dispatchEdits([createBioEdit("Coffee")]);

		await device.startAsOwner("other");
		await runPendingWork();

		expect(server.appliedBatches).toEqual([]);
	});
});

describe("two devices", () => {
	const link = createTestLink();

	/** The second device edits offline and reconnects after the first one has synced. */
	async function editOnBothDevices(firstEdit, secondEdit) {
		const first = await startSyncedDevice(createFakeServer(createTestContent({ blocks: [link] })));
		const second = await startSyncedDevice(first.server);
		second.device.setOnline(false);
		first.page.dispatchEdits([firstEdit]);
		second.page.dispatchEdits([secondEdit]);
		await runPendingWork();
		second.device.setOnline(true);
		await runPendingWork();
		return [first, second].map(({ page }) => page.getPageState().content);
	}

	it.each([
		["an edit", createBlockEdit({ ...link, displayStyle: "icon" })],
		["a deletion", createDeleteEdit("blocks", link.id)],
	])("converge on the block that is written after %s", async (_description, firstEdit) => {
		const hiddenLink = { ...link, hidden: true };

		const contents = await editOnBothDevices(firstEdit, createBlockEdit(hiddenLink));

		expect(contents.map(({ blocks }) => blocks)).toEqual([[hiddenLink], [hiddenLink]]);
	});

	it("keep both edits when a form submits a page field that it did not change", async () => {
		const displayName = { ar: "دلة", en: "Dallah" };
		const formEdit = createPageFieldsEdit({ displayName, bio: { ar: "", en: "" } });

		const contents = await editOnBothDevices(createBioEdit("Coffee"), formEdit);

		const expectedContent = { page: { displayName, bio: { en: "Coffee" } } };
		expect(contents).toMatchObject([expectedContent, expectedContent]);
	});
});
