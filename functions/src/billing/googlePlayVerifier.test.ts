import { startHttpMock } from "../test/httpMock";
import { createGooglePlayVerifier } from "./googlePlayVerifier";

const PURCHASES_PATH = "/androidpublisher/v3/applications/app.wijha/purchases";
const LINE_ITEM = {
	productId: "wijha.starter.year",
	expiryTime: "2027-02-08T12:00:00.123456789Z",
	autoRenewingPlan: { autoRenewEnabled: true },
};

function createPurchaseResponse(fields = {}) {
	return {
		body: {
			subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
			acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
			externalAccountIdentifiers: { obfuscatedExternalAccountId: "account-token" },
			lineItems: [LINE_ITEM],
			...fields,
		},
	};
}

async function verifyReceipt(response, transactionId = "abc.DEF-1_2") {
	const { url, requests } = await startHttpMock(({ method }) =>
		method === "POST" ? { status: 204 } : response,
	);
	const verifier = createGooglePlayVerifier(
		{
			packageName: "app.wijha",
			getAccessToken: async () => "access-token",
			getCurrentTime: () => new Date("2027-01-08T12:00:00Z"),
		},
		url,
	);
	return {
		subscription: await verifier.verifyReceipt({ store: "googlePlay", transactionId }),
		requests,
	};
}

describe("createGooglePlayVerifier", () => {
	it("reads an active subscription", async () => {
		const { subscription } = await verifyReceipt(
			createPurchaseResponse({ linkedPurchaseToken: "old-token" }),
		);
		expect(subscription).toEqual({
			productId: "wijha.starter.year",
			originalTransactionId: "abc.DEF-1_2",
			state: "active",
			expiresAt: new Date("2027-02-08T12:00:00.123Z"),
			willRenew: true,
			appAccountToken: "account-token",
			replacedTransactionId: "old-token",
		});
	});

	it("requests the purchase of this package with the access token", async () => {
		const { requests } = await verifyReceipt(createPurchaseResponse());
		expect(requests).toMatchObject([
			{
				url: `${PURCHASES_PATH}/subscriptionsv2/tokens/abc.DEF-1_2`,
				headers: { authorization: "Bearer access-token" },
			},
		]);
	});

	it.each([
		["IN_GRACE_PERIOD", "grace"],
		["CANCELED", "active"],
		["ON_HOLD", "expired"],
		["PAUSED", "expired"],
		["EXPIRED", "expired"],
		["PENDING_PURCHASE_CANCELED", "expired"],
	])("maps %s to %s", async (storeState, expectedState) => {
		const { subscription } = await verifyReceipt(
			createPurchaseResponse({ subscriptionState: `SUBSCRIPTION_STATE_${storeState}` }),
		);
		expect(subscription.state).toBe(expectedState);
	});

	it("maps CANCELED to expired after expiryTime", async () => {
		const { subscription } = await verifyReceipt(
			createPurchaseResponse({
				subscriptionState: "SUBSCRIPTION_STATE_CANCELED",
				lineItems: [{ ...LINE_ITEM, expiryTime: "2027-01-01T00:00:00Z" }],
			}),
		);
		expect(subscription.state).toBe("expired");
	});

	it("acknowledges a purchase whose acknowledgement is pending", async () => {
		const { subscription, requests } = await verifyReceipt(
			createPurchaseResponse({ acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING" }),
		);
		await subscription.acknowledgePurchase();
		expect(requests[1]).toMatchObject({
			method: "POST",
			url: `${PURCHASES_PATH}/subscriptions/wijha.starter.year/tokens/abc.DEF-1_2:acknowledge`,
		});
	});

	it.each([
		[
			"another product",
			createPurchaseResponse({ lineItems: [{ ...LINE_ITEM, productId: "other" }] }),
		],
		[
			"an unpaid purchase",
			createPurchaseResponse({
				subscriptionState: "SUBSCRIPTION_STATE_PENDING",
				lineItems: [{ productId: "wijha.pro.year" }],
			}),
		],
		["an unknown token", { status: 400 }],
		["a lapsed token", { status: 410 }],
	])("refuses %s", async (_description, response) => {
		const { subscription } = await verifyReceipt(response);
		expect(subscription).toBeNull();
	});

	it.each(["..", "a/b", "a?b", "fake:{}"])(
		"sends no request for the malformed token %s",
		async (transactionId) => {
			const { requests } = await verifyReceipt(createPurchaseResponse(), transactionId);
			expect(requests).toEqual([]);
		},
	);

	it("rejects on status 503", async () => {
		await expect(verifyReceipt({ status: 503 })).rejects.toThrow("status 503");
	});
});
