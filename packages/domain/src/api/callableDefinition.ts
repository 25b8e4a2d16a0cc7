import type * as z from "zod";

/** The request and response types of one callable function, shared by the app and the server. */
export interface CallableDefinition<RequestSchema extends z.ZodType, Response> {
	request: z.infer<RequestSchema>;
	response: Response;
}
