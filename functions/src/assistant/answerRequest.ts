import {
	type AssistantAction,
	type AssistantError,
	type AssistantMessage,
	findMissingTexts,
	getActionEdits,
	type LocalizedText,
	type ModelError,
	type Result,
} from "@wijha/domain";
import { isEqual, uniqWith } from "es-toolkit";
import { type ChatContext, createChatInput } from "./chatInput";
import { CHAT_TASK, type ChatReply, type Suggestion } from "./chatTask";
import { createMessages } from "./createMessages";
import { runModelTask } from "./modelTask";
import { resolveSuggestion } from "./resolveSuggestion";
import { type ModelDependencies, translateMissingTexts } from "./translateMissingTexts";

const TRANSLATION_REPLY_TEXT: LocalizedText = {
	en: "Here are the missing translations. Have a read, then tap Apply.",
	ar: "هذه هي الترجمات الناقصة. راجعها ثم اضغط «تطبيق».",
};

/** Asks the model and returns the user's message followed by the reply. It reads and writes no storage. */
export async function answerRequest(
	dependencies: ModelDependencies,
	context: ChatContext,
): Promise<Result<AssistantMessage[], AssistantError>> {
	const reply = await createReply(dependencies, context);
	if (!reply.ok) return reply;

	const suggestions = uniqWith(reply.value.actions, isEqual);
	const actions: AssistantAction[] = [];
	for (const suggestion of suggestions) {
		const action = await createAction(dependencies, context, suggestion);
		if (!action.ok) return action;
		if (isApplicable(context, action.value)) actions.push(action.value);
	}
	if (suggestions.length > 0 && actions.length === 0) return { ok: false, error: "invalidReply" };
	return { ok: true, value: createMessages(context.request, reply.value.text, actions) };
}

async function createReply(
	{ assistantModel }: ModelDependencies,
	context: ChatContext,
): Promise<Result<ChatReply, AssistantError>> {
	const { intent, appLanguage } = context.request;
	if (intent === "chat") return runModelTask(assistantModel, CHAT_TASK, createChatInput(context));
	if (findMissingTexts(context.content).length === 0)
		return { ok: false, error: "nothingToTranslate" };
	return {
		ok: true,
		value: { text: TRANSLATION_REPLY_TEXT[appLanguage], actions: [{ type: intent }] },
	};
}

async function createAction(
	dependencies: ModelDependencies,
	context: ChatContext,
	suggestion: Suggestion,
): Promise<Result<AssistantAction, ModelError>> {
	if (suggestion.type === "translateMissingText")
		return translateMissingTexts(dependencies, context.content);
	const action = resolveSuggestion(context, suggestion);
	return action ? { ok: true, value: action } : { ok: false, error: "invalidReply" };
}

/** False for an action that changes nothing, such as the preset that the page already has. */
function isApplicable(
	{ request: { messageId }, content }: ChatContext,
	action: AssistantAction,
): boolean {
	return getActionEdits(content, action, messageId).applyEdits.length > 0;
}
