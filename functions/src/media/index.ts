import type { MediaCallables } from "@wijha/domain";
import type { CallableFunctions, FunctionContext } from "../lib/callables";

export function createMediaFunctions(_context: FunctionContext): CallableFunctions<MediaCallables> {
	return {} as never;
}
