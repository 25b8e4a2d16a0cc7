import {
	DEFAULT_THEME_PRESET_ID,
	derivePageColors,
	type PageColors,
	type PageTheme,
	THEME_PRESETS,
} from "@wijha/domain";
import { createContext, use } from "react";

interface PageDesign {
	theme: PageTheme;
	colors: PageColors;
}

export function createPageDesign(theme: PageTheme): PageDesign {
	return { theme, colors: derivePageColors(theme) };
}

/** The theme and colours of the page that a thumbnail or an exported image depicts. */
export const PageDesignContext = createContext(
	createPageDesign(THEME_PRESETS[DEFAULT_THEME_PRESET_ID]),
);

export function usePageDesign(): PageDesign {
	return use(PageDesignContext);
}
