import type { EventCounts } from "@wijha/domain";
import type { ColorName } from "@/theme";

/** Shared by the chart's bars and its legend. */
export const SERIES_COLORS: Record<keyof EventCounts, ColorName> = {
	views: "accentMuted",
	clicks: "accent",
};
