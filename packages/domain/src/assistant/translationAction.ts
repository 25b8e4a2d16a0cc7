import { diffPageContent, type PageContent } from "../page";
import { getOtherLanguage } from "../text";
import type { ActionEdits, Translation } from "./actionSchema";
import { findMissingTexts, mapPageTexts } from "./pageTexts";

/** A field that the owner has edited since is skipped, and the other fields are still changed. */
export function getTranslationEdits(
	content: PageContent,
	translations: readonly Translation[],
): ActionEdits {
	return {
		applyEdits: diffPageContent(content, addTranslations(content, translations)),
		undoEdits: diffPageContent(content, removeTranslations(content, translations)),
	};
}

/** Returns the translations whose source text is unchanged and whose slot is still empty. */
export function filterApplicableTranslations(
	content: PageContent,
	translations: readonly Translation[],
): Translation[] {
	const missingTextsByPath = indexByPath(findMissingTexts(content));
	return translations.filter(({ path, sourceText, targetLanguage }) => {
		const missingText = missingTextsByPath.get(path);
		return missingText?.sourceText === sourceText && missingText.targetLanguage === targetLanguage;
	});
}

function addTranslations(content: PageContent, translations: readonly Translation[]): PageContent {
	const translationsByPath = indexByPath(filterApplicableTranslations(content, translations));
	return mapPageTexts(content, ({ path, text }) => {
		const translation = translationsByPath.get(path);
		return translation ? { ...text, [translation.targetLanguage]: translation.targetText } : text;
	});
}

function removeTranslations(
	content: PageContent,
	translations: readonly Translation[],
): PageContent {
	const translationsByPath = indexByPath(translations);
	return mapPageTexts(content, ({ path, text }) => {
		const translation = translationsByPath.get(path);
		if (!translation) return text;
		const { sourceText, targetLanguage, targetText } = translation;
		const isUnedited =
			text[targetLanguage] === targetText && text[getOtherLanguage(targetLanguage)] === sourceText;
		return isUnedited ? { ...text, [targetLanguage]: "" } : text;
	});
}

function indexByPath<Entry extends { path: string }>(
	entries: readonly Entry[],
): Map<string, Entry> {
	return new Map(entries.map((entry) => [entry.path, entry]));
}
