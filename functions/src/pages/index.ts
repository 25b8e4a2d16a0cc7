import { handleRequestSchema, type PageCallables, setPageStatusRequestSchema } from "@wijha/domain";
import type { CallableFunctions, FunctionContext } from "../lib/callables";
import { checkHandle, claimHandle } from "./handles";
import { setPageStatus } from "./setPageStatus";

export function createPageFunctions({
	createOwnerCallable,
}: FunctionContext): CallableFunctions<PageCallables> {
	return {
		checkHandle: createOwnerCallable(handleRequestSchema, checkHandle),
		claimHandle: createOwnerCallable(handleRequestSchema, claimHandle),
		setPageStatus: createOwnerCallable(setPageStatusRequestSchema, setPageStatus),
	};
}
