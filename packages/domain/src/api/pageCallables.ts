import * as z from "zod";
import type { HandleError } from "../handles";
import type { Publication } from "../page";
import type { Result } from "../result";
import { createTextSchema } from "../text";
import type { CallableDefinition } from "./callableDefinition";

const MAX_HANDLE_INPUT_LENGTH = 100;

export const handleRequestSchema = z.strictObject({
	handle: createTextSchema(MAX_HANDLE_INPUT_LENGTH),
});
export const setPageStatusRequestSchema = z.strictObject({
	status: z.enum(["draft", "published"]),
});

export type HandleClaimError = HandleError | "taken" | "tooManyHandles";
export type PageStatusError = "handleRequired" | "suspended";

export interface PageCallables {
	checkHandle: CallableDefinition<typeof handleRequestSchema, Result<string, HandleClaimError>>;
	claimHandle: CallableDefinition<typeof handleRequestSchema, Result<string, HandleClaimError>>;
	setPageStatus: CallableDefinition<
		typeof setPageStatusRequestSchema,
		Result<Publication, PageStatusError>
	>;
}
