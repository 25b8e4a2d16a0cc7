import { range } from "es-toolkit";
import fc from "fast-check";
import * as z from "zod";
import { createMemoryStorage } from "../test/memoryStorage";
import { createRecordStorage } from "./recordStorage";

const MANIFEST_KEY = "wijha/menu/manifest";
const menuSchema = z.object({ title: z.string(), items: z.array(z.object({ id: z.int() })) });

function createMenu(itemCount: number) {
	return { title: "Menu", items: range(itemCount).map((id) => ({ id })) };
}

function createDevice() {
	const dependencies = {
		storage: createMemoryStorage(),
		crashReporter: { reportError: jest.fn() },
	};
	return {
		...dependencies,
		openRecord: () => createRecordStorage(dependencies, "menu", menuSchema),
	};
}

it("reads undefined when nothing is stored", async () => {
	expect(await createDevice().openRecord().readRecord()).toBeUndefined();
});

it("reads back the last write after any insertions and removals", async () => {
	const spliceArbitrary = fc.tuple(fc.nat(400), fc.nat(120), fc.nat(120));
	const property = fc.asyncProperty(
		fc.array(spliceArbitrary, { minLength: 1 }),
		async (splices) => {
			const { openRecord } = createDevice();
			const record = openRecord();
			let menu = createMenu(300);

			for (const [index, removedCount, insertedCount] of splices) {
				const items = menu.items.toSpliced(index, removedCount, ...createMenu(insertedCount).items);
				menu = { ...menu, items };
				await record.writeRecord(menu);
			}

			expect(await openRecord().readRecord()).toEqual(menu);
		},
	);
	await fc.assert(property, { seed: 1, numRuns: 50 });
});

it("rewrites under a tenth of a 2,000-item record for one changed item, also after a restart", async () => {
	const { openRecord, storage } = createDevice();
	await openRecord().writeRecord(createMenu(2000));
	const recordLength = storage.writtenCharacterCount;
	const record = openRecord();
	const menu = await record.readRecord();

	await record.writeRecord({ ...menu, items: menu.items.with(1000, { id: -1 }) });

	expect(storage.writtenCharacterCount - recordLength).toBeLessThan(recordLength / 10);
});

it("removes the chunks that a write replaces", async () => {
	const { openRecord, storage } = createDevice();
	const record = openRecord();
	await record.writeRecord(createMenu(300));

	await record.writeRecord(createMenu(0));

	expect([...storage.values.keys()]).toEqual([MANIFEST_KEY]);
});

it.each(range(4))("keeps the previous record when a write fails after %i values", async (count) => {
	const { openRecord, storage } = createDevice();
	const record = openRecord();
	await record.writeRecord(createMenu(150));
	storage.remainingWriteCount = count;

	await expect(record.writeRecord(createMenu(300))).rejects.toThrow("The storage is full");

	expect(await openRecord().readRecord()).toEqual(createMenu(150));
});

describe.each([
	["truncated JSON", MANIFEST_KEY, '{"version":1,'],
	[
		"an unknown version",
		MANIFEST_KEY,
		'{"version":2,"fields":{"title":""},"chunkIds":{"items":[]}}',
	],
	["an invalid element", "wijha/menu/1", '[{"id":"text"}]'],
])("a record with %s", (_description, key, text) => {
	async function createDeviceWithCorruptRecord() {
		const device = createDevice();
		await device.openRecord().writeRecord(createMenu(1));
		device.storage.values.set(key, text);
		return device;
	}

	it("is reported and read as undefined", async () => {
		const { openRecord, crashReporter } = await createDeviceWithCorruptRecord();

		expect(await openRecord().readRecord()).toBeUndefined();
		expect(crashReporter.reportError).toHaveBeenCalledTimes(1);
	});

	it("stays under backup keys after the next write", async () => {
		const { openRecord, storage } = await createDeviceWithCorruptRecord();
		const expectedValues = [...storage.values.values()];
		const record = openRecord();

		await record.readRecord();
		await record.writeRecord(createMenu(2));

		const backups = [...storage.values].filter(([key]) => key.startsWith("wijha-backup/menu/"));
		expect(backups.map(([, value]) => value)).toEqual(expectedValues);
	});

	it("stays under its original key when the backup cannot be written", async () => {
		const { openRecord, storage } = await createDeviceWithCorruptRecord();
		storage.remainingWriteCount = 0;

		await expect(openRecord().readRecord()).rejects.toThrow("The storage is full");

		expect(storage.values.get(key)).toBe(text);
	});
});

it("removes a record together with its backups", async () => {
	const { openRecord, storage } = createDevice();
	storage.values.set(MANIFEST_KEY, "unreadable");
	const record = openRecord();
	await record.readRecord();
	await record.writeRecord(createMenu(1));

	await record.removeRecord();

	expect(storage.values.size).toBe(0);
});
