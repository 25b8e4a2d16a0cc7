import type { KeyValueStorage } from "../storage/keyValueStorage";

export interface MemoryStorage extends KeyValueStorage {
	values: Map<string, string>;
	writtenCharacterCount: number;
	/** The number of values that can still be written before writes fail, as on a full device. */
	remainingWriteCount: number;
}

export function createMemoryStorage(): MemoryStorage {
	const values = new Map<string, string>();
	const storage: MemoryStorage = {
		values,
		writtenCharacterCount: 0,
		remainingWriteCount: Infinity,
		getAllKeys: async () => [...values.keys()],
		multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
		multiSet: async (entries) => {
			for (const [key, value] of entries) {
				if (storage.remainingWriteCount === 0) throw new Error("The storage is full");
				storage.remainingWriteCount -= 1;
				storage.writtenCharacterCount += value.length;
				values.set(key, value);
			}
		},
		multiRemove: async (keys) => {
			for (const key of keys) values.delete(key);
		},
	};
	return storage;
}
