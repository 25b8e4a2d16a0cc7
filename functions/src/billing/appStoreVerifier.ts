import { isProductId, type Subscription } from "@wijha/domain";
import * as z from "zod";
import { type ReceiptVerifier, STORE_TIMEOUT_MS, type StoreSubscription } from "./receiptVerifier";

// App Review buys in the sandbox with the production build, so the sandbox is asked second.
const ENVIRONMENTS = ["Production", "Sandbox"] as const;
type Environment = (typeof ENVIRONMENTS)[number];

const API_URLS: Record<Environment, string> = {
	Production: "https://api.storekit.apple.com",
	Sandbox: "https://api.storekit-sandbox.apple.com",
};

/** Status 2 (expired) and status 3 (billing retry) are both "expired". */
const STATES_BY_STATUS: Record<number, Subscription["state"]> = {
	1: "active",
	4: "grace",
	5: "revoked",
};

const statusEntrySchema = z.object({
	status: z.int(),
	signedTransactionInfo: z.string(),
	signedRenewalInfo: z.string(),
});
const statusResponseSchema = z.object({
	data: z.array(z.object({ lastTransactions: z.array(statusEntrySchema) })),
});
const transactionSchema = z.object({
	bundleId: z.string(),
	environment: z.string(),
	productId: z.string(),
	originalTransactionId: z.string(),
	expiresDate: z.number(),
	isUpgraded: z.boolean().optional(),
	appAccountToken: z.string().optional(),
});
const renewalSchema = z.object({
	autoRenewStatus: z.int(),
	gracePeriodExpiresDate: z.number().optional(),
});

interface AppStoreConfig {
	bundleId: string;
	issuerId: string;
	keyId: string;
	/** The PKCS #8 text of an In-App Purchase key. */
	privateKey: string;
}

/** Asks the App Store Server API. Its replies arrive over TLS from Apple, so their signatures are not checked again. */
export function createAppStoreVerifier(
	config: AppStoreConfig,
	apiUrls = API_URLS,
): ReceiptVerifier {
	return {
		verifyReceipt: async ({ transactionId }) => {
			if (!/^\d+$/.test(transactionId)) return null;
			const headers = { Authorization: `Bearer ${await signApiToken(config)}` };
			let authorizationError: Error | undefined;
			for (const environment of ENVIRONMENTS) {
				const response = await fetch(
					`${apiUrls[environment]}/inApps/v1/subscriptions/${transactionId}`,
					{ headers, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) },
				);
				if (response.status === 400 || response.status === 404) continue;
				// Production answers 401 until the app's first release, whose review purchases in the sandbox.
				if (response.status === 401) {
					authorizationError = createStatusError(environment, response);
					continue;
				}
				if (!response.ok) throw createStatusError(environment, response);

				// All products are in one subscription group, in which a customer has one subscription.
				const entry = statusResponseSchema.parse(await response.json()).data[0]
					?.lastTransactions[0];
				return entry ? parseStatusEntry(entry, config.bundleId, environment) : null;
			}
			if (authorizationError) throw authorizationError;
			return null;
		},
	};
}

function createStatusError(environment: Environment, { status }: Response): Error {
	return new Error(`The App Store Server API (${environment}) returned status ${status}`);
}

async function signApiToken({
	bundleId,
	issuerId,
	keyId,
	privateKey,
}: AppStoreConfig): Promise<string> {
	const { importPKCS8, SignJWT } = await import("jose");
	return new SignJWT({ bid: bundleId })
		.setProtectedHeader({ alg: "ES256", kid: keyId, typ: "JWT" })
		.setIssuer(issuerId)
		.setAudience("appstoreconnect-v1")
		.setIssuedAt()
		.setExpirationTime("5m")
		.sign(await importPKCS8(privateKey, "ES256"));
}

async function parseStatusEntry(
	entry: z.infer<typeof statusEntrySchema>,
	bundleId: string,
	environment: Environment,
): Promise<StoreSubscription | null> {
	const { decodeJwt } = await import("jose");
	const transaction = transactionSchema.parse(decodeJwt(entry.signedTransactionInfo));
	const renewal = renewalSchema.parse(decodeJwt(entry.signedRenewalInfo));
	if (
		transaction.bundleId !== bundleId ||
		transaction.environment !== environment ||
		!isProductId(transaction.productId)
	)
		return null;

	const state = transaction.isUpgraded ? "expired" : (STATES_BY_STATUS[entry.status] ?? "expired");
	const graceEndMs = state === "grace" ? renewal.gracePeriodExpiresDate : undefined;
	return {
		productId: transaction.productId,
		originalTransactionId: transaction.originalTransactionId,
		state,
		expiresAt: new Date(graceEndMs ?? transaction.expiresDate),
		willRenew: renewal.autoRenewStatus === 1,
		appAccountToken: transaction.appAccountToken?.toLowerCase() || null,
		replacedTransactionId: null,
	};
}
