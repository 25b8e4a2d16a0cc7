import { createHash } from "node:crypto";
import {
	type CallableResponse,
	isGrantingState,
	PRODUCTS,
	type Receipt,
	type Subscription,
	subscriptionSchema,
} from "@wijha/domain";
import { compact, isEqual, uniq } from "es-toolkit";
import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { assertActivePage } from "../lib/activePage";
import { getPageRef, getUserRef } from "../lib/references";
import { derivePlanFields, getNextCheckTime } from "./subscriptionTiming";

const MAX_SUBSCRIPTIONS_PER_USER = 200;

/**
 * Asks the store for the status of `receipt`, then stores the subscription and its owner's plan.
 * claimantUid is the user who presented the receipt; a scheduled check has none.
 */
export async function syncSubscription(
	dependencies: Dependencies,
	receipt: Receipt,
	claimantUid?: string,
): Promise<CallableResponse<"verifyPurchase">> {
	const { firestore, receiptVerifier, getCurrentTime } = dependencies;
	const storeSubscription = await receiptVerifier.verifyReceipt(receipt);
	if (!storeSubscription) return { ok: false, error: "invalidReceipt" };
	const { appAccountToken, replacedTransactionId, acknowledgePurchase, ...status } =
		storeSubscription;
	const subscriptionRef = getSubscriptionRef(firestore, receipt, status.originalTransactionId);

	const error = await firestore.runTransaction(async (transaction) => {
		const storedSnapshot = await transaction.get(subscriptionRef);
		// Google Play can report a replaced purchase token as active until its paid period ends.
		if (storedSnapshot.get("isReplaced")) return "invalidReceipt";
		const storedSubscription = subscriptionSchema.optional().parse(storedSnapshot.data());
		const userId = await findOwnerUid(firestore, appAccountToken, storedSubscription, claimantUid);
		if (userId === undefined) return "invalidReceipt";
		if (claimantUid !== undefined && claimantUid !== userId) return "otherAccount";

		const subscription: Subscription = {
			...status,
			userId,
			period: PRODUCTS[status.productId].period,
		};
		if (claimantUid !== undefined && isEqual(subscription, storedSubscription)) return null;

		assertActivePage(await transaction.get(getPageRef(firestore, userId)));
		const affectedUids = uniq(compact([userId, storedSubscription?.userId]));
		const subscriptionsById = await readSubscriptions(firestore, transaction, affectedUids);
		subscriptionsById.set(subscriptionRef.id, subscription);
		transaction.set(subscriptionRef, {
			...subscription,
			receipt,
			nextCheckAt: getNextCheckTime(subscription, getCurrentTime()),
		});

		if (replacedTransactionId !== null && isGrantingState(status.state)) {
			const replacedRef = getSubscriptionRef(firestore, receipt, replacedTransactionId);
			if (subscriptionsById.has(replacedRef.id))
				transaction.update(replacedRef, { state: "revoked", isReplaced: true, nextCheckAt: null });
			subscriptionsById.delete(replacedRef.id);
		}
		for (const uid of affectedUids) {
			const userSubscriptions = [...subscriptionsById.values()].filter(
				(candidate) => candidate.userId === uid,
			);
			transaction.update(getUserRef(firestore, uid), derivePlanFields(userSubscriptions));
		}
		return null;
	});
	if (error) return { ok: false, error };

	if (isGrantingState(status.state)) await acknowledgePurchase?.();
	return { ok: true, value: { productId: status.productId, state: status.state } };
}

/** A subscription belongs to the user whose token it carries. Once that user is deleted, the first claimant keeps it. */
async function findOwnerUid(
	firestore: Firestore,
	appAccountToken: string | null,
	storedSubscription: Subscription | undefined,
	claimantUid: string | undefined,
): Promise<string | undefined> {
	if (appAccountToken === null) return storedSubscription?.userId;
	const users = await firestore
		.collection("users")
		.where("appAccountToken", "==", appAccountToken)
		.limit(1)
		.get();
	return users.docs[0]?.id ?? storedSubscription?.userId ?? claimantUid;
}

async function readSubscriptions(
	firestore: Firestore,
	transaction: Transaction,
	uids: readonly string[],
): Promise<Map<string, Subscription>> {
	const { docs } = await transaction.get(
		firestore
			.collection("subscriptions")
			.where("userId", "in", uids)
			.limit(MAX_SUBSCRIPTIONS_PER_USER),
	);
	return new Map(docs.map((document) => [document.id, subscriptionSchema.parse(document.data())]));
}

function getSubscriptionRef(
	firestore: Firestore,
	{ store }: Receipt,
	originalTransactionId: string,
): DocumentReference {
	return firestore
		.collection("subscriptions")
		.doc(createHash("sha256").update(`${store}:${originalTransactionId}`).digest("hex"));
}
