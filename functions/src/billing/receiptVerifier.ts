import type { Receipt, Subscription } from "@wijha/domain";

export const STORE_TIMEOUT_MS = 6000;

/** The current status of a subscription, as its store reports it. */
export interface StoreSubscription extends Omit<Subscription, "userId" | "period"> {
	/** The `appAccountToken` of the user for whom the app made the purchase. */
	appAccountToken: string | null;
	/** The originalTransactionId of the subscription that this one replaced. */
	replacedTransactionId: string | null;
	/** Present while the store would refund the purchase unless it is acknowledged. */
	acknowledgePurchase?(): Promise<void>;
}

export interface ReceiptVerifier {
	/** Resolves to null when `receipt` is not a subscription of this app. Rejects when the store does not answer. */
	verifyReceipt(receipt: Receipt): Promise<StoreSubscription | null>;
}
