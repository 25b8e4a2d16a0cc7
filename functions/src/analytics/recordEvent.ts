import { randomInt } from "node:crypto";
import { isIP } from "node:net";
import {
	type DailyStat,
	detectTrafficSource,
	getCalendarDate,
	type TrafficSource,
} from "@wijha/domain";
import { addDays } from "date-fns/addDays";
import { withTimeout } from "es-toolkit";
import { FieldValue, GrpcStatus, type WithFieldValue } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { getPageRef } from "../lib/references";
import type { PublishedPage } from "../public-site/publishedPages";
import { getDailyStatRef, SHARD_COUNT } from "./dailyStats";
import type { Beacon } from "./parseBeacon";

const EVENT_RETENTION_DAYS = 30;
const COMMIT_TIMEOUT_MS = 20_000;

/** Stores the event and increments its day's counters in one commit. An id that is already stored changes nothing. */
export async function recordEvent(
	{ firestore, getCurrentTime }: Dependencies,
	page: Pick<PublishedPage, "id" | "timeZone">,
	beacon: Beacon,
	userAgent: string,
): Promise<void> {
	const now = getCurrentTime();
	const date = getCalendarDate(now, page.timeZone);
	const source = detectTrafficSource({
		sourceParameter: beacon.source,
		referrerHost: beacon.referrer,
		userAgent,
	});

	const batch = firestore.batch();
	batch.create(getPageRef(firestore, page.id).collection("events").doc(beacon.id), {
		pageId: page.id,
		kind: beacon.kind,
		blockId: beacon.kind === "click" ? beacon.blockId : null,
		lang: beacon.lang,
		// The host of a Wi-Fi sign-in page can be the address of the visitor's network.
		referrer: beacon.referrer && !isIP(beacon.referrer) ? beacon.referrer : null,
		at: now,
		expiresAt: addDays(now, EVENT_RETENTION_DAYS),
	});
	batch.set(
		getDailyStatRef(firestore, page.id, date, randomInt(SHARD_COUNT)),
		{ pageId: page.id, date, ...buildIncrements(beacon, source) },
		{ merge: true },
	);

	try {
		await withTimeout(() => batch.commit(), COMMIT_TIMEOUT_MS);
	} catch (error) {
		if (!isAlreadyExistsError(error)) throw error;
	}
}

function buildIncrements(
	beacon: Beacon,
	source: TrafficSource,
): WithFieldValue<Omit<DailyStat, "pageId" | "date">> {
	// Incrementing by 0 creates a missing field, so every shard has both totals.
	if (beacon.kind === "click") {
		return {
			views: FieldValue.increment(0),
			clicks: FieldValue.increment(1),
			clicksByBlockId: { [beacon.blockId]: FieldValue.increment(1) },
		};
	}
	return {
		views: FieldValue.increment(1),
		clicks: FieldValue.increment(0),
		viewsBySource: { [source]: FieldValue.increment(1) },
		viewsByLanguage: { [beacon.lang]: FieldValue.increment(1) },
	};
}

function isAlreadyExistsError(error: unknown): boolean {
	return (
		typeof error === "object" &&
		error !== null &&
		"code" in error &&
		error.code === GrpcStatus.ALREADY_EXISTS
	);
}
