import { cleanInput, type LocalizedText } from "@wijha/domain";
import { mapValues } from "es-toolkit";

export function fitsMaxLength(text: LocalizedText, maxLength: number): boolean {
	return text.en.length <= maxLength && text.ar.length <= maxLength;
}

/** Returns the part of typedText that can be saved: a slot over maxLength keeps its savedText. */
export function mergeValidSlots(
	savedText: LocalizedText,
	typedText: LocalizedText,
	maxLength: number,
): LocalizedText {
	return mapValues(typedText, (text, language) =>
		text.length <= maxLength ? cleanInput(text) : savedText[language],
	);
}
