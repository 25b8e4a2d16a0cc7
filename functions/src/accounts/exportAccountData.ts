import type { CallableResponse } from "@wijha/domain";
import { millisecondsInMinute } from "date-fns/constants";
import { omit } from "es-toolkit";
import {
	type DocumentData,
	type DocumentSnapshot,
	type Query,
	Timestamp,
} from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { assertActivePage } from "../lib/activePage";
import type { OwnerRequest } from "../lib/callables";
import { consumeRateLimit, type RateLimit } from "../lib/rateLimit";
import { getPageRef, getUserRef } from "../lib/references";

const EXPORT_LIMIT: RateLimit = {
	name: "exportsPerUser",
	maxCount: 3,
	windowMs: 5 * millisecondsInMinute,
};
/** Per collection. Daily statistics, which grow fastest, reach it after 13 years. */
const MAX_DOCUMENT_COUNT = 20_000;
/** Sync and quota state, repeated ids, and purchase tokens, which do not belong in a file that gets shared. */
const INTERNAL_FIELDS = [
	"appliedSequenceNumbers",
	"revision",
	"isDeleting",
	"aiReservations",
	"nextCheckAt",
	"ownerId",
	"pageId",
	"userId",
	"authSubject",
	"appAccountToken",
	"receipt",
	"originalTransactionId",
];

/** Returns the account's data as indented JSON. Images are listed by URL, and visits as daily totals. */
export async function exportAccountData(
	dependencies: Dependencies,
	{ uid }: OwnerRequest<null>,
): Promise<CallableResponse<"exportAccountData">> {
	const { firestore, getCurrentTime } = dependencies;
	const pageRef = getPageRef(firestore, uid);
	const [pageSnapshot, userSnapshot] = await Promise.all([
		pageRef.get(),
		getUserRef(firestore, uid).get(),
	]);
	assertActivePage(pageSnapshot);
	await consumeRateLimit(dependencies, EXPORT_LIMIT, uid);

	const collections = await readCollections({
		handles: firestore.collection("handles").where("ownerId", "==", uid),
		blocks: pageRef.collection("blocks").orderBy("position"),
		menuCategories: pageRef.collection("menuCategories").orderBy("position"),
		menuItems: pageRef.collection("menuItems").orderBy("position"),
		dailyStats: pageRef.collection("dailyStats"),
		assistantMessages: pageRef.collection("assistantMessages"),
		subscriptions: firestore.collection("subscriptions").where("userId", "==", uid),
	});
	const accountData = {
		exportedAt: getCurrentTime(),
		account: convertDocument(userSnapshot),
		page: convertDocument(pageSnapshot),
		...collections,
	};
	return { json: JSON.stringify(accountData, replaceTimestamp, "\t") };
}

async function readCollections(
	queriesByName: Record<string, Query>,
): Promise<Record<string, DocumentData[]>> {
	const entries = await Promise.all(
		Object.entries(queriesByName).map(async ([name, query]) => {
			const { docs } = await query.limit(MAX_DOCUMENT_COUNT).get();
			return [name, docs.map(convertDocument)] as const;
		}),
	);
	return Object.fromEntries(entries);
}

function convertDocument(snapshot: DocumentSnapshot): DocumentData {
	return { id: snapshot.id, ...omit(snapshot.data() ?? {}, INTERNAL_FIELDS) };
}

function replaceTimestamp(_key: string, value: unknown): unknown {
	return value instanceof Timestamp ? value.toDate().toISOString() : value;
}
