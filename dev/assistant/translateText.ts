import {
	getOtherLanguage,
	type Language,
	LINK_KIND_NAMES,
	type LocalizedText,
	listPageTexts,
	normalizeDigits,
} from "@wijha/domain";
import { range, upperFirst } from "es-toolkit";
import { DALLAH_CONTENT } from "../seed/pages/dallah";
import { JOURI_CONTENT } from "../seed/pages/jouri";
import { NIGHTFRAMES_CONTENT } from "../seed/pages/nightframes";
import { BUSINESS_TEMPLATES } from "./businessTemplates";
import glossary from "./glossary.json";

interface GlossaryEntry extends LocalizedText {
	isAdjective?: boolean;
}

// A placeholder, a word, or a punctuation mark.
const TOKEN_PATTERN = /\[\w+\]|[\p{L}\p{M}\p{N}'’-]+|\S/gu;
const SPELLINGS: Record<string, string> = {
	...glossary.letters,
	",": "،",
	"،": ",",
	"?": "؟",
	"؟": "?",
};

const ENTRIES: GlossaryEntry[] = [
	...Object.values(LINK_KIND_NAMES),
	...[DALLAH_CONTENT, JOURI_CONTENT, NIGHTFRAMES_CONTENT]
		.flatMap(listPageTexts)
		.map(({ text }) => text),
	...BUSINESS_TEMPLATES.flatMap(({ bio, links, menu }) => [
		bio,
		...links.map(({ label }) => label),
		...(menu?.itemNames ?? []),
	]),
	...Object.entries(glossary.phrases).map(([en, ar]) => ({ en, ar })),
	...Object.entries(glossary.adjectives).flatMap(([en, ar]) => [
		{ en, ar: `${ar}ة`, isAdjective: true },
		{ en, ar, isAdjective: true },
	]),
].filter(({ en, ar }) => en !== "" && ar !== "");

const ENTRIES_BY_KEY = new Map(
	ENTRIES.flatMap((entry) =>
		[entry.en, entry.ar].map((text) => [createKey(splitTokens(text)), entry] as const),
	),
);

/** Translates by the longest glossary match. An unknown word is transliterated, as a name would be. */
export function translateText(text: string, targetLanguage: Language): string {
	const tokens = splitTokens(normalizeDigits(text));
	const entries: GlossaryEntry[] = [];
	while (tokens.length > 0) entries.push(...takeEntries(tokens, targetLanguage));
	const translatedTokens = orderAdjectives(entries, targetLanguage).map(
		(entry) => entry[targetLanguage],
	);
	return upperFirst(
		translatedTokens
			.join(" ")
			.replace(/ ([.,،!?؟:])/g, "$1")
			.replaceAll(" و ", " و"),
	);
}

/** Removes the longest known phrase from the start of `tokens`, or one unknown token, and returns its entries. */
function takeEntries(tokens: string[], targetLanguage: Language): GlossaryEntry[] {
	for (const tokenCount of range(tokens.length, 0, -1)) {
		const entry = ENTRIES_BY_KEY.get(createKey(tokens.slice(0, tokenCount)));
		if (!entry) continue;
		tokens.splice(0, tokenCount);
		return [entry];
	}
	const token = tokens.shift() ?? "";
	if (/^(?:the|an?|of)$/i.test(token)) return [];
	// Arabic joins "and" to the next word.
	if (token.startsWith("و") && ENTRIES_BY_KEY.has(createKey([token.slice(1)]))) {
		tokens.unshift("و", token.slice(1));
		return [];
	}
	return [{ en: token, ar: token, [targetLanguage]: transliterateToken(token, targetLanguage) }];
}

/** An adjective precedes its noun in English. In Arabic it follows, and agrees with a feminine noun. */
function orderAdjectives(entries: GlossaryEntry[], targetLanguage: Language): GlossaryEntry[] {
	const orderedEntries = [...entries];
	const nounOffset = targetLanguage === "ar" ? 1 : -1;
	for (const [index, adjective] of entries.entries()) {
		const noun = orderedEntries[index + nounOffset];
		if (!adjective.isAdjective || !noun || noun.isAdjective || !/\p{L}/u.test(noun.ar)) continue;
		orderedEntries[index] = noun;
		orderedEntries[index + nounOffset] = noun.ar.endsWith("ة")
			? { ...adjective, ar: `${adjective.ar}ة` }
			: adjective;
	}
	return orderedEntries;
}

function transliterateToken(token: string, targetLanguage: Language): string {
	const tokenLanguage = /[\u0600-\u06ff]/.test(token) ? "ar" : "en";
	if (token.startsWith("[") || tokenLanguage !== getOtherLanguage(targetLanguage)) return token;
	return createKey([token]).replace(
		/[sctkgp]h|ck|o[ou]|ee|./gu,
		(letters) => SPELLINGS[letters] ?? letters,
	);
}

function splitTokens(text: string): string[] {
	return text.match(TOKEN_PATTERN) ?? [];
}

function createKey(tokens: readonly string[]): string {
	return tokens.join(" ").replace(/\p{M}/gu, "").toLowerCase();
}
