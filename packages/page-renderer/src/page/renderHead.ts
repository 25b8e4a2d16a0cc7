import {
	buildPageUrl,
	findMediaId,
	LANGUAGES,
	type PageColors,
	type PageFields,
	resolveLocalizedText,
} from "@wijha/domain";
import { html } from "hono/html";
import type { Html } from "../htmlDocument";
import { PREVIEW_IMAGE_FILE_NAME } from "../sitePaths";
import { PAGE_STRINGS } from "./pageStrings";
import type { RenderOptions } from "./renderContext";
import { getNameInitial, resolvePageName } from "./visibleContent";

export const PREVIEW_IMAGE_SIZE = { width: 1200, height: 630 };

/** Renders the title and, for a published page, the metadata that browsers, search engines and link previews read. */
export function renderHead(
	{ address, language }: RenderOptions,
	page: PageFields,
	colors: PageColors,
): Html {
	const title = resolvePageName(page, language, address?.handle).text;
	if (!address) return html`<title>${title}</title>`;

	const pageUrl = buildPageUrl(address.publicBaseUrl, address.handle);
	const description =
		resolveLocalizedText(page.bio, language).text.replace(/\s+/g, " ") ||
		PAGE_STRINGS.defaultDescription[language];
	// Messaging apps cache a preview image by its URL, so the URL changes with the avatar and the accent.
	const imageVersion = (findMediaId(page.avatarUrl ?? "") ?? "").slice(-6) + colors.accent.slice(1);
	return html`<title>${title}</title>
<meta name="description" content="${description}">
<meta name="theme-color" content="${colors.backgroundTint}">
<meta property="og:type" content="website">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">
<meta property="og:url" content="${pageUrl}?lang=${language}">
<meta property="og:image" content="${pageUrl}/${PREVIEW_IMAGE_FILE_NAME}?lang=${language}&amp;v=${imageVersion}">
<meta property="og:image:width" content="${PREVIEW_IMAGE_SIZE.width}">
<meta property="og:image:height" content="${PREVIEW_IMAGE_SIZE.height}">
<meta name="twitter:card" content="summary_large_image">
<link rel="canonical" href="${pageUrl}?lang=${language}">
${LANGUAGES.map((alternate) => html`<link rel="alternate" hreflang="${alternate}" href="${pageUrl}?lang=${alternate}">`)}
<link rel="alternate" hreflang="x-default" href="${pageUrl}">
<link rel="icon" href="${buildFaviconUrl(getNameInitial(title), colors)}">`;
}

/** A data URL, so that the icon costs no request. */
function buildFaviconUrl(initial: string, { accent, textOnAccent }: PageColors): string {
	const characterReference = `&#${initial.codePointAt(0)};`;
	const svg = `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><circle cx='12' cy='12' r='12' fill='${accent}'/><text x='12' y='17' text-anchor='middle' font-size='14' font-family='system-ui' fill='${textOnAccent}'>${characterReference}</text></svg>`;
	return `data:image/svg+xml,${svg.replaceAll("#", "%23")}`;
}
