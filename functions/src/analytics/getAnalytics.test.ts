import type { Plan } from "@wijha/domain";
import { createTestServer } from "../test/testServer";
import { getDailyStatRef } from "./dailyStats";

/** The test server's clock starts on 2027-01-08. */
async function createOwnerWithViews(plan: Plan, viewsByDate: Record<string, number> = {}) {
	const server = createTestServer();
	const { uid } = await server.createOwner({ plan });
	for (const [date, views] of Object.entries(viewsByDate)) {
		await getDailyStatRef(server.firestore, uid, date, 0).set({
			pageId: uid,
			date,
			views,
			clicks: 0,
		});
	}
	const getAnalytics = (rangeDays: number) =>
		server.callFunction("getAnalytics", { rangeDays }, { uid });
	return { server, getAnalytics };
}

describe("getAnalytics", () => {
	it.each([
		["free", 30],
		["starter", 365],
	] as const)("refuses the %s plan a range of %i days", async (plan, rangeDays) => {
		const { getAnalytics } = await createOwnerWithViews(plan);
		expect(await getAnalytics(rangeDays)).toEqual({ ok: false, error: "rangeLocked" });
	});

	it("applies the Free range once the plan has expired", async () => {
		const { server, getAnalytics } = await createOwnerWithViews("pro");
		server.clock.now = new Date("2028-02-01T00:00:00Z");
		expect(await getAnalytics(30)).toEqual({ ok: false, error: "rangeLocked" });
	});

	it("counts day 365 and not day 366", async () => {
		const { getAnalytics } = await createOwnerWithViews("pro", {
			"2026-01-08": 100,
			"2026-01-09": 10,
			"2027-01-08": 1,
		});
		expect(await getAnalytics(365)).toMatchObject({ value: { totals: { views: 11 } } });
	});

	it.each([
		["free", 7, null],
		["starter", 7, { views: 10, clicks: 0 }],
		["starter", 30, null],
		["pro", 30, { views: 100, clicks: 0 }],
		["pro", 365, null],
	] as const)(
		"on %s with %i days returns previousTotals %j",
		async (plan, rangeDays, previousTotals) => {
			const { getAnalytics } = await createOwnerWithViews(plan, {
				"2026-12-01": 100,
				"2027-01-01": 10,
			});
			expect(await getAnalytics(rangeDays)).toMatchObject({ value: { previousTotals } });
		},
	);

	it("returns none of another owner's statistics", async () => {
		const { server } = await createOwnerWithViews("pro", { "2027-01-08": 5 });
		const otherOwner = await server.createOwner();
		expect(await server.callFunction("getAnalytics", { rangeDays: 7 }, otherOwner)).toMatchObject({
			value: { totals: { views: 0 } },
		});
	});

	it("rejects a range that is not 7, 30 or 365", async () => {
		const { getAnalytics } = await createOwnerWithViews("pro");
		await expect(getAnalytics(14)).rejects.toMatchObject({ code: "invalid-argument" });
	});
});
