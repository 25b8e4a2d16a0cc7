import { addHours } from "date-fns/addHours";
import { eraseAccount } from "../accounts/eraseAccount";
import { createBillingServer } from "./test/billingServer";

jest.mock("firebase-functions/logger");

async function createSubscribedServer() {
	const server = await createBillingServer();
	await server.verifyPurchase();
	server.verifyReceipt.mockClear();
	return server;
}

describe("recheckSubscriptions", () => {
	it("keeps the plan 1 hour after expiresAt when no check has run", async () => {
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

	it("does not query the store for a subscription that is not due", async () => {
		const server = await createSubscribedServer();
		await server.runScheduledCheck();
		expect(server.verifyReceipt).not.toHaveBeenCalled();
	});

	it("finishes when an account is deleted during its check", async () => {
		const server = await createSubscribedServer();
		server.verifyReceipt.mockImplementation(async () => {
			await eraseAccount(server.dependencies, server.uid);
			return server.subscription;
		});
		server.clock.now = server.subscription.expiresAt;
		await expect(server.runScheduledCheck()).resolves.toBeUndefined();
	});

	it("finds a renewal after verifyReceipt returned null once", async () => {
		const server = await createSubscribedServer();
		server.setStoreStatus({ expiresAt: addHours(server.subscription.expiresAt, 30 * 24) });
		server.verifyReceipt.mockResolvedValueOnce(null);
		server.clock.now = server.subscription.expiresAt;
		await server.runScheduledCheck();
		server.clock.now = addHours(server.clock.now, 72);
		await server.runScheduledCheck();
		expect(await server.readPlan()).toBe("pro");
	});

	it("lets a new Starter subscription replace an ended Pro one whose receipt is not found", async () => {
		const server = await createSubscribedServer();
		server.verifyReceipt.mockResolvedValue(null);
		server.clock.now = addHours(server.subscription.expiresAt, 72);
		await server.runScheduledCheck();
		server.setStoreStatus({
			productId: "wijha.starter.month",
			originalTransactionId: "token-2",
			expiresAt: addHours(server.clock.now, 30 * 24),
		});
		await server.verifyPurchase();
		expect(await server.readPlan()).toBe("starter");
	});
});
