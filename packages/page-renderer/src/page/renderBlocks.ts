import {
	buildLinkUrl,
	type Language,
	type PageFields,
	resolveLinkLabel,
	resolveLocalizedText,
} from "@wijha/domain";
import { html } from "hono/html";
import type { Html } from "../htmlDocument";
import { type IconName, renderIcon } from "../interfaceIcons";
import { CONTACT_CARD_FILE_NAME, getBasePath } from "../sitePaths";
import { PAGE_STRINGS } from "./pageStrings";
import type { RenderContext } from "./renderContext";
import { renderMenu } from "./renderMenu";
import { renderLocalizedText, renderText } from "./renderText";
import { arrangeBlocks, type VisibleBlock, type VisibleLink } from "./visibleContent";

/**
 * Renders the icon row, the buttons and the menu. The menu is always last, so that a long one
 * never pushes a link out of reach; when links follow its block, a button there scrolls to it.
 */
export function renderBlocks(
	context: RenderContext,
	page: PageFields,
	blocks: readonly VisibleBlock[],
): Html {
	if (blocks.length === 0 && !page.showContactCard) {
		return html`<p class="card empty">${renderIcon("custom")}${renderLocalizedText(context, PAGE_STRINGS.emptyPage, "regular")}</p>`;
	}
	const { iconLinks, blocksBeforeMenu, menu } = arrangeBlocks(blocks);
	return html`
		${iconLinks.length > 0 && html`<div class="icons">${iconLinks.map((link) => renderIconLink(link, context.language))}</div>`}
		${blocksBeforeMenu.map((block) => renderBlock(context, block))}
		${page.showContactCard && renderContactButton(context)}
		${menu && renderMenu(context, menu)}`;
}

function renderBlock(context: RenderContext, block: VisibleBlock): Html {
	switch (block.type) {
		case "section":
			return html`<h2>${renderLocalizedText(context, block.label, "bold")}</h2>`;
		case "menu":
			return renderButton(
				"menu",
				renderLocalizedText(context, block.label, "bold"),
				html`href="#menu"`,
			);
		case "link":
			return renderButton(
				block.linkKind,
				renderText(context, resolveLinkLabel(block, context.language), "bold"),
				renderLinkAttributes(block, context.language),
				block.displayStyle === "featured",
			);
	}
}

function renderContactButton(context: RenderContext): Html {
	const { address, language } = context;
	const attributes =
		address &&
		html`href="${getBasePath(address.publicBaseUrl)}/${address.handle}/${CONTACT_CARD_FILE_NAME}?lang=${language}"`;
	return renderButton(
		"contact",
		renderLocalizedText(context, PAGE_STRINGS.saveContact, "bold"),
		attributes,
	);
}

function renderButton(
	iconName: IconName,
	label: Html,
	attributes: Html | undefined,
	isFeatured = false,
): Html {
	return html`<a class="button${isFeatured && " featured"}" ${attributes}>${renderIcon(iconName)}<span>${label}</span></a>`;
}

function renderIconLink(link: VisibleLink, language: Language): Html {
	return html`<a class="chip round" ${renderLinkAttributes(link, language)} aria-label="${resolveLinkLabel(link, language).text}">${renderIcon(link.linkKind)}</a>`;
}

function renderLinkAttributes(
	{ id, linkKind, target, whatsappMessage }: VisibleLink,
	language: Language,
): Html {
	// A length limit can cut an emoji in half, and URL encoding throws on the lone surrogate.
	const message = resolveLocalizedText(whatsappMessage, language).text.replace(/\p{Cs}/gu, "");
	const url = buildLinkUrl(linkKind, target, message);
	return html`href="${url}" rel="nofollow ugc" data-block="${id}"`;
}
