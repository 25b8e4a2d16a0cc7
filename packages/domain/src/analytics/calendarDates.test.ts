import { getCalendarDate, listPeriodDates } from "./calendarDates";

describe("getCalendarDate", () => {
	it.each([
		["2027-01-08T20:59:59Z", "2027-01-08"],
		["2027-01-08T21:30:00Z", "2027-01-09"],
	])("dates %s as %s in Riyadh", (instant, expectedDate) => {
		expect(getCalendarDate(new Date(instant), "Asia/Riyadh")).toBe(expectedDate);
	});

	// Cairo moved from UTC+2 to UTC+3 at the start of 24 April 2026, and back at the end of 29 October.
	it.each([
		["2026-04-23T21:30:00Z", "2026-04-23"],
		["2026-04-23T22:00:00Z", "2026-04-24"],
		["2026-04-24T21:30:00Z", "2026-04-25"],
		["2026-10-28T21:30:00Z", "2026-10-29"],
		["2026-10-29T21:30:00Z", "2026-10-29"],
		["2026-10-29T22:00:00Z", "2026-10-30"],
	])("dates %s as %s around a daylight-saving change in Cairo", (instant, expectedDate) => {
		expect(getCalendarDate(new Date(instant), "Africa/Cairo")).toBe(expectedDate);
	});
});

describe("listPeriodDates", () => {
	it.each([
		["2027-01-01", ["2026-12-30", "2026-12-31", "2027-01-01"]],
		["2028-03-01", ["2028-02-28", "2028-02-29", "2028-03-01"]],
	])("lists the 3 days that end with %s", (endDate, expectedDates) => {
		expect(listPeriodDates(endDate, 3)).toEqual(expectedDates);
	});
});
