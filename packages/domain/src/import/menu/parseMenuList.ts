import { EMPTY_LOCALIZED_TEXT, fillEmptySlots, fitsEmptySlots } from "../../text";
import {
	createImportedItem,
	type ImportedItem,
	type ParsedRow,
	type RowResult,
	rejectRow,
	validateImportedItem,
} from "./importedItem";
import { type ListLine, parseName, readListLines } from "./listLines";
import { parseDescription } from "./parseItemLine";

/** Parses a menu that is written as a message: an item and its price on each line, under optional headings. */
export function parseMenuList(rawLines: readonly string[], currency: string): ParsedRow[] {
	const lines = readListLines(rawLines, currency);
	const hasPrices = lines.some(({ item }) => item);
	const rows: ParsedRow[] = [];
	let category = EMPTY_LOCALIZED_TEXT;
	let hasUnmarkedHeadings = false;

	function appendRow({ rowNumber, text }: ListLine, result: RowResult<ImportedItem>): void {
		rows.push({
			rowNumber,
			result: result.ok
				? validateImportedItem({ ...result.value, category })
				: rejectRow(result.error.error, text),
		});
	}

	function isUnmarkedHeading(
		{ form, startsParagraph }: ListLine,
		nextLine: ListLine | undefined,
	): boolean {
		const precedesItem = nextLine?.item !== undefined || nextLine?.form === "bullet";
		const startsGroup =
			startsParagraph || rows.length === 0 || (hasUnmarkedHeadings && form === "phrase");
		return form !== "note" && precedesItem && startsGroup;
	}

	for (const [index, line] of lines.entries()) {
		const { text, form, item } = line;
		const previousRow = rows.at(-1);
		if (item) {
			appendRow(line, item);
		} else if (form === "heading") {
			category = parseName(text);
		} else if (form === "bullet" || (!hasPrices && form !== "note")) {
			appendRow(line, { ok: true, value: createImportedItem({ name: parseName(text), currency }) });
		} else if (isUnmarkedHeading(line, lines[index + 1])) {
			category = parseName(text);
			hasUnmarkedHeadings = true;
		} else if (previousRow) {
			// Without previousRow the line is a greeting or a title, and is skipped.
			const describedItem = addDescription(previousRow.result, line);
			if (describedItem?.ok) previousRow.result = describedItem;
			else appendRow(line, describedItem ?? rejectRow("missingPrice", text));
		}
	}
	return rows;
}

/** Returns undefined unless `line` is a sentence directly below the item. A phrase could be an item that lacks its price. */
function addDescription(
	item: RowResult<ImportedItem>,
	line: ListLine,
): RowResult<ImportedItem> | undefined {
	if (!item.ok || line.form !== "sentence" || line.startsParagraph) return undefined;
	const description = parseDescription(line.text);
	return fitsEmptySlots(item.value.description, description)
		? validateImportedItem({
				...item.value,
				description: fillEmptySlots(item.value.description, description),
			})
		: undefined;
}
