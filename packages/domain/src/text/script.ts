const ARABIC_LETTER_PATTERN = /[\u0621-\u064a\u0671-\u06d3]/;

export function hasArabicLetters(text: string): boolean {
	return ARABIC_LETTER_PATTERN.test(text);
}
