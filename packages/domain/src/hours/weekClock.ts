import { memoize } from "es-toolkit";
import { WEEKDAYS, type Weekday } from "./openingHoursSchema";

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

// Hermes supports these options natively, unlike the offset formats that @date-fns/tz needs.
const getClockFormat = memoize(
	(timeZone: string): Intl.DateTimeFormat =>
		new Intl.DateTimeFormat("en-US", {
			timeZone,
			weekday: "long",
			hour: "2-digit",
			minute: "2-digit",
			hour12: false,
		}),
);

/** Returns timeZone, or "UTC" when the runtime does not know it. The page schema checks only its syntax. */
export function resolveTimeZone(timeZone: string): string {
	try {
		getClockFormat(timeZone);
		return timeZone;
	} catch {
		return "UTC";
	}
}

/** Returns the wall-clock time of `date` in timeZone, as minutes since Sunday 00:00. */
export function getMinuteOfWeek(date: Date, timeZone: string): number {
	const clockText = getClockFormat(resolveTimeZone(timeZone)).format(date).toLowerCase();
	const dayIndex = WEEKDAYS.findIndex((weekday) => clockText.includes(weekday));
	// Some engines format midnight as 24:00.
	const minuteOfDay = parseTimeOfDay(clockText.replace(/[^\d:]/g, "")) % MINUTES_PER_DAY;
	return dayIndex * MINUTES_PER_DAY + minuteOfDay;
}

/** minuteOfWeek may lie in a following week. */
export function getWeekday(minuteOfWeek: number): Weekday {
	return WEEKDAYS[Math.floor(minuteOfWeek / MINUTES_PER_DAY) % WEEKDAYS.length] ?? "sunday";
}

/** Converts "HH:mm" to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
	const [hour = 0, minute = 0] = time.split(":").map(Number);
	return hour * 60 + minute;
}
