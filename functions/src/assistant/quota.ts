import { randomUUID } from "node:crypto";
import {
	type AssistantError,
	type AssistantMessage,
	MAX_ASSISTANT_REQUEST_SECONDS,
	type Result,
} from "@wijha/domain";
import {
	type DocumentReference,
	type DocumentSnapshot,
	FieldValue,
	type Transaction,
} from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";

/** The use counter of one owner or guest. */
export interface Quota {
	counterRef: DocumentReference;
	/** When the TTL policy may delete the counter. */
	expiresAt?: Date;
	countRemainingUses(counter: DocumentSnapshot): number;
	/** Returns the fields of `counter` after one more use. */
	getIncrementedFields(counter: DocumentSnapshot): object;
}

interface MeteredRequest {
	createMessages(): Promise<Result<AssistantMessage[], AssistantError>>;
	/** Runs in the transaction that counts the use. Resolves to false when `messages` were already stored and counted. */
	storeMessages?(transaction: Transaction, messages: AssistantMessage[]): Promise<boolean>;
}

/** Holds one use while the model works. It expires by itself, so a crashed request costs nothing. */
interface Reservation {
	id: string;
	expiresAtMs: number;
}

/** Reserves a use of `quota`, runs `request`, and counts the use only if that succeeds. */
export async function runWithQuota(
	dependencies: Dependencies,
	quota: Quota,
	request: MeteredRequest,
): Promise<Result<{ messages: AssistantMessage[]; remainingUses: number }, AssistantError>> {
	const reservation = await reserveUse(dependencies, quota);
	if (!reservation) return { ok: false, error: "quotaExceeded" };

	const releaseFields = { aiReservations: FieldValue.arrayRemove(reservation) };
	let isCommitted = false;
	try {
		const messages = await request.createMessages();
		if (!messages.ok) return messages;
		const remainingUses = await dependencies.firestore.runTransaction(async (transaction) => {
			const counter = await transaction.get(quota.counterRef);
			const isNewUse = (await request.storeMessages?.(transaction, messages.value)) ?? true;
			transaction.update(quota.counterRef, {
				...releaseFields,
				...(isNewUse && quota.getIncrementedFields(counter)),
			});
			return quota.countRemainingUses(counter) - (isNewUse ? 1 : 0);
		});
		isCommitted = true;
		return { ok: true, value: { messages: messages.value, remainingUses } };
	} finally {
		if (!isCommitted) await quota.counterRef.update(releaseFields);
	}
}

function reserveUse(
	{ firestore, getCurrentTime }: Dependencies,
	{ counterRef, expiresAt, countRemainingUses }: Quota,
): Promise<Reservation | undefined> {
	return firestore.runTransaction(async (transaction) => {
		const counter = await transaction.get(counterRef);
		const nowMs = getCurrentTime().getTime();
		const storedReservations: Reservation[] = counter.get("aiReservations") ?? [];
		const reservations = storedReservations.filter(({ expiresAtMs }) => expiresAtMs > nowMs);
		if (reservations.length >= countRemainingUses(counter)) return undefined;

		const reservation = {
			id: randomUUID(),
			expiresAtMs: nowMs + MAX_ASSISTANT_REQUEST_SECONDS * 1000,
		};
		transaction.set(
			counterRef,
			{ aiReservations: [...reservations, reservation], ...(expiresAt && { expiresAt }) },
			{ merge: true },
		);
		return reservation;
	});
}
