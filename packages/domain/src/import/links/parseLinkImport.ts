import { isSocialLinkKind } from "../../links";
import type { CountryCode } from "../../page";
import type { Result } from "../../result";
import { hasContent, parseChatLine, trimDecoration } from "../chatLines";
import { type ImportError, MAX_IMPORT_ROWS, prepareImportText, type RowError } from "../importText";
import { findLinkMatches, type LinkMatch } from "./findLinkMatches";
import {
	findLinkKindByName,
	type ImportedLink,
	type LinkRowErrorCode,
	parseLabelledLink,
} from "./parseLabelledLink";

/** A longer line is refused before it is searched. */
const MAX_LINE_LENGTH = 10_000;

export interface LinkImport {
	links: ImportedLink[];
	rowErrors: RowError<LinkRowErrorCode>[];
}

interface LinkLine {
	rowNumber: number;
	text: string;
	matches: LinkMatch[];
}

/** Parses any text with URLs, phone numbers or email addresses. A number without a calling code belongs to countryCode. */
export function parseLinkImport(
	input: string,
	countryCode: CountryCode,
): Result<LinkImport, ImportError> {
	const lines = readLinkLines(input, countryCode);
	if (!lines.ok) return lines;

	const linkImport: LinkImport = { links: [], rowErrors: [] };
	for (const [lineIndex, line] of lines.value.entries()) {
		const { rowNumber, text, matches } = line;
		if (matches.length === 0 && !isLabelLine(lines.value, lineIndex) && !text.endsWith(":")) {
			linkImport.rowErrors.push({
				rowNumber,
				text,
				error: text.length > MAX_LINE_LENGTH ? "tooLong" : "noLink",
			});
		}
		const labels = isLabelLine(lines.value, lineIndex - 1)
			? [trimLabel(lines.value[lineIndex - 1]?.text ?? "")]
			: listInlineLabels(line);
		for (const [matchIndex, match] of matches.entries()) {
			const link = parseLabelledLink(match.text, labels[matchIndex] ?? "", countryCode);
			if (link.ok) linkImport.links.push(link.value);
			else linkImport.rowErrors.push({ rowNumber, text: match.text, error: link.error });
		}
	}
	return { ok: true, value: linkImport };
}

function readLinkLines(input: string, countryCode: CountryCode): Result<LinkLine[], ImportError> {
	const preparedText = prepareImportText(input);
	if (!preparedText.ok) return preparedText;
	const rawLines = preparedText.value.split("\n");
	if (rawLines.filter(hasContent).length > MAX_IMPORT_ROWS)
		return { ok: false, error: "tooManyRows" };

	const lines: LinkLine[] = [];
	let matchCount = 0;
	for (const [index, rawLine] of rawLines.entries()) {
		if (!hasContent(rawLine)) continue;
		const { text } = parseChatLine(rawLine);
		const matches =
			text.length > MAX_LINE_LENGTH
				? []
				: (findBareUsername(text) ?? findLinkMatches(text, countryCode));
		matchCount += matches.length;
		if (matchCount > MAX_IMPORT_ROWS) return { ok: false, error: "tooManyRows" };
		lines.push({ rowNumber: index + 1, text, matches });
	}
	return matchCount === 0 ? { ok: false, error: "empty" } : { ok: true, value: lines };
}

/** Matches the username of a line such as "Snapchat: dallah". */
function findBareUsername(text: string): LinkMatch[] | undefined {
	const [, networkName = "", username = ""] = /^([^:]+):\s*([a-z_][\w.]*)$/i.exec(text) ?? [];
	const linkKind = findLinkKindByName(networkName);
	return linkKind && isSocialLinkKind(linkKind)
		? [{ text: username, start: text.length - username.length, end: text.length }]
		: undefined;
}

/** Returns the text before each match, or the text after each when the line starts with one. */
function listInlineLabels({ text, matches }: LinkLine): string[] {
	const gapStarts = [0, ...matches.map(({ end }) => end)];
	const gaps = gapStarts.map((start, index) => trimLabel(text.slice(start, matches[index]?.start)));
	return gaps[0] === "" && gaps.at(-1) !== "" ? gaps.slice(1) : gaps.slice(0, -1);
}

/** A line labels the unlabelled link below it. Above several such links it is their heading instead. */
function isLabelLine(lines: readonly LinkLine[], index: number): boolean {
	const isUnlabelledLinkAt = (offset: number): boolean => {
		const line = lines[index + offset];
		const isAdjacent = line?.rowNumber === (lines[index]?.rowNumber ?? 0) + offset;
		return isAdjacent && line.matches.length === 1 && listInlineLabels(line)[0] === "";
	};
	return lines[index]?.matches.length === 0 && isUnlabelledLinkAt(1) && !isUnlabelledLinkAt(2);
}

/** Also removes the brackets and quotes around a link, as in Markdown and CSV. */
function trimLabel(text: string): string {
	return trimDecoration(text.replace(/^\)|\($|"/g, ""));
}
