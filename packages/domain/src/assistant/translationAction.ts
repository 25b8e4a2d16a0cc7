import { diffPageContent, type PageContent, type PageEdit } from "../page";
import type { LocalizedText } from "../text";
import type { ActionEdits, Translation } from "./actionSchema";
import { listPageTexts, mapPageTexts } from "./pageTexts";

type TextSelector = (translation: Translation) => LocalizedText;

/** A field that the owner has edited since is skipped, and the other fields are still changed. */
export function getTranslationEdits(
	content: PageContent,
	translations: readonly Translation[],
): ActionEdits {
	const applicableTranslations = filterApplicableTranslations(content, translations);
	const appliedTranslations = filterByCurrentText(content, translations, getTranslatedText);
	return {
		applyEdits: createTextEdits(content, applicableTranslations, getTranslatedText),
		undoEdits: createTextEdits(content, appliedTranslations, getOriginalText),
	};
}

/** Returns the translations whose source text is unchanged and whose slot is still empty. */
export function filterApplicableTranslations(
	content: PageContent,
	translations: readonly Translation[],
): Translation[] {
	return filterByCurrentText(content, translations, getOriginalText);
}

function filterByCurrentText(
	content: PageContent,
	translations: readonly Translation[],
	getExpectedText: TextSelector,
): Translation[] {
	const textsByPath = new Map(listPageTexts(content).map(({ path, text }) => [path, text]));
	return translations.filter((translation) => {
		const currentText = textsByPath.get(translation.path);
		const { en, ar } = getExpectedText(translation);
		return currentText?.en === en && currentText.ar === ar;
	});
}

function createTextEdits(
	content: PageContent,
	translations: readonly Translation[],
	getNewText: TextSelector,
): PageEdit[] {
	if (translations.length === 0) return [];
	const newTextsByPath = new Map(
		translations.map((translation) => [translation.path, getNewText(translation)]),
	);
	return diffPageContent(
		content,
		mapPageTexts(content, ({ path, text }) => newTextsByPath.get(path) ?? text),
	);
}

function getTranslatedText({ sourceText, targetLanguage, targetText }: Translation): LocalizedText {
	return targetLanguage === "ar"
		? { en: sourceText, ar: targetText }
		: { en: targetText, ar: sourceText };
}

function getOriginalText(translation: Translation): LocalizedText {
	return getTranslatedText({ ...translation, targetText: "" });
}
