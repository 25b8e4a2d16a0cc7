export const ARABIC_FONT_IDS = [
	"tajawal",
	"cairo",
	"el-messiri",
	"readex-pro",
	"alexandria",
	"reem-kufi",
] as const;
export const LATIN_FONT_IDS = [
	"geist",
	"dm-sans",
	"fraunces",
	"space-grotesk",
	"outfit",
	"sora",
	"lora",
] as const;

export type ArabicFontId = (typeof ARABIC_FONT_IDS)[number];
export type LatinFontId = (typeof LATIN_FONT_IDS)[number];
/** Also the name of the font's package under `@expo-google-fonts/`. */
export type FontId = ArabicFontId | LatinFontId;

/** A page uses two weights of each font. */
export type PageFontWeight = "regular" | "bold";

export const FONT_NAMES: Record<FontId, string> = {
	tajawal: "Tajawal",
	cairo: "Cairo",
	"el-messiri": "El Messiri",
	"readex-pro": "Readex Pro",
	alexandria: "Alexandria",
	"reem-kufi": "Reem Kufi",
	geist: "Geist",
	"dm-sans": "DM Sans",
	fraunces: "Fraunces",
	"space-grotesk": "Space Grotesk",
	outfit: "Outfit",
	sora: "Sora",
	lora: "Lora",
};
