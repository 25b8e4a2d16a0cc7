import { tz } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { range } from "es-toolkit";

/** A day as YYYY-MM-DD, which sorts and compares as a string. */
export type CalendarDate = string;

/** Returns the day on which `instant` falls in timeZone. */
export function getCalendarDate(instant: Date, timeZone: string): CalendarDate {
	return formatISO(instant, { representation: "date", in: tz(timeZone) });
}

/** Returns the first day of the period of dayCount days that ends with endDate. */
export function getPeriodStartDate(endDate: CalendarDate, dayCount: number): CalendarDate {
	return addCalendarDays(endDate, 1 - dayCount);
}

/** Lists the dayCount days that end with endDate, oldest first. */
export function listPeriodDates(endDate: CalendarDate, dayCount: number): CalendarDate[] {
	const startDate = getPeriodStartDate(endDate, dayCount);
	return range(dayCount).map((dayIndex) => addCalendarDays(startDate, dayIndex));
}

function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
	return formatISO(addDays(parseISO(date), dayCount), { representation: "date" });
}
