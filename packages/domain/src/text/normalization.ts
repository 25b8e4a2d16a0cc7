import type { LocalizedText } from "./localizedText";

// Bidi controls, the zero-width space and the byte order mark. Joiners stay: emoji and Persian need them.
const INVISIBLE_CHARACTERS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Removes invisible direction marks and surrounding whitespace. */
export function cleanInput(input: string): string {
	return input.replace(INVISIBLE_CHARACTERS, "").trim();
}

export function cleanLocalizedText({ ar, en }: LocalizedText): LocalizedText {
	return { ar: cleanInput(ar), en: cleanInput(en) };
}

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(input: string): string {
	// Both digit ranges start at a multiple of 16, so the low four bits are the digit's value.
	return input.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
