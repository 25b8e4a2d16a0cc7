import { Timestamp } from "firebase-admin/firestore";
import { createTestServer } from "../test/testServer";
import { consumeRateLimit, type RateLimit } from "./rateLimit";

const LIMIT: RateLimit = { name: "test", maxCount: 1, windowMs: 60_000 };
const SUBJECT = "owner@example.com";

async function createServerAtLimit() {
	const server = createTestServer();
	await consumeRateLimit(server.dependencies, LIMIT, SUBJECT);
	return { ...server, windowEnd: new Date(server.clock.now.getTime() + LIMIT.windowMs) };
}

it("throws resource-exhausted until the window ends", async () => {
	const { dependencies, clock, windowEnd } = await createServerAtLimit();
	clock.now = new Date(windowEnd.getTime() - 1);

	await expect(consumeRateLimit(dependencies, LIMIT, SUBJECT)).rejects.toMatchObject({
		code: "resource-exhausted",
	});
});

it("allows a request in the next window", async () => {
	const { dependencies, clock, windowEnd } = await createServerAtLimit();
	clock.now = windowEnd;

	await expect(consumeRateLimit(dependencies, LIMIT, SUBJECT)).resolves.toBeUndefined();
});

it.each([
	["subject", LIMIT, "other@example.com"],
	["limit", { ...LIMIT, name: "other" }, SUBJECT],
])("counts another %s separately", async (_description, limit, subject) => {
	const { dependencies } = await createServerAtLimit();

	await expect(consumeRateLimit(dependencies, limit, subject)).resolves.toBeUndefined();
});

it("allows only maxCount of simultaneous requests", async () => {
	const { dependencies } = createTestServer();

	const results = await Promise.allSettled([
		consumeRateLimit(dependencies, LIMIT, SUBJECT),
		consumeRateLimit(dependencies, LIMIT, SUBJECT),
	]);

	expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

it("stores an expiring counter without the subject", async () => {
	const { firestore, windowEnd } = await createServerAtLimit();

	const [counter] = (await firestore.collection("rateLimits").get()).docs;

	expect(counter.id).toMatch(/^[\da-f]{64}$/);
	expect(counter.data()).toEqual({ count: 1, expiresAt: Timestamp.fromDate(windowEnd) });
});
