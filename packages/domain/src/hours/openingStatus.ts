import { type OpeningHours, WEEKDAYS } from "./openingHoursSchema";
import { getMinuteOfWeek, MINUTES_PER_DAY, MINUTES_PER_WEEK, parseTimeOfDay } from "./weekClock";

/** Includes startMinute and excludes endMinute. */
interface MinuteInterval {
	startMinute: number;
	endMinute: number;
}

/** Both minutes are wall-clock time, counted from the current week's Sunday 00:00. */
export interface OpeningStatus {
	isOpen: boolean;
	currentMinute: number;
	/** When isOpen next changes, or null when it never does. */
	changeMinute: number | null;
}

/** Converts "HH:mm-HH:mm" to minutes since midnight. endMinute exceeds one day when the shift passes midnight. */
export function parseShift(shift: string): MinuteInterval {
	const [startMinute = 0, endMinute = 0] = shift.split("-").map(parseTimeOfDay);
	return {
		startMinute,
		endMinute: endMinute > startMinute ? endMinute : endMinute + MINUTES_PER_DAY,
	};
}

export function getOpeningStatus(
	openingHours: OpeningHours,
	timeZone: string,
	now: Date,
): OpeningStatus {
	const currentMinute = getMinuteOfWeek(now, timeZone);
	const interval = listOpenIntervals(openingHours).find(
		({ endMinute }) => endMinute > currentMinute,
	);
	if (!interval) return { isOpen: false, currentMinute, changeMinute: null };
	if (interval.startMinute > currentMinute) {
		return { isOpen: false, currentMinute, changeMinute: interval.startMinute };
	}
	const isAlwaysOpen = interval.endMinute - interval.startMinute >= MINUTES_PER_WEEK;
	return { isOpen: true, currentMinute, changeMinute: isAlwaysOpen ? null : interval.endMinute };
}

/** Lists the shifts of the previous, current and next week in order, merging those that touch or overlap. */
function listOpenIntervals(openingHours: OpeningHours): MinuteInterval[] {
	const shiftIntervals = [...WEEKDAYS, ...WEEKDAYS, ...WEEKDAYS].flatMap((weekday, dayIndex) => {
		const dayStartMinute = dayIndex * MINUTES_PER_DAY - MINUTES_PER_WEEK;
		return openingHours[weekday].map(parseShift).map(({ startMinute, endMinute }) => ({
			startMinute: dayStartMinute + startMinute,
			endMinute: dayStartMinute + endMinute,
		}));
	});
	shiftIntervals.sort((left, right) => left.startMinute - right.startMinute);

	const mergedIntervals: MinuteInterval[] = [];
	for (const interval of shiftIntervals) {
		const previous = mergedIntervals.at(-1);
		if (previous && interval.startMinute <= previous.endMinute) {
			previous.endMinute = Math.max(previous.endMinute, interval.endMinute);
		} else {
			mergedIntervals.push(interval);
		}
	}
	return mergedIntervals;
}
