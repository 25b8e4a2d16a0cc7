import { INPUT_CASES } from "../test";
import { calculateClickThroughRate, calculatePercentChange } from "./rates";

describe("calculateClickThroughRate", () => {
	it.each(INPUT_CASES.clickThroughRates)(
		"returns $expectedRate for $clickCount clicks and $viewCount views",
		({ clickCount, viewCount, expectedRate }) => {
			expect(calculateClickThroughRate(clickCount, viewCount)).toBe(expectedRate);
		},
	);
});

describe("calculatePercentChange", () => {
	it.each([
		{ count: 118, previousCount: 100, expectedChange: 18 },
		{ count: 2, previousCount: 3, expectedChange: -33.3 },
		{ count: 0, previousCount: 5, expectedChange: -100 },
		{ count: 5, previousCount: 5, expectedChange: 0 },
		{ count: 5, previousCount: 0, expectedChange: undefined },
	])("returns $expectedChange from $previousCount to $count", (testCase) => {
		expect(calculatePercentChange(testCase.count, testCase.previousCount)).toBe(
			testCase.expectedChange,
		);
	});
});
