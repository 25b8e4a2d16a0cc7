import { isEqual } from "es-toolkit";
import { EMPTY_LOCALIZED_TEXT, hasLocalizedText } from "../../text";
import { type Columns, hasColumn } from "./columnHeaders";
import {
	type ImportedItem,
	MAX_CELL_LENGTH,
	type ParsedRow,
	type RowResult,
	rejectRow,
	validateImportedItem,
} from "./importedItem";
import { type Cell, labelCells, parseTableRow, readLocalizedCells } from "./parseTableRow";
import { isPricedRow, type TableRow } from "./tableRows";

/** Parses the rows below the header. */
export function parseMenuTable(
	rows: readonly TableRow[],
	columns: Columns,
	currency: string,
): ParsedRow[] {
	const isHeadingAt = (index: number): boolean =>
		isHeadingRow(rows[index], rows[index + 1], columns);
	// A name alone in its row is an item without a price, unless the table starts with such a row.
	const hasHeadings = !hasColumn(columns, "category") && isHeadingAt(0);
	const parsedRows: ParsedRow[] = [];
	let category = EMPTY_LOCALIZED_TEXT;

	for (const [index, row] of rows.entries()) {
		const { rowNumber } = row;
		const rowText = row.cells.filter(Boolean).join(", ");
		const structureError = findStructureError(row, columns);
		if (structureError) {
			parsedRows.push({ rowNumber, result: rejectRow(structureError, rowText) });
			continue;
		}
		const cells = labelCells(row.cells, columns);

		// A merged category cell is exported only in its first row.
		const rowCategory = readLocalizedCells(cells, "category");
		if (hasLocalizedText(rowCategory)) category = rowCategory;
		const name = readLocalizedCells(cells, "name");
		if (hasHeadings && isHeadingAt(index)) {
			category = name;
		} else if (hasLocalizedText(name)) {
			appendRow(parsedRows, rowNumber, parseTableRow(cells, { category, name }, currency));
		} else if (!hasOnlyField(cells, "category")) {
			parsedRows.push({ rowNumber, result: rejectRow("missingName", rowText) });
		}
	}
	return parsedRows;
}

function findStructureError(
	{ cells, hasUnclosedQuote }: TableRow,
	columns: Columns,
): "unclosedQuote" | "rowTooLong" | "extraCells" | undefined {
	if (hasUnclosedQuote) return "unclosedQuote";
	if (cells.some((cell, index) => columns[index] && cell.length > MAX_CELL_LENGTH))
		return "rowTooLong";
	// An unquoted separator shifts the cells after it, and would turn the price 18,50 into 18.
	return cells.length > columns.length ? "extraCells" : undefined;
}

function isHeadingRow(
	row: TableRow | undefined,
	nextRow: TableRow | undefined,
	columns: Columns,
): boolean {
	return (
		row !== undefined &&
		nextRow !== undefined &&
		hasOnlyField(labelCells(row.cells, columns), "name") &&
		isPricedRow(nextRow)
	);
}

function hasOnlyField(cells: readonly Cell[], field: Cell["field"]): boolean {
	return cells.every((cell) => cell.field === field || cell.text === "");
}

/** Appends `result`, or merges it into the previous row when both are options of one item. */
function appendRow(
	parsedRows: ParsedRow[],
	rowNumber: number,
	result: RowResult<ImportedItem>,
): void {
	const previousRow = parsedRows.at(-1);
	if (
		!result.ok ||
		!previousRow?.result.ok ||
		!isNextOption(previousRow.result.value, result.value)
	) {
		parsedRows.push({ rowNumber, result });
		return;
	}
	const previousItem = previousRow.result.value;
	const mergedResult = validateImportedItem({
		...previousItem,
		priceOptions: [...previousItem.priceOptions, ...result.value.priceOptions],
	});
	if (mergedResult.ok) previousRow.result = mergedResult;
	else parsedRows.push({ rowNumber, result: mergedResult });
}

function isNextOption(previousItem: ImportedItem, item: ImportedItem): boolean {
	return (
		item.id === null &&
		item.priceOptions.length === 1 &&
		previousItem.priceOptions.length > 0 &&
		item.currency === previousItem.currency &&
		isEqual([item.category, item.name], [previousItem.category, previousItem.name])
	);
}
