import type { LocalizedText, SiteRoute } from "@wijha/domain";
import { html } from "hono/html";
import type { RenderedDocument } from "../htmlDocument";
import { renderIcon } from "../interfaceIcons";
import type { Article } from "./articles/article";
import { DELETE_ACCOUNT_ARTICLE } from "./articles/deleteAccountArticle";
import { HELP_ARTICLE } from "./articles/helpArticle";
import { HOME_ARTICLE } from "./articles/homeArticle";
import { PRIVACY_ARTICLE } from "./articles/privacyArticle";
import { TERMS_ARTICLE } from "./articles/termsArticle";
import { renderSiteLayout, type SiteOptions } from "./siteLayout";

export const ARTICLES_BY_PATH = {
	"/": HOME_ARTICLE,
	"/help": HELP_ARTICLE,
	"/privacy": PRIVACY_ARTICLE,
	"/terms": TERMS_ARTICLE,
	"/delete-account": DELETE_ACCOUNT_ARTICLE,
} satisfies Partial<Record<`/${SiteRoute | ""}`, Article>>;

const CONTACT_HEADING: LocalizedText = { en: "Contact us", ar: "تواصل معنا" };

export function renderArticle(
	{ title, summary, sections }: Article,
	options: SiteOptions,
	supportEmail: string,
): RenderedDocument {
	const { language } = options;
	const sectionCards = sections.map(
		({ iconName, heading, text }) =>
			html`<section class="card"><h2>${iconName && renderIcon(iconName)}${heading[language]}</h2><p>${text[language]}</p></section>`,
	);
	const main = html`<main>
		<h1>${title[language]}</h1>
		<p>${summary[language]}</p>
		${sectionCards}
		<section class="card">
			<h2>${CONTACT_HEADING[language]}</h2>
			<a class="button" href="mailto:${supportEmail}">${renderIcon("email")}<bdi lang="en">${supportEmail}</bdi></a>
		</section>
	</main>`;
	return renderSiteLayout(options, title[language], main);
}
