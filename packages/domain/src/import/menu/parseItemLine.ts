import { CALORIE_UNIT_PATTERN, getCurrencyDecimalCount, parseCalories } from "../../menu";
import { fillEmptySlots } from "../../text";
import { trimDecoration } from "../chatLines";
import { splitByScript } from "../splitByScript";
import { parsePriceCell } from "./cellValues";
import { createImportedItem, type ImportedItem, type RowResult, rejectRow } from "./importedItem";
import { findLineAmounts, type LineAmount } from "./lineAmounts";
import { findLineOptions } from "./lineOptions";
import {
	isBetweenTranslations,
	isCompetingAmount,
	isPriceAmount,
	listTextsAround,
} from "./priceLocation";
import { parsePriceOptions } from "./priceOptions";

const CALORIES_PATTERN = new RegExp(
	`\\(?(?<![\\p{Nd}.,])(\\p{Nd}{1,4}) ?(?:${CALORIE_UNIT_PATTERN.source})(?!\\p{L})\\)?`,
	"iu",
);
const SOLD_OUT_PATTERN =
	/\(?(?:sold ?out|out of stock|غير متوفرة?|نف[دذ]ت الكمية)[^\p{L}\p{Nd}]*$/iu;
/** Captures an amount in thousandths of a dinar or an Omani rial. */
const MINOR_UNIT_PATTERN = /(?<![\p{Nd}.,٫])(\p{Nd}{1,3}) ?(?:fils|baisa|فلس|بيسة)(?!\p{L})/giu;
const UNSTATED_PRICE_PATTERN =
	/\(?(?:ask us|price on request|market price|(?:السعر )?حسب (?:الطلب|الطول|الوزن))\P{L}*$/iu;
// The English word needs a separator before it, because "Gluten free" is not a price.
const FREE_PRICE_PATTERN = /(?:(?::| [-–—]) free| مجان(?:اً?|ًا))[^\p{L}\p{Nd}]*$/iu;
/** Captures the name and the list in "Latte (milk, coffee)", "Latte: milk, coffee" and "Latte - milk, coffee". */
const INGREDIENTS_PATTERN = /^([^,،]+?)( \([^()]+[,،] [^()]+\)|(?::| [-–—]) [^-–—,،]+[,،] .+)$/;
const MAX_AMOUNT_COUNT = 12;

/** Parses a line such as "Latte / لاتيه - 18 SAR". Returns undefined when it is not an item. */
export function parseItemLine(line: string, currency: string): RowResult<ImportedItem> | undefined {
	const calories = parseCalories(CALORIES_PATTERN.exec(line)?.[1] ?? "");
	const soldOut = SOLD_OUT_PATTERN.test(line) ? true : null;
	const text = convertMinorUnits(line, currency)
		.replace(SOLD_OUT_PATTERN, "")
		.replace(CALORIES_PATTERN, "")
		.replace(FREE_PRICE_PATTERN, ": 0");
	const amounts = findLineAmounts(text);
	if (amounts.length > MAX_AMOUNT_COUNT) return rejectRow("ambiguousPrice", line);
	const item =
		parseItemWithOptions(text, amounts, currency) ??
		parseSinglePriceItem(text, amounts, currency) ??
		parseUnpricedItem(text, currency);
	return item?.ok && calories.ok
		? { ok: true, value: { ...item.value, calories: calories.value, soldOut } }
		: item;
}

/** Rewrites "750 fils" as "0.750". */
function convertMinorUnits(line: string, currency: string): string {
	if (getCurrencyDecimalCount(currency) !== 3) return line;
	return line.replace(
		MINOR_UNIT_PATTERN,
		(_match, digits: string) => `0.${digits.padStart(3, "0")}`,
	);
}

function parseItemWithOptions(
	text: string,
	amounts: readonly LineAmount[],
	currency: string,
): RowResult<ImportedItem> | undefined {
	const lineOptions = findLineOptions(text, amounts);
	if (!lineOptions) return undefined;
	const name = splitByScript(lineOptions.itemName);
	const prices = parsePriceOptions(lineOptions.options, currency);
	return prices.ok ? { ok: true, value: createImportedItem({ name, ...prices.value }) } : prices;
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
	return price.ok
		? { ok: true, value: createImportedItem({ ...parseItemTexts(text, amount), ...price.value }) }
		: price;
}

function parseItemTexts(
	text: string,
	price: LineAmount,
): Pick<ImportedItem, "name"> & Partial<ImportedItem> {
	const [firstText = "", secondText = ""] = listTextsAround(text, price).filter(Boolean);
	if (isBetweenTranslations(text, price))
		return { name: fillEmptySlots(splitByScript(firstText), splitByScript(secondText)) };
	if (secondText !== "")
		return { name: splitByScript(firstText), description: parseDescription(secondText) };
	const [, name = firstText, ingredients = ""] = INGREDIENTS_PATTERN.exec(firstText) ?? [];
	return { name: splitByScript(name), description: parseDescription(ingredients) };
}

/** Parses a line such as "Cake of the day - ask us". The remark becomes the description. */
function parseUnpricedItem(text: string, currency: string): RowResult<ImportedItem> | undefined {
	const remark = UNSTATED_PRICE_PATTERN.exec(text);
	if (!remark) return undefined;
	const name = splitByScript(trimDecoration(text.slice(0, remark.index)));
	const description = parseDescription(remark[0]);
	return { ok: true, value: createImportedItem({ name, description, currency }) };
}

export function parseDescription(text: string): ImportedItem["description"] {
	return splitByScript(trimDecoration(text).replace(/^\(([^()]*)\)$/, "$1"));
}
