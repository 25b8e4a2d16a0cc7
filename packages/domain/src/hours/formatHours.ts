import type { Language, LocalizedText } from "../text";
import type { Weekday } from "./openingHoursSchema";
import { type OpeningStatus, parseShift } from "./openingStatus";
import { getWeekday, MINUTES_PER_DAY } from "./weekClock";

/** Page content in both languages, independent of the app's language. */
export const WEEKDAY_NAMES: Record<Weekday, LocalizedText> = {
	sunday: { en: "Sunday", ar: "الأحد" },
	monday: { en: "Monday", ar: "الاثنين" },
	tuesday: { en: "Tuesday", ar: "الثلاثاء" },
	wednesday: { en: "Wednesday", ar: "الأربعاء" },
	thursday: { en: "Thursday", ar: "الخميس" },
	friday: { en: "Friday", ar: "الجمعة" },
	saturday: { en: "Saturday", ar: "السبت" },
};

const HOURS_STRINGS = {
	am: { en: "AM", ar: "ص" },
	pm: { en: "PM", ar: "م" },
	openAllDay: { en: "Open 24 hours", ar: "مفتوح 24 ساعة" },
	openUntil: { en: "Open until", ar: "مفتوح حتى" },
	opens: { en: "Opens", ar: "يفتح" },
	today: { en: "today", ar: "اليوم" },
	closed: { en: "Closed", ar: "مغلق" },
} satisfies Record<string, LocalizedText>;

/** Formats minutes since a midnight as "11 PM" or "7:30 ص". */
export function formatTimeOfDay(minuteCount: number, language: Language): string {
	const hour = Math.floor(minuteCount / 60) % 24;
	const minute = minuteCount % 60;
	const minuteText = minute === 0 ? "" : `:${String(minute).padStart(2, "0")}`;
	return `${hour % 12 || 12}${minuteText} ${HOURS_STRINGS[hour < 12 ? "am" : "pm"][language]}`;
}

/** Formats one day's shifts in order, one line each: "7 AM – 11 PM", "Open 24 hours" or "Closed". */
export function formatShifts(shifts: readonly string[], language: Language): string[] {
	if (shifts.length === 0) return [HOURS_STRINGS.closed[language]];
	return [...shifts]
		.sort()
		.map(parseShift)
		.map(({ startMinute, endMinute }) =>
			startMinute === 0 && endMinute === MINUTES_PER_DAY
				? HOURS_STRINGS.openAllDay[language]
				: `${formatTimeOfDay(startMinute, language)} – ${formatTimeOfDay(endMinute, language)}`,
		);
}

/** Returns "Open until 11 PM", "Opens today 4 PM", "Opens Sunday 7 AM", "Open 24 hours" or "Closed". */
export function formatOpeningStatus(
	{ isOpen, currentMinute, changeMinute }: OpeningStatus,
	language: Language,
): string {
	if (changeMinute === null) return HOURS_STRINGS[isOpen ? "openAllDay" : "closed"][language];
	const time = formatTimeOfDay(changeMinute, language);
	const weekdayName = WEEKDAY_NAMES[getWeekday(changeMinute)][language];
	if (isOpen) {
		const closesWithinDay = changeMinute - currentMinute <= MINUTES_PER_DAY;
		return `${HOURS_STRINGS.openUntil[language]} ${closesWithinDay ? time : `${weekdayName} ${time}`}`;
	}
	const opensToday =
		Math.floor(changeMinute / MINUTES_PER_DAY) === Math.floor(currentMinute / MINUTES_PER_DAY);
	return `${HOURS_STRINGS.opens[language]} ${opensToday ? HOURS_STRINGS.today[language] : weekdayName} ${time}`;
}
