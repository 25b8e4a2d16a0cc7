import { createPageFieldsEdit } from "@wijha/domain";
import { createBioEdit, createTestDevice, runPendingWork } from "../test/testDevice";

it("keeps the draft across a restart", async () => {
	const device = createTestDevice();
	(await device.startAsGuest()).dispatchEdits([createBioEdit("Coffee")]);

	const page = await device.startAsGuest();

	expect(page.getPageState().content.page.bio.en).toBe("Coffee");
});

it("writes an edit to the device without a delay", async () => {
	const device = createTestDevice();

	(await device.startAsGuest()).dispatchEdits([createBioEdit("Coffee")]);
	await jest.advanceTimersByTimeAsync(0);

	expect([...device.storage.values.values()].join()).toContain("Coffee");
});

it("reports storageFailed until a retried write succeeds", async () => {
	const device = createTestDevice();
	const page = await device.startAsGuest();
	device.storage.remainingWriteCount = 0;
	page.dispatchEdits([createBioEdit("Coffee")]);
	await runPendingWork();
	expect(page.getPageState().syncStatus).toBe("storageFailed");

	device.storage.remainingWriteCount = Infinity;
	await runPendingWork();

	expect(page.getPageState().syncStatus).toBe("savedOnDevice");
});

it.each([
	["deletes a replaced image", Infinity, ["new"]],
	["keeps a replaced image while the stored draft still uses it", 0, ["old", "new"]],
])("%s", async (_description, remainingWriteCount, expectedFiles) => {
	const device = createTestDevice();
	const page = await device.startAsGuest();
	page.dispatchEdits([createPageFieldsEdit({ avatarUrl: device.pickImage("old") })]);
	await page.flushEdits();
	device.storage.remainingWriteCount = remainingWriteCount;

	page.dispatchEdits([createPageFieldsEdit({ avatarUrl: device.pickImage("new") })]);
	await page.flushEdits();

	expect([...device.files.values()]).toEqual(expectedFiles);
});
