import {
	DEFAULT_CATEGORY_NAME,
	detectLinkKind,
	EMPTY_LOCALIZED_TEXT,
	hasArabicLetters,
	LINK_KIND_NAMES,
	type LinkKind,
	type LocalizedText,
} from "@wijha/domain";
import type { ChatInput } from "../../functions/src/assistant/chatInput";
import { MAX_SUGGESTED_ITEM_COUNT, type Suggestion } from "../../functions/src/assistant/chatTask";
import { MENU_LABEL, SECTION_LABEL } from "./businessTemplates";
import { translateText } from "./translateText";

const LINK_KEYWORDS: readonly [LinkKind, RegExp][] = [
	["whatsapp", /whatsapp|واتس/i],
	["instagram", /\binsta(?:gram)?\b|[اإ]نست/i],
	["tiktok", /tik ?tok|تيك ?توك/i],
	["snapchat", /\bsnap|سناب/i],
	["youtube", /youtube\b|يوتيوب(?!ر)/i],
	["x", /twitter|تويتر/i],
	["maps", /\bmaps?\b|location|directions|خريطة|لوكيشن/i],
	["email", /e-?mail|بريد|[اإ]يميل/i],
	["phone", /phone|هاتف|جوال/i],
	["website", /website|موقع/i],
];
const TARGET_PATTERN = /(?:https?:\/\/|@|[\w-]+\.(?=[a-z]{2}))\S*[\w/\]]|\[\w+\]/i;
const CLAUSE_SEPARATOR_PATTERN = /[\n،;]|[,:] | and /;
const PRICED_ITEM_PATTERN =
	/^(?:add|أضف|اضف)?\s*([\p{L}\p{M} '-]{2,40}?)(?: for| at| بسعر| ب)?[\s-]+(\p{Nd}+(?:[.٫]\p{Nd}+)?)/iu;
const SECTION_NAME_PATTERN = /(?:called|named|باسم|بعنوان|اسمه) ["«]?([^"».\n]{1,40})/i;

/** Suggests a link for each clause of `message` that has a destination or names a link kind. */
export function suggestLinks({ message }: ChatInput): Suggestion[] {
	return message.split(/[\n،,;]| and | و(?!اتس)/).flatMap((clause): Suggestion[] => {
		const target = TARGET_PATTERN.exec(clause)?.[0] ?? null;
		const linkKind =
			detectLinkKind(target ?? "") ??
			LINK_KEYWORDS.find(([, pattern]) => pattern.test(clause))?.[0];
		return linkKind
			? [{ type: "addLink", linkKind, label: LINK_KIND_NAMES[linkKind], target }]
			: [];
	});
}

/** Suggests an item for each clause of `message` that is a name and a price, such as "Latte 15". */
export function suggestPricedItems({ message, page }: ChatInput): Suggestion[] {
	const items = message.split(CLAUSE_SEPARATOR_PATTERN).flatMap((clause) => {
		const [, name, price] = PRICED_ITEM_PATTERN.exec(clause.trim()) ?? [];
		return name && price
			? [{ name: localizeText(name), description: EMPTY_LOCALIZED_TEXT, price }]
			: [];
	});
	if (items.length === 0) return [];
	const categoryName = page.menu.categoryNames[0] ?? DEFAULT_CATEGORY_NAME;
	return [
		{
			type: "addMenuItems",
			menuLabel: MENU_LABEL,
			categoryName,
			items: items.slice(0, MAX_SUGGESTED_ITEM_COUNT),
		},
	];
}

export function suggestSection({ message }: ChatInput): Suggestion[] {
	const name = SECTION_NAME_PATTERN.exec(message)?.[1];
	return [{ type: "addSection", label: name ? localizeText(name) : SECTION_LABEL }];
}

function localizeText(text: string): LocalizedText {
	return hasArabicLetters(text)
		? { ar: text, en: translateText(text, "en") }
		: { en: text, ar: translateText(text, "ar") };
}
