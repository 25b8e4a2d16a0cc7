import Papa from "papaparse";
import { isPriceText } from "../../menu";
import { cleanInput } from "../../text";
import { unescapeFormula } from "../formatCsv";

export interface TableRow {
	rowNumber: number;
	/** Without the empty cells at the end. */
	cells: string[];
	hasUnclosedQuote: boolean;
}

const TOTAL_PATTERN = /^(?:(?:grand |sub ?)?total|المجموع|ال[إا]جمالي):?$/i;

/** Reads at most maxRowCount rows. Empty rows, totals and rules such as Markdown's "|---|" are skipped. */
export function readTableRows(text: string, delimiter: string, maxRowCount: number): TableRow[] {
	const rows: TableRow[] = [];
	let rowNumber = 0;
	// Papa Parse reads a quote after a space as text, and people type `Coffee, "Latte, large"`.
	const unpaddedText = text.replace(new RegExp(`(^|[${delimiter}]) +(?="[^"])`, "gm"), "$1");
	Papa.parse<string[]>(unpaddedText, {
		delimiter,
		newline: "\n",
		step: ({ data, errors }, parser) => {
			rowNumber += 1;
			const cells = data.map((cell) => unescapeFormula(cleanInput(cell)));
			if (cells.every((cell) => /^[-=:_]*$/.test(cell)) || isTotalRow(cells)) return;
			rows.push({
				rowNumber,
				cells: cells.slice(0, cells.findLastIndex(Boolean) + 1),
				hasUnclosedQuote: errors.length > 0,
			});
			if (rows.length === maxRowCount) parser.abort();
		},
	});
	return rows;
}

export function countFilledCells({ cells }: TableRow): number {
	return cells.filter(Boolean).length;
}

export function isPricedRow(row: TableRow): boolean {
	return countFilledCells(row) > 1 && row.cells.some(isPriceText);
}

function isTotalRow(cells: readonly string[]): boolean {
	const [label = "", ...values] = cells.filter(Boolean);
	return TOTAL_PATTERN.test(label) && values.every(isPriceText);
}
