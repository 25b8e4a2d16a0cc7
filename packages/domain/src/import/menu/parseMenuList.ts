import { EMPTY_LOCALIZED_TEXT, hasLocalizedText, type LocalizedText } from "../../text";
import { parseChatLine, trimDecoration } from "../chatLines";
import { fillEmptySlots, splitByScript } from "../splitByScript";
import {
	createImportedItem,
	type ImportedItem,
	MAX_CELL_LENGTH,
	type ParsedRow,
	type RowResult,
	rejectRow,
	validateImportedItem,
} from "./importedItem";
import { parseDescription, parseItemLine } from "./parseItemLine";

interface ListLine {
	rowNumber: number;
	text: string;
	hasBullet: boolean;
	startsParagraph: boolean;
	/** Undefined for a line without a price. */
	item: RowResult<ImportedItem> | undefined;
}

const HEADING_PATTERN = /^#|:[*_]*$|^\P{L}*[*[=].*[*\]=]\P{L}*$/u;
// A phone number, a URL or the year of a title is not a price.
const NOT_AN_ITEM_PATTERN =
	/(?:\p{Nd} ?){8}|https?:|(?:menu|prices|قائمة|منيو|أسعار).*(?:20\d\d|٢٠[٠-٩]{2})\P{L}*$/iu;
const MAX_HEADING_WORD_COUNT = 3;

/** Parses a menu that is written as a message: an item and its price on each line, under optional headings. */
export function parseMenuList(rawLines: readonly string[], currency: string): ParsedRow[] {
	const lines = readListLines(rawLines, currency);
	const hasPrices = lines.some(({ item }) => item?.ok);
	const rows: ParsedRow[] = [];
	let category = EMPTY_LOCALIZED_TEXT;
	let hasPlainHeadings = false;

	for (const [index, line] of lines.entries()) {
		const { rowNumber, text, item } = line;
		const appendItem = (result: RowResult<ImportedItem>): void => {
			rows.push({
				rowNumber,
				result: result.ok ? validateImportedItem({ ...result.value, category }) : result,
			});
		};
		const previousRow = rows.at(-1);
		const precedesItem =
			lines[index + 1]?.item !== undefined || lines[index + 1]?.hasBullet === true;

		if (item) {
			appendItem(
				item.ok && !hasLocalizedText(item.value.name) ? rejectRow("missingName", text) : item,
			);
		} else if (HEADING_PATTERN.test(text)) {
			category = parseName(text);
		} else if (line.hasBullet || (!hasPrices && !precedesItem)) {
			appendItem({ ok: true, value: createImportedItem({ name: parseName(text), currency }) });
		} else if (
			precedesItem &&
			(line.startsParagraph || !previousRow || (hasPlainHeadings && isShort(text)))
		) {
			category = parseName(text);
			hasPlainHeadings = true;
		} else if (
			previousRow?.result.ok &&
			!line.startsParagraph &&
			canDescribe(previousRow.result.value, text)
		) {
			const previousItem = previousRow.result.value;
			previousRow.result = validateImportedItem({
				...previousItem,
				description: fillEmptySlots(previousItem.description, parseDescription(text)),
			});
		} else if (previousRow) {
			// Lines above the first item are a greeting or a title.
			appendItem(rejectRow("missingPrice", text));
		}
	}
	return rows;
}

function readListLines(rawLines: readonly string[], currency: string): ListLine[] {
	const lines: ListLine[] = [];
	for (const [index, rawLine] of rawLines.entries()) {
		if (!/[\p{L}\p{Nd}?]/u.test(rawLine)) continue;
		const { text, hasBullet } = parseChatLine(rawLine);
		const item = parseLineItem(text, currency);
		const previousLine = lines.at(-1);
		// Menus copied from a web page have the price on the line after the name.
		if (item?.ok && !hasLocalizedText(item.value.name) && previousLine && !previousLine.item) {
			previousLine.item = {
				ok: true,
				value: { ...item.value, name: parseName(previousLine.text) },
			};
			continue;
		}
		const startsParagraph = !/[\p{L}\p{Nd}]/u.test(rawLines[index - 1] ?? "");
		lines.push({ rowNumber: index + 1, text, hasBullet, startsParagraph, item });
	}
	return lines;
}

function parseLineItem(text: string, currency: string): ListLine["item"] {
	if (text.length > MAX_CELL_LENGTH) return rejectRow("rowTooLong", text);
	return text.endsWith(":") || NOT_AN_ITEM_PATTERN.test(text)
		? undefined
		: parseItemLine(text, currency);
}

function parseName(text: string): LocalizedText {
	return splitByScript(trimDecoration(text));
}

function isShort(text: string): boolean {
	return (
		Object.values(parseName(text)).every(
			(slot) => slot.split(" ").length <= MAX_HEADING_WORD_COUNT,
		) && !/[(,،]/.test(text)
	);
}

/** A short line could also be an item whose price is missing, so it is reported instead. */
function canDescribe({ description }: ImportedItem, text: string): boolean {
	const { en, ar } = parseDescription(text);
	return (
		!isShort(text) &&
		!NOT_AN_ITEM_PATTERN.test(text) &&
		!(en && description.en) &&
		!(ar && description.ar)
	);
}
