import { PRODUCTS, type ProductId, type Receipt, subscriptionSchema } from "@wijha/domain";
import { addMonths } from "date-fns/addMonths";
import * as z from "zod";
import type { ReceiptVerifier } from "../../functions/src/billing/receiptVerifier";

const RECEIPT_PREFIX = "fake:";

const fakeSubscriptionSchema = subscriptionSchema
	.omit({ userId: true, period: true })
	.extend({ appAccountToken: z.string().nullable(), replacedTransactionId: z.string().nullable() });
export type FakeSubscription = z.infer<typeof fakeSubscriptionSchema>;

/** As in the App Store, a customer has one subscription, and another product changes it. */
export function createFakeSubscription(
	productId: ProductId,
	appAccountToken: string,
	now: Date,
): FakeSubscription {
	return {
		productId,
		originalTransactionId: `fake-${appAccountToken}`,
		state: "active",
		expiresAt: addMonths(now, PRODUCTS[productId].period === "year" ? 12 : 1),
		willRenew: true,
		appAccountToken,
		replacedTransactionId: null,
	};
}

/** A fake receipt contains its own status, so the app's and the server's stand-ins share no state. */
export function createFakeReceipt(subscription: FakeSubscription): Receipt {
	return { store: "appStore", transactionId: RECEIPT_PREFIX + JSON.stringify(subscription) };
}

export function parseFakeTransactionId(transactionId: string): FakeSubscription | null {
	return transactionId.startsWith(RECEIPT_PREFIX)
		? fakeSubscriptionSchema.parse(JSON.parse(transactionId.slice(RECEIPT_PREFIX.length)))
		: null;
}

export const fakeReceiptVerifier: ReceiptVerifier = {
	verifyReceipt: async ({ transactionId }) => parseFakeTransactionId(transactionId),
};
