import { addHours } from "date-fns/addHours";
import { createBillingServer } from "./test/billingServer";

jest.mock("firebase-functions/logger");

async function createSubscribedServer() {
	const server = await createBillingServer();
	await server.verifyPurchase();
	server.verifyReceipt.mockClear();
	return server;
}

describe("recheckSubscriptions", () => {
	it("keeps the plan between a renewal and the next check", async () => {
		const server = await createSubscribedServer();
		server.clock.now = addHours(server.subscription.expiresAt, 1);
		expect(await server.readPlan()).toBe("pro");
	});

	it("extends the plan of a renewed subscription", async () => {
		const server = await createSubscribedServer();
		const renewedExpiresAt = addHours(server.subscription.expiresAt, 30 * 24);
		server.setStoreStatus({ expiresAt: renewedExpiresAt });
		server.clock.now = server.subscription.expiresAt;
		await server.runScheduledCheck();
		server.clock.now = renewedExpiresAt;
		expect(await server.readPlan()).toBe("pro");
	});

	it("ends the plan of an expired subscription at the first check", async () => {
		const server = await createSubscribedServer();
		server.setStoreStatus({ state: "expired" });
		server.clock.now = server.subscription.expiresAt;
		await server.runScheduledCheck();
		expect(await server.readPlan()).toBe("free");
	});

	it("finds a refund within 24 hours", async () => {
		const server = await createSubscribedServer();
		server.setStoreStatus({ state: "revoked" });
		server.clock.now = addHours(server.clock.now, 24);
		await server.runScheduledCheck();
		expect(await server.readPlan()).toBe("free");
	});

	it.each([
		[71, "pro"],
		[72, "free"],
	])(
		"after %i hours of store outage past expiry leaves the plan %s",
		async (hourCount, expectedPlan) => {
			const server = await createSubscribedServer();
			server.verifyReceipt.mockRejectedValue(new Error("status 503"));
			server.clock.now = addHours(server.subscription.expiresAt, hourCount);
			await server.runScheduledCheck();
			expect(await server.readPlan()).toBe(expectedPlan);
		},
	);

	it("does not ask the store about a subscription that is not due", async () => {
		const server = await createSubscribedServer();
		await server.runScheduledCheck();
		expect(server.verifyReceipt).not.toHaveBeenCalled();
	});
});
