import { hasArabicLetters, normalizeDigits } from "../../text";
import { trimDecoration } from "../chatLines";
import type { LineAmount } from "./lineAmounts";

const DESCRIPTION_START_PATTERN = /^(?: +[-–—|] | *[\t(])/;
/** A number below this share of the price is part of the name, not a second price or the start of a range. */
const MIN_SECOND_PRICE_RATIO = 0.25;

/** Returns the text before and after `amount`, without its brackets or the Arabic "بـ" (for). */
export function listTextsAround(text: string, { start, end }: LineAmount): [string, string] {
	return [
		trimDecoration(text.slice(0, start).replace(/[(+] ?$| بـ* ?$/, "")),
		trimDecoration(text.slice(end).replace(/^\)/, "")),
	];
}

/** Bilingual menus often print the price between the two names: "Tea 5 شاي". */
export function isBetweenTranslations(text: string, amount: LineAmount): boolean {
	const texts = listTextsAround(text, amount);
	return (
		texts.some((side) => hasArabicLetters(side) && !/[a-z]/i.test(side)) &&
		texts.some((side) => /^[A-Z][a-z]{2}/.test(side) && !hasArabicLetters(side))
	);
}

/** Whether `amount` stands where a price does. The 60 of "Massage 60 min" does not. */
export function isPriceAmount(text: string, amount: LineAmount): boolean {
	const [, followingText] = listTextsAround(text, amount);
	const precedesDescription =
		amount.start > 0 && DESCRIPTION_START_PATTERN.test(text.slice(amount.end));
	return (
		amount.hasCurrency ||
		followingText === "" ||
		precedesDescription ||
		isBetweenTranslations(text, amount)
	);
}

/** Whether `other` could also be the price, as in "12/15", "12 15" and "50 - 80", but not in "Combo 1 - 25". */
export function isCompetingAmount(text: string, other: LineAmount, price: LineAmount): boolean {
	if (other.hasCurrency) return true;
	if (other.start > price.start) return false;
	const gap = text.slice(other.end, price.start);
	if (/^ *\/ *$|^[-–:]$/.test(gap) || (gap === " " && /^\p{Nd}/u.test(price.text))) return true;
	const precedesTranslation =
		/\p{L}/u.test(gap) && hasArabicLetters(gap) !== hasArabicLetters(text.slice(0, other.start));
	if (precedesTranslation) return false;
	const ratio = readNumber(other.text) / readNumber(price.text);
	const endsClause = /^ *[/|,،;؛–—-].*\p{L}/u.test(gap);
	const startsRange = /^ *(?:[|,،–—-]|to|إلى|الى)? *$/.test(gap) && ratio < 1;
	return (endsClause || startsRange) && ratio >= MIN_SECOND_PRICE_RATIO;
}

/** Whether priceTexts can be the prices of one item. The 2 of "burger x 2, fries 35" is a quantity. */
export function areComparablePrices(priceTexts: readonly string[]): boolean {
	const prices = priceTexts.map(readNumber);
	return Math.min(...prices) / Math.max(...prices) >= MIN_SECOND_PRICE_RATIO;
}

function readNumber(text: string): number {
	return Number.parseFloat(normalizeDigits(text).replace(/^\D+/, ""));
}
