import { type AnalyticsCallables, getAnalyticsRequestSchema } from "@wijha/domain";
import type { CallableFunctions, FunctionContext } from "../lib/callables";
import { getAnalytics } from "./getAnalytics";

export function createAnalyticsFunctions({
	createOwnerCallable,
}: FunctionContext): CallableFunctions<AnalyticsCallables> {
	return {
		// A year of a page with 500 links can hold 730,000 counters, which exceed the default memory once decoded.
		getAnalytics: createOwnerCallable(getAnalyticsRequestSchema, getAnalytics, { memory: "1GiB" }),
	};
}
