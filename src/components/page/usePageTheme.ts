import { type PageTheme, PLAN_LIMITS, PRESET_THEME_FIELDS, resolvePageTheme } from "@wijha/domain";
import { useShallow } from "zustand/react/shallow";
import { usePlan } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";

/** The theme that visitors see: custom colours and fonts apply only while the plan includes them. */
export function usePageTheme(): PageTheme {
	const { customTheme } = PLAN_LIMITS[usePlan()];
	return usePageStore(
		useShallow(({ content }) =>
			resolvePageTheme(customTheme ? content.page : { ...content.page, ...PRESET_THEME_FIELDS }),
		),
	);
}
