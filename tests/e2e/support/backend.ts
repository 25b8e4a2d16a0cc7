import { randomUUID } from "node:crypto";
import { type ContentCollection, parseContentDocuments } from "@wijha/domain";
import { createDevDependencies } from "../../../dev/functions/dependencies";
import { type AccountOptions, createAccount } from "../../../dev/seed/createAccount";
import { getPageRef } from "../../../functions/src/lib/references";

/** Admin access to the emulators that the app under test uses. */
export const dependencies = createDevDependencies();

export function createOwner(options?: AccountOptions) {
	return createAccount(dependencies, options);
}

export function createUniqueHandle(prefix = "cafe"): string {
	return `${prefix}-${randomUUID().slice(0, 6)}`;
}

export async function readServerPage(uid: string) {
	return (await getPageRef(dependencies.firestore, uid).get()).data();
}

export async function readServerDocuments<Collection extends ContentCollection>(
	uid: string,
	collection: Collection,
) {
	const snapshot = await getPageRef(dependencies.firestore, uid).collection(collection).get();
	return parseContentDocuments(
		collection,
		snapshot.docs.map((document) => document.data()),
	);
}
