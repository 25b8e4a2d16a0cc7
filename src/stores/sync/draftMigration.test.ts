import { createBlockEdit, createPageFieldsEdit, diffPageContent } from "@wijha/domain";
import { createTestContent, createTestLink, createTestLinks } from "@wijha/domain/test";
import { createFakeServer, createFirebaseError } from "../test/fakeServer";
import { createTestDevice, runPendingWork, type TestDevice } from "../test/testDevice";
import { MAX_BATCH_LENGTH } from "./editBatches";

const DRAFT = createTestContent({ page: { themeId: "coffee" }, blocks: createTestLinks(2) });
const ACCOUNT_CONTENT = createTestContent({ blocks: [createTestLink({ id: "existing" })] });

async function createGuestDevice(draft = DRAFT, accountContent = createTestContent()) {
	const server = createFakeServer(accountContent);
	const device = createTestDevice(server);
	const guestPage = await device.startAsGuest();
	guestPage.dispatchEdits(diffPageContent(createTestContent(), draft));
	return { server, device, guestPage };
}

async function signIn(device: TestDevice) {
	const page = await device.startAsOwner();
	await runPendingWork();
	return page;
}

async function readDraft(device: TestDevice) {
	return (await device.startAsGuest()).getPageState().content;
}

describe("signing in to an empty account", () => {
	it("uploads the draft", async () => {
		const { server, device } = await createGuestDevice();

		await signIn(device);

		expect(server.page.content).toEqual(DRAFT);
	});

	it("erases the draft afterwards", async () => {
		const { device } = await createGuestDevice();

		await signIn(device);

		expect(await readDraft(device)).toEqual(createTestContent());
	});

	it("moves the draft's images from the device to the server", async () => {
		const { server, device, guestPage } = await createGuestDevice();
		guestPage.dispatchEdits([createPageFieldsEdit({ avatarUrl: device.pickImage("avatar") })]);

		await signIn(device);

		expect(server.media.files.get(server.page.content.page.avatarUrl)).toBe("avatar");
		expect(device.files.size).toBe(0);
	});

	it("keeps the draft while an image is not uploaded", async () => {
		const { server, device, guestPage } = await createGuestDevice();
		guestPage.dispatchEdits([createPageFieldsEdit({ avatarUrl: device.pickImage("avatar") })]);
		jest.spyOn(server.media, "upload").mockRejectedValue(createFirebaseError("unavailable"));

		await signIn(device);

		expect((await readDraft(device)).blocks).toEqual(DRAFT.blocks);
	});

	it("keeps the draft's uploaded image while another edit is not acknowledged", async () => {
		const { server, device, guestPage } = await createGuestDevice();
		guestPage.dispatchEdits([createPageFieldsEdit({ avatarUrl: device.pickImage("avatar") })]);
		const expectedFiles = new Map(device.files);
		server.isEditDenied = ({ type }) => type === "setDocument";

		await signIn(device);

		expect(device.files).toEqual(expectedFiles);
	});

	it("resumes an interrupted upload without a prompt or a repeated write", async () => {
		const blocks = createTestLinks(MAX_BATCH_LENGTH + 1);
		const { server, device } = await createGuestDevice(createTestContent({ blocks }));
		const { commitBatch } = device.pageRepository;
		jest.spyOn(device.pageRepository, "commitBatch").mockImplementationOnce((uid, batch) => {
			device.network.fault = "responseLost";
			return commitBatch(uid, batch);
		});
		await signIn(device);
		device.network.fault = "none";

		const page = await signIn(device);

		expect(page.getPageState().waitingGuestDraft).toBeNull();
		expect(server.appliedBatches.flatMap(({ edits }) => edits)).toEqual(
			blocks.map(createBlockEdit),
		);
	});

	it("offers a draft that the guest edited after an interrupted upload", async () => {
		const { server, device } = await createGuestDevice();
		server.isEditDenied = ({ type }) => type === "updatePage";
		await signIn(device);
		const laterLink = createTestLink({ id: "later" });
		(await device.startAsGuest()).dispatchEdits([createBlockEdit(laterLink)]);
		server.isEditDenied = () => false;

		const page = await signIn(device);

		expect(page.getPageState().waitingGuestDraft.blocks).toContainEqual(laterLink);
	});
});

describe("signing in to an account with content", () => {
	it("changes nothing and offers the draft", async () => {
		const { server, device } = await createGuestDevice(DRAFT, ACCOUNT_CONTENT);

		const page = await signIn(device);

		expect(page.getPageState().waitingGuestDraft).toEqual(DRAFT);
		expect(server.appliedBatches).toEqual([]);
	});

	it("appends the draft when the owner adds it", async () => {
		const { server, device } = await createGuestDevice(DRAFT, ACCOUNT_CONTENT);

		(await signIn(device)).addGuestDraft();
		await runPendingWork();

		expect(server.page.content.blocks.map(({ id }) => id)).toEqual([
			"existing",
			"link-1",
			"link-2",
		]);
	});

	it("erases the draft when the owner discards it", async () => {
		const { server, device } = await createGuestDevice(DRAFT, ACCOUNT_CONTENT);

		(await signIn(device)).discardGuestDraft();
		await runPendingWork();

		expect(await readDraft(device)).toEqual(createTestContent());
		expect(server.appliedBatches).toEqual([]);
	});

	it("does not offer a draft that has only a theme", async () => {
		const draft = createTestContent({ page: { themeId: "coffee" } });
		const { device } = await createGuestDevice(draft, ACCOUNT_CONTENT);

		const page = await signIn(device);

		expect(page.getPageState()).toMatchObject({
			waitingGuestDraft: null,
			content: ACCOUNT_CONTENT,
		});
	});
});
