import type { User } from "../accounts";
import { createTestUser } from "../test";
import { countRemainingAssistantUses } from "./quota";

describe("countRemainingAssistantUses", () => {
	it.each<[string, Partial<User>, number]>([
		["Free", { plan: "free" }, 5],
		["Starter", { plan: "starter" }, 50],
		["Pro after 4 uses", { plan: "pro", aiUsesThisMonth: 4 }, 296],
		["a count from an earlier month", { aiMonth: "2026-12", aiUsesThisMonth: 5 }, 5],
		[
			"an expired plan with more uses than Free allows",
			{ plan: "pro", planExpiresAt: new Date(0), aiUsesThisMonth: 40 },
			0,
		],
	])("counts the uses of %s", (_description, fields, expectedCount) => {
		const now = new Date("2027-01-01T00:00:00Z");

		expect(countRemainingAssistantUses(createTestUser(fields), now)).toBe(expectedCount);
	});
});
