import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import mixPlugin from "colord/plugins/mix";
import type { PageTheme } from "./presets";

extend([a11yPlugin, mixPlugin]);

const WHITE = "#ffffff";
const BLACK = "#000000";
const MIN_TEXT_CONTRAST = 4.5;
const LIGHTNESS_STEP = 2;

/** Each text colour has at least 4.5:1 contrast on background, backgroundTint and surface. */
export interface PageColors {
	isDark: boolean;
	background: string;
	/** The background mixed with the accent, at the top of the page's gradient. */
	backgroundTint: string;
	surface: string;
	border: string;
	textPrimary: string;
	textSecondary: string;
	/** The accent, adjusted for use as a text or icon colour. */
	textAccent: string;
	accent: string;
	textOnAccent: string;
}

export function derivePageColors({
	bgColor,
	accentColor,
}: Pick<PageTheme, "bgColor" | "accentColor">): PageColors {
	const maxContrastColor = getMaxContrastColor(bgColor);
	const isDark = maxContrastColor === WHITE;
	// On a mid-tone bgColor, a mixed layer can be too close to every text colour; it then stays bgColor.
	const mixLayer = (color: string, ratio: number): string => {
		const layerColor = mixColors(bgColor, color, ratio);
		return isReadable(maxContrastColor, layerColor) ? layerColor : bgColor;
	};
	// A grey accent only darkens or lightens the background, so it gets a weaker tint.
	const backgroundTint = mixLayer(accentColor, colord(accentColor).toHsl().s < 10 ? 0.1 : 0.22);
	const surface = mixLayer(WHITE, isDark ? 0.08 : 0.65);
	const layerColors = [bgColor, backgroundTint, surface] as const;
	const textPrimary = ensureContrast(
		mixColors(maxContrastColor, accentColor, isDark ? 0.06 : 0.26),
		layerColors,
	);
	return {
		isDark,
		background: bgColor,
		backgroundTint,
		surface,
		border: isDark ? mixColors(bgColor, WHITE, 0.14) : mixColors(bgColor, textPrimary, 0.11),
		textPrimary,
		textSecondary: ensureContrast(mixColors(textPrimary, bgColor, 0.3), layerColors),
		textAccent: ensureContrast(accentColor, layerColors),
		accent: accentColor,
		textOnAccent: ensureContrast(mixColors(getMaxContrastColor(accentColor), accentColor, 0.05), [
			accentColor,
		]),
	};
}

/** Returns accentColor, darkened to 4.5:1 on white when it is lighter. Decoders fail at 3:1. */
export function getQrColor(accentColor: string): string {
	return ensureContrast(accentColor, [WHITE]);
}

/** Changes the lightness of `color`, keeping its hue, until it is readable on every one of backgroundColors. */
function ensureContrast(color: string, backgroundColors: readonly [string, ...string[]]): string {
	const maxContrastColor = getMaxContrastColor(backgroundColors[0]);
	const isReadableOnAll = (candidate: string): boolean =>
		backgroundColors.every((backgroundColor) => isReadable(candidate, backgroundColor));
	if (isReadableOnAll(color)) return color;

	const hsl = colord(color).toHsl();
	const step = maxContrastColor === WHITE ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
	for (let lightness = hsl.l + step; lightness > 0 && lightness < 100; lightness += step) {
		const candidate = colord({ ...hsl, l: lightness }).toHex();
		if (isReadableOnAll(candidate)) return candidate;
	}
	return maxContrastColor;
}

function getMaxContrastColor(color: string): string {
	return colord(color).contrast(WHITE) > colord(color).contrast(BLACK) ? WHITE : BLACK;
}

function isReadable(textColor: string, backgroundColor: string): boolean {
	return colord(textColor).contrast(backgroundColor) >= MIN_TEXT_CONTRAST;
}

function mixColors(baseColor: string, addedColor: string, ratio: number): string {
	return colord(baseColor).mix(addedColor, ratio).toHex();
}
