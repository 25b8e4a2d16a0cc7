import { type AccountCallables, initializeAccountRequestSchema } from "@wijha/domain";
import type { CallableFunctions, FunctionContext } from "../lib/callables";
import { initializeAccount } from "./initializeAccount";

export function createAccountFunctions({
	createOwnerCallable,
}: FunctionContext): CallableFunctions<AccountCallables> {
	return {
		initializeAccount: createOwnerCallable(initializeAccountRequestSchema, initializeAccount),
	};
}
