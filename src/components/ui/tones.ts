import type { ColorName } from "@/theme";

export const TONE_COLORS = {
	accent: { foreground: "accent", background: "accentBackground" },
	neutral: { foreground: "textSecondary", background: "surfaceSecondary" },
	warning: { foreground: "warning", background: "warningBackground" },
	error: { foreground: "error", background: "errorBackground" },
} satisfies Record<string, Record<"foreground" | "background", ColorName>>;

export type Tone = keyof typeof TONE_COLORS;
