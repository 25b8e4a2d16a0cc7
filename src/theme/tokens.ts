const LIGHT_COLORS = {
	background: "#F7F6F3",
	surface: "#FFFFFF",
	surfaceSecondary: "#ECEBE6",
	border: "#E6E5E0",
	/** Inactive tracks and sheet handles. */
	control: "#CFCEC7",
	textPrimary: "#121413",
	textSecondary: "#656A67",
	accent: "#0A6B57",
	accentMuted: "#A9D6C6",
	accentBackground: "#E1F1EB",
	textOnAccent: "#FFFFFF",
	warning: "#855400",
	warningBackground: "#FCF0D8",
	error: "#BE2A1E",
	errorBackground: "#FBE9E7",
	backdrop: "rgba(18, 20, 19, 0.42)",
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
	isDark: boolean;
	colors: Record<ColorName, string>;
	/** Values for the `boxShadow` style. */
	shadows: Record<"low" | "medium" | "high", string>;
}

export const LIGHT_THEME: Theme = {
	isDark: false,
	colors: LIGHT_COLORS,
	shadows: {
		low: "0px 1px 3px rgba(18, 20, 19, 0.16)",
		medium: "0px 8px 22px rgba(18, 20, 19, 0.07)",
		high: "0px 12px 28px rgba(18, 20, 19, 0.2)",
	},
};

export const DARK_THEME: Theme = {
	isDark: true,
	colors: {
		background: "#191B1B",
		surface: "#242727",
		surfaceSecondary: "#303434",
		border: "#323636",
		control: "#4B504F",
		textPrimary: "#F1F2EF",
		textSecondary: "#9EA4A1",
		accent: "#4CD3AC",
		accentMuted: "#2E6353",
		accentBackground: "#1C3830",
		textOnAccent: "#07231C",
		warning: "#F0BE62",
		warningBackground: "#3A2F17",
		error: "#FF8A7E",
		errorBackground: "#3B2322",
		backdrop: "rgba(0, 0, 0, 0.62)",
	},
	shadows: {
		low: "0px 1px 3px rgba(0, 0, 0, 0.4)",
		medium: "0px 8px 22px rgba(0, 0, 0, 0.25)",
		high: "0px 12px 28px rgba(0, 0, 0, 0.5)",
	},
};

export const RADII = { tile: 12, control: 16, card: 18, sheet: 28, full: 999 } as const;

export const SIZES = {
	screenMargin: 20,
	button: 54,
	input: 52,
	headerButton: 46,
	touchTarget: 44,
	iconTile: 40,
	icon: 20,
} as const;
