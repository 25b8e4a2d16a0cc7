import type { LocalizedText } from "@wijha/domain";
import { html } from "hono/html";
import type { RenderedDocument } from "../htmlDocument";
import { type IconName, renderIcon } from "../interfaceIcons";
import { renderBrandLink, renderSiteDocument, type SiteOptions } from "./siteLayout";

const ERROR_CONTENT = {
	notFound: {
		iconName: "compass",
		title: { en: "This page is unavailable", ar: "هذه الصفحة غير متاحة" },
		advice: {
			en: "Check the address, or ask for a new link.",
			ar: "تحقّق من العنوان أو اطلب رابطًا جديدًا.",
		},
	},
	serviceUnavailable: {
		iconName: "clock",
		title: { en: "We’ll be right back", ar: "سنعود بعد قليل" },
		advice: { en: "Reload this page in a moment.", ar: "أعد تحميل الصفحة بعد لحظات." },
	},
} satisfies Record<string, { iconName: IconName; title: LocalizedText; advice: LocalizedText }>;

/** Renders a bilingual document that depends on nothing in the request, so it reveals nothing about a page. */
export function renderErrorDocument(
	error: keyof typeof ERROR_CONTENT,
	publicBaseUrl: string,
): RenderedDocument {
	const { iconName, title, advice } = ERROR_CONTENT[error];
	const options: SiteOptions = { publicBaseUrl, language: "en" };
	const body = html`<main class="notice">
			${renderIcon(iconName)}
			<div><h1>${title.en}</h1><p>${advice.en}</p></div>
			<hr>
			<div lang="ar" dir="rtl"><h2>${title.ar}</h2><p>${advice.ar}</p></div>
		</main>
		<footer>${renderBrandLink(options)}</footer>`;
	return renderSiteDocument(options, title.en, body);
}
