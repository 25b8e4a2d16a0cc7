import type * as z from "zod";

/**
 * The request and response types of one callable function, shared by the app and the server.
 * Both must be plain JSON: the SDKs send `undefined` as null, and a Date in a response as `{}`.
 */
export interface CallableDefinition<RequestSchema extends z.ZodType, Response> {
	request: z.infer<RequestSchema>;
	response: Response;
}
