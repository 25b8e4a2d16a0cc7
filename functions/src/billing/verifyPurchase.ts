import type { CallableResponse, Receipt } from "@wijha/domain";
import { millisecondsInMinute } from "date-fns/constants";
import type { Dependencies } from "../dependencies";
import type { OwnerRequest } from "../lib/callables";
import { consumeRateLimit, type RateLimit } from "../lib/rateLimit";
import { syncSubscription } from "./syncSubscription";

/** Each request uses a store's API quota, which all accounts and the scheduled check share. */
const VERIFICATION_LIMIT: RateLimit = {
	name: "verifyPurchase",
	maxCount: 20,
	windowMs: 10 * millisecondsInMinute,
};

export async function verifyPurchase(
	dependencies: Dependencies,
	{ uid, data: receipt }: OwnerRequest<Receipt>,
): Promise<CallableResponse<"verifyPurchase">> {
	await consumeRateLimit(dependencies, VERIFICATION_LIMIT, uid);
	return syncSubscription(dependencies, receipt, uid);
}
