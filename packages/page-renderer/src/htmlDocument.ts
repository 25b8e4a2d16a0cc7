import { getTextDirection, type Language } from "@wijha/domain";
import { html, raw } from "hono/html";

/** Markup from the `html` template, which escapes every interpolated string. */
export type Html = ReturnType<typeof html>;

export interface RenderedDocument {
	html: string;
	/** The exact contents of the style and script elements, for the hashes of a Content-Security-Policy. */
	inlineStyle: string;
	inlineScript: string;
}

interface DocumentParts {
	language: Language;
	head: Html;
	body: Html;
	styles: readonly string[];
	scripts?: readonly string[];
}

export function renderHtmlDocument({
	language,
	head,
	body,
	styles,
	scripts = [],
}: DocumentParts): RenderedDocument {
	const inlineStyle = removeLineBreaks(styles.join("")).replace(/ ?([{};]|[:,](?= )) ?/g, "$1");
	const inlineScript = removeLineBreaks(scripts.join(""));
	const document = html`<!doctype html>
<html lang="${language}" dir="${getTextDirection(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
${head}
<style>${raw(inlineStyle)}</style>
</head>
<body>${body}${inlineScript && html`<script>${raw(inlineScript)}</script>`}</body>
</html>`;
	return { html: String(document), inlineStyle, inlineScript };
}

/** Styles and scripts end every statement with a semicolon and have no line comments, so they need no line breaks. */
function removeLineBreaks(source: string): string {
	return source.replace(/\n\s*/g, "");
}
