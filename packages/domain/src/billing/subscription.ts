import { sortBy } from "es-toolkit";
import * as z from "zod";
import { dateSchema } from "../accounts/userSchema";
import { PLANS } from "../plans";
import { createTextSchema } from "../text";
import { BILLING_PERIODS, PRODUCT_IDS, PRODUCTS } from "./products";

const MAX_TRANSACTION_ID_LENGTH = 1000;

/** All that the app tells the server about a purchase. The server asks the store for the rest. */
export const receiptSchema = z.strictObject({
	store: z.enum(["appStore", "googlePlay"]),
	/** An App Store transaction id or a Google Play purchase token. */
	transactionId: createTextSchema(MAX_TRANSACTION_ID_LENGTH),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** `subscriptions/{id}`, which only the server writes. */
export const subscriptionSchema = z.object({
	userId: z.string(),
	productId: z.enum(PRODUCT_IDS),
	period: z.enum(BILLING_PERIODS),
	originalTransactionId: z.string(),
	state: z.enum(["active", "grace", "expired", "revoked"]),
	/** The end of the paid period, or of the grace period while state is "grace". */
	expiresAt: dateSchema,
	willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export function isGrantingState(state: Subscription["state"]): boolean {
	return state === "active" || state === "grace";
}

/** Finds the subscription that decides the plan: the highest plan, then the latest expiry. */
export function findGrantingSubscription(
	subscriptions: readonly Subscription[],
): Subscription | undefined {
	return sortBy(
		subscriptions.filter(({ state }) => isGrantingState(state)),
		[
			({ productId }) => PLANS.indexOf(PRODUCTS[productId].plan),
			({ expiresAt }) => expiresAt.getTime(),
		],
	).at(-1);
}
