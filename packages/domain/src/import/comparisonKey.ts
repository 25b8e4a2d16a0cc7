import { normalizeDigits } from "../text";

/** Folds case, spacing, digit scripts, accents and Arabic spelling variants, so that equal names get equal keys. */
export function getComparisonKey(text: string): string {
	return normalizeDigits(text)
		.normalize("NFKD")
		.replace(/\p{M}|ـ|[.:]$/gu, "")
		.replaceAll("ة", "ه")
		.replaceAll("ى", "ي")
		.replace(/\s+/g, " ")
		.trim()
		.toLowerCase();
}

/** Lists the folded words and numbers of `text`, without the Arabic article: "بالإنجليزية" gives "انجليزيه". */
export function listKeywords(text: string): string[] {
	const tokens = getComparisonKey(text).match(/\p{L}+|\d+/gu) ?? [];
	return tokens.map((token) => token.replace(/^ب?ال(?=..)/, ""));
}

/** Returns a function that finds the key whose comma-separated synonyms include a text, however it is spelled. */
export function createSynonymLookup<Key extends string>(
	synonyms: Partial<Record<Key, string>>,
): (text: string) => Key | undefined {
	const keysBySynonym = new Map<string, Key>();
	for (const key in synonyms) {
		for (const synonym of synonyms[key]?.split(",") ?? []) {
			keysBySynonym.set(listKeywords(synonym).join(""), key);
		}
	}
	return (text) => keysBySynonym.get(listKeywords(text).join(""));
}
