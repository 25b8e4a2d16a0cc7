import { randomUUID } from "node:crypto";
import type { CallableRequest } from "@wijha/domain";
import { createTestContent, createTestLinks } from "@wijha/domain/test";
import { range } from "es-toolkit";
import type { Dependencies } from "../dependencies";
import { createTestServer } from "../test/testServer";
import { createTestRequest } from "./test/fixtures";

type GuestRequestFields = Partial<CallableRequest<"askAssistantAsGuest">>;

function setUpGuest(overrides?: Partial<Dependencies>) {
	const server = createTestServer(overrides);
	const guestFields = { installationId: randomUUID(), history: [], content: createTestContent() };
	function sendRequest(fields: GuestRequestFields = {}, clientAddress?: string) {
		return server.callFunction(
			"askAssistantAsGuest",
			{ ...createTestRequest(), ...guestFields, ...fields },
			{ clientAddress },
		);
	}
	return { ...server, sendRequest };
}

describe("askAssistantAsGuest", () => {
	it("answers an installation three times", async () => {
		const { sendRequest } = setUpGuest();

		const results = [
			await sendRequest(),
			await sendRequest(),
			await sendRequest(),
			await sendRequest(),
		];

		expect(
			results.map((result) => (result.ok ? result.value.remainingUses : result.error)),
		).toEqual([2, 1, 0, "quotaExceeded"]);
	});

	it("does not count a failed request", async () => {
		const { sendRequest, dependencies } = setUpGuest();
		jest
			.spyOn(dependencies.assistantModel, "createCompletion")
			.mockResolvedValueOnce({ ok: false, error: "modelBusy" });
		await sendRequest();

		expect(await sendRequest()).toMatchObject({ value: { remainingUses: 2 } });
	});

	it("stores only counters", async () => {
		const { sendRequest, firestore } = setUpGuest();

		await sendRequest({ content: createTestContent({ blocks: createTestLinks(1) }) });

		const collections = await firestore.listCollections();
		const { docs } = await firestore.collection("guestAssistantUses").get();
		expect(collections.map(({ id }) => id)).toEqual(["guestAssistantUses", "rateLimits"]);
		expect(docs.map((counter) => counter.data())).toEqual([
			{ useCount: 1, aiReservations: [], expiresAt: expect.anything() },
		]);
	});

	it("limits one address to 20 requests an hour, whatever their installation ids", async () => {
		const { sendRequest } = setUpGuest();
		for (const _attempt of range(20)) await sendRequest();

		await expect(sendRequest({ installationId: randomUUID() })).rejects.toMatchObject({
			code: "resource-exhausted",
		});
	});

	it("refuses every guest beyond the daily limit", async () => {
		const { sendRequest } = setUpGuest({ guestAssistantDailyLimit: 1 });
		await sendRequest();

		expect(await sendRequest({ installationId: randomUUID() }, "203.0.113.2")).toEqual({
			ok: false,
			error: "guestCapacityReached",
		});
	});

	it("restarts the daily limit on the next UTC day", async () => {
		const { sendRequest, clock } = setUpGuest({ guestAssistantDailyLimit: 1 });
		await sendRequest();
		clock.now = new Date("2027-01-09T00:00:00Z");

		expect((await sendRequest()).ok).toBe(true);
	});

	it.each<[string, GuestRequestFields]>([
		["a draft of 51 blocks", { content: createTestContent({ blocks: createTestLinks(51) }) }],
		["a history of 6,001 characters", { history: [{ role: "user", text: "a".repeat(6001) }] }],
		["an installationId that is not a UUID", { installationId: "guest" }],
	])("rejects %s", async (_description, fields) => {
		await expect(setUpGuest().sendRequest(fields)).rejects.toMatchObject({
			code: "invalid-argument",
		});
	});
});
