import {
	applyPageEdits,
	assistantMessageSchema,
	findMissingTexts,
	getActionEdits,
	type PageContent,
} from "@wijha/domain";
import { countBy, range } from "es-toolkit";
import { createRuleBasedModel } from "../../../dev/assistant/ruleBasedModel";
import { createTestServer } from "../test/testServer";
import { createEnglishMenu, createTestRequest, createTranslationCompletion } from "./test/fixtures";

jest.mock("firebase-functions/logger");

async function setUpOwner({
	useCount = 0,
	content,
}: {
	useCount?: number;
	content?: PageContent;
} = {}) {
	const createCompletion = jest.fn(createRuleBasedModel().createCompletion);
	const server = createTestServer({ assistantModel: { createCompletion } });
	const { uid } = await server.createOwner({ content });
	await server.firestore.doc(`users/${uid}`).update({ aiUsesThisMonth: useCount });
	const messagesQuery = server.firestore
		.collection(`pages/${uid}/assistantMessages`)
		.orderBy("createdAt");
	return {
		...server,
		uid,
		createCompletion,
		sendRequest: (request = createTestRequest()) =>
			server.callFunction("askAssistant", request, { uid }),
		readUser: () => server.readDocument(`users/${uid}`),
		readMessages: async () =>
			(await messagesQuery.get()).docs.map((snapshot) =>
				assistantMessageSchema.parse(snapshot.data()),
			),
	};
}

describe("askAssistant", () => {
	it("stores the message and its reply in order", async () => {
		const { sendRequest, readMessages } = await setUpOwner();

		await sendRequest();

		expect(await readMessages()).toMatchObject([
			{ role: "user", text: "I run a cafe" },
			{
				role: "assistant",
				actions: expect.arrayContaining([expect.objectContaining({ type: "addLink" })]),
			},
		]);
	});

	it("does not change the page", async () => {
		const { sendRequest, readDocument, firestore, uid } = await setUpOwner();
		const expectedPage = await readDocument(`pages/${uid}`);

		await sendRequest();

		expect(await readDocument(`pages/${uid}`)).toEqual(expectedPage);
		expect((await firestore.collection(`pages/${uid}/blocks`).get()).size).toBe(0);
	});

	it("gives the model the earlier messages", async () => {
		const { sendRequest, createCompletion } = await setUpOwner();
		await sendRequest();

		await sendRequest(createTestRequest({ text: "Write my bio" }));

		const { history } = JSON.parse(createCompletion.mock.lastCall?.[0].input ?? "");
		expect(history).toMatchObject([{ role: "user", text: "I run a cafe" }, { role: "assistant" }]);
	});

	it("refuses the sixth request of a Free month without calling the model", async () => {
		const { sendRequest, createCompletion } = await setUpOwner({ useCount: 5 });

		expect(await sendRequest()).toEqual({ ok: false, error: "quotaExceeded" });
		expect(createCompletion).not.toHaveBeenCalled();
	});

	it("restarts the count in a new UTC month", async () => {
		const { sendRequest, readUser, clock } = await setUpOwner({ useCount: 5 });
		clock.now = new Date("2027-02-01T00:00:00Z");

		await sendRequest();

		expect(await readUser()).toMatchObject({ aiMonth: "2027-02", aiUsesThisMonth: 1 });
	});

	it.each([
		{ ok: false, error: "modelTimeout" },
		{ ok: true, value: "not JSON" },
	] as const)("counts and stores nothing when the model returns %j", async (completion) => {
		const { sendRequest, readUser, readMessages, createCompletion } = await setUpOwner();
		createCompletion.mockResolvedValue(completion);

		await sendRequest();

		expect(await readUser()).toMatchObject({ aiUsesThisMonth: 0, aiReservations: [] });
		expect(await readMessages()).toEqual([]);
	});

	it("ignores an expired quota reservation", async () => {
		const { sendRequest, firestore, uid, clock } = await setUpOwner({ useCount: 4 });
		await firestore
			.doc(`users/${uid}`)
			.update({ aiReservations: [{ id: "crashed", expiresAtMs: clock.now.getTime() }] });

		expect((await sendRequest()).ok).toBe(true);
	});

	it("answers one of ten simultaneous requests when one use is left", async () => {
		const { sendRequest, readUser, createCompletion } = await setUpOwner({ useCount: 4 });

		const results = await Promise.all(range(10).map(() => sendRequest()));

		expect(countBy(results, (result) => (result.ok ? "answered" : result.error))).toEqual({
			answered: 1,
			quotaExceeded: 9,
		});
		expect(createCompletion).toHaveBeenCalledTimes(1);
		expect(await readUser()).toMatchObject({ aiUsesThisMonth: 5 });
	});

	it("counts a repeated messageId once", async () => {
		const { sendRequest, readUser } = await setUpOwner();
		const request = createTestRequest();
		await sendRequest(request);

		expect((await sendRequest(request)).ok).toBe(true);
		expect(await readUser()).toMatchObject({ aiUsesThisMonth: 1 });
	});

	it("counts a messageId once when its retry finishes first", async () => {
		const { sendRequest, readUser, createCompletion } = await setUpOwner();
		const request = createTestRequest();
		createCompletion.mockImplementationOnce(async (modelRequest) => {
			await sendRequest(request);
			return createCompletion(modelRequest);
		});

		expect((await sendRequest(request)).ok).toBe(true);
		expect(await readUser()).toMatchObject({ aiUsesThisMonth: 1, aiReservations: [] });
	});

	it("stores nothing when account deletion starts during the request", async () => {
		const { sendRequest, readMessages, createCompletion, firestore, uid } = await setUpOwner();
		createCompletion.mockImplementationOnce(async (modelRequest) => {
			await firestore.doc(`pages/${uid}`).update({ isDeleting: true });
			return createCompletion(modelRequest);
		});

		await expect(sendRequest()).rejects.toMatchObject({ code: "failed-precondition" });
		expect(await readMessages()).toEqual([]);
	});

	it("limits an owner to 30 attempts in 10 minutes", async () => {
		const { sendRequest } = await setUpOwner();
		const request = createTestRequest();
		for (const _attempt of range(30)) await sendRequest(request);

		await expect(sendRequest()).rejects.toMatchObject({ code: "resource-exhausted" });
	});

	it("stores a translation of more than 1 MiB in several messages, for one use", async () => {
		const content = createEnglishMenu(2000, 200);
		const { sendRequest, readUser, readMessages, createCompletion } = await setUpOwner({ content });
		createCompletion.mockImplementation(createTranslationCompletion);

		await sendRequest(createTestRequest({ intent: "translateMissingText" }));

		const actions = (await readMessages()).flatMap((message) => message.actions);
		const translatedContent = actions.reduce(
			(current, action) =>
				applyPageEdits(current, getActionEdits(current, action, "action").applyEdits),
			content,
		);
		expect(Buffer.byteLength(JSON.stringify(actions))).toBeGreaterThan(2 ** 20);
		expect(findMissingTexts(translatedContent)).toEqual([]);
		expect(await readUser()).toMatchObject({ aiUsesThisMonth: 1 });
	});

	it.each([
		["blank", " \u200f"],
		["of 2,001 characters", "a".repeat(2001)],
	])("rejects a text that is %s", async (_description, text) => {
		const response = createTestServer().callFunction("askAssistant", createTestRequest({ text }), {
			uid: "owner",
		});

		await expect(response).rejects.toMatchObject({ code: "invalid-argument" });
	});
});
