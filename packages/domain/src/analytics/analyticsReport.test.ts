import { buildAnalyticsReport, type DailyStat } from "./analyticsReport";

const PERIOD = { endDate: "2027-01-08", rangeDays: 2, includesPreviousPeriod: true };

function createDailyStat(fields: Partial<DailyStat>): DailyStat {
	return { pageId: "owner", date: PERIOD.endDate, views: 0, clicks: 0, ...fields };
}

describe("buildAnalyticsReport", () => {
	it("sums the shards of each day, and lists days without events", () => {
		const shards = [createDailyStat({ views: 2, clicks: 1 }), createDailyStat({ views: 3 })];
		expect(buildAnalyticsReport(shards, PERIOD).days).toEqual([
			{ date: "2027-01-07", views: 0, clicks: 0 },
			{ date: "2027-01-08", views: 5, clicks: 1 },
		]);
	});

	it("counts the day before the range in previousTotals only", () => {
		const dailyStats = [
			createDailyStat({ date: "2027-01-06", views: 4 }),
			createDailyStat({ date: "2027-01-07", views: 1 }),
		];
		expect(buildAnalyticsReport(dailyStats, PERIOD)).toMatchObject({
			totals: { views: 1 },
			previousTotals: { views: 4 },
		});
	});

	it.each(["link-1", "constructor"])("sums the clicks of the block id %s", (blockId) => {
		const shard = createDailyStat({ clicksByBlockId: { [blockId]: 2 } });
		expect(buildAnalyticsReport([shard, shard], PERIOD).links).toEqual([{ blockId, clicks: 4 }]);
	});
});
