import { type Language, normalizeDigits, resolveTimeZone } from "@wijha/domain";

const LOCALES: Record<Language, string> = { en: "en-GB", ar: "ar-u-ca-gregory" };

/** Formats timeMs in timeZone, with its year only when that is not the year of `now`. */
export function formatScheduleTime(
	timeMs: number,
	timeZone: string,
	language: Language,
	now: Date,
): string {
	const date = new Date(timeMs);
	// @date-fns/tz needs an Intl polyfill on Hermes, whose own DateTimeFormat supports timeZone.
	const text = new Intl.DateTimeFormat(LOCALES[language], {
		timeZone: resolveTimeZone(timeZone),
		year: date.getFullYear() === now.getFullYear() ? undefined : "numeric",
		month: "short",
		day: "numeric",
		hour: "numeric",
		minute: "2-digit",
		hourCycle: "h12",
	}).format(date);
	return normalizeDigits(text).replace(
		/\s([ap]m)$/,
		(_match, period: string) => ` ${period.toUpperCase()}`,
	);
}
