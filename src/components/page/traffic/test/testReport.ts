import { buildAnalyticsReport, type DailyStat } from "@wijha/domain";

/** Creates a getAnalytics response for the range that ends on Friday 2027-01-08, the default date of dailyStats. */
export function createAnalyticsResponse(dailyStats: Partial<DailyStat>[], rangeDays = 7) {
	const endDate = "2027-01-08";
	const report = buildAnalyticsReport(
		dailyStats.map((fields) => ({
			pageId: "owner",
			date: endDate,
			views: 0,
			clicks: 0,
			...fields,
		})),
		{ endDate, rangeDays, includesPreviousPeriod: true },
	);
	return { ok: true, value: report };
}
