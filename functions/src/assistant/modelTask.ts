import { cleanInput, type ModelError, type Result } from "@wijha/domain";
import { attempt } from "es-toolkit";
import { warn } from "firebase-functions/logger";
import * as z from "zod";
import type { AssistantModel } from "./assistantModel";
import { createContactMask } from "./contactMask";

export interface ModelTask<Reply> {
	name: string;
	/** Describes replySchema too, because some servers enforce the schema without showing it to the model. */
	instructions: string;
	replySchema: z.ZodType<Reply>;
}

/** The only caller of the model. It masks every string of `input`, and restores and parses the reply. */
export async function runModelTask<Reply>(
	model: AssistantModel,
	{ name, instructions, replySchema }: ModelTask<Reply>,
	input: object,
): Promise<Result<Reply, ModelError>> {
	const { maskText, restoreText } = createContactMask();
	const completion = await model.createCompletion({
		instructions,
		input: JSON.stringify(input, createStringReplacer(maskText)),
		replyFormat: { name, schema: z.toJSONSchema(replySchema) },
	});
	if (!completion.ok) return completion;

	const restoreValue = createStringReplacer((text) => cleanInput(restoreText(text)));
	const [, reply] = attempt(() => replySchema.parse(JSON.parse(completion.value, restoreValue)));
	if (reply === null) {
		warn(`The reply to task ${name} is not valid JSON of its schema`);
		return { ok: false, error: "invalidReply" };
	}
	return { ok: true, value: reply };
}

function createStringReplacer(
	replaceText: (text: string) => string,
): (key: string, value: unknown) => unknown {
	return (_key, value) => (typeof value === "string" ? replaceText(value) : value);
}
