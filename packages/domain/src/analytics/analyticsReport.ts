import { groupBy, partition, sumBy } from "es-toolkit";
import { LANGUAGES, type Language } from "../text";
import { type CalendarDate, getPeriodStartDate, listPeriodDates } from "./calendarDates";
import { TRAFFIC_SOURCES, type TrafficSource } from "./trafficSources";

export interface EventCounts {
	views: number;
	clicks: number;
}

export interface DatedCounts extends EventCounts {
	date: CalendarDate;
}

/** `pages/{uid}/dailyStats/{date}_{shardIndex}`. A map or a key is absent until its first event. */
export interface DailyStat extends DatedCounts {
	pageId: string;
	clicksByBlockId?: Record<string, number>;
	viewsBySource?: Partial<Record<TrafficSource, number>>;
	viewsByLanguage?: Partial<Record<Language, number>>;
}

export interface AnalyticsReport {
	totals: EventCounts;
	/** The totals of the preceding period of equal length, or null when the plan does not reach that far. */
	previousTotals: EventCounts | null;
	/** Every day of the range, oldest first. */
	days: DatedCounts[];
	/** Every link that was clicked, including deleted ones. */
	links: { blockId: string; clicks: number }[];
	sources: { source: TrafficSource; views: number }[];
	languages: { language: Language; views: number }[];
}

interface ReportPeriod {
	endDate: CalendarDate;
	rangeDays: number;
	/** Whether dailyStats also holds the rangeDays days before the range. */
	includesPreviousPeriod: boolean;
}

/** Sums dailyStats, which may hold several shards per day, into the report of one range. */
export function buildAnalyticsReport(
	dailyStats: readonly DailyStat[],
	{ endDate, rangeDays, includesPreviousPeriod }: ReportPeriod,
): AnalyticsReport {
	const startDate = getPeriodStartDate(endDate, rangeDays);
	const [rangeStats, previousStats] = partition(dailyStats, ({ date }) => date >= startDate);
	const statsByDate = groupBy(rangeStats, ({ date }) => date);
	return {
		totals: sumEventCounts(rangeStats),
		previousTotals: includesPreviousPeriod ? sumEventCounts(previousStats) : null,
		days: listPeriodDates(endDate, rangeDays).map((date) => ({
			date,
			...sumEventCounts(statsByDate[date] ?? []),
		})),
		links: sumLinkClicks(rangeStats),
		sources: TRAFFIC_SOURCES.map((source) => ({
			source,
			views: sumBy(rangeStats, ({ viewsBySource }) => viewsBySource?.[source] ?? 0),
		})),
		languages: LANGUAGES.map((language) => ({
			language,
			views: sumBy(rangeStats, ({ viewsByLanguage }) => viewsByLanguage?.[language] ?? 0),
		})),
	};
}

export function hasEvents({ views, clicks }: EventCounts): boolean {
	return views + clicks > 0;
}

export function sumEventCounts(counts: readonly EventCounts[]): EventCounts {
	return {
		views: sumBy(counts, ({ views }) => views),
		clicks: sumBy(counts, ({ clicks }) => clicks),
	};
}

function sumLinkClicks(dailyStats: readonly DailyStat[]): AnalyticsReport["links"] {
	const totalsByBlockId = new Map<string, number>();
	for (const { clicksByBlockId = {} } of dailyStats) {
		for (const [blockId, clicks] of Object.entries(clicksByBlockId)) {
			totalsByBlockId.set(blockId, (totalsByBlockId.get(blockId) ?? 0) + clicks);
		}
	}
	return Array.from(totalsByBlockId, ([blockId, clicks]) => ({ blockId, clicks }));
}
