import { randomUUID } from "expo-crypto";

/** Creates a random id that is valid for a content document. */
export function createId(): string {
	return randomUUID();
}
