import { createTestContent, createTestMenu } from "@wijha/domain/test";
import { createTestServer } from "../test/testServer";

const CONTENT = createTestContent({
	...createTestMenu(12),
	page: { displayName: { en: "Dallah", ar: "دلّة" } },
});

async function createExportServer() {
	const server = createTestServer();
	const owner = await server.createOwner({ handle: "dallah", content: CONTENT });
	const exportData = async () =>
		JSON.parse((await server.callFunction("exportAccountData", null, owner)).json);
	return { ...server, ...owner, exportData };
}

it("exports the page and all its content, including what the plan hides", async () => {
	const { exportData } = await createExportServer();

	expect(await exportData()).toMatchObject({ ...CONTENT, handles: [{ id: "dallah" }] });
});

it("exports the account with its dates in ISO 8601", async () => {
	const { exportData, email } = await createExportServer();

	expect((await exportData()).account).toMatchObject({
		email,
		createdAt: "2027-01-08T12:00:00.000Z",
	});
});

it.each([
	["dailyStats", { views: 3 }],
	["assistantMessages", { text: "I run a cafe" }],
])("exports %s", async (collection, document) => {
	const { exportData, firestore, uid } = await createExportServer();
	await firestore.doc(`pages/${uid}/${collection}/1`).set(document);

	expect((await exportData())[collection]).toEqual([{ id: "1", ...document }]);
});

it("exports only the caller's subscriptions, without their purchase tokens", async () => {
	const { exportData, firestore, uid } = await createExportServer();
	const subscription = {
		state: "active",
		originalTransactionId: "token",
		receipt: { store: "googlePlay" },
	};
	await firestore.doc("subscriptions/own").set({ ...subscription, userId: uid });
	await firestore.doc("subscriptions/other").set({ ...subscription, userId: "other" });

	expect((await exportData()).subscriptions).toEqual([{ id: "own", state: "active" }]);
});
