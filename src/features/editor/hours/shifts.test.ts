import {
	appendShift,
	DEFAULT_OPENING_HOURS,
	findDayRemark,
	getShiftTime,
	setShiftTime,
} from "./shifts";

const HOURS = { ...DEFAULT_OPENING_HOURS, thursday: ["07:00-12:00", "18:00-03:00"] };
const LATE_CLOSING = { weekday: "thursday", shiftIndex: 1, bound: "endMinute" };

describe("setShiftTime", () => {
	it("changes one time of one shift", () => {
		expect(setShiftTime(HOURS, LATE_CLOSING, new Date("2000-01-01T01:30:00Z"))).toEqual({
			...HOURS,
			thursday: ["07:00-12:00", "18:00-01:30"],
		});
	});

	it("keeps a shift that passes midnight when its own time is confirmed", () => {
		expect(setShiftTime(HOURS, LATE_CLOSING, getShiftTime(HOURS, LATE_CLOSING))).toEqual(HOURS);
	});
});

describe("appendShift", () => {
	it.each([
		["07:00-12:00", "13:00-17:00"],
		["16:00-23:30", "00:30-04:30"],
	])("follows %s with %s", (shift, expectedShift) => {
		expect(appendShift([shift])).toEqual([shift, expectedShift]);
	});
});

describe("findDayRemark", () => {
	it.each([
		[[], "closed"],
		[["16:00-22:00", "09:00-16:00"], undefined],
		[["18:00-00:00"], undefined],
		[["18:00-03:00"], "nextDay"],
		[["00:00-00:00"], "allDay"],
		[["16:00-22:00", "09:00-17:00"], "overlap"],
	])("for %j is %s", (shifts, expectedRemark) => {
		expect(findDayRemark(shifts)).toBe(expectedRemark);
	});
});
