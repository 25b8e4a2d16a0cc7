import type { MenuImport } from "../menu/importedItem";
import { parseMenuImport } from "../menu/parseMenuImport";

export function parseTestMenu(text: string, currency = "SAR"): MenuImport {
	const result = parseMenuImport(text, currency);
	if (!result.ok) throw new Error(`parseMenuImport refused text with ${result.error}`);
	return result.value;
}

/** Describes each item as "category > name = prices", then each row error as "row N: error". */
export function summarizeMenu(text: string): string[] {
	const { items, rowErrors } = parseTestMenu(text);
	return [
		...items.map(({ category, name, price, priceOptions }) => {
			const path = [category, name].map(({ en, ar }) => [en, ar].filter(Boolean).join("+"));
			const prices = priceOptions.map((option) => `${option.name.en} ${option.price}`);
			return `${path.filter(Boolean).join(" > ")} = ${prices.join(", ") || price}`;
		}),
		...rowErrors.map(({ rowNumber, error }) => `row ${rowNumber}: ${error}`),
	];
}
