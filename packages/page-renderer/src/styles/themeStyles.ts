import {
	BUTTON_RADII,
	type ButtonStyle,
	type FontId,
	type PageColors,
	type PageFontWeight,
	type PageTheme,
} from "@wijha/domain";

const MAX_CARD_RADIUS_PX = 18;
export const FONT_WEIGHTS: readonly PageFontWeight[] = ["regular", "bold"];
const CSS_FONT_WEIGHTS: Record<PageFontWeight, number> = { regular: 400, bold: 700 };

/** Evens out the fonts that draw smaller than the rest of the catalogue, or above the middle of the line. */
const FONT_METRIC_DESCRIPTORS: Partial<Record<FontId, string>> = {
	tajawal: "size-adjust: 108%; ascent-override: 78%; descent-override: 26%;",
	"el-messiri": "size-adjust: 106%;",
	"reem-kufi": "size-adjust: 120%;",
};

export interface FontSource {
	fontId: FontId;
	weight: PageFontWeight;
	/** Any URL that the browser can load, typically a data URL. */
	url: string;
}

export function buildColorStyles(colors: PageColors): string {
	return `
		:root {
			color-scheme: ${colors.isDark ? "dark" : "only light"};
			--background: ${colors.background};
			--tint: ${colors.backgroundTint};
			--surface: ${colors.surface};
			--border: ${colors.border};
			--text: ${colors.textPrimary};
			--text-secondary: ${colors.textSecondary};
			--text-accent: ${colors.textAccent};
			--accent: ${colors.accent};
			--text-on-accent: ${colors.textOnAccent};
		}`;
}

export function buildShapeStyles(buttonStyle: ButtonStyle): string {
	const buttonRadius = BUTTON_RADII[buttonStyle];
	return `
		:root {
			--button-radius: ${buttonRadius}px;
			--card-radius: ${Math.min(buttonRadius, MAX_CARD_RADIUS_PX)}px;
			--chip-radius: ${buttonStyle === "square" ? buttonRadius : BUTTON_RADII.pill}px;
		}`;
}

/** A font without a source, and a character that a font lacks, fall back to the system font. */
export function buildFontStyles(
	{ fontAr, fontEn }: Pick<PageTheme, "fontAr" | "fontEn">,
	fontSources: readonly FontSource[],
): string {
	const fontFaces = fontSources.map(
		({ fontId, weight, url }) => `
			@font-face {
				font-family: ${fontId};
				font-weight: ${CSS_FONT_WEIGHTS[weight]};
				${FONT_METRIC_DESCRIPTORS[fontId] ?? ""}
				src: url("${url}");
			}`,
	);
	return `
		[lang=en] { font-family: ${fontEn}, ${fontAr}, system-ui, sans-serif; line-height: 1.45; }
		[lang=ar] { font-family: ${fontAr}, system-ui, sans-serif; line-height: 1.6; word-spacing: .05em; }
		${fontFaces.join("")}`;
}
