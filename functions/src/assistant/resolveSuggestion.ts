import {
	type ActionPayload,
	type AssistantAction,
	assistantActionSchema,
	findMenuBlock,
	getMenuCurrency,
	LANGUAGES,
	type LocalizedText,
} from "@wijha/domain";
import { isEqual, union, uniqWith } from "es-toolkit";
import type { ChatContext } from "./chatInput";
import type { Suggestion } from "./chatTask";
import { confirmPrice, confirmTarget } from "./ownerValues";

type CompleteSuggestion = Exclude<Suggestion, { type: "translateMissingText" }>;

/** Binds `suggestion` to the current page. Returns undefined when it breaks a rule of the page, such as a maximum length. */
export function resolveSuggestion(
	context: ChatContext,
	suggestion: CompleteSuggestion,
): AssistantAction | undefined {
	const action = { type: suggestion.type, payload: createPayload(context, suggestion) };
	return assistantActionSchema.safeParse(action).data;
}

function createPayload(
	context: ChatContext,
	suggestion: CompleteSuggestion,
): AssistantAction["payload"] {
	const { page, blocks } = context.content;
	switch (suggestion.type) {
		case "addLink": {
			const { linkKind, label, target } = suggestion;
			return { linkKind, label, target: confirmTarget(context, linkKind, target) };
		}
		case "addSection":
			return { label: suggestion.label };
		case "addMenuItems":
			return createMenuPayload(context, suggestion);
		case "reorder": {
			const previousBlockIds = blocks.map(({ id }) => id);
			const listedIds = suggestion.blockIndexes.flatMap((index) => previousBlockIds[index] ?? []);
			// Blocks that the model did not list follow in their current order.
			return { previousBlockIds, blockIds: union(listedIds, previousBlockIds) };
		}
		case "writeBio": {
			const { en, ar } = suggestion.bio;
			return { previousBio: page.bio, bio: { en: en || page.bio.en, ar: ar || page.bio.ar } };
		}
		case "translateBio": {
			const { targetLanguage, text } = suggestion;
			return {
				targetLanguage,
				previousBio: page.bio,
				bio: { ...page.bio, [targetLanguage]: text },
			};
		}
		case "applyPreset":
			// assistantActionSchema keeps only the theme fields of `page`.
			return { previousTheme: page, themeId: suggestion.themeId };
	}
}

function createMenuPayload(
	context: ChatContext,
	{ menuLabel, categoryName, items }: Extract<Suggestion, { type: "addMenuItems" }>,
): ActionPayload<"addMenuItems"> {
	const { content } = context;
	const category = content.menuCategories.find(({ name }) => hasEqualSlot(name, categoryName));
	const currency = getMenuCurrency(content);
	return {
		menuLabel: findMenuBlock(content) ? null : menuLabel,
		categoryId: category?.id ?? null,
		categoryName: category?.name ?? categoryName,
		items: uniqWith(items, (left, right) => isEqual(left.name, right.name)).map((item) => ({
			...item,
			currency,
			price: confirmPrice(context, currency, item.price),
		})),
	};
}

function hasEqualSlot(left: LocalizedText, right: LocalizedText): boolean {
	return LANGUAGES.some(
		(language) =>
			left[language] !== "" && left[language].toLowerCase() === right[language].toLowerCase(),
	);
}
