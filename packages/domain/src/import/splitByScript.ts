import { maxBy } from "es-toolkit";
import { hasArabicLetters, type LocalizedText } from "../text";

const LATIN_WORD_PATTERN = /[a-zà-ž]{3}/i;
const SIZE_PATTERN = /^\W*(?:x*[a-z]|[\d. ]+(?:ml|l|g|kg|oz|cm))\W*$/i;
/** Separators between two translations, from the most explicit to the least. */
const SEPARATOR_PATTERNS = [/ *[\n\t]\s*| +[/|\\–—-] +/g, / *[/|\\–—-] *| *\((?=[^()]*\)$)/g];
const MIN_TRANSLATION_LENGTH_RATIO = 0.5;

/**
 * Puts `text` in the slot of its script. A text in both languages, such as "Latte / لاتيه", fills
 * both slots. Arabic that only contains a Latin term, such as "قهوة V60", stays whole.
 */
export function splitByScript(text: string): LocalizedText {
	if (!hasArabicLetters(text)) return { en: text, ar: "" };
	const splits =
		SEPARATOR_PATTERNS.map((pattern) => listSplits(text, pattern)).find(
			({ length }) => length > 0,
		) ?? listSplits(text, / +(?=\p{L})/gu).filter(isLikelyTranslation);
	return maxBy(splits, ({ en }) => en.length) ?? { en: "", ar: text };
}

/** Lists the ways to split `text` at one separator into an Arabic part and a Latin part. */
function listSplits(text: string, separatorPattern: RegExp): LocalizedText[] {
	return [...text.matchAll(separatorPattern)]
		.map(({ 0: separator, index }) => {
			const before = text.slice(0, index);
			const after = text.slice(index + separator.length, separator.endsWith("(") ? -1 : undefined);
			return hasArabicLetters(before) ? { ar: before, en: after } : { en: before, ar: after };
		})
		.filter(({ en }) => /[a-z]/i.test(en) && !hasArabicLetters(en) && !SIZE_PATTERN.test(en));
}

/** Without a separator, the parts must be whole phrases of similar length. */
function isLikelyTranslation({ en, ar }: LocalizedText): boolean {
	const lengthRatio = Math.min(en.length, ar.length) / Math.max(en.length, ar.length);
	return (
		LATIN_WORD_PATTERN.test(en) &&
		!LATIN_WORD_PATTERN.test(ar) &&
		lengthRatio >= MIN_TRANSLATION_LENGTH_RATIO
	);
}
