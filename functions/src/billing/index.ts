import { type BillingCallables, receiptSchema } from "@wijha/domain";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";
import type { CallableFunctions, FunctionContext } from "../lib/callables";
import { recheckSubscriptions } from "./recheckSubscriptions";
import { verifyPurchase } from "./verifyPurchase";

export function createBillingFunctions({
	createOwnerCallable,
	getDependencies,
}: FunctionContext): CallableFunctions<BillingCallables> & {
	recheckSubscriptions: ScheduleFunction;
} {
	return {
		verifyPurchase: createOwnerCallable(receiptSchema, verifyPurchase),
		recheckSubscriptions: onSchedule({ schedule: "every 60 minutes", timeoutSeconds: 1800 }, () =>
			recheckSubscriptions(getDependencies()),
		),
	};
}
