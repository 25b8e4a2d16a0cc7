import type { PageFields } from "../page";
import { PRESET_THEME_FIELDS } from "../plans";
import type { Language } from "../text";
import type { FontId } from "./fonts";
import { type PageTheme, THEME_PRESETS, type ThemePresetId } from "./presets";

export type ThemeFields = Pick<PageFields, "themeId" | keyof PageTheme>;

/** Fills each null colour and font of `fields` from its preset. */
export function resolvePageTheme(fields: ThemeFields): PageTheme {
	const preset = THEME_PRESETS[fields.themeId];
	return {
		bgColor: fields.bgColor ?? preset.bgColor,
		accentColor: fields.accentColor ?? preset.accentColor,
		buttonStyle: fields.buttonStyle,
		fontAr: fields.fontAr ?? preset.fontAr,
		fontEn: fields.fontEn ?? preset.fontEn,
	};
}

/** Returns the page fields that select the preset themeId and clear every custom value. */
export function getPresetFields(themeId: ThemePresetId): ThemeFields {
	return { themeId, buttonStyle: THEME_PRESETS[themeId].buttonStyle, ...PRESET_THEME_FIELDS };
}

/** Whether any colour or font differs from the preset's, which needs a paid plan. */
export function hasCustomThemeFields({
	bgColor,
	accentColor,
	fontAr,
	fontEn,
}: Pick<ThemeFields, keyof typeof PRESET_THEME_FIELDS>): boolean {
	return [bgColor, accentColor, fontAr, fontEn].some((value) => value !== null);
}

export function getThemeFont(theme: PageTheme, language: Language): FontId {
	return language === "ar" ? theme.fontAr : theme.fontEn;
}
