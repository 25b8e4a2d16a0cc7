import { randomUUID } from "node:crypto";
import { createBillingServer } from "./test/billingServer";

describe("verifyPurchase", () => {
	it.each([
		["active", "pro"],
		["grace", "pro"],
		["expired", "free"],
		["revoked", "free"],
	])("gives a subscription in state %s the plan %s", async (state, expectedPlan) => {
		const server = await createBillingServer();
		server.setStoreStatus({ state });
		await server.verifyPurchase();
		expect(await server.readPlan()).toBe(expectedPlan);
	});

	it("writes nothing when it is repeated", async () => {
		const server = await createBillingServer();
		const readUpdateTimes = async () =>
			(await server.firestore.collection("subscriptions").get()).docs.map(
				({ updateTime }) => updateTime,
			);
		await server.verifyPurchase();
		const expectedUpdateTimes = await readUpdateTimes();
		server.clock.now = new Date("2027-01-09T00:00:00Z");
		await server.verifyPurchase();
		expect(await readUpdateTimes()).toEqual(expectedUpdateTimes);
	});

	it("refuses a receipt for which verifyReceipt returns null", async () => {
		const server = await createBillingServer();
		server.verifyReceipt.mockResolvedValue(null);
		expect(await server.verifyPurchase()).toEqual({ ok: false, error: "invalidReceipt" });
	});

	it("refuses a purchase without an appAccountToken", async () => {
		const server = await createBillingServer();
		server.setStoreStatus({ appAccountToken: null });
		expect(await server.verifyPurchase()).toEqual({ ok: false, error: "invalidReceipt" });
	});

	it("refuses a purchase that carries another user's appAccountToken", async () => {
		const server = await createBillingServer();
		const otherOwner = await server.createOwner();
		expect(await server.verifyPurchase(otherOwner.uid)).toEqual({
			ok: false,
			error: "otherAccount",
		});
	});

	it("transfers a deleted account's subscription to the first claimant only", async () => {
		const server = await createBillingServer();
		const otherOwner = await server.createOwner();
		server.setStoreStatus({ appAccountToken: randomUUID() });
		await server.verifyPurchase();
		await server.verifyPurchase(otherOwner.uid);
		expect([await server.readPlan(), await server.readPlan(otherOwner.uid)]).toEqual([
			"pro",
			"free",
		]);
	});

	it("moves the plan when the store account resubscribes for another user", async () => {
		const server = await createBillingServer();
		const otherOwner = await server.createOwner();
		await server.verifyPurchase();
		server.setStoreStatus({
			appAccountToken: (await server.readUser(otherOwner.uid)).appAccountToken,
		});
		await server.verifyPurchase(otherOwner.uid);
		expect([await server.readPlan(), await server.readPlan(otherOwner.uid)]).toEqual([
			"free",
			"pro",
		]);
	});

	it("keeps the higher plan of two active subscriptions", async () => {
		const server = await createBillingServer();
		await server.verifyPurchase();
		server.setStoreStatus({ productId: "wijha.starter.year", originalTransactionId: "token-2" });
		await server.verifyPurchase();
		expect(await server.readPlan()).toBe("pro");
	});

	it("ends the subscription that a new one replaced", async () => {
		const server = await createBillingServer();
		await server.verifyPurchase();
		server.setStoreStatus({
			productId: "wijha.starter.year",
			originalTransactionId: "token-2",
			replacedTransactionId: server.subscription.originalTransactionId,
		});
		await server.verifyPurchase();
		expect(await server.readPlan()).toBe("starter");
	});

	it("refuses a replaced subscription that the store still reports as active", async () => {
		const server = await createBillingServer();
		await server.verifyPurchase();
		server.setStoreStatus({
			originalTransactionId: "token-2",
			replacedTransactionId: server.subscription.originalTransactionId,
		});
		await server.verifyPurchase();
		server.setStoreStatus({});
		expect(await server.verifyPurchase()).toEqual({ ok: false, error: "invalidReceipt" });
	});

	it.each([
		["active", 1],
		["expired", 0],
	])("acknowledges a purchase in state %s %i times", async (state, expectedCount) => {
		const server = await createBillingServer();
		const acknowledgePurchase = jest.fn();
		server.setStoreStatus({ state, acknowledgePurchase });
		await server.verifyPurchase();
		expect(acknowledgePurchase).toHaveBeenCalledTimes(expectedCount);
	});

	it("refuses a user whose account is being deleted", async () => {
		const server = await createBillingServer();
		await server.firestore.doc(`pages/${server.uid}`).update({ isDeleting: true });
		await expect(server.verifyPurchase()).rejects.toMatchObject({ code: "failed-precondition" });
	});

	it("refuses a 21st request within 10 minutes", async () => {
		const server = await createBillingServer();
		server.verifyReceipt.mockResolvedValue(null);
		for (let index = 0; index < 20; index += 1) await server.verifyPurchase();
		await expect(server.verifyPurchase()).rejects.toMatchObject({ code: "resource-exhausted" });
	});
});
