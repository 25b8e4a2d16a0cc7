import { MAX_HANDLES_PER_ACCOUNT } from "@wijha/domain";
import { range } from "es-toolkit";
import { createTestServer } from "../test/testServer";

const TAKEN = { ok: false, error: "taken" };
const AVAILABLE = { ok: true, value: "dallah" };

describe.each(["checkHandle", "claimHandle"] as const)("%s", (name) => {
	it.each([
		[" @Dallah ", AVAILABLE],
		["Admin", { ok: false, error: "reserved" }],
		["a/b/c", { ok: false, error: "invalidCharacters" }],
	])("answers %j with %j", async (handle, expectedResult) => {
		const { createOwner, callFunction } = createTestServer();

		expect(await callFunction(name, { handle }, await createOwner())).toEqual(expectedResult);
	});

	it("reports another owner's handle as taken in any case", async () => {
		const { createOwner, callFunction } = createTestServer();
		await createOwner({ handle: "dallah" });

		expect(await callFunction(name, { handle: "DALLAH" }, await createOwner())).toEqual(TAKEN);
	});

	it("accepts the owner's own handle", async () => {
		const { createOwner, callFunction } = createTestServer();
		const owner = await createOwner({ handle: "dallah" });

		expect(await callFunction(name, { handle: "dallah" }, owner)).toEqual(AVAILABLE);
	});

	it.each([
		[1, TAKEN],
		[0, AVAILABLE],
	])(
		"answers a deleted account's handle %i ms before expiresAt with %j",
		async (remainingMs, expectedResult) => {
			const { createOwner, callFunction, firestore, clock } = createTestServer();
			const expiresAt = new Date(clock.now.getTime() + remainingMs);
			await firestore.doc("handles/dallah").set({ ownerId: null, expiresAt });

			expect(await callFunction(name, { handle: "dallah" }, await createOwner())).toEqual(
				expectedResult,
			);
		},
	);
});

it("does not reserve a handle that is only checked", async () => {
	const { createOwner, callFunction, readDocument } = createTestServer();

	await callFunction("checkHandle", { handle: "dallah" }, await createOwner());

	expect(await readDocument("handles/dallah")).toBeUndefined();
});

describe("claiming", () => {
	async function createOwnerWithHandles(handleCount: number) {
		const server = createTestServer();
		const { uid } = await server.createOwner();
		const claimHandle = (handle: string) => server.callFunction("claimHandle", { handle }, { uid });
		for (const index of range(handleCount)) await claimHandle(`cafe-${index}`);
		return { ...server, uid, claimHandle };
	}

	it("gives a handle to exactly one of 20 simultaneous claims", async () => {
		const { createOwner, callFunction, firestore, readDocument } = createTestServer();
		const owners = await Promise.all(range(20).map(() => createOwner()));

		const results = await Promise.all(
			owners.map((owner) => callFunction("claimHandle", { handle: "dallah" }, owner)),
		);

		const { uid } = owners[results.findIndex(({ ok }) => ok)];
		const pages = await firestore.collection("pages").where("handle", "==", "dallah").get();
		expect(results.filter(({ ok }) => !ok)).toEqual(Array(19).fill(TAKEN));
		expect(pages.docs.map(({ id }) => id)).toEqual([uid]);
		expect(await readDocument("handles/dallah")).toEqual({ ownerId: uid });
	});

	it("keeps the former handle with its owner after a rename", async () => {
		const { uid, claimHandle, readDocument } = await createOwnerWithHandles(1);

		await claimHandle("dallah");

		expect(await readDocument(`pages/${uid}`)).toMatchObject({ handle: "dallah" });
		expect(await readDocument("handles/cafe-0")).toEqual({ ownerId: uid });
	});

	it.each([
		["refuses a new handle", "dallah", { ok: false, error: "tooManyHandles" }],
		["accepts a former handle", "cafe-0", { ok: true, value: "cafe-0" }],
	])("%s at MAX_HANDLES_PER_ACCOUNT", async (_description, handle, expectedResult) => {
		const { claimHandle } = await createOwnerWithHandles(MAX_HANDLES_PER_ACCOUNT);

		expect(await claimHandle(handle)).toEqual(expectedResult);
	});

	it("does not lift a suspension", async () => {
		const { createOwner, callFunction, readDocument } = createTestServer();
		const owner = await createOwner({ handle: "dallah", status: "suspended" });

		await callFunction("claimHandle", { handle: "dallah-2" }, owner);

		expect(await readDocument(`pages/${owner.uid}`)).toMatchObject({ status: "suspended" });
	});

	it("fails while the account is being deleted", async () => {
		const { uid, claimHandle, firestore } = await createOwnerWithHandles(0);
		await firestore.doc(`pages/${uid}`).update({ isDeleting: true });

		await expect(claimHandle("dallah")).rejects.toMatchObject({ code: "failed-precondition" });
	});
});
