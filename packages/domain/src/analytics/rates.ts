import BigNumber from "bignumber.js";
import { round } from "es-toolkit";
import type { AnalyticsReport } from "./analyticsReport";

/** A value is undefined when the previous period gives nothing to compare with. */
export interface PeriodChanges {
	/** In percent. */
	views?: number;
	/** In percent. */
	clicks?: number;
	/** In percentage points. */
	clickRate?: number;
}

/** Returns part ÷ total × 100, rounded half up to 1 decimal, or 0 when `total` is 0. */
export function calculatePercentage(part: number, total: number): number {
	if (total === 0) return 0;
	// Binary floating point would round 23 of 80 (28.75) down.
	return new BigNumber(part)
		.times(100)
		.dividedBy(total)
		.decimalPlaces(1, BigNumber.ROUND_HALF_UP)
		.toNumber();
}

/** The result exceeds 100 when visitors tap more than one link per view. */
export function calculateClickThroughRate(clickCount: number, viewCount: number): number {
	return calculatePercentage(clickCount, viewCount);
}

export function calculatePeriodChanges({
	totals,
	previousTotals,
}: Pick<AnalyticsReport, "totals" | "previousTotals">): PeriodChanges {
	if (!previousTotals || previousTotals.views === 0) return {};
	const clickRate = calculateClickThroughRate(totals.clicks, totals.views);
	const previousClickRate = calculateClickThroughRate(previousTotals.clicks, previousTotals.views);
	return {
		views: calculatePercentChange(totals.views, previousTotals.views),
		clicks: calculatePercentChange(totals.clicks, previousTotals.clicks),
		clickRate: round(clickRate - previousClickRate, 1),
	};
}

function calculatePercentChange(count: number, previousCount: number): number | undefined {
	return previousCount === 0
		? undefined
		: calculatePercentage(count - previousCount, previousCount);
}
