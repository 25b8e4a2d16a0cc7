import { createTestContent, createTestMenu, TEST_LOCALE } from "@wijha/domain/test";
import { addHours } from "date-fns/addHours";
import { subSeconds } from "date-fns/subSeconds";
import { type DocumentReference, type Firestore, Timestamp } from "firebase-admin/firestore";
import { createPublishedPages } from "../public-site/publishedPages";
import { createTestServer } from "../test/testServer";
import { issueSignInCode } from "./signInCodes";

const DELETED = { ok: true, value: null };
const HELD_HANDLE = { ownerId: null, expiresAt: expect.any(Timestamp) };

type TestServer = ReturnType<typeof createTestServer>;

/** Creates an account with a document in every collection that can belong to one. */
async function createFullAccount(
	{ createOwner, firestore, dependencies }: TestServer,
	handle: string,
	status = "draft",
) {
	const { uid, email } = await createOwner({
		handle,
		status,
		content: createTestContent(createTestMenu(2)),
	});
	const documents = {
		[`handles/former-${handle}`]: { ownerId: uid },
		[`pages/${uid}/events/1`]: { pageId: uid },
		[`pages/${uid}/dailyStats/1`]: { pageId: uid },
		[`pages/${uid}/assistantMessages/1`]: { pageId: uid },
		[`pages/${uid}/futureCollection/1/nested/1`]: {},
		[`media/${handle}`]: { pageId: uid },
		[`reports/${handle}`]: { pageId: uid },
		[`subscriptions/${handle}`]: { userId: uid },
	};
	const batch = firestore.batch();
	for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
	await batch.commit();
	await issueSignInCode(dependencies, email, uid);
	return uid;
}

/** Returns every document by path, including those under a deleted parent. */
async function scanDatabase(parent: Firestore | DocumentReference, documents = {}) {
	for (const collection of await parent.listCollections()) {
		await Promise.all(
			(await collection.listDocuments()).map(async (reference) => {
				const snapshot = await reference.get();
				if (snapshot.exists) documents[reference.path] = snapshot.data();
				await scanDatabase(reference, documents);
			}),
		);
	}
	return documents;
}

function deleteAccount({ callFunction, clock }: TestServer, uid: string, signInAgeSeconds = 0) {
	return callFunction("deleteAccount", null, {
		uid,
		signedInAt: subSeconds(clock.now, signInAgeSeconds),
	});
}

it("leaves only the held handles, and other accounts unchanged, in the whole database", async () => {
	const server = createTestServer();
	await createFullAccount(server, "jouri");
	const otherDocuments = await scanDatabase(server.firestore);
	const uid = await createFullAccount(server, "dallah");

	await deleteAccount(server, uid);

	expect(await scanDatabase(server.firestore)).toEqual({
		...otherDocuments,
		"handles/dallah": HELD_HANDLE,
		"handles/former-dallah": HELD_HANDLE,
	});
});

it("deletes the Auth user", async () => {
	const server = createTestServer();
	const { uid } = await server.createOwner();

	await deleteAccount(server, uid);

	expect((await server.dependencies.auth.listUsers()).users).toEqual([]);
});

it("deletes more images than one query returns", async () => {
	const server = createTestServer();
	const { uid } = await server.createOwner();
	const media = server.firestore.collection("media");
	const batch = server.firestore.batch();
	for (let index = 0; index < 501; index += 1) batch.set(media.doc(), { pageId: uid });
	await batch.commit();

	await deleteAccount(server, uid);

	expect((await media.get()).size).toBe(0);
});

it("deletes statistics that the public site records just after the page goes offline", async () => {
	const server = createTestServer();
	const { firestore } = server;
	const { uid } = await server.createOwner({
		handle: "dallah",
		content: createTestContent(createTestMenu(1)),
	});
	const statisticPath = `pages/${uid}/dailyStats/late`;
	jest.spyOn(firestore, "recursiveDelete").mockImplementationOnce(async (...parameters) => {
		await firestore.recursiveDelete(...parameters);
		await firestore.doc(statisticPath).set({ views: 1 });
	});

	await deleteAccount(server, uid);

	expect(await server.readDocument(statisticPath)).toBeUndefined();
});

it.each([
	[300, DELETED],
	[301, { ok: false, error: "recentSignInRequired" }],
])("answers a sign-in %i seconds old with %j", async (signInAgeSeconds, expectedResult) => {
	const server = createTestServer();
	const { uid } = await server.createOwner();

	expect(await deleteAccount(server, uid, signInAgeSeconds)).toEqual(expectedResult);
	expect((await server.firestore.doc(`pages/${uid}`).get()).exists).toBe(!expectedResult.ok);
});

it.each([
	[29, { ok: false, error: "taken" }],
	[30, { ok: true, value: "dallah" }],
])("answers a claim of its handle after %i days with %j", async (dayCount, expectedResult) => {
	const server = createTestServer();
	const owner = await server.createOwner({ handle: "dallah", status: "draft" });
	const { uid } = await server.createOwner();
	await deleteAccount(server, owner.uid);

	server.clock.now = addHours(server.clock.now, dayCount * 24);

	expect(await server.callFunction("claimHandle", { handle: "dallah" }, { uid })).toEqual(
		expectedResult,
	);
});

it("succeeds again when the first response was lost", async () => {
	const server = createTestServer();
	const { uid } = await server.createOwner();
	await deleteAccount(server, uid);

	expect(await deleteAccount(server, uid, 3000)).toEqual(DELETED);
});

it.each([
	["initializeAccount", TEST_LOCALE, "unauthenticated"],
	["claimHandle", { handle: "dallah" }, "failed-precondition"],
	["setPageStatus", { status: "published" }, "failed-precondition"],
	["exportAccountData", null, "failed-precondition"],
])(
	"leaves the deleted user's token unable to write through %s",
	async (name, request, expectedCode) => {
		const server = createTestServer();
		const { uid } = await server.createOwner();
		await deleteAccount(server, uid);

		await expect(server.callFunction(name, request, { uid })).rejects.toMatchObject({
			code: expectedCode,
		});

		expect(await scanDatabase(server.firestore)).toEqual({});
	},
);

describe.each([
	["firestore", "recursiveDelete"],
	["auth", "deleteUser"],
])("after an interruption at %s.%s", (serviceName, methodName) => {
	async function interruptDeletion(status = "draft") {
		const server = createTestServer();
		const uid = await createFullAccount(server, "dallah", status);
		jest
			.spyOn(server.dependencies[serviceName], methodName)
			.mockRejectedValueOnce(new Error("UNAVAILABLE"));
		await expect(deleteAccount(server, uid)).rejects.toThrow("UNAVAILABLE");
		return { server, uid };
	}

	it("keeps the page offline", async () => {
		const { server } = await interruptDeletion("published");

		expect(await createPublishedPages(server.dependencies).findByHandle("dallah")).toBeUndefined();
	});

	it("keeps the account marked when initializeAccount runs", async () => {
		const { server, uid } = await interruptDeletion();

		await server.callFunction("initializeAccount", TEST_LOCALE, { uid });

		expect(await server.readDocument(`users/${uid}`)).toMatchObject({ isDeleting: true });
		expect(await server.readDocument(`pages/${uid}`)).toMatchObject({ isDeleting: true });
	});

	it("finishes on a repeated call without a recent sign-in", async () => {
		const { server, uid } = await interruptDeletion();

		await deleteAccount(server, uid, 3000);

		expect(await scanDatabase(server.firestore)).toEqual({
			"handles/dallah": HELD_HANDLE,
			"handles/former-dallah": HELD_HANDLE,
		});
	});
});
