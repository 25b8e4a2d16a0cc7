import {
	ALLERGEN_NAMES,
	formatPrice,
	hasLocalizedText,
	type MenuItem,
	resolveLocalizedText,
} from "@wijha/domain";
import { html } from "hono/html";
import type { Html } from "../htmlDocument";
import { formatCalories, PAGE_STRINGS } from "./pageStrings";
import type { RenderContext } from "./renderContext";
import { renderFormattedText, renderLocalizedText } from "./renderText";

export function renderMenuItem(context: RenderContext, item: MenuItem): Html {
	return html`<li class="card item${item.soldOut && " sold-out"}">
		<div>
			<h4>${renderLocalizedText(context, item.name, "bold")}</h4>
			${hasLocalizedText(item.description) && html`<p>${renderLocalizedText(context, item.description, "regular")}</p>`}
			<div class="facts">${renderPrices(context, item)}${renderNutrition(context, item)}</div>
		</div>
		${renderPhoto(context, item)}
	</li>`;
}

function renderPrices(
	context: RenderContext,
	{ soldOut, price, priceOptions, currency }: MenuItem,
): Html | undefined {
	const renderPrice = (amount: string): Html =>
		html`<b>${renderFormattedText(context, formatPrice(amount, currency, context.language), "bold")}</b>`;
	if (soldOut) return html`<b>${renderLocalizedText(context, PAGE_STRINGS.soldOut, "bold")}</b>`;
	if (priceOptions.length === 0) return price === null ? undefined : renderPrice(price);
	return html`${priceOptions.map(
		(option) =>
			html`<div class="option"><span>${renderLocalizedText(context, option.name, "regular")}</span> ${renderPrice(option.price)}</div>`,
	)}`;
}

function renderNutrition(
	context: RenderContext,
	{ calories, allergens }: MenuItem,
): Html | undefined {
	if (calories === null && allergens.length === 0) return undefined;
	const { language } = context;
	const allergenNames = allergens
		.map((allergen) => ALLERGEN_NAMES[allergen][language])
		.join(language === "ar" ? "، " : ", ");
	const calorieText = calories === null ? "" : formatCalories(calories, language);
	const separator = calorieText && allergenNames && " · ";
	const allergenPrefix =
		allergenNames &&
		html`<span class="visually-hidden">${PAGE_STRINGS.allergens[language]} </span>`;
	return html` <span>${renderFormattedText(context, calorieText + separator, "regular")}${allergenPrefix}${renderFormattedText(context, allergenNames, "regular")}</span>`;
}

function renderPhoto(
	{ language, resolveImageUrl }: RenderContext,
	{ name, photoUrl }: MenuItem,
): Html | undefined {
	const thumbnailUrl = photoUrl && resolveImageUrl(photoUrl, "thumbnail");
	if (!photoUrl || !thumbnailUrl) return undefined;
	return html`<a class="photo" href="${resolveImageUrl(photoUrl, "full") ?? thumbnailUrl}"><img loading="lazy" width="88" height="88" src="${thumbnailUrl}" alt="${resolveLocalizedText(name, language).text}"></a>`;
}
