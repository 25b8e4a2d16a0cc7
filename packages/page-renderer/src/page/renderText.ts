import {
	getTextDirection,
	type Language,
	type LocalizedText,
	type PageFontWeight,
	type ResolvedText,
	resolveLocalizedText,
} from "@wijha/domain";
import { html } from "hono/html";
import type { Html } from "../htmlDocument";
import type { RenderContext } from "./renderContext";

const ARABIC_CHARACTER_PATTERN =
	/[\u0600-\u06ff\u0750-\u077f\u08a0-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/;
// Captures a phone number, a URL, an email address or a handle.
const LEFT_TO_RIGHT_RUN_PATTERN =
	/(\+?[\d٠-٩](?:[ -]?[\d٠-٩]){7,}|https?:\/\/[!-~]*[\w/]|[\w.+-]*@[\w.-]*\w)/;

/**
 * Renders visible text in its own language, direction and font, and records its characters for
 * font subsetting. `weight` must be the weight that the style sheet gives the enclosing element.
 */
export function renderText(
	context: RenderContext,
	resolvedText: ResolvedText,
	weight: PageFontWeight,
): Html {
	const { text } = resolvedText;
	const language = detectTextLanguage(resolvedText);
	recordCharacters(context, { text, language }, weight);
	const content = language === "ar" ? isolateLeftToRightRuns(text) : html`${text}`;
	return language === context.language
		? content
		: html`<bdi lang="${language}" dir="${getTextDirection(language)}">${content}</bdi>`;
}

export function recordCharacters(
	context: RenderContext,
	{ text, language }: ResolvedText,
	weight: PageFontWeight,
): void {
	for (const character of text) {
		// Arabic fonts include Latin glyphs; Latin fonts fall back to the Arabic font.
		const fontLanguage = ARABIC_CHARACTER_PATTERN.test(character) ? "ar" : language;
		context.usedCharacters[fontLanguage][weight].add(character);
	}
}

/** Renders the slot of the page's language, or the other slot when that one is empty. */
export function renderLocalizedText(
	context: RenderContext,
	localizedText: LocalizedText,
	weight: PageFontWeight,
): Html {
	return renderText(context, resolveLocalizedText(localizedText, context.language), weight);
}

/** Renders text that is already formatted in the page's language. */
export function renderFormattedText(
	context: RenderContext,
	text: string,
	weight: PageFontWeight,
): Html {
	return renderText(context, { text, language: context.language }, weight);
}

/** Text written entirely in the other script takes that script's language, whichever slot holds it. */
export function detectTextLanguage({ text, language }: ResolvedText): Language {
	const hasArabic = ARABIC_CHARACTER_PATTERN.test(text);
	const hasLatin = /[a-z]/i.test(text);
	if (hasArabic === hasLatin) return language;
	return hasArabic ? "ar" : "en";
}

function isolateLeftToRightRuns(text: string): Html {
	// `split` puts each captured run at an odd index.
	const parts = text.split(LEFT_TO_RIGHT_RUN_PATTERN);
	return html`${parts.map((part, index) => (index % 2 === 1 ? html`<bdo dir="ltr">${part}</bdo>` : part))}`;
}
