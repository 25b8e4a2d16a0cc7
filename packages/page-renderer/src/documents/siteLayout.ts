import { getOtherLanguage, type Language, type LocalizedText, type PageTheme } from "@wijha/domain";
import { html, raw } from "hono/html";
import { type Html, type RenderedDocument, renderHtmlDocument } from "../htmlDocument";
import { renderIcon } from "../interfaceIcons";
import { PAGE_STRINGS } from "../page/pageStrings";
import { getBasePath } from "../sitePaths";
import { BASE_STYLES } from "../styles/baseStyles";
import { SITE_STYLES } from "../styles/siteStyles";
import { buildFontStyles, FONT_WEIGHTS, type FontSource } from "../styles/themeStyles";

const PRODUCT_NAME: LocalizedText = { en: "Wijha", ar: "وِجهة" };
const SITE_FONTS: Pick<PageTheme, "fontAr" | "fontEn"> = { fontAr: "readex-pro", fontEn: "geist" };
const LOGO_PATH_DATA =
	"M50 19c15.5 0 26 11.2 26 25.5 0 14.5-13 28.2-23.2 37.2a4.2 4.2 0 0 1-5.6 0C37 72.7 24 59 24 44.5 24 30.2 34.5 19 50 19Zm0 9.5a5 5 0 1 0 0 10 5 5 0 0 0 0-10ZM39 43a3 3 0 0 0 0 6h22a3 3 0 0 0 0-6Zm4.5 10a3 3 0 0 0 0 6h13a3 3 0 0 0 0-6Z";
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" aria-hidden="true"><rect width="100" height="100" rx="30" fill="#0a6b57"/><path fill="#fff" fill-rule="evenodd" d="${LOGO_PATH_DATA}"/></svg>`;

const FOOTER_LINKS: Record<string, LocalizedText> = {
	help: { en: "Help", ar: "المساعدة" },
	privacy: { en: "Privacy", ar: "الخصوصية" },
	terms: { en: "Terms", ar: "الشروط" },
	"delete-account": { en: "Delete account", ar: "حذف الحساب" },
};

export interface SiteOptions {
	publicBaseUrl: string;
	language: Language;
}

/** Lists the font files that the site's own documents load, which the server must serve under basePath. */
export function listSiteFontSources(basePath: string): FontSource[] {
	return Object.values(SITE_FONTS).flatMap((fontId) =>
		FONT_WEIGHTS.map((weight) => ({
			fontId,
			weight,
			url: `${basePath}/media/fonts/${fontId}-${weight}.woff2`,
		})),
	);
}

/** Renders `body` in the product's look. */
export function renderSiteDocument(
	{ publicBaseUrl, language }: SiteOptions,
	title: string,
	body: Html,
): RenderedDocument {
	return renderHtmlDocument({
		language,
		head: html`<title>${title} · ${PRODUCT_NAME[language]}</title><link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">`,
		body,
		styles: [
			BASE_STYLES,
			SITE_STYLES,
			buildFontStyles(SITE_FONTS, listSiteFontSources(getBasePath(publicBaseUrl))),
		],
	});
}

/** Renders `main` between the site's header and footer. */
export function renderSiteLayout(
	options: SiteOptions,
	title: string,
	main: Html,
): RenderedDocument {
	const { publicBaseUrl, language } = options;
	const otherLanguage = getOtherLanguage(language);
	const footerLinks = Object.entries(FOOTER_LINKS).map(
		([route, label]) =>
			html`<a href="${getBasePath(publicBaseUrl)}/${route}?lang=${language}">${label[language]}</a>`,
	);
	const body = html`<header class="toolbar">
			${renderBrandLink(options)}
			<a class="chip" href="?lang=${otherLanguage}" hreflang="${otherLanguage}" lang="${otherLanguage}">${renderIcon("language")}${PAGE_STRINGS.languageName[otherLanguage]}</a>
		</header>
		${main}
		<footer>${footerLinks}</footer>`;
	return renderSiteDocument(options, title, body);
}

export function renderBrandLink({ publicBaseUrl, language }: SiteOptions): Html {
	return html`<a class="brand" href="${getBasePath(publicBaseUrl)}/?lang=${language}">${raw(LOGO_SVG)}${PRODUCT_NAME[language]}</a>`;
}
