import {
	hasArabicLetters,
	type LinkKind,
	type LocalizedText,
	THEME_PRESET_IDS,
	THEME_PRESETS,
} from "@wijha/domain";
import { sortBy, uniqBy } from "es-toolkit";
import type { ChatInput } from "../../functions/src/assistant/chatInput";
import {
	type ChatReply,
	MAX_SUGGESTION_COUNT,
	type Suggestion,
} from "../../functions/src/assistant/chatTask";
import type { BusinessTemplate } from "./businessTemplates";
import {
	findBusinessTemplate,
	suggestBioTranslation,
	suggestForBusiness,
	suggestSampleItems,
} from "./suggestForBusiness";
import { suggestLinks, suggestPricedItems, suggestSection } from "./suggestFromMessage";

const REPLY_TEXTS = {
	suggestions: {
		en: "Here is what I would change. Nothing happens until you tap Apply.",
		ar: "هذا ما أقترح تغييره. لن يتغير شيء حتى تضغط «تطبيق».",
	},
	noChange: {
		en: "Your page already has that covered, so I would leave it as it is.",
		ar: "صفحتك مكتملة من هذه الناحية، وأقترح إبقاءها كما هي.",
	},
	help: {
		en: "Tell me what you do, such as a cafe, restaurant, salon, freelance work or videos. I can also add links and menu items, write your bio, reorder your page or translate it.",
		ar: "أخبرني عن نشاطك: مقهى أو مطعم أو صالون أو عمل حر أو صناعة محتوى. ويمكنني أيضاً إضافة الروابط والأصناف وكتابة النبذة وترتيب صفحتك وترجمتها.",
	},
} satisfies Record<string, LocalizedText>;

const GENERAL_BIO = {
	en: "Everything you need from us, in one place.",
	ar: "كل ما تحتاجه منّا في مكان واحد.",
};
const BIO_PATTERN = /\bbio\b|نبذ[ةت]/i;
const PRIMARY_LINK_KINDS: readonly (LinkKind | undefined)[] = ["whatsapp", "phone", "maps"];

/** The first rule whose pattern is in the message answers it. */
const COMMAND_RULES: readonly [RegExp, (input: ChatInput) => Suggestion[] | undefined][] = [
	[/translat|ترجم/i, suggestTranslation],
	[/reorder|arrange|\bsort\b|رتّ?ب|ترتيب/i, suggestOrder],
	[/section|heading|قسم/i, suggestSection],
	[/theme|preset|colou?rs|قالب|مظهر|ألوان/i, suggestPreset],
	[BIO_PATTERN, (input) => [{ type: "writeBio", bio: inferTemplate(input)?.bio ?? GENERAL_BIO }]],
	[
		/\bmenu\b|\bitems?\b|قائم[ةت]|منيو|صنف|أصناف|^(?:add|[أا]ضف) [\p{L} ]+ \p{Nd}/iu,
		suggestMenuItems,
	],
];

export function createChatReply(input: ChatInput): ChatReply {
	const language = hasArabicLetters(input.message) ? "ar" : "en";
	const suggestions = findSuggestions(input);
	if (!suggestions) return { text: REPLY_TEXTS.help[language], actions: [] };
	return {
		text: REPLY_TEXTS[suggestions.length > 0 ? "suggestions" : "noChange"][language],
		actions: suggestions.slice(0, MAX_SUGGESTION_COUNT),
	};
}

/** Returns undefined when no rule recognises the message. */
function findSuggestions(input: ChatInput): Suggestion[] | undefined {
	// A keyword inside a URL or a username is not a request.
	const textWithoutAddresses = input.message.replace(/\S*[@./][a-z]\S*/gi, "");
	const [, suggestForCommand] =
		COMMAND_RULES.find(([pattern]) => pattern.test(textWithoutAddresses)) ?? [];
	if (suggestForCommand) return suggestForCommand(input);

	const template = findBusinessTemplate(textWithoutAddresses);
	const links = suggestLinks(input);
	if (!template) return links.length > 0 ? links : undefined;
	return uniqBy([...links, ...suggestForBusiness(input.page, template)], (suggestion) =>
		suggestion.type === "addLink" ? suggestion.linkKind : suggestion.type,
	);
}

function inferTemplate({ message, history, page }: ChatInput): BusinessTemplate | undefined {
	const userTexts = history.filter(({ role }) => role === "user").map(({ text }) => text);
	return (
		findBusinessTemplate(message) ??
		findBusinessTemplate(JSON.stringify([userTexts, page.displayName, page.bio]))
	);
}

function suggestTranslation({ message, page }: ChatInput): Suggestion[] {
	if (BIO_PATTERN.test(message)) return suggestBioTranslation(page);
	return page.missingTextCount > 0 ? [{ type: "translateMissingText" }] : [];
}

/** Moves the menu and the contact links to the start of their section. */
function suggestOrder({ page: { blocks } }: ChatInput): Suggestion[] {
	const blockIndexes = sortBy(blocks, [
		({ index }) => blocks.slice(0, index + 1).filter(({ type }) => type === "section").length,
		({ type, linkKind }) => (type !== "link" || PRIMARY_LINK_KINDS.includes(linkKind) ? 0 : 1),
	]).map(({ index }) => index);
	const isUnchanged = blockIndexes.every((blockIndex, index) => blockIndex === index);
	return isUnchanged ? [] : [{ type: "reorder", blockIndexes }];
}

function suggestPreset(input: ChatInput): Suggestion[] {
	const tokens = input.message.toLowerCase().split(/\P{L}+/u);
	const namedId = THEME_PRESET_IDS.find(
		(id) => tokens.includes(id) || tokens.includes(THEME_PRESETS[id].name.ar),
	);
	const darkId = /dark|داكن|غامق/i.test(input.message) ? "oud" : undefined;
	const candidateIds = [
		namedId,
		darkId,
		inferTemplate(input)?.themeId,
		...THEME_PRESET_IDS,
	] as const;
	const themeId = candidateIds.find((id) => id !== undefined && id !== input.page.themeId);
	return themeId ? [{ type: "applyPreset", themeId }] : [];
}

function suggestMenuItems(input: ChatInput): Suggestion[] | undefined {
	const pricedItems = suggestPricedItems(input);
	if (pricedItems.length > 0) return pricedItems;
	const template = inferTemplate(input);
	return template?.menu && suggestSampleItems(input.page, template);
}
