import type { ModelError, Result } from "@wijha/domain";

export interface ModelRequest {
	/** Our own constant text. It never contains anything that a user wrote. */
	instructions: string;
	/** A JSON document that holds all user text, with contact details masked. */
	input: string;
	/** The JSON Schema of the expected reply. */
	replyFormat: { name: string; schema: object };
}

export interface AssistantModel {
	/** Resolves to the unparsed reply text. */
	createCompletion(request: ModelRequest): Promise<Result<string, ModelError>>;
}
