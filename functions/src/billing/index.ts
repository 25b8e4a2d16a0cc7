import type { BillingCallables } from "@wijha/domain";
import type { CallableFunctions, FunctionContext } from "../lib/callables";

export function createBillingFunctions(
	_context: FunctionContext,
): CallableFunctions<BillingCallables> {
	return {} as never;
}
