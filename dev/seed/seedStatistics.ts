import { hash } from "node:crypto";
import {
	type CalendarDate,
	type DailyStat,
	getCalendarDate,
	listPeriodDates,
	type PageContent,
	type TrafficSource,
} from "@wijha/domain";
import { mapValues, sum } from "es-toolkit";
import { getDailyStatRef } from "../../functions/src/analytics/dailyStats";
import type { Dependencies } from "../../functions/src/dependencies";

const DAY_COUNT = 365;
const INITIAL_DAILY_VIEWS = 60;
const FINAL_DAILY_VIEWS = 190;
/** Indexed from Sunday. The Saudi weekend starts on Thursday evening. */
const WEEKDAY_FACTORS = [0.68, 0.74, 0.82, 1, 1.38, 1.3, 1.08];
const SOURCE_SHARES: Record<TrafficSource, number> = {
	qr: 0.48,
	instagram: 0.24,
	tiktok: 0.1,
	snapchat: 0.08,
	other: 0.03,
	direct: 0.07,
};
const ARABIC_SHARE = 0.68;
/** The clicks per view of the first link. Each later link gets CLICK_DECAY_FACTOR of the previous one's. */
const FIRST_LINK_CLICK_RATE = 0.19;
const CLICK_DECAY_FACTOR = 0.61;

/** Writes a year of growing statistics that ends today. The same date always gets the same variation. */
export async function seedStatistics(
	{ firestore, getCurrentTime }: Dependencies,
	pageId: string,
	{ page, blocks }: Pick<PageContent, "page" | "blocks">,
): Promise<void> {
	const linkIds = blocks.filter(({ type }) => type === "link").map(({ id }) => id);
	const dates = listPeriodDates(getCalendarDate(getCurrentTime(), page.timeZone), DAY_COUNT);
	const batch = firestore.batch();
	for (const [dayIndex, date] of dates.entries()) {
		const dailyStat: DailyStat = { pageId, date, ...generateCounts(date, dayIndex, linkIds) };
		batch.set(getDailyStatRef(firestore, pageId, date, 0), dailyStat);
	}
	await batch.commit();
}

function generateCounts(
	date: CalendarDate,
	dayIndex: number,
	linkIds: readonly string[],
): Omit<DailyStat, "pageId" | "date"> {
	const weekdayFactor = WEEKDAY_FACTORS[new Date(date).getUTCDay()] ?? 1;
	const addedViews = (FINAL_DAILY_VIEWS - INITIAL_DAILY_VIEWS) * (dayIndex / DAY_COUNT) ** 4;
	const meanViews = varyCount((INITIAL_DAILY_VIEWS + addedViews) * weekdayFactor, date);
	const viewsBySource = mapValues(SOURCE_SHARES, (share, source) =>
		varyCount(meanViews * share, date + source),
	);
	const views = sum(Object.values(viewsBySource));
	const arabicViews = varyCount(views * ARABIC_SHARE, `${date}ar`);
	const clicksByBlockId = Object.fromEntries(
		linkIds.map((linkId, linkIndex) => [
			linkId,
			varyCount(views * FIRST_LINK_CLICK_RATE * CLICK_DECAY_FACTOR ** linkIndex, date + linkId),
		]),
	);
	return {
		views,
		clicks: sum(Object.values(clicksByBlockId)),
		clicksByBlockId,
		viewsBySource,
		viewsByLanguage: { ar: arabicViews, en: views - arabicViews },
	};
}

/** Returns an integer within 10% of `mean`, determined by `seed`. */
function varyCount(mean: number, seed: string): number {
	const fraction = hash("sha256", seed, "buffer").readUInt8() / 255;
	return Math.round(mean * (0.9 + 0.2 * fraction));
}
