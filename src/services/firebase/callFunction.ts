import type { CallableName, CallableRequest, CallableResponse } from "@wijha/domain";
import { withTimeout } from "es-toolkit/promise";
import { type Functions, httpsCallable } from "firebase/functions";
import { REQUEST_TIMEOUT_MS } from "../requestErrors";

export type CallFunction = <Name extends CallableName>(
	name: Name,
	request: CallableRequest<Name>,
	options?: { timeoutMs?: number },
) => Promise<CallableResponse<Name>>;

export function createFunctionCaller(functions: Functions): CallFunction {
	return async (name, request, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) => {
		const sendRequest = httpsCallable<typeof request, CallableResponse<typeof name>>(
			functions,
			name,
			{ timeout: timeoutMs },
		);
		// The SDK's own timeout starts only after it has refreshed the ID token.
		const response = await withTimeout(() => sendRequest(request), timeoutMs);
		return response.data;
	};
}
