import { type DatedCounts, type Language, sumCountsByMonth } from "@wijha/domain";
import { parseISO } from "date-fns/parseISO";
import { formatDate } from "@/lib/formatDate";

export const DAYS_PER_WEEK = 7;
const MAX_DAILY_BAR_COUNT = 31;

/** One bar of the chart: a day, or a month of a long range. */
export interface ChartPeriod extends DatedCounts {
	name: string;
	axisLabel: string;
}

export function listChartPeriods(days: readonly DatedCounts[], language: Language): ChartPeriod[] {
	function addLabels(counts: DatedCounts, namePattern: string, axisPattern: string): ChartPeriod {
		const date = parseISO(counts.date);
		return {
			...counts,
			name: formatDate(date, namePattern, language),
			axisLabel: formatDate(date, axisPattern, language),
		};
	}

	if (days.length > MAX_DAILY_BAR_COUNT)
		return sumCountsByMonth(days).map((month) => addLabels(month, "MMMM yyyy", "MMM yyyy"));
	const axisPattern = days.length > DAYS_PER_WEEK ? "d MMM" : "EEE";
	return days.map((day) => addLabels(day, "EEEE d MMM", axisPattern));
}
