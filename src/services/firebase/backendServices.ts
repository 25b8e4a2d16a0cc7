import { type CallFunction, createFunctionCaller } from "./callFunction";
import type { FirebaseClient } from "./firebaseClient";

export interface BackendServices {
	callFunction: CallFunction;
}

export function createBackendServices({ functions }: FirebaseClient): BackendServices {
	return { callFunction: createFunctionCaller(functions) };
}
