import type { LocalizedText } from "../text";
import type { ArabicFontId, LatinFontId } from "./fonts";

export const BUTTON_STYLES = ["rounded", "pill", "square"] as const;
export type ButtonStyle = (typeof BUTTON_STYLES)[number];

/** Corner radius of a link button in CSS pixels. */
export const BUTTON_RADII: Record<ButtonStyle, number> = { rounded: 16, pill: 30, square: 4 };

export interface PageTheme {
	bgColor: string;
	accentColor: string;
	buttonStyle: ButtonStyle;
	fontAr: ArabicFontId;
	fontEn: LatinFontId;
}

export interface ThemePreset extends PageTheme {
	name: LocalizedText;
}

export const THEME_PRESET_IDS = [
	"paper",
	"coffee",
	"rose",
	"midnight",
	"palm",
	"oud",
	"gulf",
	"saffron",
	"lavender",
	"emerald",
	"dune",
	"ember",
] as const;
export type ThemePresetId = (typeof THEME_PRESET_IDS)[number];
export const DEFAULT_THEME_PRESET_ID: ThemePresetId = "palm";

export const THEME_PRESETS: Record<ThemePresetId, ThemePreset> = {
	paper: {
		name: { en: "Paper", ar: "ورق" },
		bgColor: "#FAFAF7",
		accentColor: "#17191A",
		buttonStyle: "rounded",
		fontAr: "readex-pro",
		fontEn: "geist",
	},
	coffee: {
		name: { en: "Coffee", ar: "قهوة" },
		bgColor: "#F6EEE3",
		accentColor: "#7A3E1D",
		buttonStyle: "rounded",
		fontAr: "el-messiri",
		fontEn: "fraunces",
	},
	rose: {
		name: { en: "Rose", ar: "ورد" },
		bgColor: "#FCEFF0",
		accentColor: "#A82A55",
		buttonStyle: "pill",
		fontAr: "tajawal",
		fontEn: "dm-sans",
	},
	midnight: {
		name: { en: "Midnight", ar: "ليل" },
		bgColor: "#0F1220",
		accentColor: "#B9F25C",
		buttonStyle: "pill",
		fontAr: "tajawal",
		fontEn: "space-grotesk",
	},
	palm: {
		name: { en: "Palm", ar: "نخيل" },
		bgColor: "#EDF5EE",
		accentColor: "#0A6B57",
		buttonStyle: "rounded",
		fontAr: "cairo",
		fontEn: "outfit",
	},
	oud: {
		name: { en: "Oud", ar: "عود" },
		bgColor: "#1B1410",
		accentColor: "#DDB36A",
		buttonStyle: "square",
		fontAr: "el-messiri",
		fontEn: "lora",
	},
	gulf: {
		name: { en: "Gulf", ar: "خليج" },
		bgColor: "#EAF3FB",
		accentColor: "#14549C",
		buttonStyle: "rounded",
		fontAr: "alexandria",
		fontEn: "sora",
	},
	saffron: {
		name: { en: "Saffron", ar: "زعفران" },
		bgColor: "#FFF4D9",
		accentColor: "#B23C0B",
		buttonStyle: "pill",
		fontAr: "cairo",
		fontEn: "outfit",
	},
	lavender: {
		name: { en: "Lavender", ar: "خزامى" },
		bgColor: "#F3F0FB",
		accentColor: "#5B3FB0",
		buttonStyle: "pill",
		fontAr: "readex-pro",
		fontEn: "dm-sans",
	},
	emerald: {
		name: { en: "Emerald", ar: "زمرد" },
		bgColor: "#0B241F",
		accentColor: "#F0DDB0",
		buttonStyle: "rounded",
		fontAr: "el-messiri",
		fontEn: "fraunces",
	},
	dune: {
		name: { en: "Dune", ar: "كثبان" },
		bgColor: "#EBE3D3",
		accentColor: "#4A5526",
		buttonStyle: "square",
		fontAr: "cairo",
		fontEn: "lora",
	},
	ember: {
		name: { en: "Ember", ar: "جمر" },
		bgColor: "#151515",
		accentColor: "#FF7A4D",
		buttonStyle: "square",
		fontAr: "alexandria",
		fontEn: "sora",
	},
};
