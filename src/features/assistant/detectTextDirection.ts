import { hasArabicLetters, type TextDirection } from "@wijha/domain";

/** Returns the direction of the first letter of `text`, or undefined when it has no letter. */
export function detectTextDirection(text: string): TextDirection | undefined {
	const firstLetter = /\p{L}/u.exec(text)?.[0];
	if (firstLetter === undefined) return undefined;
	return hasArabicLetters(firstLetter) ? "rtl" : "ltr";
}
