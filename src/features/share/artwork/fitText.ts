import { clamp } from "es-toolkit";

/** A generous average glyph width of the page fonts, in em. */
const GLYPH_WIDTH_EM = 0.62;

interface TextBounds {
	width: number;
	minFontSize: number;
	maxFontSize: number;
}

/** Estimates the largest font size at which `text` fits one line. Below minFontSize it takes two lines instead. */
export function fitText(
	text: string,
	{ width, minFontSize, maxFontSize }: TextBounds,
): { fontSize: number; numberOfLines: number } {
	const singleLineFontSize = width / (text.length * GLYPH_WIDTH_EM);
	return {
		fontSize: clamp(singleLineFontSize, minFontSize, maxFontSize),
		numberOfLines: singleLineFontSize < minFontSize ? 2 : 1,
	};
}
