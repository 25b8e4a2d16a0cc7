import { compact } from "es-toolkit";
import { parseCalories } from "../../menu";
import {
	EMPTY_LOCALIZED_TEXT,
	fillEmptySlots,
	hasArabicLetters,
	hasLocalizedText,
	type LocalizedText,
} from "../../text";
import { splitByScript } from "../splitByScript";
import {
	isBlankCell,
	parseAllergensCell,
	parseCurrencyCell,
	parseFlagCell,
	parsePriceCell,
} from "./cellValues";
import type { Column, ColumnField, Columns } from "./columnHeaders";
import { type ImportedItem, type RowResult, rejectRow, validateImportedItem } from "./importedItem";
import { parsePriceOptions } from "./priceOptions";

export interface Cell {
	column: Column;
	text: string;
}

export function labelCells(cells: readonly string[], columns: Columns): Cell[] {
	return compact(columns.map((column, index) => column && { column, text: cells[index] ?? "" }));
}

/** Combines the cells of `field` into one text per language slot. */
export function readLocalizedCells(cells: readonly Cell[], field: ColumnField): LocalizedText {
	const filledCells = cells.filter((cell) => cell.column.field === field && cell.text !== "");
	const readSlot = (language: Column["language"]): string =>
		filledCells.find((cell) => cell.column.language === language)?.text ?? "";
	const labelledText = { en: readSlot("en"), ar: readSlot("ar") };
	// An exported row has its text in the slots that the owner chose.
	const isSwapped =
		hasArabicLetters(labelledText.en) &&
		!hasArabicLetters(labelledText.ar) &&
		readCell(cells, "id") === "";
	const { en, ar } = filledCells
		.filter(({ column }) => column.language === undefined)
		.map(({ text }) => splitByScript(text))
		.reduce(addTranslation, isSwapped ? swapSlots(labelledText) : labelledText);
	return field === "description" ? { en, ar } : { en: joinLines(en), ar: joinLines(ar) };
}

export function parseTableRow(
	cells: readonly Cell[],
	names: Pick<ImportedItem, "category" | "name">,
	defaultCurrency: string,
): RowResult<ImportedItem> {
	const prices = parsePriceCells(cells, defaultCurrency);
	if (!prices.ok) return prices;
	const caloriesText = readCell(cells, "calories");
	const calories = parseCalories(isBlankCell(caloriesText) ? "" : caloriesText);
	if (!calories.ok) return rejectRow(calories.error, caloriesText);
	const allergens = parseAllergensCell(readCell(cells, "allergens"));
	if (!allergens.ok) return allergens;
	const hidden = parseFlagCell(readCell(cells, "hidden"));
	if (!hidden.ok) return hidden;
	const soldOut = parseFlagCell(readCell(cells, "soldOut"));
	if (!soldOut.ok) return soldOut;

	return validateImportedItem({
		...names,
		...prices.value,
		id: readCell(cells, "id") || null,
		description: readLocalizedCells(cells, "description"),
		calories: calories.value,
		allergens: allergens.value,
		hidden: hidden.value,
		soldOut: soldOut.value,
	});
}

function parsePriceCells(
	cells: readonly Cell[],
	defaultCurrency: string,
): RowResult<Pick<ImportedItem, "price" | "priceOptions" | "currency">> {
	const headerCurrencyName =
		cells.find((cell) => cell.column.currencyName)?.column.currencyName ?? "";
	const currency = parseCurrencyCell(
		readCell(cells, "currency") || headerCurrencyName,
		defaultCurrency,
	);
	if (!currency.ok) return currency;
	const price = parsePriceCell(readCell(cells, "price"), currency.value);
	if (!price.ok) return price;

	const optionCells = cells.filter(({ column }) => column.field === "optionPrice");
	const rowOptionName =
		optionCells.length === 0 ? readOptionName(cells, undefined) : EMPTY_LOCALIZED_TEXT;
	// With a "Size" column, each row is one option of its item.
	if (hasLocalizedText(rowOptionName) && price.value.price !== null) {
		return {
			ok: true,
			value: {
				...price.value,
				price: null,
				priceOptions: [{ name: rowOptionName, price: price.value.price }],
			},
		};
	}
	const options = parsePriceOptions(
		optionCells.map((cell) => ({
			name: cell.column.sizeName ?? readOptionName(cells, cell.column.optionNumber),
			priceText: cell.text,
		})),
		price.value.currency,
	);
	if (!options.ok) return options;
	if (price.value.price !== null && options.value.currency !== price.value.currency)
		return rejectRow("wrongCurrency", readCell(cells, "price"));
	return { ok: true, value: { ...price.value, ...options.value } };
}

function readOptionName(cells: readonly Cell[], optionNumber: string | undefined): LocalizedText {
	const optionCells = cells.filter(
		(cell) => cell.column.field !== "optionName" || cell.column.optionNumber === optionNumber,
	);
	return readLocalizedCells(optionCells, "optionName");
}

/** A cell whose slot is taken goes to the other one: the Arabic name of "Drip coffee" can be "V60". */
function addTranslation(text: LocalizedText, cellText: LocalizedText): LocalizedText {
	const isSlotTaken =
		(text.en !== "" && cellText.ar === "") || (text.ar !== "" && cellText.en === "");
	return fillEmptySlots(text, isSlotTaken ? swapSlots(cellText) : cellText);
}

function swapSlots({ en, ar }: LocalizedText): LocalizedText {
	return { en: ar, ar: en };
}

function readCell(cells: readonly Cell[], field: ColumnField): string {
	return cells.find((cell) => cell.column.field === field)?.text ?? "";
}

function joinLines(text: string): string {
	return text.replace(/ *[\n\t]\s*/g, " ");
}
