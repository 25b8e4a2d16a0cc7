import { compact, maxBy } from "es-toolkit";
import { parseChatLine } from "../chatLines";
import { type Columns, hasColumn, parseColumnHeaders } from "./columnHeaders";
import { countFilledCells, isPricedRow, readTableRows, type TableRow } from "./tableRows";

export interface TableHeader {
	row: TableRow;
	columns: Columns;
}

export interface TableLayout {
	delimiter: string;
	header?: TableHeader;
}

/** Commas come last, because they also occur inside names and prices. */
const DELIMITERS = ["\t", ";", "؛", "|", ",", "،"];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 20;
// The comma of "Latte 18,50" or "Bridal 1,250.00" is inside the price.
const COMMA_IN_PRICE_PATTERN =
	/^[^,]*[^,\p{Nd}]\p{Nd}+,\p{Nd}{1,3}(?:(?<=\p{Nd}{3})\.\p{Nd}+)?[^,\p{Nd}]*$/u;

/** Detects the delimiter and the header row from the start of `text`. Returns undefined when it is not a table. */
export function detectTableLayout(text: string): TableLayout | undefined {
	const samples = DELIMITERS.map((delimiter) => {
		const rows = readTableRows(text.slice(0, SAMPLE_LENGTH), delimiter, SAMPLE_ROW_COUNT);
		return { delimiter, rows, header: findHeader(rows) };
	});
	return (
		maxBy(
			samples.filter(({ header }) => header),
			({ header }) => countKnownColumns(header),
		) ?? samples.find(({ rows, delimiter }) => hasPriceColumn(rows, delimiter))
	);
}

/** Finds the row that names the most columns. The rows above it are titles. */
function findHeader(rows: readonly TableRow[]): TableHeader | undefined {
	const firstPriceRowNumber = rows.find(isPricedRow)?.rowNumber ?? 0;
	const headers = rows
		.filter((row) => countFilledCells(row) > 1 && !isPricedRow(row))
		.map((row) => ({ row, columns: parseColumnHeaders(row.cells) }))
		.filter((header) => {
			const { row, columns } = header;
			if (hasColumn(columns, "name")) return countKnownColumns(header) > 1;
			const namesPrice = hasColumn(columns, "price") || hasColumn(columns, "optionPrice");
			return namesPrice && row.rowNumber < firstPriceRowNumber;
		});
	return maxBy(headers, countKnownColumns);
}

function countKnownColumns(header: TableHeader | undefined): number {
	return compact(header?.columns ?? []).length;
}

/** Whether most rows that have a number hold it in a cell of its own. */
function hasPriceColumn(rows: readonly TableRow[], delimiter: string): boolean {
	// Bullets and "Drinks:" headings mark a message, even one with a separator before each price.
	const isMessage = rows.some(
		({ cells: [firstCell = "", secondCell] }) =>
			/\p{L}/u.test(firstCell) &&
			(secondCell === undefined ? firstCell.endsWith(":") : parseChatLine(firstCell).hasBullet),
	);
	if (isMessage && delimiter !== "\t") return false;
	const numericRows = rows.filter(({ cells }) => /\p{Nd}/u.test(cells.join("")));
	const pricedRows = numericRows.filter(isPricedRow);
	return (
		pricedRows.length > numericRows.length / 2 &&
		!pricedRows.every(({ cells }) => COMMA_IN_PRICE_PATTERN.test(cells.join(delimiter)))
	);
}
