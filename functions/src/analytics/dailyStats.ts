import { type CalendarDate, type DailyStat, getPeriodStartDate } from "@wijha/domain";
import type { CollectionReference, DocumentReference, Firestore } from "firebase-admin/firestore";
import { getPageRef } from "../lib/references";

/** Firestore serializes the writes to one document, so each day's counters are split over this many. */
export const SHARD_COUNT = 4;

export function getDailyStatRef(
	firestore: Firestore,
	pageId: string,
	date: CalendarDate,
	shardIndex: number,
): DocumentReference {
	return getDailyStatsCollection(firestore, pageId).doc(`${date}_${shardIndex}`);
}

/** Reads every shard of the dayCount days that end with endDate. */
export async function readDailyStats(
	firestore: Firestore,
	pageId: string,
	endDate: CalendarDate,
	dayCount: number,
): Promise<DailyStat[]> {
	const { docs } = await getDailyStatsCollection(firestore, pageId)
		.where("date", ">=", getPeriodStartDate(endDate, dayCount))
		.where("date", "<=", endDate)
		.limit(dayCount * SHARD_COUNT)
		.get();
	return docs.map((snapshot) => snapshot.data() as DailyStat);
}

function getDailyStatsCollection(firestore: Firestore, pageId: string): CollectionReference {
	return getPageRef(firestore, pageId).collection("dailyStats");
}
