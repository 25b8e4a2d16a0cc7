import { INPUT_CASES } from "../test";
import { calculateClickThroughRate, calculatePeriodChanges } from "./rates";

describe("calculateClickThroughRate", () => {
	it.each(INPUT_CASES.clickThroughRates)(
		"returns $expectedRate for $clickCount clicks and $viewCount views",
		({ clickCount, viewCount, expectedRate }) => {
			expect(calculateClickThroughRate(clickCount, viewCount)).toBe(expectedRate);
		},
	);
});

describe("calculatePeriodChanges", () => {
	const totals = { views: 120, clicks: 40 };

	it("returns counts in percent and the click rate in percentage points", () => {
		const previousTotals = { views: 100, clicks: 60 };
		expect(calculatePeriodChanges({ totals, previousTotals })).toEqual({
			views: 20,
			clicks: -33.3,
			clickRate: -26.7,
		});
	});

	it("returns no change in clicks when the previous period had none", () => {
		const previousTotals = { views: 100, clicks: 0 };
		expect(calculatePeriodChanges({ totals, previousTotals }).clicks).toBeUndefined();
	});

	it.each([null, { views: 0, clicks: 0 }])(
		"returns no changes for previousTotals %j",
		(previousTotals) => {
			expect(calculatePeriodChanges({ totals, previousTotals })).toEqual({});
		},
	);
});
