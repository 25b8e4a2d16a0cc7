import type { Result } from "../result";

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 2000;

/** The reasons to refuse a whole import. */
export type ImportError =
	"empty" | "tooLarge" | "tooManyRows" | "notUtf8" | "workbook" | "ambiguousColumns";

export interface RowFailure<ErrorCode> {
	error: ErrorCode;
	/** The cell or line that caused `error`. */
	text: string;
}

export interface RowError<ErrorCode> extends RowFailure<ErrorCode> {
	/** Starts at 1 and counts empty rows, as a spreadsheet does. */
	rowNumber: number;
}

/** The first bytes of a ZIP archive (xlsx, ods, numbers) and of a compound file (xls). */
const WORKBOOK_SIGNATURES = [
	[0x50, 0x4b, 0x03, 0x04],
	[0xd0, 0xcf, 0x11, 0xe0],
];
const ARABIC_PRESENTATION_FORMS = /[\ufb50-\ufdef\ufe70-\ufefc]+/g;
const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/g;
const UNCLOSED_CELL_PATTERN = /(?:^|[\t;؛|,،]) *"[^"]*(?:""[^"]*)*$/;

export function decodeImportFile(bytes: Uint8Array): Result<string, ImportError> {
	if (bytes.length > MAX_IMPORT_BYTES) return { ok: false, error: "tooLarge" };
	const isWorkbook = WORKBOOK_SIGNATURES.some((signature) =>
		signature.every((byte, index) => bytes[index] === byte),
	);
	if (isWorkbook) return { ok: false, error: "workbook" };
	try {
		return { ok: true, value: new TextDecoder("utf-8", { fatal: true }).decode(bytes) };
	} catch {
		return { ok: false, error: "notUtf8" };
	}
}

/** Checks the size of `text`, and normalizes its line endings, its spaces and the Arabic glyph forms that PDF viewers copy. */
export function prepareImportText(text: string): Result<string, ImportError> {
	if (text.length > MAX_IMPORT_BYTES || new TextEncoder().encode(text).length > MAX_IMPORT_BYTES) {
		return { ok: false, error: "tooLarge" };
	}
	// UTF-16 without a byte order mark decodes as UTF-8 with null characters.
	if (text.includes("\0")) return { ok: false, error: "notUtf8" };
	return {
		ok: true,
		value: text
			.replace(LINE_BREAK_PATTERN, "\n")
			.replace(/\p{Zs}/gu, " ")
			.replace(ARABIC_PRESENTATION_FORMS, (glyphs) => glyphs.normalize("NFKC")),
	};
}

/**
 * Splits `text` into the rows that a RowError's rowNumber counts. Returns undefined when a quoted
 * cell spans several lines, because a row is then not one line.
 */
export function splitImportRows(text: string): string[] | undefined {
	const lines = text.split(LINE_BREAK_PATTERN);
	return lines.some((line) => UNCLOSED_CELL_PATTERN.test(line)) ? undefined : lines;
}
