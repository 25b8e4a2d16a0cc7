import { generateKeyPairSync } from "node:crypto";
import { importSPKI, jwtVerify, UnsecuredJWT } from "jose";
import { createFakeReceipt, createFakeSubscription } from "../../../dev/billing/fakeReceipts";
import { startHttpMock } from "../test/httpMock";
import { createAppStoreVerifier } from "./appStoreVerifier";

const RECEIPT = { store: "appStore", transactionId: "2000000123" };
const EXPIRES_AT = new Date("2027-02-08T12:00:00Z");
const NOT_FOUND_RESPONSE = { status: 404, body: { errorCode: 4040010 } };
const { privateKey, publicKey } = generateKeyPairSync("ec", {
	namedCurve: "P-256",
	privateKeyEncoding: { type: "pkcs8", format: "pem" },
	publicKeyEncoding: { type: "spki", format: "pem" },
});

function createStatusResponse({ status = 1, transaction = {}, renewal = {} } = {}) {
	const signedTransactionInfo = new UnsecuredJWT({
		bundleId: "app.wijha",
		environment: "Production",
		productId: "wijha.pro.month",
		originalTransactionId: "2000000001",
		expiresDate: EXPIRES_AT.getTime(),
		appAccountToken: "6F1C2B0E-8A4D-4C7E-9B3A-2D5E7F901234",
		...transaction,
	}).encode();
	const signedRenewalInfo = new UnsecuredJWT({ autoRenewStatus: 1, ...renewal }).encode();
	return {
		body: { data: [{ lastTransactions: [{ status, signedTransactionInfo, signedRenewalInfo }] }] },
	};
}

async function verifyReceipt(
	productionResponse,
	{ sandboxResponse = NOT_FOUND_RESPONSE, receipt = RECEIPT } = {},
) {
	const { url, requests } = await startHttpMock((request) =>
		request.url.startsWith("/sandbox") ? sandboxResponse : productionResponse,
	);
	const verifier = createAppStoreVerifier(
		{ bundleId: "app.wijha", issuerId: "issuer-1", keyId: "key-1", privateKey },
		{ Production: url, Sandbox: `${url}/sandbox` },
	);
	return { subscription: await verifier.verifyReceipt(receipt), requests };
}

describe("createAppStoreVerifier", () => {
	it("reads an active subscription", async () => {
		const { subscription } = await verifyReceipt(createStatusResponse());
		expect(subscription).toEqual({
			productId: "wijha.pro.month",
			originalTransactionId: "2000000001",
			state: "active",
			expiresAt: EXPIRES_AT,
			willRenew: true,
			appAccountToken: "6f1c2b0e-8a4d-4c7e-9b3a-2d5e7f901234",
			replacedTransactionId: null,
		});
	});

	it("requests the status of transactionId", async () => {
		const { requests } = await verifyReceipt(createStatusResponse());
		expect(requests).toMatchObject([{ method: "GET", url: "/inApps/v1/subscriptions/2000000123" }]);
	});

	it("authenticates with an ES256 token for the bundle", async () => {
		const { requests } = await verifyReceipt(createStatusResponse());
		const token = await jwtVerify(
			requests[0].headers.authorization.replace("Bearer ", ""),
			await importSPKI(publicKey, "ES256"),
		);
		expect(token).toMatchObject({
			protectedHeader: { kid: "key-1" },
			payload: { iss: "issuer-1", bid: "app.wijha", aud: "appstoreconnect-v1" },
		});
	});

	it.each([
		[2, "expired"],
		[3, "expired"],
		[4, "grace"],
		[5, "revoked"],
	])("maps status %i to %s", async (status, expectedState) => {
		const { subscription } = await verifyReceipt(createStatusResponse({ status }));
		expect(subscription.state).toBe(expectedState);
	});

	it("ends a grace period at gracePeriodExpiresDate", async () => {
		const graceEnd = new Date("2027-02-24T12:00:00Z");
		const { subscription } = await verifyReceipt(
			createStatusResponse({ status: 4, renewal: { gracePeriodExpiresDate: graceEnd.getTime() } }),
		);
		expect(subscription.expiresAt).toEqual(graceEnd);
	});

	it.each([
		["returns 404 for the transaction", NOT_FOUND_RESPONSE],
		["returns 401 for an unreleased app", { status: 401 }],
	])("queries the sandbox when production %s", async (_description, productionResponse) => {
		const { subscription } = await verifyReceipt(productionResponse, {
			sandboxResponse: createStatusResponse({ transaction: { environment: "Sandbox" } }),
		});
		expect(subscription.state).toBe("active");
	});

	it.each([
		{ bundleId: "com.example.other" },
		{ productId: "other.product" },
		{ environment: "Xcode" },
	])("refuses a transaction with %j", async (transaction) => {
		const { subscription } = await verifyReceipt(createStatusResponse({ transaction }));
		expect(subscription).toBeNull();
	});

	it("refuses a receipt of the fake store", async () => {
		const receipt = createFakeReceipt(
			createFakeSubscription("wijha.pro.year", "token", new Date()),
		);
		const { subscription } = await verifyReceipt(createStatusResponse(), { receipt });
		expect(subscription).toBeNull();
	});

	it.each([401, 429, 500])("rejects on status %i", async (status) => {
		await expect(verifyReceipt({ status })).rejects.toThrow(`status ${status}`);
	});
});
