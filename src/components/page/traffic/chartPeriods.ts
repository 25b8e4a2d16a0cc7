import { type DatedCounts, type Language, sumEventCounts } from "@wijha/domain";
import { addDays } from "date-fns/addDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import { uniqBy } from "es-toolkit";
import { formatDate } from "@/lib/formatDate";

export const DAYS_PER_WEEK = 7;
const MAX_DAILY_BAR_COUNT = 31;

/** One bar of the chart: a day, or a month of a long range. `date` is its first day. */
export interface ChartPeriod extends DatedCounts {
	name: string;
	axisLabel: string;
}

export function listChartPeriods(days: readonly DatedCounts[], language: Language): ChartPeriod[] {
	return days.length > MAX_DAILY_BAR_COUNT
		? listMonthPeriods(days, language)
		: listDayPeriods(days, language);
}

function listDayPeriods(days: readonly DatedCounts[], language: Language): ChartPeriod[] {
	const axisPattern = days.length > DAYS_PER_WEEK ? "d MMM" : "EEE";
	return days.map((day) => ({
		...day,
		name: formatDate(parseISO(day.date), "EEEE d MMM", language),
		axisLabel: formatDate(parseISO(day.date), axisPattern, language),
	}));
}

/** A month that the range covers only in part is named by its days, as in "1–8 Jan 2027". */
function listMonthPeriods(days: readonly DatedCounts[], language: Language): ChartPeriod[] {
	return uniqBy(days, getYearMonth).map((firstDay) => {
		const monthDays = days.filter((day) => getYearMonth(day) === getYearMonth(firstDay));
		const startDate = parseISO(firstDay.date);
		const endDate = addDays(startDate, monthDays.length - 1);
		const isWholeMonth = monthDays.length === getDaysInMonth(startDate);
		return {
			date: firstDay.date,
			...sumEventCounts(monthDays),
			name: isWholeMonth
				? formatDate(startDate, "MMMM yyyy", language)
				: `${startDate.getDate()}–${formatDate(endDate, "d MMM yyyy", language)}`,
			axisLabel: formatDate(startDate, "MMM yyyy", language),
		};
	});
}

function getYearMonth({ date }: DatedCounts): string {
	return date.slice(0, "YYYY-MM".length);
}
