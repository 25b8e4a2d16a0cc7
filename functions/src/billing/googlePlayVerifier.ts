import { isProductId, type Subscription } from "@wijha/domain";
import { once } from "es-toolkit";
import * as z from "zod";
import { type ReceiptVerifier, STORE_TIMEOUT_MS } from "./receiptVerifier";

const API_URL = "https://androidpublisher.googleapis.com";
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
/** A malformed token, another app's token, and a token that lapsed 60 days after expiry. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const purchaseSchema = z.object({
	subscriptionState: z.string(),
	acknowledgementState: z.string(),
	linkedPurchaseToken: z.string().optional(),
	externalAccountIdentifiers: z
		.object({ obfuscatedExternalAccountId: z.string().optional() })
		.optional(),
	lineItems: z.array(
		z.object({
			productId: z.string(),
			// Absent until the first payment completes.
			expiryTime: z.coerce.date().optional(),
			autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
		}),
	),
});

interface GooglePlayConfig {
	packageName: string;
	getAccessToken(): Promise<string | null | undefined>;
	getCurrentTime(): Date;
}

const loadGoogleAuth = once(async () => {
	const { GoogleAuth } = await import("google-auth-library");
	return new GoogleAuth({ scopes: "https://www.googleapis.com/auth/androidpublisher" });
});

/** Returns a Play Developer API token for the service account that the functions run as. */
export async function getServiceAccountToken(): Promise<string | null | undefined> {
	return (await loadGoogleAuth()).getAccessToken();
}

/** Asks the Google Play Developer API. */
export function createGooglePlayVerifier(
	{ packageName, getAccessToken, getCurrentTime }: GooglePlayConfig,
	apiUrl = API_URL,
): ReceiptVerifier {
	async function sendRequest(method: "GET" | "POST", path: string): Promise<Response> {
		return fetch(`${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
			method,
			headers: { Authorization: `Bearer ${await getAccessToken()}` },
			signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
		});
	}

	return {
		verifyReceipt: async ({ transactionId: token }) => {
			if (!PURCHASE_TOKEN_PATTERN.test(token)) return null;
			const response = await sendRequest("GET", `subscriptionsv2/tokens/${token}`);
			if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
			assertSuccess(response);

			const purchase = purchaseSchema.parse(await response.json());
			const lineItem = purchase.lineItems.find(({ expiryTime }) => expiryTime);
			if (!lineItem?.expiryTime || !isProductId(lineItem.productId)) return null;
			const acknowledgePurchase = async (): Promise<void> =>
				assertSuccess(
					await sendRequest(
						"POST",
						`subscriptions/${lineItem.productId}/tokens/${token}:acknowledge`,
					),
				);
			return {
				productId: lineItem.productId,
				originalTransactionId: token,
				state: parseState(purchase.subscriptionState, lineItem.expiryTime <= getCurrentTime()),
				expiresAt: lineItem.expiryTime,
				willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
				appAccountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
				replacedTransactionId: purchase.linkedPurchaseToken ?? null,
				acknowledgePurchase:
					purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING"
						? acknowledgePurchase
						: undefined,
			};
		},
	};
}

function parseState(subscriptionState: string, isPastExpiry: boolean): Subscription["state"] {
	switch (subscriptionState) {
		case "SUBSCRIPTION_STATE_ACTIVE":
			return "active";
		case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
			return "grace";
		case "SUBSCRIPTION_STATE_CANCELED":
			return isPastExpiry ? "expired" : "active";
		default:
			return "expired";
	}
}

function assertSuccess(response: Response): void {
	if (!response.ok) throw new Error(`The Play Developer API returned status ${response.status}`);
}
