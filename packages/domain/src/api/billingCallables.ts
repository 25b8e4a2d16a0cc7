import type { receiptSchema, Subscription } from "../billing";
import type { Result } from "../result";
import type { CallableDefinition } from "./callableDefinition";

export type PurchaseError = "invalidReceipt" | "otherAccount";

export interface BillingCallables {
	verifyPurchase: CallableDefinition<
		typeof receiptSchema,
		Result<Pick<Subscription, "productId" | "state">, PurchaseError>
	>;
}
