import { getEffectivePlan, PLAN_LIMITS, PLANS } from "./planLimits";

it.each([
	["links", [5, 25, Infinity]],
	["sections", [2, 10, Infinity]],
	["menuCategories", [1, Infinity, Infinity]],
	["menuItems", [10, 50, Infinity]],
	["analyticsDays", [7, 30, 365]],
	["assistantRequests", [5, 50, 300]],
	["customTheme", [false, true, true]],
	["badgeRemoval", [false, false, true]],
])("limits %s on Free, Starter and Pro to %p", (limitName, expectedLimits) => {
	expect(PLANS.map((plan) => PLAN_LIMITS[plan][limitName])).toEqual(expectedLimits);
});

describe("getEffectivePlan", () => {
	const now = new Date("2027-01-08T12:00:00Z");

	it.each([
		["pro", "1 ms before planExpiresAt", new Date("2027-01-08T12:00:00.001Z")],
		["free", "at planExpiresAt", now],
		["pro", "when planExpiresAt is null", null],
	])("returns %s %s", (expectedPlan, _description, planExpiresAt) => {
		expect(getEffectivePlan({ plan: "pro", planExpiresAt }, now)).toBe(expectedPlan);
	});
});
