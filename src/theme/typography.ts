import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_500Medium } from "@expo-google-fonts/ibm-plex-sans-arabic/500Medium";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import type { Language } from "@wijha/domain";
import type { TextStyle } from "react-native";

/** The interface fonts by family name. They load before the first screen. */
export const INTERFACE_FONTS = {
	Geist_400Regular,
	Geist_500Medium,
	Geist_600SemiBold,
	GeistMono_400Regular,
	IBMPlexSansArabic_400Regular,
	IBMPlexSansArabic_500Medium,
	IBMPlexSansArabic_600SemiBold,
};

const FONT_FAMILIES = {
	regular: { en: "Geist_400Regular", ar: "IBMPlexSansArabic_400Regular" },
	medium: { en: "Geist_500Medium", ar: "IBMPlexSansArabic_500Medium" },
	semibold: { en: "Geist_600SemiBold", ar: "IBMPlexSansArabic_600SemiBold" },
	monospace: { en: "GeistMono_400Regular", ar: "IBMPlexSansArabic_500Medium" },
} satisfies Record<string, Record<Language, keyof typeof INTERFACE_FONTS>>;

interface VariantDefinition extends Pick<TextStyle, "letterSpacing" | "textTransform"> {
	font: keyof typeof FONT_FAMILIES;
	fontSize: number;
	lineHeight: number;
}

const TEXT_VARIANTS = {
	title: { font: "semibold", fontSize: 34, lineHeight: 40, letterSpacing: -1 },
	metric: { font: "semibold", fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
	heading: { font: "semibold", fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
	button: { font: "semibold", fontSize: 17, lineHeight: 22 },
	row: { font: "medium", fontSize: 16, lineHeight: 22 },
	input: { font: "regular", fontSize: 16, lineHeight: 22 },
	body: { font: "regular", fontSize: 15, lineHeight: 22 },
	bodyMedium: { font: "medium", fontSize: 15, lineHeight: 20 },
	caption: { font: "regular", fontSize: 13, lineHeight: 18 },
	captionMedium: { font: "medium", fontSize: 13, lineHeight: 18 },
	figure: { font: "monospace", fontSize: 13, lineHeight: 18 },
	label: {
		font: "monospace",
		fontSize: 11,
		lineHeight: 16,
		letterSpacing: 0.9,
		textTransform: "uppercase",
	},
	tab: { font: "medium", fontSize: 11, lineHeight: 16 },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const ARABIC_LINE_HEIGHT_RATIO = 1.6;
const MIN_ARABIC_FONT_SIZE = 12;

export function getTextStyle(variant: TextVariant, language: Language): TextStyle {
	const { font, ...latinStyle }: VariantDefinition = TEXT_VARIANTS[variant];
	const fontFamily = FONT_FAMILIES[font][language];
	if (language === "en") return { ...latinStyle, fontFamily };

	// Letter spacing breaks Arabic joining, and diacritics need the taller line.
	const fontSize = Math.max(latinStyle.fontSize, MIN_ARABIC_FONT_SIZE);
	return { fontFamily, fontSize, lineHeight: Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO) };
}

/** The largest font scale of text that shares a fixed width or stays on screen, such as a tab label or a badge. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

// Text that is already large grows less, so that a long word still fits on a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
	title: 1.3,
	metric: 1.3,
	heading: 1.6,
	tab: MAX_COMPACT_FONT_SCALE,
};

/** Text follows the system size up to 200%, unless its variant has a lower limit. */
export function getMaxFontScale(variant: TextVariant): number {
	return MAX_FONT_SCALES[variant] ?? 2;
}
