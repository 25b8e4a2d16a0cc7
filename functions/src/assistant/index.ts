import {
	type AssistantCallables,
	askAssistantAsGuestRequestSchema,
	askAssistantRequestSchema,
	MAX_ASSISTANT_REQUEST_SECONDS,
} from "@wijha/domain";
import type { CallableFunctions, FunctionContext } from "../lib/callables";
import { askAssistant } from "./askAssistant";
import { askAssistantAsGuest } from "./askAssistantAsGuest";

export function createAssistantFunctions({
	createOwnerCallable,
	createPublicCallable,
}: FunctionContext): CallableFunctions<AssistantCallables> {
	const timeoutSeconds = MAX_ASSISTANT_REQUEST_SECONDS;
	return {
		// A request holds its whole page in memory while it waits for the model.
		askAssistant: createOwnerCallable(askAssistantRequestSchema, askAssistant, {
			timeoutSeconds,
			memory: "1GiB",
		}),
		askAssistantAsGuest: createPublicCallable(
			askAssistantAsGuestRequestSchema,
			askAssistantAsGuest,
			{ timeoutSeconds },
		),
	};
}
