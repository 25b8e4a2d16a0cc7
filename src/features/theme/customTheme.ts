import {
	type PageTheme,
	type PRESET_THEME_FIELDS,
	THEME_PRESETS,
	type ThemeFields,
	type ThemePresetId,
} from "@wijha/domain";

type CustomFieldName = keyof typeof PRESET_THEME_FIELDS;
export type ColorFieldName = "bgColor" | "accentColor";
/** Colours and fonts as the owner selects them. */
export type CustomValues = Partial<Pick<PageTheme, CustomFieldName>>;
/** Colours and fonts as they are stored: null follows the preset. */
export type CustomFields = Pick<ThemeFields, CustomFieldName>;

/** Returns the stored form of `theme`. A value that equals the preset's is null, so it needs no paid plan. */
export function getCustomFields(theme: PageTheme, themeId: ThemePresetId): CustomFields {
	const getCustomValue = <Name extends CustomFieldName>(name: Name): PageTheme[Name] | null =>
		theme[name] === THEME_PRESETS[themeId][name] ? null : theme[name];
	return {
		bgColor: getCustomValue("bgColor"),
		accentColor: getCustomValue("accentColor"),
		fontAr: getCustomValue("fontAr"),
		fontEn: getCustomValue("fontEn"),
	};
}
