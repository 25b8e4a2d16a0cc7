import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { createTestContent, createTestUser } from "@wijha/domain/test";
import {
	type DocumentData,
	doc,
	type Firestore,
	increment,
	serverTimestamp,
	setLogLevel,
	type WriteBatch,
	writeBatch,
} from "firebase/firestore";
import { HOST, PORTS } from "../../dev/environment";

export const OWNER_ID = "owner";
export const PAGE_PATH = `pages/${OWNER_ID}`;
export const NON_OWNERS = ["a signed-out client", "another user"] as const;
export const CLIENTS = ["the owner", ...NON_OWNERS] as const;
type Client = (typeof CLIENTS)[number];

let environment: RulesTestEnvironment;
let databases: Record<Client, Firestore>;

beforeAll(async () => {
	// The SDK logs a warning for every denied write.
	setLogLevel("silent");
	environment = await initializeTestEnvironment({
		projectId: `demo-${randomUUID().slice(0, 8)}`,
		firestore: {
			host: HOST,
			port: PORTS.firestore,
			rules: readFileSync("firestore.rules", "utf8"),
		},
	});
	databases = {
		"the owner": environment.authenticatedContext(OWNER_ID).firestore(),
		"another user": environment.authenticatedContext("other").firestore(),
		"a signed-out client": environment.unauthenticatedContext().firestore(),
	};
});

afterAll(() => environment.cleanup());

export function getDatabase(client: Client = "the owner"): Firestore {
	return databases[client];
}

/** Writes documents with the rules disabled. A null value deletes the document. */
export function seedDocuments(documentsByPath: Record<string, DocumentData | null>): Promise<void> {
	return environment.withSecurityRulesDisabled(async (context) => {
		const database = context.firestore();
		await addWrites(writeBatch(database), database, documentsByPath).commit();
	});
}

/** Seeds the documents that initializeAccount creates, with the given fields changed. */
export function seedAccount({
	page,
	user,
}: {
	page?: DocumentData;
	user?: DocumentData;
} = {}): Promise<void> {
	return seedDocuments({
		[`users/${OWNER_ID}`]: createTestUser(user),
		[PAGE_PATH]: createPageDocument(page),
	});
}

export function createPageDocument(fields?: DocumentData): DocumentData {
	return {
		...createTestContent().page,
		ownerId: OWNER_ID,
		handle: null,
		status: "draft",
		publishedAt: null,
		isDeleting: false,
		updatedAt: new Date(0),
		revision: 0,
		appliedSequenceNumbers: {},
		...fields,
	};
}

/** Updates the page as the app does: with the next revision and the server's time. */
export function updatePage(fields: DocumentData, client?: Client): Promise<void> {
	return createPageBatch(getDatabase(client), fields).commit();
}

/** Sets a document under the page, or deletes it for null, in one commit with the page's next revision. */
export function writeContent(
	relativePath: string,
	document: DocumentData | null,
	client?: Client,
): Promise<void> {
	const database = getDatabase(client);
	return addWrites(createPageBatch(database, {}), database, {
		[`${PAGE_PATH}/${relativePath}`]: document && { pageId: OWNER_ID, ...document },
	}).commit();
}

function createPageBatch(database: Firestore, fields: DocumentData): WriteBatch {
	return writeBatch(database).update(doc(database, PAGE_PATH), {
		revision: increment(1),
		updatedAt: serverTimestamp(),
		...fields,
	});
}

function addWrites(
	batch: WriteBatch,
	database: Firestore,
	documentsByPath: Record<string, DocumentData | null>,
): WriteBatch {
	for (const [path, document] of Object.entries(documentsByPath)) {
		if (document) batch.set(doc(database, path), document);
		else batch.delete(doc(database, path));
	}
	return batch;
}
