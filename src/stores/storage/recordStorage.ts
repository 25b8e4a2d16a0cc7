import { mapValues, omitBy } from "es-toolkit";
import * as z from "zod";
import type { CrashReporter } from "@/services/crashReporter";
import type { KeyValueStorage } from "./keyValueStorage";
import { type Chunk, splitIntoChunks } from "./splitIntoChunks";

export interface StorageDependencies {
	storage: KeyValueStorage;
	crashReporter: CrashReporter;
}

/** Call readRecord before the first writeRecord, and never two methods concurrently. */
export interface RecordStorage<Value> {
	/** Resolves to undefined when nothing is stored. Unreadable data is reported and moved to backup keys. */
	readRecord(): Promise<Value | undefined>;
	writeRecord(value: Value): Promise<void>;
	/** Removes the record and its backups. */
	removeRecord(): Promise<void>;
}

const manifestSchema = z.object({
	version: z.literal(1),
	/** The record's fields that are not arrays. */
	fields: z.record(z.string(), z.unknown()),
	/** The chunks of each array field, in order. */
	chunkIds: z.record(z.string(), z.array(z.int())),
});
type Manifest = z.infer<typeof manifestSchema>;
type StoredEntries = ReadonlyMap<string, string | null>;

/**
 * Stores a record as a manifest and the immutable chunks of its array fields. A write adds the
 * changed chunks and then replaces the manifest, so an interrupted write leaves the previous record.
 */
export function createRecordStorage<Value extends Record<string, unknown>>(
	{ storage, crashReporter }: StorageDependencies,
	recordName: string,
	schema: z.ZodType<Value>,
): RecordStorage<Value> {
	const keyPrefix = `wijha/${recordName}/`;
	const backupKeyPrefix = `wijha-backup/${recordName}/`;
	const manifestKey = `${keyPrefix}manifest`;
	let storedChunkIds = new Map<Chunk, number>();
	let lastChunkId = 0;

	async function listKeys(prefix: string): Promise<string[]> {
		return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
	}

	function parseEntries(entries: StoredEntries): Value {
		const parseJson = (key: string): unknown => JSON.parse(entries.get(key) ?? "null");
		const manifest = manifestSchema.parse(parseJson(manifestKey));
		const chunksByField = mapValues(manifest.chunkIds, (ids) =>
			ids.map((id) => ({ id, elements: z.array(z.unknown()).parse(parseJson(keyPrefix + id)) })),
		);
		const value = schema.parse({
			...manifest.fields,
			...mapValues(chunksByField, (chunks) => chunks.flatMap(({ elements }) => elements)),
		});

		// Parsing copies each element, and the next write recognises a chunk by its elements' identity.
		for (const [field, list] of listArrayFields(value)) {
			const remainingElements = [...list];
			for (const { id, elements } of chunksByField[field] ?? []) {
				storedChunkIds.set(remainingElements.splice(0, elements.length), id);
				lastChunkId = Math.max(lastChunkId, id);
			}
		}
		return value;
	}

	async function moveToBackup(entries: StoredEntries): Promise<void> {
		const prefix = `${backupKeyPrefix}${Date.now()}/`;
		await storage.multiSet(
			[...entries].map(([key, text]) => [key.replace(keyPrefix, prefix), text ?? ""]),
		);
		await storage.multiRemove([...entries.keys()]);
	}

	async function readRecord(): Promise<Value | undefined> {
		const keys = await listKeys(keyPrefix);
		if (!keys.includes(manifestKey)) return undefined;
		const entries = new Map(await storage.multiGet(keys));
		try {
			return parseEntries(entries);
		} catch (cause) {
			crashReporter.reportError(new Error(`Stored record ${recordName} is unreadable`, { cause }));
			await moveToBackup(entries);
			return undefined;
		}
	}

	async function writeRecord(value: Value): Promise<void> {
		const manifest: Manifest = { version: 1, fields: omitBy(value, Array.isArray), chunkIds: {} };
		const chunkIds = new Map<Chunk, number>();
		const newEntries: [string, string][] = [];
		for (const [field, list] of listArrayFields(value)) {
			manifest.chunkIds[field] = splitIntoChunks(list, storedChunkIds.keys()).map((chunk) => {
				const id = storedChunkIds.get(chunk) ?? ++lastChunkId;
				if (!storedChunkIds.has(chunk)) newEntries.push([keyPrefix + id, JSON.stringify(chunk)]);
				chunkIds.set(chunk, id);
				return id;
			});
		}

		await writeChunks(newEntries);
		await storage.multiSet([[manifestKey, JSON.stringify(manifest)]]);
		storedChunkIds = chunkIds;
		await removeUnusedChunks();
	}

	async function writeChunks(entries: [string, string][]): Promise<void> {
		try {
			if (entries.length > 0) await storage.multiSet(entries);
		} catch (error) {
			// Part of a failed write can remain, and would fill the storage further with each retry.
			await removeKeys(entries.map(([key]) => key));
			throw error;
		}
	}

	async function removeUnusedChunks(): Promise<void> {
		const usedKeys = new Set([...storedChunkIds.values()].map((id) => keyPrefix + id));
		const keys = await listKeys(keyPrefix);
		await removeKeys(keys.filter((key) => key !== manifestKey && !usedKeys.has(key)));
	}

	async function removeRecord(): Promise<void> {
		await removeKeys([...(await listKeys(keyPrefix)), ...(await listKeys(backupKeyPrefix))]);
	}

	// AsyncStorage throws for an empty list.
	async function removeKeys(keys: readonly string[]): Promise<void> {
		if (keys.length > 0) await storage.multiRemove(keys);
	}

	return { readRecord, writeRecord, removeRecord };
}

function listArrayFields(record: Record<string, unknown>): [string, unknown[]][] {
	return Object.entries(record).filter((entry): entry is [string, unknown[]] =>
		Array.isArray(entry[1]),
	);
}
