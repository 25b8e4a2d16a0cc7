import { applyPlanLimits, type PageContent } from "@wijha/domain";
import { usePlan } from "@/stores/accountStore";
import { useFocusedPageContent } from "./useFocusedPageContent";

/** The content that visitors get: the owner's, within the limits of the plan. */
export function usePublicContent(): PageContent {
	const content = useFocusedPageContent();
	const plan = usePlan();
	return applyPlanLimits(content, plan);
}
