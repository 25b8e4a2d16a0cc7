import { PLAN_LIMITS, PLANS, type Plan, type PlanLimitName } from "@wijha/domain";
import type { Product } from "@/services/billing/billingService";

/** The plan to select first: the lowest one that raises `limit`, or else the current paid plan, or Starter. */
export function getSuggestedPlan(currentPlan: Plan, limit: PlanLimitName | undefined): Plan {
	if (!limit) return currentPlan === "free" ? "starter" : currentPlan;
	const currentValue = Number(PLAN_LIMITS[currentPlan][limit]);
	return PLANS.find((plan) => Number(PLAN_LIMITS[plan][limit]) > currentValue) ?? currentPlan;
}

/** The whole percentage that yearly billing saves on every plan, or 0 when there is no saving. */
export function calculateYearlySavingPercent(products: readonly Product[]): number {
	const savingRatios = products.flatMap(({ offers: { month, year } }) =>
		month && year ? [1 - year.price / (12 * month.price)] : [],
	);
	return savingRatios.length === 0 ? 0 : Math.max(0, Math.floor(100 * Math.min(...savingRatios)));
}
