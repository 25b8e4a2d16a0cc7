import { findPlanOverflow } from "@wijha/domain";
import { useShallow } from "zustand/react/shallow";
import { usePlan } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";

/** The ids of the blocks beyond `limit`. The array keeps its identity until those ids change. */
export function usePlanHiddenIds(limit: "links" | "sections"): string[] {
	const plan = usePlan();
	return usePageStore(
		// The menu does not affect these limits and can have 2,000 items, so it is left out.
		useShallow(({ content }) => [...findPlanOverflow({ ...content, menuItems: [] }, plan)[limit]]),
	);
}
