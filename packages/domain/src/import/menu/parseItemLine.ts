import { CALORIE_UNIT_PATTERN, parseCalories } from "../../menu";
import { hasArabicLetters, normalizeDigits } from "../../text";
import { trimDecoration } from "../chatLines";
import { fillEmptySlots, splitByScript } from "../splitByScript";
import { parsePriceCell } from "./cellValues";
import { createImportedItem, type ImportedItem, type RowResult, rejectRow } from "./importedItem";
import { findLineAmounts, type LineAmount } from "./lineAmounts";
import { findSizeName, type OptionText, parsePriceOptions } from "./priceOptions";

const CALORIES_PATTERN = new RegExp(
	`\\(?(?<![\\p{Nd}.,])(\\p{Nd}{1,4}) ?(?:${CALORIE_UNIT_PATTERN.source})(?!\\p{L})\\)?`,
	"iu",
);
const DESCRIPTION_START_PATTERN = /^(?: +[-–—|] | *[\t(])/;
/** A lower number beside the price, down to this share of it, may be a second price or the start of a range. */
const MIN_SECOND_PRICE_RATIO = 0.25;

/** Parses a line such as "Latte / لاتيه - 18 SAR". Returns undefined when it has no price. */
export function parseItemLine(line: string, currency: string): RowResult<ImportedItem> | undefined {
	const calories = parseCalories(CALORIES_PATTERN.exec(line)?.[1] ?? "");
	const text = line.replace(CALORIES_PATTERN, "");
	const amounts = findLineAmounts(text);
	const item =
		parseSizedItem(text, amounts, currency) ?? parseSinglePriceItem(text, amounts, currency);
	return item?.ok && calories.ok
		? { ok: true, value: { ...item.value, calories: calories.value } }
		: item;
}

/** Parses a line such as "Latte small 12 / large 15". */
function parseSizedItem(
	text: string,
	amounts: readonly LineAmount[],
	currency: string,
): RowResult<ImportedItem> | undefined {
	const options: OptionText[] = [];
	let nameEnd = text.length;
	for (const amount of [...amounts].reverse()) {
		const sizeMatch = /\(?(?<!\p{L})(\p{L}+)\)?[\s:=-]*$/u.exec(text.slice(0, amount.start));
		const sizeName = findSizeName(sizeMatch?.[1] ?? "");
		if (!sizeMatch || !sizeName || /\p{L}/u.test(text.slice(amount.end, nameEnd))) break;
		options.unshift({ name: sizeName, priceText: amount.text });
		nameEnd = sizeMatch.index;
	}
	if (options.length < 2) return undefined;
	const name = trimDecoration(text.slice(0, nameEnd));
	const prices = parsePriceOptions(options, currency);
	return prices.ok
		? { ok: true, value: createImportedItem({ name: splitByScript(name), ...prices.value }) }
		: prices;
}

function parseSinglePriceItem(
	text: string,
	amounts: readonly LineAmount[],
	currency: string,
): RowResult<ImportedItem> | undefined {
	const amount = amounts.findLast((candidate) => isPriceAmount(text, candidate));
	if (!amount) return undefined;
	if (amounts.some((other) => other !== amount && isCompetingAmount(text, other, amount)))
		return rejectRow("ambiguousPrice", text);
	const price = parsePriceCell(amount.text, currency);
	if (!price.ok) return price;

	const [name = "", description = ""] = listTextsAround(text, amount).filter(Boolean);
	const texts = isBetweenTranslations(text, amount)
		? { name: fillEmptySlots(splitByScript(name), splitByScript(description)) }
		: { name: splitByScript(name), description: parseDescription(description) };
	return { ok: true, value: createImportedItem({ ...texts, ...price.value }) };
}

/** Returns the text before and after `amount`, without its brackets or the Arabic "بـ" (for). */
function listTextsAround(text: string, { start, end }: LineAmount): [string, string] {
	return [
		trimDecoration(text.slice(0, start).replace(/[(+]$| بـ* ?$/, "")),
		trimDecoration(text.slice(end).replace(/^\)/, "")),
	];
}

/** Bilingual menus often print the price between the two names: "Tea 5 شاي". */
function isBetweenTranslations(text: string, amount: LineAmount): boolean {
	const texts = listTextsAround(text, amount);
	return (
		texts.some(hasArabicLetters) &&
		texts.some((side) => /^[A-Z][a-z]{2}/.test(side) && !hasArabicLetters(side))
	);
}

export function parseDescription(text: string): ImportedItem["description"] {
	return splitByScript(trimDecoration(text).replace(/^\(([^()]*)\)$/, "$1"));
}

/** Whether `amount` stands where a price does. The 60 of "Massage 60 min" does not. */
function isPriceAmount(text: string, amount: LineAmount): boolean {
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
function isCompetingAmount(text: string, other: LineAmount, price: LineAmount): boolean {
	if (other.hasCurrency) return true;
	if (other.start > price.start) return false;
	const gap = text.slice(other.end, price.start);
	if (/^ *\/ *$|^[-–:]$/.test(gap) || (gap === " " && /^\p{Nd}/u.test(price.text))) return true;
	const ratio = readNumber(other) / readNumber(price);
	return (
		/^ *[/|,،]|^ *(?:[-–—]|to|إلى|الى)? *$/.test(gap) &&
		ratio >= MIN_SECOND_PRICE_RATIO &&
		ratio < 1
	);
}

function readNumber({ text }: LineAmount): number {
	return Number.parseFloat(normalizeDigits(text).replace(/^\D+/, ""));
}
