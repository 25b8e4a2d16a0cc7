import { randomUUID } from "node:crypto";
import type { AssistantRequest, PageContent } from "@wijha/domain";
import { createTestContent, createTestMenu } from "@wijha/domain/test";
import { answerRequest } from "../answerRequest";
import type { AssistantModel, ModelRequest } from "../assistantModel";
import type { ChatContext } from "../chatInput";
import type { TranslationInput } from "../translationTask";

export function createTestRequest(fields: Partial<AssistantRequest> = {}): AssistantRequest {
	return {
		messageId: randomUUID(),
		text: "I run a cafe",
		intent: "chat",
		appLanguage: "en",
		...fields,
	};
}

/** Creates a page whose items each have a distinct English name and description, and no Arabic ones. */
export function createEnglishMenu(itemCount: number, descriptionLength = 60): PageContent {
	const menu = createTestMenu(itemCount);
	const menuItems = menu.menuItems.map((item) => ({
		...item,
		name: { en: item.name.en, ar: "" },
		description: {
			en: `${item.name.en.padEnd(descriptionLength - 1, " with milk and honey")}.`,
			ar: "",
		},
	}));
	return createTestContent({ ...menu, menuItems });
}

/** Answers a translation task by replacing every Latin letter with one Arabic letter. */
export async function createTranslationCompletion({
	input,
}: ModelRequest): ReturnType<AssistantModel["createCompletion"]> {
	const { texts }: TranslationInput = JSON.parse(input);
	const translations = texts.map(({ id, sourceText }) => ({
		id,
		text: sourceText.replace(/[a-z]/gi, "ع"),
	}));
	return { ok: true, value: JSON.stringify({ translations }) };
}

/** Runs answerRequest, and returns its error or its messages and their actions. */
export async function askModel(
	assistantModel: AssistantModel,
	{
		content = createTestContent(),
		history = [],
		getCurrentTime = () => new Date(0),
		...requestFields
	}: Partial<AssistantRequest & Omit<ChatContext, "request"> & { getCurrentTime(): Date }> = {},
) {
	const result = await answerRequest(
		{ assistantModel, getCurrentTime },
		{ request: createTestRequest(requestFields), history, content },
	);
	const messages = result.ok ? result.value : [];
	return {
		error: result.ok ? undefined : result.error,
		messages,
		actions: messages.flatMap(({ actions }) => actions),
	};
}
