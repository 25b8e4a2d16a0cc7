import { isCurrencyWord } from "./cellValues";

/** A number in a line, with the currency beside it. */
export interface LineAmount {
	text: string;
	start: number;
	end: number;
	hasCurrency: boolean;
}

const NUMBER_PATTERN = /(?:(?<= )\.)?\p{Nd}+(?:[.,،٫٬']\p{Nd}+)*/gu;
const MAX_CURRENCY_LENGTH = 16;
const CURRENCY_BEFORE_PATTERNS = [/\p{Sc} ?$/u, /(?<!\p{L})\p{L}(?:\.?\p{L})*\.? ?$/u];
const CURRENCY_AFTER_PATTERNS = [/^ ?\p{Sc}/u, /^ ?\p{L}+ \p{L}+/u, /^ ?\p{L}(?:\.?\p{L})*/u];

/** Finds the numbers of `line`, except those that end a Latin word such as "V60". */
export function findLineAmounts(line: string): LineAmount[] {
	const amounts: LineAmount[] = [];
	for (const { 0: number, index } of line.matchAll(NUMBER_PATTERN)) {
		const numberEnd = index + number.length;
		const precedingText = line.slice(
			Math.max(amounts.at(-1)?.end ?? 0, index - MAX_CURRENCY_LENGTH),
			index,
		);
		const followingText = line.slice(numberEnd, numberEnd + MAX_CURRENCY_LENGTH);
		const prefix = matchCurrency(precedingText, CURRENCY_BEFORE_PATTERNS);
		const followingCurrency = matchCurrency(followingText, CURRENCY_AFTER_PATTERNS);
		// In "Combo 1 SAR 25" the currency belongs to the second number.
		const startsNextAmount = /^ ?\p{Nd}/u.test(followingText.slice(followingCurrency.length));
		const suffix = prefix || startsNextAmount ? "" : followingCurrency;
		if (!prefix && /[a-z#]\+?$/i.test(precedingText)) continue;
		amounts.push({
			text: prefix + number + suffix,
			start: index - prefix.length,
			end: numberEnd + suffix.length,
			hasCurrency: prefix + suffix !== "",
		});
	}
	return amounts;
}

function matchCurrency(text: string, patterns: readonly RegExp[]): string {
	return (
		patterns
			.map((pattern) => pattern.exec(text)?.[0] ?? "")
			.find((match) => isCurrencyWord(match.trim())) ?? ""
	);
}
