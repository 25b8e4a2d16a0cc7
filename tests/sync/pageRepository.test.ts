import {
	createBlockEdit,
	createDeleteEdit,
	createMenuItemEdit,
	createPageFieldsEdit,
	type PageEdit,
} from "@wijha/domain";
import {
	createTestContent,
	createTestItem,
	createTestLink,
	createTestLinks,
} from "@wijha/domain/test";
import { range } from "es-toolkit";
import { deleteApp, getApps } from "firebase/app";
import type { PageSnapshot } from "@/services/firebase/pageRepository";
import { MAX_BATCH_LENGTH } from "@/stores/sync/editBatches";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import type { AccountOptions } from "../../dev/seed/createAccount";
import {
	createOwner,
	createUniqueHandle,
	dependencies,
	readServerDocuments,
	readServerPage,
} from "../e2e/support/backend";
import { LARGEST_ITEM, LARGEST_PAGE_FIELDS } from "../rules/largestDocuments";
import { signInToEmulators } from "./emulatorDevice";

const link = createTestLink();

afterEach(() => Promise.all(getApps().map(deleteApp)));

async function createRepository(options?: AccountOptions) {
	const account = await createOwner(options);
	const { uid } = account;
	const { pageRepository } = await signInToEmulators(account);

	function commitBatch(deviceId: string, sequenceNumber: number, edits: PageEdit[]) {
		return pageRepository.commitBatch(uid, { deviceId, sequenceNumber, edits });
	}

	/** Resolves to every snapshot up to the one of lastRevision. */
	function collectSnapshots(lastRevision: number): Promise<PageSnapshot[]> {
		const snapshots: PageSnapshot[] = [];
		return new Promise((resolve, reject) => {
			const handlePage = (snapshot: PageSnapshot) => {
				snapshots.push(snapshot);
				if (snapshot.revision === lastRevision) resolve(snapshots);
			};
			pageRepository.subscribeToPage(uid, handlePage, reject);
		});
	}

	return { uid, pageRepository, commitBatch, collectSnapshots };
}

describe("commitBatch", () => {
	it("writes page fields, documents and deletions as one revision", async () => {
		const { uid, commitBatch } = await createRepository({
			content: createTestContent({ blocks: [link] }),
		});

		const revision = await commitBatch("phone", 1, [
			createPageFieldsEdit({ themeId: "oud" }),
			createPageFieldsEdit({ defaultLang: "ar" }),
			createMenuItemEdit(createTestItem()),
			createDeleteEdit("blocks", link.id),
		]);

		expect(revision).toBe(1);
		expect(await readServerPage(uid)).toMatchObject({
			themeId: "oud",
			defaultLang: "ar",
			revision,
		});
		expect(await readServerDocuments(uid, "menuItems")).toEqual([createTestItem()]);
		expect(await readServerDocuments(uid, "blocks")).toEqual([]);
	});

	it("skips a repeated batch, so another device's newer edit stays", async () => {
		const { uid, commitBatch } = await createRepository();
		const newerLink = { ...link, hidden: true };
		await commitBatch("phone", 7, [createBlockEdit(link)]);
		await commitBatch("tablet", 1, [createBlockEdit(newerLink)]);

		await commitBatch("phone", 7, [createBlockEdit(link)]);

		expect(await readServerDocuments(uid, "blocks")).toEqual([newerLink]);
	});

	it("accepts the deletion of a document that the server never had", async () => {
		const { commitBatch } = await createRepository();

		expect(await commitBatch("phone", 1, [createDeleteEdit("blocks", link.id)])).toBe(1);
	});

	it("rejects a batch with a denied edit and writes none of it", async () => {
		const { uid, commitBatch } = await createRepository();
		const edits = [createBlockEdit(link), createPageFieldsEdit({ hideBadge: true })];

		await expect(commitBatch("phone", 1, edits)).rejects.toMatchObject({
			code: "permission-denied",
		});

		expect(await readServerDocuments(uid, "blocks")).toEqual([]);
	});

	it("passes the rules with a full batch of the largest documents", async () => {
		const { commitBatch } = await createRepository({ plan: "pro" });
		const itemEdits = range(MAX_BATCH_LENGTH).map((index) =>
			createMenuItemEdit({ ...LARGEST_ITEM, id: `item-${index}` }),
		);

		const edits = [createPageFieldsEdit(LARGEST_PAGE_FIELDS), ...itemEdits];

		expect(await commitBatch("phone", 1, edits)).toBe(1);
	});

	it("evicts the lowest of 20 sequence numbers for a new deviceId", async () => {
		const { uid, commitBatch } = await createRepository();
		const entries = range(20).map((index) => [crypto.randomUUID(), Date.UTC(2027, 0, index + 1)]);
		const [deviceId, sequenceNumber] = [crypto.randomUUID(), Date.UTC(2027, 1, 1)];
		await dependencies.firestore
			.doc(`pages/${uid}`)
			.update({ appliedSequenceNumbers: Object.fromEntries(entries) });

		await commitBatch(deviceId, sequenceNumber, [createBlockEdit(link)]);

		expect((await readServerPage(uid)).appliedSequenceNumbers).toEqual({
			...Object.fromEntries(entries.slice(1)),
			[deviceId]: sequenceNumber,
		});
	});
});

describe("subscribeToPage", () => {
	it("never emits part of a batch", async () => {
		const { commitBatch, collectSnapshots } = await createRepository();
		const snapshots = collectSnapshots(5);

		for (const sequenceNumber of range(1, 6)) {
			await commitBatch("phone", sequenceNumber, [
				createBlockEdit(createTestLink({ id: `link-${sequenceNumber}` })),
				createMenuItemEdit(createTestItem({ id: `item-${sequenceNumber}` })),
			]);
		}

		for (const { revision, content } of await snapshots) {
			expect([content.blocks.length, content.menuItems.length]).toEqual([revision, revision]);
		}
	});

	it("emits no empty cached result when the connection restarts during the first load", async () => {
		const content = createTestContent({ blocks: [link] });
		const { pageRepository, collectSnapshots } = await createRepository({ content });

		const [snapshots] = await Promise.all([
			collectSnapshots(0),
			pageRepository.restartConnection(),
		]);

		expect(snapshots).toMatchObject([{ content }]);
	});

	it("skips a stored document that fails its schema", async () => {
		const blocks = [link, createTestLink({ id: "invalid", target: "not a URL" })];
		const { collectSnapshots } = await createRepository({ content: createTestContent({ blocks }) });

		expect(await collectSnapshots(0)).toMatchObject([{ content: { blocks: [link] } }]);
	});
});

it("publishes 5 of 30 links that a Free owner writes straight to Firestore", async () => {
	const handle = createUniqueHandle();
	const { commitBatch } = await createRepository({ handle });

	await commitBatch("phone", 1, createTestLinks(30).map(createBlockEdit));

	const html = await (await fetch(`${PUBLIC_BASE_URL}/${handle}`)).text();
	expect(html.match(/(?<=data-block=")[^"]+/g)).toEqual(createTestLinks(5).map(({ id }) => id));
});
