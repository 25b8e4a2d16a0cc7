import fc from "fast-check";
import { createTestContent, createTestLink } from "../test";
import {
	formatOpeningStatus,
	formatShifts,
	formatTimeOfDay,
	getNextBoundaryMs,
	getOpeningStatus,
	getScheduleStatus,
	type OpeningHours,
	parseTimeOfDay,
	WEEKDAYS,
} from ".";

const MS_PER_MINUTE = 60_000;

function createHours(
	shiftsByDay: Partial<OpeningHours>,
	defaultShifts: string[] = [],
): OpeningHours {
	return Object.fromEntries(
		WEEKDAYS.map((weekday) => [weekday, shiftsByDay[weekday] ?? defaultShifts]),
	) as OpeningHours;
}

function formatStatus(
	hours: OpeningHours,
	time: string | number,
	timeZone = "Asia/Riyadh",
): string {
	return formatOpeningStatus(getOpeningStatus(hours, timeZone, new Date(time)), "en");
}

describe("opening status", () => {
	const hours = createHours({
		sunday: ["07:00-23:00"],
		monday: ["16:00-22:30", "08:00-12:00"],
		thursday: ["18:00-03:00"],
	});

	// 3 January 2027 is a Sunday.
	it.each([
		["at the opening minute", "03T07:00", "Open until 11 PM"],
		["one minute before opening", "03T06:59", "Opens today 7 AM"],
		["at the closing minute", "03T23:00", "Opens Monday 8 AM"],
		["between split shifts", "04T13:00", "Opens today 4 PM"],
		["in the second shift", "04T17:00", "Open until 10:30 PM"],
		["on Friday at 01:00, in Thursday's shift", "08T01:00", "Open until 3 AM"],
		["after the week's last shift", "09T20:00", "Opens Sunday 7 AM"],
	])("is correct %s", (_description, dayAndTime, expectedStatus) => {
		expect(formatStatus(hours, `2027-01-${dayAndTime}+03:00`)).toBe(expectedStatus);
	});

	it("carries Saturday's shift into the next week", () => {
		expect(formatStatus(createHours({ saturday: ["20:00-02:00"] }), "2027-01-03T00:30+03:00")).toBe(
			"Open until 2 AM",
		);
	});

	it("merges adjacent shifts and names the day when closing is over 24 hours away", () => {
		const weekendHours = createHours({ friday: ["00:00-00:00"], saturday: ["00:00-18:00"] });
		expect(formatStatus(weekendHours, "2027-01-08T09:00+03:00")).toBe("Open until Saturday 6 PM");
	});

	it.each([
		[["00:00-00:00"], "Open 24 hours"],
		[["09:00-09:00"], "Open 24 hours"],
		[[], "Closed"],
	])("formats %j on every day as %s", (shifts, expectedStatus) => {
		expect(formatStatus(createHours({}, shifts), "2027-01-08T09:00Z")).toBe(expectedStatus);
	});

	it.each([
		["2027-01-04T06:30Z", "Opens today 9 AM"],
		["2027-07-05T06:30Z", "Open until 5 PM"],
	])("follows daylight saving in Cairo at %s", (time, expectedStatus) => {
		expect(formatStatus(createHours({}, ["09:00-17:00"]), time, "Africa/Cairo")).toBe(
			expectedStatus,
		);
	});

	it("uses UTC for an unknown time zone", () => {
		expect(formatStatus(hours, "2027-01-03T06:00Z", "Unknown/Zone")).toBe("Opens today 7 AM");
	});

	it("is formatted in Arabic", () => {
		const status = getOpeningStatus(hours, "Asia/Riyadh", new Date("2027-01-09T20:00+03:00"));
		expect(formatOpeningStatus(status, "ar")).toBe("يفتح الأحد 7 ص");
	});
});

describe("time formatting", () => {
	it.each([
		["00:00", "12 AM"],
		["12:00", "12 PM"],
		["07:05", "7:05 AM"],
		["23:30", "11:30 PM"],
	])("formats %s as %s", (time, expectedText) => {
		expect(formatTimeOfDay(parseTimeOfDay(time), "en")).toBe(expectedText);
	});

	it("lists a day's shifts in chronological order", () => {
		expect(formatShifts(["16:00-01:00", "08:00-12:00"], "en")).toEqual([
			"8 AM – 12 PM",
			"4 PM – 1 AM",
		]);
	});
});

describe("getScheduleStatus", () => {
	it.each([
		[null, null, "active"],
		[1000, null, "active"],
		[1001, null, "upcoming"],
		[null, 1001, "active"],
		[null, 1000, "ended"],
	])("at 1000 ms, with start %s and end %s, is %s", (startsAtMs, endsAtMs, expectedStatus) => {
		expect(getScheduleStatus({ startsAtMs, endsAtMs }, new Date(1000))).toBe(expectedStatus);
	});
});

describe("getNextBoundaryMs", () => {
	it("is Infinity for a page without schedules or hours", () => {
		expect(getNextBoundaryMs(createTestContent({ blocks: [createTestLink()] }), new Date(0))).toBe(
			Infinity,
		);
	});

	it("is the earliest future start or end of a link", () => {
		const blocks = [
			createTestLink({ startsAtMs: 500, endsAtMs: 3000 }),
			createTestLink({ startsAtMs: 2000 }),
		];
		expect(getNextBoundaryMs(createTestContent({ blocks }), new Date(1000))).toBe(2000);
	});

	it("is never later than a change of the opening status, also around a daylight-saving change", () => {
		const time = fc
			.integer({ min: 0, max: 1439 })
			.map((minute) => new Date(minute * MS_PER_MINUTE).toISOString().slice(11, 16));
		const shifts = fc.array(
			fc.tuple(time, time).map((times) => times.join("-")),
			{ maxLength: 3 },
		);
		const timeMs = fc.integer({ min: Date.parse("2027-04-29"), max: Date.parse("2027-05-01") });
		const timeZone = "Africa/Cairo";

		fc.assert(
			fc.property(shifts, shifts, timeMs, (thursday, otherShifts, nowMs) => {
				const openingHours = createHours({ thursday }, otherShifts);
				const boundaryMs = getNextBoundaryMs(
					createTestContent({ page: { openingHours, timeZone } }),
					new Date(nowMs),
				);
				expect(boundaryMs).toBeGreaterThan(nowMs);
				expect(formatStatus(openingHours, boundaryMs - 1, timeZone)).toBe(
					formatStatus(openingHours, nowMs, timeZone),
				);
			}),
			{ seed: 1, numRuns: 500 },
		);
	});
});
