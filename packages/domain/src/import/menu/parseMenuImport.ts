import { dropWhile, isEqual } from "es-toolkit";
import type { Result } from "../../result";
import { type ImportError, MAX_IMPORT_ROWS, prepareImportText } from "../importText";
import type { MenuImport, ParsedRow } from "./importedItem";
import { completeHeaderColumns, inferColumns } from "./inferColumns";
import { parseMenuList } from "./parseMenuList";
import { parseMenuTable } from "./parseMenuTable";
import { detectTableLayout, type TableLayout } from "./tableLayout";
import { countFilledCells, readTableRows, type TableRow } from "./tableRows";

/** Input with more rows is refused before it is parsed. The margin is for titles, the header and headings. */
const MAX_INPUT_ROWS = MAX_IMPORT_ROWS + 120;

/** Parses a CSV file, spreadsheet cells or a chat message. A price that names no currency is in `currency`. */
export function parseMenuImport(input: string, currency: string): Result<MenuImport, ImportError> {
	const text = prepareImportText(input);
	if (!text.ok) return text;
	const layout = detectTableLayout(text.value);
	if (layout) return parseTable(text.value, layout, currency);

	// Some apps turn the tabs of copied cells into runs of spaces.
	const tabbedText = text.value.replace(/ {2,}/g, "\t");
	const tabbedLayout = detectTableLayout(tabbedText);
	return tabbedLayout?.header
		? parseTable(tabbedText, tabbedLayout, currency)
		: parseList(text.value, currency);
}

function parseTable(
	text: string,
	{ delimiter, header }: TableLayout,
	currency: string,
): Result<MenuImport, ImportError> {
	const rows = readTableRows(text, delimiter, MAX_INPUT_ROWS + 1);
	if (rows.length > MAX_INPUT_ROWS) return { ok: false, error: "tooManyRows" };
	const columns = header ? completeHeaderColumns(header) : inferColumns(rows);
	if (!columns) return { ok: false, error: "ambiguousColumns" };

	const dataRows = header ? listRowsBelowHeader(rows, header.row) : dropTitleRows(rows);
	const ignoredColumns =
		header?.row.cells.filter((cell, index) => cell !== "" && !columns[index]) ?? [];
	return collectRows(parseMenuTable(dataRows, columns, currency), ignoredColumns);
}

function parseList(text: string, currency: string): Result<MenuImport, ImportError> {
	const lines = text.split("\n");
	if (lines.filter((line) => line.trim() !== "").length > MAX_INPUT_ROWS)
		return { ok: false, error: "tooManyRows" };
	return collectRows(parseMenuList(lines, currency), []);
}

/** A printed sheet repeats its header on each page. */
function listRowsBelowHeader(rows: readonly TableRow[], headerRow: TableRow): TableRow[] {
	return rows.filter(
		(row) => row.rowNumber > headerRow.rowNumber && !isEqual(row.cells, headerRow.cells),
	);
}

/** Of the single-cell rows at the top, only one directly above the first item is kept, as its heading. */
function dropTitleRows(rows: readonly TableRow[]): TableRow[] {
	const firstItemRowNumber = rows.find((row) => countFilledCells(row) > 1)?.rowNumber ?? 0;
	return dropWhile(rows, (row) => row.rowNumber < firstItemRowNumber - 1);
}

function collectRows(
	rows: readonly ParsedRow[],
	ignoredColumns: string[],
): Result<MenuImport, ImportError> {
	if (rows.length === 0) return { ok: false, error: "empty" };
	if (rows.length > MAX_IMPORT_ROWS) return { ok: false, error: "tooManyRows" };
	const items = rows.flatMap(({ result }) => (result.ok ? [result.value] : []));
	const rowErrors = rows.flatMap(({ rowNumber, result }) =>
		result.ok ? [] : [{ rowNumber, ...result.error }],
	);
	return { ok: true, value: { items, rowErrors, ignoredColumns } };
}
