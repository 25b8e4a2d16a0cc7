import { type MenuGroup, resolveLocalizedText } from "@wijha/domain";
import { html } from "hono/html";
import type { Html } from "../htmlDocument";
import { renderIcon } from "../interfaceIcons";
import { PAGE_STRINGS } from "./pageStrings";
import type { RenderContext } from "./renderContext";
import { renderMenuItem } from "./renderMenuItem";
import { renderLocalizedText } from "./renderText";
import type { VisibleMenu } from "./visibleContent";

export function renderMenu(context: RenderContext, { label, groups }: VisibleMenu): Html {
	const { language } = context;
	const title = resolveLocalizedText(label, language).text;
	const hasNavigation = groups.length > 1;
	const categories = groups.map(({ category, items }, index) => {
		// The first heading would repeat the selected chip, or a menu title with the same text.
		const isHeadingRedundant =
			index === 0 &&
			(hasNavigation || resolveLocalizedText(category.name, language).text === title);
		return html`<div class="category" id="category-${index + 1}" tabindex="-1">
			<h3${isHeadingRedundant && html` class="visually-hidden"`}>${renderLocalizedText(context, category.name, "bold")}</h3>
			<ul>${items.map((item) => renderMenuItem(context, item))}</ul>
		</div>`;
	});
	return html`<section id="menu" tabindex="-1">
		<h2>${renderLocalizedText(context, label, "bold")}</h2>
		${hasNavigation && renderCategoryNavigation(context, groups)}
		${categories}
		<dialog aria-label="${title}"><button class="chip round" type="button" aria-label="${PAGE_STRINGS.close[language]}">${renderIcon("close")}</button><figure></figure></dialog>
	</section>`;
}

function renderCategoryNavigation(context: RenderContext, groups: readonly MenuGroup[]): Html {
	const chips = groups.map(
		({ category }, index) =>
			html`<a class="chip" href="#category-${index + 1}" aria-current="${String(index === 0)}"><span>${renderLocalizedText(context, category.name, "regular")}</span></a>`,
	);
	return html`<nav aria-label="${PAGE_STRINGS.categories[context.language]}">${chips}</nav>`;
}
