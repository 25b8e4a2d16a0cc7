import { trimDecoration } from "../chatLines";
import { splitByScript } from "../splitByScript";
import { findLineAmounts, type LineAmount } from "./lineAmounts";
import { areComparablePrices, listTextsAround } from "./priceLocation";
import { findSizeName, type OptionText } from "./priceOptions";

interface LineOptions {
	itemName: string;
	options: OptionText[];
}

/** Capture the word, or the number and its unit, before a price. */
const SIZE_PATTERNS = [
	/\(?(?<!\p{L})(\p{L}+)\)?[\s:=-]*$/u,
	/\(?(?<!\p{Nd})(\p{Nd}+ ?\p{L}+)\)?[\s:=-]*$/u,
];
const OPTION_SEPARATOR_PATTERN = /[,،;؛] | [/|] /;

/** Finds the price options of a line that has at least two. */
export function findLineOptions(
	text: string,
	amounts: readonly LineAmount[],
): LineOptions | undefined {
	if (amounts.length < 2) return undefined;
	return findOptionsAfterColon(text) ?? findSizeOptions(text, amounts);
}

/** In "Gel: hands 8, feet 10" the colon ends the item's name, so an option can have any name. */
function findOptionsAfterColon(text: string): LineOptions | undefined {
	const [, itemName = "", optionList = ""] = /^([^:]+):(.*)$/.exec(text) ?? [];
	const options = optionList.split(OPTION_SEPARATOR_PATTERN).map(splitOption);
	if (options.length < 2 || !options.every((option) => option !== undefined)) return undefined;
	return areComparablePrices(options.map(({ priceText }) => priceText))
		? { itemName: trimDecoration(itemName), options }
		: undefined;
}

function splitOption(text: string): OptionText | undefined {
	const amount = findLineAmounts(text).at(-1);
	if (!amount) return undefined;
	const [name, followingText] = listTextsAround(text, amount);
	return /\p{L}/u.test(name) && followingText === ""
		? { name: findSizeName(name) ?? splitByScript(name), priceText: amount.text }
		: undefined;
}

/** In "Latte small 12 / large 15" only a known size or a duration shows where the item's name ends. */
function findSizeOptions(text: string, amounts: readonly LineAmount[]): LineOptions | undefined {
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
	return options.length > 1
		? { itemName: trimDecoration(text.slice(0, nameEnd)), options }
		: undefined;
}
