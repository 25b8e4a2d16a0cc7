import {
	derivePageColors,
	type FontId,
	getThemeFont,
	LANGUAGES,
	type PageContent,
	type PageFields,
	type PageFontWeight,
	resolvePageTheme,
} from "@wijha/domain";
import { html } from "hono/html";
import { type Html, type RenderedDocument, renderHtmlDocument } from "../htmlDocument";
import { EVENT_SCRIPT } from "../scripts/eventScript";
import { MENU_SCRIPT } from "../scripts/menuScript";
import { SHARE_SCRIPT } from "../scripts/shareScript";
import { getBasePath } from "../sitePaths";
import { BASE_STYLES } from "../styles/baseStyles";
import { HOURS_STYLES } from "../styles/hoursStyles";
import { MENU_STYLES } from "../styles/menuStyles";
import { EMPTY_PAGE_STYLES, PAGE_STYLES } from "../styles/pageStyles";
import {
	buildColorStyles,
	buildFontStyles,
	buildShapeStyles,
	FONT_WEIGHTS,
	type FontSource,
} from "../styles/themeStyles";
import { PAGE_STRINGS } from "./pageStrings";
import { renderBlocks } from "./renderBlocks";
import { createRenderContext, type RenderContext, type RenderOptions } from "./renderContext";
import { renderHead } from "./renderHead";
import { renderHeader } from "./renderHeader";
import { renderLocalizedText } from "./renderText";
import { listVisibleBlocks, type VisibleBlock } from "./visibleContent";

export interface FontUsage {
	fontId: FontId;
	weight: PageFontWeight;
	/** The distinct characters set in this font and weight, sorted. */
	characters: string;
}

/** Renders `content`, to which the caller has applied the plan's limits, as one self-contained HTML document. */
export function renderPublicPage(
	content: PageContent,
	options: RenderOptions & { fontSources: readonly FontSource[] },
): RenderedDocument {
	const { page } = content;
	const theme = resolvePageTheme(page);
	const colors = derivePageColors(theme);
	const blocks = listVisibleBlocks(content, options.now);
	const hasMenu = blocks.some(({ type }) => type === "menu");
	return renderHtmlDocument({
		language: options.language,
		head: renderHead(options, page, colors),
		body: renderBody(createRenderContext(options), page, blocks),
		styles: [
			buildColorStyles(colors),
			buildShapeStyles(theme.buttonStyle),
			BASE_STYLES,
			PAGE_STYLES,
			blocks.length === 0 ? EMPTY_PAGE_STYLES : "",
			page.openingHours ? HOURS_STYLES : "",
			hasMenu ? MENU_STYLES : "",
			buildFontStyles(theme, options.fontSources),
		],
		scripts: [options.address ? EVENT_SCRIPT + SHARE_SCRIPT : "", hasMenu ? MENU_SCRIPT : ""],
	});
}

/** Lists the fonts and characters that renderPublicPage shows for the same arguments. */
export function listFontUsages(content: PageContent, options: RenderOptions): FontUsage[] {
	const context = createRenderContext(options);
	renderBody(context, content.page, listVisibleBlocks(content, options.now));
	const theme = resolvePageTheme(content.page);
	return LANGUAGES.flatMap((language) =>
		FONT_WEIGHTS.map((weight) => ({
			fontId: getThemeFont(theme, language),
			weight,
			characters: [...context.usedCharacters[language][weight]].sort().join(""),
		})),
	).filter(({ characters }) => characters !== "");
}

function renderBody(
	context: RenderContext,
	page: PageFields,
	blocks: readonly VisibleBlock[],
): Html {
	const { address } = context;
	const eventAttributes =
		address &&
		html` data-handle="${address.handle}" data-events-url="${getBasePath(address.publicBaseUrl)}/events"`;
	return html`${renderHeader(context, page)}<main${eventAttributes}>${renderBlocks(context, page, blocks)}</main>${renderFooter(context, page)}`;
}

function renderFooter(context: RenderContext, { hideBadge }: PageFields): Html {
	const { address, language } = context;
	const badge = !hideBadge && renderLocalizedText(context, PAGE_STRINGS.badge, "regular");
	if (!address) return html`<footer>${badge}</footer>`;
	const basePath = getBasePath(address.publicBaseUrl);
	return html`<footer>
		${badge && html`<a href="${basePath}/?lang=${language}">${badge}</a>`}
		<a href="${basePath}/report/${address.handle}?lang=${language}" rel="nofollow">${renderLocalizedText(context, PAGE_STRINGS.report, "regular")}</a>
	</footer>`;
}
