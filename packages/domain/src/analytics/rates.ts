import BigNumber from "bignumber.js";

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

/** Returns the change in percent, or undefined when previousCount is 0. */
export function calculatePercentChange(count: number, previousCount: number): number | undefined {
	return previousCount === 0
		? undefined
		: calculatePercentage(count - previousCount, previousCount);
}
