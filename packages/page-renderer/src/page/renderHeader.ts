import { buildPageUrl, getOtherLanguage, hasLocalizedText, type PageFields } from "@wijha/domain";
import { html } from "hono/html";
import type { Html } from "../htmlDocument";
import { renderIcon } from "../interfaceIcons";
import { PAGE_STRINGS } from "./pageStrings";
import type { PageAddress, RenderContext } from "./renderContext";
import { renderOpeningHours } from "./renderOpeningHours";
import { recordCharacters, renderLocalizedText, renderText } from "./renderText";
import { getNameInitial, resolvePageName } from "./visibleContent";

/** A longer name is set in a smaller size. */
const MAX_SHORT_NAME_LENGTH = 32;

export function renderHeader(context: RenderContext, page: PageFields): Html {
	const { address, language } = context;
	const name = resolvePageName(page, language, address?.handle);
	const avatarUrl = page.avatarUrl && context.resolveImageUrl(page.avatarUrl, "avatar");
	const avatar = avatarUrl
		? html`<img class="avatar" src="${avatarUrl}" alt="">`
		: html`<div class="avatar" aria-hidden="true"><span>${renderText(context, { ...name, text: getNameInitial(name.text) }, "bold")}</span></div>`;
	return html`<header>
		${address && renderToolbar(context, address)}
		${avatar}
		<h1${name.text.length > MAX_SHORT_NAME_LENGTH && html` class="long"`}>${renderText(context, name, "bold")}</h1>
		${hasLocalizedText(page.bio) && html`<p class="bio">${renderLocalizedText(context, page.bio, "regular")}</p>`}
		${page.openingHours && renderOpeningHours(context, page.openingHours, page.timeZone)}
	</header>`;
}

function renderToolbar(context: RenderContext, { publicBaseUrl, handle }: PageAddress): Html {
	const otherLanguage = getOtherLanguage(context.language);
	const languageName = PAGE_STRINGS.languageName[otherLanguage];
	// The label inherits the page's fonts, so an Arabic page embeds no Latin font for one word.
	recordCharacters(context, { text: languageName, language: context.language }, "regular");
	return html`<div class="toolbar">
		<a class="chip" href="?lang=${otherLanguage}" hreflang="${otherLanguage}">${renderIcon("language")}<bdi lang="${otherLanguage}">${languageName}</bdi></a>
		<button class="chip round" id="share" type="button" data-url="${buildPageUrl(publicBaseUrl, handle)}" aria-label="${PAGE_STRINGS.share[context.language]}">${renderIcon("share")}</button>
	</div>
	<div role="status"><p id="toast" hidden>${renderLocalizedText(context, PAGE_STRINGS.linkCopied, "regular")}</p></div>`;
}
