import { isGrantingState, type ProductId, type PurchaseError, type Receipt } from "@wijha/domain";
import type { Services } from "@/services/services";

export type CheckoutRequest =
	{ type: "purchase"; productId: ProductId; appAccountToken: string } | { type: "restore" };

/** "unconfirmed" means that the store has the purchase and the server could not be asked about it. */
export type CheckoutOutcome =
	"granted" | "cancelled" | "nothingToRestore" | "unconfirmed" | PurchaseError;

/** Of several restored receipts, the first outcome in this order is reported. */
const RESTORE_OUTCOME_PRIORITY: readonly CheckoutOutcome[] = [
	"granted",
	"unconfirmed",
	"otherAccount",
];

/** Purchases or restores in the store, then has the server verify the result. Rejects when the store fails. */
export async function runCheckout(
	services: Services,
	request: CheckoutRequest,
): Promise<CheckoutOutcome> {
	if (request.type === "purchase") {
		const receipt = await services.billing.purchase(request.productId, request.appAccountToken);
		return receipt === "cancelled" ? "cancelled" : verifyReceipt(services, receipt);
	}
	const receipts = await services.billing.restore();
	const outcomes = await Promise.all(receipts.map((receipt) => verifyReceipt(services, receipt)));
	return (
		RESTORE_OUTCOME_PRIORITY.find((outcome) => outcomes.includes(outcome)) ?? "nothingToRestore"
	);
}

async function verifyReceipt(
	{ callFunction }: Services,
	receipt: Receipt,
): Promise<CheckoutOutcome> {
	try {
		const result = await callFunction("verifyPurchase", receipt);
		if (!result.ok) return result.error;
		return isGrantingState(result.value.state) ? "granted" : "nothingToRestore";
	} catch {
		return "unconfirmed";
	}
}
