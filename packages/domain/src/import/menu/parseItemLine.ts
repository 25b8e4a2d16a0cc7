import { CALORIE_UNIT_PATTERN, parseCalories } from "../../menu";
import { trimDecoration } from "../chatLines";
import { fillEmptySlots, splitByScript } from "../splitByScript";
import { parsePriceCell } from "./cellValues";
import { createImportedItem, type ImportedItem, type RowResult, rejectRow } from "./importedItem";
import { findLineAmounts, type LineAmount } from "./lineAmounts";
import {
	isBetweenTranslations,
	isCompetingAmount,
	isPriceAmount,
	listTextsAround,
} from "./priceLocation";
import { findSizeName, type OptionText, parsePriceOptions } from "./priceOptions";

const CALORIES_PATTERN = new RegExp(
	`\\(?(?<![\\p{Nd}.,])(\\p{Nd}{1,4}) ?(?:${CALORIE_UNIT_PATTERN.source})(?!\\p{L})\\)?`,
	"iu",
);
/** Capture the word, or the number and its unit, before a price. */
const SIZE_PATTERNS = [
	/\(?(?<!\p{L})(\p{L}+)\)?[\s:=-]*$/u,
	/\(?(?<!\p{Nd})(\p{Nd}+ ?\p{L}+)\)?[\s:=-]*$/u,
];
const MAX_AMOUNT_COUNT = 12;

/** Parses a line such as "Latte / لاتيه - 18 SAR". Returns undefined when it has no price. */
export function parseItemLine(line: string, currency: string): RowResult<ImportedItem> | undefined {
	const calories = parseCalories(CALORIES_PATTERN.exec(line)?.[1] ?? "");
	const text = line.replace(CALORIES_PATTERN, "");
	const amounts = findLineAmounts(text);
	if (amounts.length > MAX_AMOUNT_COUNT) return rejectRow("ambiguousPrice", line);
	const item =
		parseSizedItem(text, amounts, currency) ?? parseSinglePriceItem(text, amounts, currency);
	return item?.ok && calories.ok
		? { ok: true, value: { ...item.value, calories: calories.value } }
		: item;
}

/** Parses a line such as "Latte small 12 / large 15" or "Massage 30 min 120, 60 min 200". */
function parseSizedItem(
	text: string,
	amounts: readonly LineAmount[],
	currency: string,
): RowResult<ImportedItem> | undefined {
	if (amounts.length < 2) return undefined;
	const options: OptionText[] = [];
	let nameEnd = text.length;
	for (const amount of [...amounts].reverse()) {
		if (amount.start >= nameEnd) continue;
		const sizeMatch = SIZE_PATTERNS.map((pattern) =>
			pattern.exec(text.slice(0, amount.start)),
		).find((match) => findSizeName(match?.[1] ?? ""));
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

export function parseDescription(text: string): ImportedItem["description"] {
	return splitByScript(trimDecoration(text).replace(/^\(([^()]*)\)$/, "$1"));
}
