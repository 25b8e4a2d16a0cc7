import { applyPageFieldLimits, type PageTheme, resolvePageTheme } from "@wijha/domain";
import { useShallow } from "zustand/react/shallow";
import { usePlan } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";

/** The theme that visitors see: custom colours and fonts apply only while the plan includes them. */
export function usePageTheme(): PageTheme {
	const plan = usePlan();
	return usePageStore(
		useShallow(({ content }) => resolvePageTheme(applyPageFieldLimits(content.page, plan))),
	);
}
