import type { AnalyticsCallables } from "@wijha/domain";
import type { CallableFunctions, FunctionContext } from "../lib/callables";

export function createAnalyticsFunctions(
	_context: FunctionContext,
): CallableFunctions<AnalyticsCallables> {
	return {} as never;
}
