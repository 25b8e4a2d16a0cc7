import { type OpeningHours, parseShift, type Weekday } from "@wijha/domain";
import { millisecondsInMinute, minutesInDay, minutesInHour } from "date-fns/constants";

export type ShiftBound = "startMinute" | "endMinute";

/** One time of the opening hours. */
export interface ShiftTimePath {
	weekday: Weekday;
	shiftIndex: number;
	bound: ShiftBound;
}

const DEFAULT_SHIFTS = ["09:00-17:00"];
const BREAK_MINUTES = minutesInHour;
const ADDED_SHIFT_MINUTES = 4 * minutesInHour;
const PICKER_MIDNIGHT_MS = Date.UTC(2000, 0, 1);

/** The picker shows a time of day as a date in this zone, which has no daylight saving time. */
export const PICKER_TIME_ZONE = "UTC";

export const DEFAULT_OPENING_HOURS: OpeningHours = {
	sunday: DEFAULT_SHIFTS,
	monday: DEFAULT_SHIFTS,
	tuesday: DEFAULT_SHIFTS,
	wednesday: DEFAULT_SHIFTS,
	thursday: DEFAULT_SHIFTS,
	friday: DEFAULT_SHIFTS,
	saturday: DEFAULT_SHIFTS,
};

/** The shifts for a day that is switched on: those of the first open day. */
export function suggestDayShifts(openingHours: OpeningHours): string[] {
	return Object.values(openingHours).find((shifts) => shifts.length > 0) ?? DEFAULT_SHIFTS;
}

/** Appends a shift that starts after a break. */
export function appendShift(shifts: readonly string[]): string[] {
	const startMinute =
		Math.max(...shifts.map((shift) => parseShift(shift).endMinute)) + BREAK_MINUTES;
	return [...shifts, formatShift({ startMinute, endMinute: startMinute + ADDED_SHIFT_MINUTES })];
}

export function getShiftTime(
	openingHours: OpeningHours,
	{ weekday, shiftIndex, bound }: ShiftTimePath,
): Date {
	return createPickerDate(parseShift(openingHours[weekday][shiftIndex] ?? "")[bound]);
}

export function setShiftTime(
	openingHours: OpeningHours,
	{ weekday, shiftIndex, bound }: ShiftTimePath,
	time: Date,
): OpeningHours {
	const minute = time.getUTCHours() * minutesInHour + time.getUTCMinutes();
	const shifts = openingHours[weekday].map((shift, index) =>
		index === shiftIndex ? formatShift({ ...parseShift(shift), [bound]: minute }) : shift,
	);
	return { ...openingHours, [weekday]: shifts };
}

/** Finds what the times of one day do not make obvious. */
export function findDayRemark(
	shifts: readonly string[],
): "closed" | "overlap" | "allDay" | "nextDay" | undefined {
	const intervals = [...shifts].sort().map(parseShift);
	if (intervals.length === 0) return "closed";
	if (
		intervals.some(({ startMinute }, index) => startMinute < (intervals[index - 1]?.endMinute ?? 0))
	)
		return "overlap";
	if (intervals.some(({ startMinute, endMinute }) => endMinute - startMinute === minutesInDay))
		return "allDay";
	return intervals.some(({ endMinute }) => endMinute > minutesInDay) ? "nextDay" : undefined;
}

function formatShift({ startMinute, endMinute }: Record<ShiftBound, number>): string {
	// Characters 11 to 15 of an ISO date are "HH:mm".
	return [startMinute, endMinute]
		.map((minute) => createPickerDate(minute).toISOString().slice(11, 16))
		.join("-");
}

function createPickerDate(minute: number): Date {
	return new Date(PICKER_MIDNIGHT_MS + minute * millisecondsInMinute);
}
