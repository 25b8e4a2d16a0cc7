import {
	buildAnalyticsReport,
	type CallableRequest,
	type CallableResponse,
	getCalendarDate,
	getEffectivePlan,
	isRangeAllowed,
	resolveTimeZone,
	userSchema,
} from "@wijha/domain";
import type { Dependencies } from "../dependencies";
import { assertActivePage } from "../lib/activePage";
import type { OwnerRequest } from "../lib/callables";
import { getPageRef, getUserRef } from "../lib/references";
import { readDailyStats } from "./dailyStats";

/** The only way to read statistics, so the plan's range applies to a modified client too. */
export async function getAnalytics(
	{ firestore, getCurrentTime }: Dependencies,
	{ uid, data: { rangeDays } }: OwnerRequest<CallableRequest<"getAnalytics">>,
): Promise<CallableResponse<"getAnalytics">> {
	const now = getCurrentTime();
	const [pageSnapshot, userSnapshot] = await Promise.all([
		getPageRef(firestore, uid).get(),
		getUserRef(firestore, uid).get(),
	]);
	assertActivePage(pageSnapshot);
	const plan = getEffectivePlan(userSchema.parse(userSnapshot.data()), now);
	if (!isRangeAllowed(rangeDays, plan)) return { ok: false, error: "rangeLocked" };

	const endDate = getCalendarDate(now, resolveTimeZone(pageSnapshot.get("timeZone")));
	const includesPreviousPeriod = isRangeAllowed(2 * rangeDays, plan);
	const dayCount = includesPreviousPeriod ? 2 * rangeDays : rangeDays;
	const dailyStats = await readDailyStats(firestore, uid, endDate, dayCount);
	return {
		ok: true,
		value: buildAnalyticsReport(dailyStats, { endDate, rangeDays, includesPreviousPeriod }),
	};
}
