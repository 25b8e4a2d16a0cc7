import type { PriceError } from "../../menu";
import { MAX_LENGTHS, MAX_PRICE_OPTIONS, type MenuItem } from "../../page";
import type { Result } from "../../result";
import { EMPTY_LOCALIZED_TEXT, hasLocalizedText, type LocalizedText } from "../../text";
import type { RowError, RowFailure } from "../importText";

type MenuRowErrorCode =
	| PriceError
	| "missingName"
	| "missingPrice"
	| "ambiguousPrice"
	| "nameTooLong"
	| "descriptionTooLong"
	| "rowTooLong"
	| "invalidOptions"
	| "invalidCalories"
	| "unknownAllergen"
	| "unknownCurrency"
	| "invalidFlag"
	| "extraCells"
	| "unclosedQuote"
	| "garbledText";

/** An empty text or list, and null, mean that the row does not state the value. */
export interface ImportedItem
	extends Pick<
		MenuItem,
		"name" | "description" | "price" | "priceOptions" | "currency" | "calories" | "allergens"
	> {
	/** Set in a row of an exported menu. */
	id: string | null;
	category: LocalizedText;
	hidden: boolean | null;
	soldOut: boolean | null;
}

export interface MenuImport {
	items: ImportedItem[];
	rowErrors: RowError<MenuRowErrorCode>[];
	/** The headers of the columns that were not read. */
	ignoredColumns: string[];
}

export type RowResult<Value> = Result<Value, RowFailure<MenuRowErrorCode>>;

export interface ParsedRow {
	rowNumber: number;
	result: RowResult<ImportedItem>;
}

/** A longer cell or line cannot fit an item's fields, and is refused before it is searched. */
export const MAX_CELL_LENGTH = 600;

// What Arabic becomes in a file that was once saved or opened with a Western code page.
const GARBLED_TEXT_PATTERN = /(?:^|\s)\?{3}|\ufffd|(?:[ØÙ][^ -~]){2}/;

export function createImportedItem(
	fields: Pick<ImportedItem, "name" | "currency"> & Partial<ImportedItem>,
): ImportedItem {
	return {
		id: null,
		category: EMPTY_LOCALIZED_TEXT,
		description: EMPTY_LOCALIZED_TEXT,
		price: null,
		priceOptions: [],
		calories: null,
		allergens: [],
		hidden: null,
		soldOut: null,
		...fields,
	};
}

export function rejectRow(error: MenuRowErrorCode, text: string): RowResult<never> {
	return { ok: false, error: { error, text } };
}

/** Refuses an item that the page cannot store. Text is never shortened. */
export function validateImportedItem(item: ImportedItem): RowResult<ImportedItem> {
	const names = [item.name, item.category].flatMap(listSlots);
	const descriptions = listSlots(item.description);
	const optionNames = item.priceOptions.flatMap(({ name }) => listSlots(name));

	const garbledText = [...names, ...descriptions, ...optionNames].find((text) =>
		GARBLED_TEXT_PATTERN.test(text),
	);
	if (garbledText) return rejectRow("garbledText", garbledText);
	const longName = names.find((text) => text.length > MAX_LENGTHS.menuName);
	if (longName) return rejectRow("nameTooLong", longName);
	const longDescription = descriptions.find((text) => text.length > MAX_LENGTHS.menuDescription);
	if (longDescription) return rejectRow("descriptionTooLong", longDescription);

	const hasValidOptions =
		item.priceOptions.length <= MAX_PRICE_OPTIONS &&
		item.priceOptions.every(({ name }) => hasLocalizedText(name)) &&
		optionNames.every((text) => text.length <= MAX_LENGTHS.priceOptionName);
	return hasValidOptions
		? { ok: true, value: item }
		: rejectRow("invalidOptions", item.name.en || item.name.ar);
}

function listSlots({ en, ar }: LocalizedText): string[] {
	return [en, ar];
}
