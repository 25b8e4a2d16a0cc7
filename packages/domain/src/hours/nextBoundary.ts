import type { PageContent } from "../page/pageContent";
import type { OpeningHours } from "./openingHoursSchema";
import { getOpeningStatus } from "./openingStatus";
import { MINUTES_PER_DAY } from "./weekClock";

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_QUARTER_HOUR = 15;

/** Returns a time until which the page looks the same as at `now`, or Infinity when it does not depend on the clock. */
export function getNextBoundaryMs({ page, blocks }: PageContent, now: Date): number {
	const scheduleBoundariesMs = blocks
		.flatMap((block) => (block.type === "link" ? [block.startsAtMs, block.endsAtMs] : []))
		.filter((timeMs): timeMs is number => timeMs !== null && timeMs > now.getTime());
	const hoursBoundaryMs = page.openingHours
		? getHoursBoundaryMs(page.openingHours, page.timeZone, now)
		: Infinity;
	return Math.min(hoursBoundaryMs, ...scheduleBoundariesMs);
}

// In every time zone, midnight and daylight-saving changes fall on a quarter hour, so wall-clock
// arithmetic is exact up to the next one. The remainder also covers the wording change 24 hours before changeMinute.
function getHoursBoundaryMs(openingHours: OpeningHours, timeZone: string, now: Date): number {
	const { currentMinute, changeMinute } = getOpeningStatus(openingHours, timeZone, now);
	const minutesToQuarterHour =
		MINUTES_PER_QUARTER_HOUR - (currentMinute % MINUTES_PER_QUARTER_HOUR);
	const minutesToChange =
		changeMinute === null ? Infinity : (changeMinute - currentMinute) % MINUTES_PER_DAY || Infinity;
	const currentMinuteStartMs = now.getTime() - (now.getTime() % MS_PER_MINUTE);
	return currentMinuteStartMs + Math.min(minutesToQuarterHour, minutesToChange) * MS_PER_MINUTE;
}
