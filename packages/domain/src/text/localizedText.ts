import * as z from "zod";

export const LANGUAGES = ["en", "ar"] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
export type TextDirection = "ltr" | "rtl";

/** One value per language slot. An empty string is an empty slot. */
export type LocalizedText = Record<Language, string>;
export const EMPTY_LOCALIZED_TEXT: LocalizedText = { ar: "", en: "" };

export interface ResolvedText {
	text: string;
	/** The slot that `text` came from, which decides its direction and font. */
	language: Language;
}

/** Firestore rules count UTF-16 code units and zod's `max` does not, so maxLength uses String.length. */
export function createTextSchema(maxLength: number): z.ZodString {
	return z.string().refine((text) => text.length <= maxLength, {
		error: `Expected at most ${maxLength} UTF-16 code units`,
	});
}

export function createLocalizedTextSchema(
	maxLength: number,
): z.ZodObject<Record<Language, z.ZodString>> {
	return z.object({ ar: createTextSchema(maxLength), en: createTextSchema(maxLength) });
}

export function getOtherLanguage(language: Language): Language {
	return language === "ar" ? "en" : "ar";
}

export function getTextDirection(language: Language): TextDirection {
	return language === "ar" ? "rtl" : "ltr";
}

export function hasLocalizedText(localizedText: LocalizedText): boolean {
	return localizedText.ar !== "" || localizedText.en !== "";
}

/** Returns the slot of `language`, or the other slot when only that one has text. */
export function resolveLocalizedText(
	localizedText: LocalizedText,
	language: Language,
): ResolvedText {
	const otherLanguage = getOtherLanguage(language);
	if (localizedText[language] === "" && localizedText[otherLanguage] !== "") {
		return { text: localizedText[otherLanguage], language: otherLanguage };
	}
	return { text: localizedText[language], language };
}

/** Fills each empty slot of `text` from fallbackText. */
export function fillEmptySlots(text: LocalizedText, fallbackText: LocalizedText): LocalizedText {
	return { en: text.en || fallbackText.en, ar: text.ar || fallbackText.ar };
}

/** Whether fillEmptySlots would keep all of otherText. */
export function fitsEmptySlots(text: LocalizedText, otherText: LocalizedText): boolean {
	return LANGUAGES.every((language) => text[language] === "" || otherText[language] === "");
}
