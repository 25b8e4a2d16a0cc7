import type { AssistantCallables } from "@wijha/domain";
import type { CallableFunctions, FunctionContext } from "../lib/callables";

export function createAssistantFunctions(
	_context: FunctionContext,
): CallableFunctions<AssistantCallables> {
	return {} as never;
}
