import { isEqual } from "es-toolkit";
import { EMPTY_LOCALIZED_TEXT, hasLocalizedText } from "../../text";
import { type ColumnField, type Columns, hasColumn } from "./columnHeaders";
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
	const isLoneNameAt = (index: number): boolean =>
		!hasColumn(columns, "category") && isLoneNameAbovePrice(rows[index], rows[index + 1], columns);
	const startsWithHeading = isLoneNameAt(0);
	// A name alone in its row is an item without a price, unless it follows an empty row or the table starts with a heading.
	const isHeadingAt = (index: number): boolean =>
		(startsWithHeading || rows[index]?.rowNumber !== (rows[index - 1]?.rowNumber ?? 0) + 1) &&
		isLoneNameAt(index);
	const parsedRows: ParsedRow[] = [];
	let category = EMPTY_LOCALIZED_TEXT;

	for (const [index, row] of rows.entries()) {
		const { rowNumber } = row;
		const structureError = findStructureError(row, columns);
		if (structureError) {
			parsedRows.push({ rowNumber, result: rejectRow(structureError, formatRow(row)) });
			continue;
		}
		const cells = labelCells(row.cells, columns);

		// A merged category cell is exported only in its first row.
		const rowCategory = readLocalizedCells(cells, "category");
		if (hasLocalizedText(rowCategory)) category = rowCategory;
		const name = readLocalizedCells(cells, "name");
		if (isHeadingAt(index)) {
			category = name;
		} else if (hasLocalizedText(name)) {
			appendRow(parsedRows, rowNumber, parseTableRow(cells, { category, name }, currency));
		} else if (!hasOnlyField(cells, "category")) {
			parsedRows.push({ rowNumber, result: rejectRow("missingName", formatRow(row)) });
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

function isLoneNameAbovePrice(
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

function hasOnlyField(cells: readonly Cell[], field: ColumnField): boolean {
	return cells.every((cell) => cell.column.field === field || cell.text === "");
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

function formatRow({ cells }: TableRow): string {
	return cells.filter(Boolean).join(", ");
}
