import { createDeleteEdit, createMenuItemEdit, createPageFieldsEdit } from "@wijha/domain";
import { createTestItem } from "@wijha/domain/test";
import { TimeoutError } from "es-toolkit";
import { createFirebaseError, LATENCY_MS } from "../test/fakeServer";
import { createBioEdit, runPendingWork, startSyncedDevice } from "../test/testDevice";
import { DEBOUNCE_DELAY_MS } from "./syncEngine";

function createAvatarEdit(avatarUrl: string | null) {
	return createPageFieldsEdit({ avatarUrl });
}

async function startDeviceWithAvatar() {
	const { server, device, page } = await startSyncedDevice();
	const localUrl = device.pickImage("old");
	page.dispatchEdits([createAvatarEdit(localUrl)]);
	await runPendingWork();
	const readServerAvatar = () => server.media.files.get(server.page.content.page.avatarUrl);
	return { server, device, page, localUrl, readServerAvatar };
}

it("sends the uploaded URL in place of the local one", async () => {
	const { server } = await startDeviceWithAvatar();

	expect(server.appliedBatches).toMatchObject([{ edits: [createAvatarEdit("memory://avatar/1")] }]);
});

it("deletes the local file after its upload", async () => {
	const { device } = await startDeviceWithAvatar();

	expect(device.files.size).toBe(0);
});

it("uploads an image that was picked before a restart", async () => {
	const { device, page, readServerAvatar } = await startDeviceWithAvatar();
	page.dispatchEdits([createAvatarEdit(device.pickImage("new"))]);

	await device.startAsOwner();
	await runPendingWork();

	expect(readServerAvatar()).toBe("new");
});

it("accepts the local URL of an uploaded image from a form that stayed open", async () => {
	const { page, localUrl, readServerAvatar } = await startDeviceWithAvatar();

	page.dispatchEdits([createAvatarEdit(localUrl)]);
	await runPendingWork();

	expect([readServerAvatar(), page.getPageState().syncStatus]).toEqual(["old", "saved"]);
});

describe("removal", () => {
	it("removes a replaced image from the server", async () => {
		const { server, device, page } = await startDeviceWithAvatar();

		page.dispatchEdits([createAvatarEdit(device.pickImage("new"))]);
		await runPendingWork();

		expect([...server.media.files.values()]).toEqual(["new"]);
	});

	it("removes an image that is replaced during its upload", async () => {
		const { server, device, page } = await startSyncedDevice();
		page.dispatchEdits([createAvatarEdit(device.pickImage("old"))]);
		await jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS + LATENCY_MS);

		page.dispatchEdits([createAvatarEdit(device.pickImage("new"))]);
		await runPendingWork();

		expect([...server.media.files.values()]).toEqual(["new"]);
	});

	it.each([
		["removes the photo of a deleted item", "photo"],
		["keeps the photo of a deleted item that is also the avatar", "old"],
	])("%s", async (_description, base64) => {
		const { server, device, page } = await startDeviceWithAvatar();
		const item = createTestItem({ photoUrl: device.pickImage(base64) });
		page.dispatchEdits([createMenuItemEdit(item)]);
		await runPendingWork();

		page.dispatchEdits([createDeleteEdit("menuItems", item.id)]);
		await runPendingWork();

		expect([...server.media.files.values()]).toEqual(["old"]);
	});

	it("deletes a local image that is replaced while offline", async () => {
		const { device, page } = await startSyncedDevice();
		device.setOnline(false);

		page.dispatchEdits([createAvatarEdit(device.pickImage("old"))]);
		page.dispatchEdits([createAvatarEdit(device.pickImage("new"))]);
		await runPendingWork();

		expect([...device.files.values()]).toEqual(["new"]);
	});
});

describe("while an upload keeps failing", () => {
	async function startFailingUpload() {
		const context = await startDeviceWithAvatar();
		const { server, device, page } = context;
		const { upload } = server.media;
		const uploadSpy = jest
			.spyOn(server.media, "upload")
			.mockImplementation((file, kind) =>
				kind === "avatar" ? Promise.reject(createFirebaseError("unavailable")) : upload(file, kind),
			);
		page.dispatchEdits([
			createAvatarEdit(device.pickImage("new")),
			createBioEdit("Coffee"),
			createMenuItemEdit(createTestItem({ photoUrl: device.pickImage("photo") })),
		]);
		await runPendingWork();
		return { ...context, uploadSpy };
	}

	it("keeps the old image on the server", async () => {
		const { readServerAvatar } = await startFailingUpload();

		expect(readServerAvatar()).toBe("old");
	});

	it("reports offline", async () => {
		const { page } = await startFailingUpload();

		expect(page.getPageState().syncStatus).toBe("offline");
	});

	it("delivers other edits and other images", async () => {
		const { server } = await startFailingUpload();

		expect(server.page.content).toMatchObject({
			page: { bio: { en: "Coffee" } },
			menuItems: [{ photoUrl: expect.stringContaining("memory://menuPhoto/") }],
		});
	});

	it("retries until the upload succeeds", async () => {
		const { uploadSpy, readServerAvatar } = await startFailingUpload();

		uploadSpy.mockRestore();
		await runPendingWork();

		expect(readServerAvatar()).toBe("new");
	});
});

it("ends an attempt at the first upload that times out", async () => {
	const { server, device, page } = await startSyncedDevice();
	const upload = jest.spyOn(server.media, "upload").mockRejectedValue(new TimeoutError());

	page.dispatchEdits([
		createAvatarEdit(device.pickImage("avatar")),
		createMenuItemEdit(createTestItem({ photoUrl: device.pickImage("photo") })),
	]);
	await jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS + 4 * LATENCY_MS);

	expect(upload).toHaveBeenCalledTimes(1);
});

describe("a refused photo", () => {
	const item = createTestItem();

	async function syncRefusedPhoto() {
		const { server, device, page } = await startSyncedDevice();
		jest.spyOn(server.media, "upload").mockResolvedValueOnce({ ok: false, error: "quotaExceeded" });
		page.dispatchEdits([createMenuItemEdit({ ...item, photoUrl: device.pickImage("photo") })]);
		await runPendingWork();
		return { server, page };
	}

	it("marks its item with the server's reason", async () => {
		const { page } = await syncRefusedPhoto();

		expect(page.getPageState().rejectionReasons).toEqual(new Map([[item.id, "quotaExceeded"]]));
	});

	it("is uploaded again on a retry", async () => {
		const { server, page } = await syncRefusedPhoto();

		page.retryRejectedEdit(item.id);
		await runPendingWork();

		expect(server.page.content.menuItems).toEqual([{ ...item, photoUrl: "memory://menuPhoto/1" }]);
	});

	it("is omitted from the saved item after a discard", async () => {
		const { server, page } = await syncRefusedPhoto();

		page.discardRejectedEdit(item.id);
		await runPendingWork();

		expect(server.page.content.menuItems).toEqual([item]);
	});
});

it("marks the page when its local avatar cannot be read", async () => {
	const { page } = await startSyncedDevice();

	page.dispatchEdits([createAvatarEdit("local:missing.jpg")]);
	await runPendingWork();

	expect(page.getPageState().rejectionReasons).toEqual(new Map([["page", "imageMissing"]]));
});
