import {
	findPlanOverflow,
	type PageContent,
	PLAN_LIMITS,
	PLANS,
	type Plan,
	type PlanLimitName,
} from "@wijha/domain";
import type { Product } from "@/services/billing/billingService";

/** The lowest upgrade that raises `limit` and shows all of `content`. Without a limit, a subscriber gets currentPlan. */
export function getSuggestedPlan(
	currentPlan: Plan,
	limit: PlanLimitName | undefined,
	content: PageContent,
): Plan {
	if (!limit && currentPlan !== "free") return currentPlan;
	const raisesLimit = (plan: Plan): boolean =>
		!limit || Number(PLAN_LIMITS[plan][limit]) > Number(PLAN_LIMITS[currentPlan][limit]);
	const showsAllContent = (plan: Plan): boolean =>
		Object.values(findPlanOverflow(content, plan)).every((hiddenIds) => hiddenIds.size === 0);
	const upgrades = PLANS.slice(PLANS.indexOf(currentPlan) + 1);
	return upgrades.find((plan) => raisesLimit(plan) && showsAllContent(plan)) ?? currentPlan;
}

/** The whole percentage that yearly billing saves on every plan, or 0 when there is no saving. */
export function calculateYearlySavingPercent(products: readonly Product[]): number {
	const savingRatios = products.flatMap(({ offers: { month, year } }) =>
		month && year ? [1 - year.price / (12 * month.price)] : [],
	);
	return savingRatios.length === 0 ? 0 : Math.max(0, Math.floor(100 * Math.min(...savingRatios)));
}
