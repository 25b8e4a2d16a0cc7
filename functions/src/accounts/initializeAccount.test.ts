import { createEmptyPageContent, userSchema } from "@wijha/domain";
import { createTestServer } from "../test/testServer";

const LOCALE = { defaultLang: "ar", countryCode: "KW", timeZone: "Asia/Kuwait" } as const;

async function createAuthUser() {
	const server = createTestServer();
	const { uid } = await server.dependencies.auth.createUser({ email: "owner@example.com" });
	const initializeAccount = (data: unknown = LOCALE) =>
		server.callFunction("initializeAccount", data, { uid });
	return { ...server, uid, initializeAccount };
}

it("creates a user on the Free plan", async () => {
	const { uid, initializeAccount, readDocument, clock } = await createAuthUser();

	await initializeAccount();

	expect(userSchema.parse(await readDocument(`users/${uid}`))).toMatchObject({
		authSubject: uid,
		email: "owner@example.com",
		createdAt: clock.now,
		plan: "free",
		planExpiresAt: null,
		aiUsesThisMonth: 0,
		aiMonth: "2027-01",
		appAccountToken: expect.stringMatching(/^[\da-f-]{36}$/),
	});
});

it("creates an empty draft page with the device's locale", async () => {
	const { uid, initializeAccount, readDocument } = await createAuthUser();

	await initializeAccount();

	expect(await readDocument(`pages/${uid}`)).toMatchObject({
		...createEmptyPageContent(LOCALE).page,
		ownerId: uid,
		handle: null,
		status: "draft",
		revision: 0,
	});
});

it("changes nothing for an existing account", async () => {
	const { createOwner, callFunction, readDocument } = createTestServer();
	const { uid } = await createOwner({ plan: "pro", handle: "dallah" });
	const readAccount = () => Promise.all([`users/${uid}`, `pages/${uid}`].map(readDocument));
	const expectedDocuments = await readAccount();

	await callFunction("initializeAccount", LOCALE, { uid });

	expect(await readAccount()).toEqual(expectedDocuments);
});

it("creates nothing for the token of a deleted user", async () => {
	const { uid, initializeAccount, readDocument, dependencies } = await createAuthUser();
	await dependencies.auth.deleteUser(uid);

	await expect(initializeAccount()).rejects.toMatchObject({ code: "unauthenticated" });

	expect(await readDocument(`pages/${uid}`)).toBeUndefined();
});

it.each([
	{ plan: "pro" },
	{ hideBadge: true },
	{ countryCode: "XX" },
	{ timeZone: "x".repeat(65) },
])("refuses a request with %j", async (fields) => {
	const { initializeAccount } = await createAuthUser();

	await expect(initializeAccount({ ...LOCALE, ...fields })).rejects.toMatchObject({
		code: "invalid-argument",
	});
});
