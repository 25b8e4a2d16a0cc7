import { getOtherLanguage, hasLocalizedText, LANGUAGES, MAX_LENGTHS } from "@wijha/domain";
import type { PageSummary } from "../../functions/src/assistant/chatInput";
import type { Suggestion } from "../../functions/src/assistant/chatTask";
import { BUSINESS_TEMPLATES, type BusinessTemplate } from "./businessTemplates";
import { translateText } from "./translateText";

export function findBusinessTemplate(text: string): BusinessTemplate | undefined {
	return BUSINESS_TEMPLATES.find(({ keywordPattern }) => keywordPattern.test(text));
}

/** Suggests the parts of `template` that `page` lacks. */
export function suggestForBusiness(page: PageSummary, template: BusinessTemplate): Suggestion[] {
	const suggestions: Suggestion[] = [];
	if (page.themeId !== template.themeId)
		suggestions.push({ type: "applyPreset", themeId: template.themeId });
	for (const link of template.links) {
		if (!page.blocks.some(({ linkKind }) => linkKind === link.linkKind))
			suggestions.push({ type: "addLink", ...link, target: null });
	}
	if (!hasLocalizedText(page.bio)) suggestions.push({ type: "writeBio", bio: template.bio });
	return [...suggestions, ...suggestBioTranslation(page), ...suggestSampleItems(page, template)];
}

export function suggestBioTranslation({ bio }: PageSummary): Suggestion[] {
	const targetLanguage = LANGUAGES.find((language) => bio[language] === "");
	if (!targetLanguage || !hasLocalizedText(bio)) return [];
	const text = translateText(bio[getOtherLanguage(targetLanguage)], targetLanguage);
	return [{ type: "translateBio", targetLanguage, text: text.slice(0, MAX_LENGTHS.bio) }];
}

export function suggestSampleItems(page: PageSummary, { menu }: BusinessTemplate): Suggestion[] {
	if (!menu) return [];
	const { itemNames, ...labels } = menu;
	const items = itemNames
		.filter(
			(name) => !page.menu.firstItemNames.some(({ en, ar }) => en === name.en || ar === name.ar),
		)
		.map((name) => ({ name, description: { en: "", ar: "" }, price: null }));
	return items.length > 0 ? [{ type: "addMenuItems", ...labels, items }] : [];
}
