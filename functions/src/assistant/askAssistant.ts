import {
	type AssistantMessage,
	assistantMessageSchema,
	type CallableRequest,
	type CallableResponse,
	countAssistantUses,
	countRemainingAssistantUses,
	createChatHistory,
	formatUtcMonth,
	type HistoryEntry,
	MAX_HISTORY_MESSAGE_COUNT,
	pageFieldsSchema,
	userSchema,
} from "@wijha/domain";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { millisecondsInMinute } from "date-fns/constants";
import type { CollectionReference, Firestore, Transaction } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { assertActivePage } from "../lib/activePage";
import type { OwnerRequest } from "../lib/callables";
import { readPageContent } from "../lib/pageContent";
import { consumeRateLimit, type RateLimit } from "../lib/rateLimit";
import { getPageRef, getUserRef } from "../lib/references";
import { answerRequest } from "./answerRequest";
import { type Quota, runWithQuota } from "./quota";

/** A failed request does not use the quota but still calls the model, so attempts have their own limit. */
const ATTEMPT_RATE_LIMIT: RateLimit = {
	name: "askAssistant",
	maxCount: 30,
	windowMs: 10 * millisecondsInMinute,
};

export async function askAssistant(
	dependencies: Dependencies,
	{ uid, data: request }: OwnerRequest<CallableRequest<"askAssistant">>,
): Promise<CallableResponse<"askAssistant">> {
	const { firestore } = dependencies;
	const [pageSnapshot, messageSnapshot] = await Promise.all([
		getPageRef(firestore, uid).get(),
		getMessagesRef(firestore, uid).doc(request.messageId).get(),
		consumeRateLimit(dependencies, ATTEMPT_RATE_LIMIT, uid),
	]);
	assertActivePage(pageSnapshot);
	if (messageSnapshot.exists) return { ok: true, value: null };

	const result = await runWithQuota(dependencies, createOwnerQuota(dependencies, uid), {
		async createMessages() {
			const [content, history] = await Promise.all([
				readPageContent(firestore, uid, pageFieldsSchema.parse(pageSnapshot.data())),
				readHistory(firestore, uid),
			]);
			return answerRequest(dependencies, { request, history, content });
		},
		async storeMessages(transaction, messages) {
			assertActivePage(await transaction.get(pageSnapshot.ref));
			if ((await transaction.get(messageSnapshot.ref)).exists) return false;
			writeMessages(dependencies, transaction, uid, messages);
			return true;
		},
	});
	return result.ok ? { ok: true, value: null } : result;
}

function createOwnerQuota({ firestore, getCurrentTime }: Dependencies, uid: string): Quota {
	return {
		counterRef: getUserRef(firestore, uid),
		countRemainingUses: (counter) =>
			countRemainingAssistantUses(userSchema.parse(counter.data()), getCurrentTime()),
		getIncrementedFields(counter) {
			const now = getCurrentTime();
			return {
				aiMonth: formatUtcMonth(now),
				aiUsesThisMonth: countAssistantUses(userSchema.parse(counter.data()), now) + 1,
			};
		},
	};
}

async function readHistory(firestore: Firestore, pageId: string): Promise<HistoryEntry[]> {
	const { docs } = await getMessagesRef(firestore, pageId)
		.orderBy("createdAt")
		.limitToLast(MAX_HISTORY_MESSAGE_COUNT)
		.get();
	return createChatHistory(
		docs.flatMap((snapshot) => assistantMessageSchema.safeParse(snapshot.data()).data ?? []),
	);
}

function writeMessages(
	{ firestore, getCurrentTime }: Dependencies,
	transaction: Transaction,
	pageId: string,
	messages: readonly AssistantMessage[],
): void {
	const now = getCurrentTime();
	for (const [index, message] of messages.entries()) {
		// The offset makes createdAt order the messages of one request.
		const createdAt = addMilliseconds(now, index);
		transaction.create(getMessagesRef(firestore, pageId).doc(message.id), {
			...message,
			pageId,
			createdAt,
		});
	}
}

function getMessagesRef(firestore: Firestore, pageId: string): CollectionReference {
	return getPageRef(firestore, pageId).collection("assistantMessages");
}
