import { applyPlanLimits, type PageContent } from "@wijha/domain";
import { usePlan } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";

/** The content that visitors get: the owner's, within the limits of the plan. */
export function usePublicContent(): PageContent {
	const content = usePageStore((state) => state.content);
	const plan = usePlan();
	return applyPlanLimits(content, plan);
}
