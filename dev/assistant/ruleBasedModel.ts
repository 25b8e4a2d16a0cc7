import type { AssistantModel } from "../../functions/src/assistant/assistantModel";
import {
	TRANSLATION_TASK,
	type TranslationInput,
	type TranslationReply,
} from "../../functions/src/assistant/translationTask";
import { createChatReply } from "./createChatReply";
import { translateText } from "./translateText";

/** A stand-in that is no language model: it answers the same masked input from keywords, templates and a glossary. */
export function createRuleBasedModel(): AssistantModel {
	return {
		async createCompletion({ input, replyFormat }) {
			const createReply =
				replyFormat.name === TRANSLATION_TASK.name ? createTranslationReply : createChatReply;
			return { ok: true, value: JSON.stringify(createReply(JSON.parse(input))) };
		},
	};
}

function createTranslationReply({ texts }: TranslationInput): TranslationReply {
	return {
		translations: texts.map(({ id, sourceText, targetLanguage, maxLength }) => ({
			id,
			text: translateText(sourceText, targetLanguage).slice(0, maxLength),
		})),
	};
}
