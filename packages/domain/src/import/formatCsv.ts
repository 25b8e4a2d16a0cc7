import Papa from "papaparse";

// Leading apostrophes match too, so that unescapeFormula is the exact inverse of the escaping.
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

/**
 * Formats rows as CSV for a spreadsheet. The byte order mark makes Excel read it as UTF-8,
 * and a string that a spreadsheet would evaluate as a formula gets a leading apostrophe.
 */
export function formatCsv(rows: readonly (readonly (string | number)[])[]): string {
	return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Removes the apostrophe that formatCsv puts before a formula. */
export function unescapeFormula(cell: string): string {
	return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
