import { maxBy } from "es-toolkit";
import { fillEmptySlots, fitsEmptySlots, hasLocalizedText, type LocalizedText } from "../../text";
import { hasContent, parseChatLine, trimDecoration } from "../chatLines";
import { splitByScript } from "../splitByScript";
import { type ImportedItem, MAX_CELL_LENGTH, type RowResult, rejectRow } from "./importedItem";
import { parseDescription, parseItemLine } from "./parseItemLine";

export interface ListLine {
	rowNumber: number;
	text: string;
	/** What the line looks like when it has no price. A note is a title, contact details, small print or a table row. */
	form: "heading" | "note" | "bullet" | "phrase" | "sentence";
	startsParagraph: boolean;
	/** Undefined for a line without a price. */
	item: RowResult<ImportedItem> | undefined;
}

const HEADING_PATTERN = /^#|:[*_]*$|^[^\p{L}*[=]*[*[=].*[*\]=][^\p{L}*\]=]*$/u;
const CONTACT_PATTERN = /(?:\p{Nd} ?){8}|https?:/iu;
const DATED_TITLE_PATTERN = /(?:menu|prices|قائمة|منيو|أسعار).*(?:20\d\d|٢٠[٠-٩]{2})\P{L}*$/iu;
const TAX_NOTE_PATTERN = /\b(?:vat|tax)\b|ضريبة/i;
const TABLE_ROW_PATTERN = /[,;]\S.*[,;]\S/;
const MAX_PHRASE_WORD_COUNT = 3;

/** Reads the lines that have content, and joins an item that spans several of them. */
export function readListLines(rawLines: readonly string[], currency: string): ListLine[] {
	const lines: ListLine[] = [];
	for (const [index, rawLine] of rawLines.entries()) {
		if (!hasContent(rawLine)) continue;
		const line = {
			...parseLine(rawLine, currency),
			rowNumber: index + 1,
			startsParagraph: !hasContent(rawLines[index - 1] ?? ""),
		};
		if (!line.item?.ok || hasLocalizedText(line.item.value.name)) lines.push(line);
		else if (!joinPriceLine(lines, line.item.value))
			lines.push({ ...line, item: rejectRow("missingName", line.text) });
	}
	return joinTranslationLines(lines);
}

export function parseName(text: string): LocalizedText {
	return splitByScript(trimDecoration(text));
}

function parseLine(rawLine: string, currency: string): Pick<ListLine, "text" | "form" | "item"> {
	const { text, hasBullet } = parseChatLine(rawLine);
	if (text.length > MAX_CELL_LENGTH)
		return { text, form: "sentence", item: rejectRow("rowTooLong", text) };
	// A phone number or a year is not a price.
	if (CONTACT_PATTERN.test(text) || DATED_TITLE_PATTERN.test(text))
		return { text, form: "note", item: undefined };
	const item = text.endsWith(":") ? undefined : parseItemLine(text, currency);
	return { text, item, form: item ? "phrase" : classifyText(text, hasBullet) };
}

function classifyText(text: string, hasBullet: boolean): ListLine["form"] {
	if (TAX_NOTE_PATTERN.test(text) || TABLE_ROW_PATTERN.test(text)) return "note";
	if (HEADING_PATTERN.test(text)) return "heading";
	// The first dash of "--- Teas ---" was removed as a bullet.
	if (hasBullet) return /[-–—•]$/.test(text) ? "heading" : "bullet";
	const isShort = Object.values(parseName(text)).every(
		(slot) => slot.split(" ").length <= MAX_PHRASE_WORD_COUNT,
	);
	return isShort && !/^\(|[,،]/.test(text) ? "phrase" : "sentence";
}

/**
 * A menu copied from a web page has the name, an optional description and the price on separate lines.
 * Returns whether `lines` ends with a name for pricedItem.
 */
function joinPriceLine(lines: ListLine[], pricedItem: ImportedItem): boolean {
	const [lineBeforeLast, lastLine] = [lines.at(-2), lines.at(-1)];
	if (!lastLine || lastLine.item) return false;
	const hasDescription =
		lastLine.form === "sentence" &&
		!lastLine.startsParagraph &&
		lineBeforeLast?.form === "phrase" &&
		!lineBeforeLast.item;
	const nameLine = hasDescription ? lineBeforeLast : lastLine;
	const description = hasDescription ? parseDescription(lastLine.text) : pricedItem.description;
	if (hasDescription) lines.pop();
	nameLine.item = {
		ok: true,
		value: { ...pricedItem, name: parseName(nameLine.text), description },
	};
	return true;
}

/** One line in the other script may be a heading. Beside most items, such lines are their translations. */
function joinTranslationLines(lines: readonly ListLine[]): ListLine[] {
	const candidates = [1, -1].map((offset) => findTranslationLines(lines, offset));
	const translations = maxBy(candidates, ({ size }) => size);
	const itemCount = lines.filter(({ item }) => item).length;
	if (!translations || translations.size <= Math.max(1, itemCount / 2)) return [...lines];

	const translationLines = new Set(translations.values());
	return lines
		.filter((line) => !translationLines.has(line))
		.map((line) => {
			const translation = translations.get(line);
			if (!translation || !line.item?.ok) return line;
			const name = fillEmptySlots(line.item.value.name, parseName(translation.text));
			return { ...line, item: { ok: true, value: { ...line.item.value, name } } };
		});
}

/** Maps each item line to the line at `offset` from it, when that one has only the language that its name lacks. */
function findTranslationLines(lines: readonly ListLine[], offset: number): Map<ListLine, ListLine> {
	const translations = new Map<ListLine, ListLine>();
	for (const [index, line] of lines.entries()) {
		const neighbor = lines[index + offset];
		const isSameParagraph = !(offset > 0 ? neighbor : line)?.startsParagraph;
		if (
			!line.item?.ok ||
			!neighbor ||
			neighbor.item ||
			neighbor.form === "heading" ||
			!isSameParagraph
		)
			continue;
		if (fitsEmptySlots(line.item.value.name, parseName(neighbor.text)))
			translations.set(line, neighbor);
	}
	return translations;
}
