import { buildPageUrl, type Language, type PageContent, resolveLocalizedText } from "@wijha/domain";
import type { PageAddress } from "./renderContext";
import { listVisibleBlocks, resolvePageName, type VisibleLink } from "./visibleContent";

const MAX_LINE_BYTES = 75;

interface ContactCardOptions {
	language: Language;
	now: Date;
	address: PageAddress;
}

/** Renders the page's visible details as a vCard. Version 3.0 is the one that both iOS and Android read in Arabic. */
export function renderContactCard(
	content: PageContent,
	{ language, now, address }: ContactCardOptions,
): string {
	const name = escapeText(resolvePageName(content.page, language, address.handle).text);
	const bio = resolveLocalizedText(content.page.bio, language).text;
	const links = listVisibleBlocks(content, now).filter((block) => block.type === "link");
	// A set, because a phone link and a WhatsApp link often share one number.
	const lines = new Set([
		"BEGIN:VCARD",
		"VERSION:3.0",
		`N:;${name.replaceAll(";", "\\;")};;;`,
		`FN:${name}`,
		...(bio === "" ? [] : [`NOTE:${escapeText(bio)}`]),
		`URL:${buildPageUrl(address.publicBaseUrl, address.handle)}`,
		...links.map(formatLinkProperty),
		"END:VCARD",
	]);
	return [...lines].map((line) => `${foldLine(line)}\r\n`).join("");
}

function formatLinkProperty({ linkKind, target }: VisibleLink): string {
	switch (linkKind) {
		case "phone":
		case "whatsapp":
			return `TEL:${target}`;
		case "email":
			return `EMAIL;TYPE=INTERNET:${target}`;
		default:
			return `URL:${target}`;
	}
}

/** A semicolon separates only the parts of N, and some parsers keep its backslash elsewhere. */
function escapeText(text: string): string {
	return text
		.replace(/[\\,]/g, "\\$&")
		.replace(/\r\n?|\n/g, "\\n")
		.replace(/\p{Cc}/gu, " ");
}

/** Splits `line` into continuation lines of at most MAX_LINE_BYTES, never inside a character. */
function foldLine(line: string): string {
	const encoder = new TextEncoder();
	let foldedLine = "";
	let lineByteCount = 0;
	for (const character of line) {
		const byteCount = encoder.encode(character).length;
		if (lineByteCount + byteCount > MAX_LINE_BYTES) {
			foldedLine += "\r\n ";
			lineByteCount = 1;
		}
		foldedLine += character;
		lineByteCount += byteCount;
	}
	return foldedLine;
}
