import { type CrashCallables, reportCrashRequestSchema } from "@wijha/domain";
import type { CallableFunctions, FunctionContext } from "../lib/callables";
import { reportCrash } from "./reportCrash";

export function createCrashFunctions({
	createPublicCallable,
}: FunctionContext): CallableFunctions<CrashCallables> {
	return { reportCrash: createPublicCallable(reportCrashRequestSchema, reportCrash) };
}
