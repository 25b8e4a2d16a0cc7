import { createBlockEdit, createPageFieldsEdit } from "@wijha/domain";
import { createTestLinks, createTestUser } from "@wijha/domain/test";
import { runPendingWork, startSyncedDevice } from "../test/testDevice";

const [firstLink, secondLink, thirdLink] = createTestLinks(3);
const deniedLink = { ...secondLink, hidden: true };

describe("a batch with one denied edit", () => {
	async function syncDeniedBatch() {
		const { server, device, page } = await startSyncedDevice();
		server.isEditDenied = (edit) => edit.document?.hidden;
		page.dispatchEdits([firstLink, deniedLink, thirdLink].map(createBlockEdit));
		await runPendingWork();
		return { server, device, page };
	}

	it("still delivers the other edits", async () => {
		const { server } = await syncDeniedBatch();

		expect(server.page.content.blocks).toEqual([firstLink, thirdLink]);
	});

	it("keeps the denied edit queued and marks its document", async () => {
		const { page } = await syncDeniedBatch();

		expect(page.getPageState()).toMatchObject({
			content: { blocks: [firstLink, deniedLink, thirdLink] },
			syncStatus: "offline",
			rejectedDocumentIds: new Set([deniedLink.id]),
			rejectionReasons: new Map([[deniedLink.id, "refused"]]),
		});
	});

	it("stops resending the denied edit", async () => {
		const { device } = await syncDeniedBatch();
		const commitBatch = jest.spyOn(device.pageRepository, "commitBatch");

		await runPendingWork();

		expect(commitBatch).not.toHaveBeenCalled();
	});

	it("delivers the edit on a retry, although later batches were applied", async () => {
		const { server, page } = await syncDeniedBatch();
		server.isEditDenied = () => false;

		page.retryRejectedEdit(deniedLink.id);
		await runPendingWork();

		expect(server.page.content.blocks).toContainEqual(deniedLink);
	});

	it("retries automatically when the plan changes", async () => {
		const { server } = await syncDeniedBatch();
		server.isEditDenied = () => false;

		server.setUser(createTestUser({ plan: "pro" }));
		await runPendingWork();

		expect(server.page.content.blocks).toContainEqual(deniedLink);
	});

	it("delivers a new edit of the same document", async () => {
		const { server, page } = await syncDeniedBatch();

		page.dispatchEdits([createBlockEdit(secondLink)]);
		await runPendingWork();

		expect(server.page.content.blocks).toContainEqual(secondLink);
	});

	it("returns to the server's content on a discard", async () => {
		const { server, page } = await syncDeniedBatch();

		page.discardRejectedEdit(deniedLink.id);

		expect(page.getPageState()).toMatchObject({
			content: server.page.content,
			syncStatus: "saved",
		});
	});
});

it("delivers the other page fields of an edit with one denied field", async () => {
	const { server, page } = await startSyncedDevice();
	server.isEditDenied = (edit) => "bgColor" in edit.fields;
	const bio = { ar: "قهوة", en: "Coffee" };

	page.dispatchEdits([createPageFieldsEdit({ bgColor: "#102030", bio })]);
	await runPendingWork();

	expect(server.page.content.page).toMatchObject({ bgColor: null, bio });
});
