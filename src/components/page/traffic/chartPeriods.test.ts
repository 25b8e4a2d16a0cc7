import { type Language, listPeriodDates } from "@wijha/domain";
import { listChartPeriods } from "./chartPeriods";

/** Lists the periods of a range that ends on 2027-01-08 and has one view a day. */
function listPeriods(rangeDays: number, language: Language = "en") {
	const days = listPeriodDates("2027-01-08", rangeDays).map((date) => ({
		date,
		views: 1,
		clicks: 0,
	}));
	return listChartPeriods(days, language);
}

describe("listChartPeriods", () => {
	it.each([
		[7, 7],
		[30, 30],
		[365, 13],
	])("splits %i days into %i periods", (rangeDays, expectedCount) => {
		expect(listPeriods(rangeDays)).toHaveLength(expectedCount);
	});

	it.each([
		{ index: 0, name: "9–31 Jan 2026", views: 23 },
		{ index: 1, name: "February 2026", views: 28 },
		{ index: 12, name: "1–8 Jan 2027", views: 8 },
	])("sums $views views for $name", ({ index, ...expectedPeriod }) => {
		expect(listPeriods(365)[index]).toMatchObject(expectedPeriod);
	});

	it("names a day in Arabic with Western digits", () => {
		expect(listPeriods(7, "ar").at(-1)?.name).toBe("الجمعة 8 يناير");
	});
});
