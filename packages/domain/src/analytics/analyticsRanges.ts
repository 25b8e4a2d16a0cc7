import { PLAN_LIMITS, type Plan } from "../plans/planLimits";

/** The selectable ranges, in days. Each ends with the current day. */
export const ANALYTICS_RANGES = [7, 30, 365] as const;
export type AnalyticsRange = (typeof ANALYTICS_RANGES)[number];

/** Returns whether `plan` may read the statistics of the last dayCount days. */
export function isRangeAllowed(dayCount: number, plan: Plan): boolean {
	return dayCount <= PLAN_LIMITS[plan].analyticsDays;
}
