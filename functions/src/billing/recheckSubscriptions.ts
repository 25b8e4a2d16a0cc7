import { receiptSchema, subscriptionSchema } from "@wijha/domain";
import type {
	DocumentData,
	DocumentReference,
	QueryDocumentSnapshot,
} from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import type { Dependencies } from "../dependencies";
import { deriveUnknownReceiptFields, getEarliestCheckTime } from "./subscriptionTiming";
import { syncSubscription } from "./syncSubscription";

const CONCURRENT_CHECK_COUNT = 25;

/** Checks every subscription whose nextCheckAt has passed. Each check moves nextCheckAt forward, so the loop ends. */
export async function recheckSubscriptions(dependencies: Dependencies): Promise<void> {
	const dueQuery = dependencies.firestore
		.collection("subscriptions")
		.where("nextCheckAt", "<=", dependencies.getCurrentTime())
		.limit(CONCURRENT_CHECK_COUNT);
	for (let batch = await dueQuery.get(); !batch.empty; batch = await dueQuery.get()) {
		await Promise.all(batch.docs.map((document) => recheckSubscription(dependencies, document)));
	}
}

async function recheckSubscription(
	dependencies: Dependencies,
	document: QueryDocumentSnapshot,
): Promise<void> {
	const now = dependencies.getCurrentTime();
	try {
		const result = await syncSubscription(
			dependencies,
			receiptSchema.parse(document.get("receipt")),
		);
		if (result.ok) return;
		await updateIfExists(document.ref, (data) =>
			deriveUnknownReceiptFields(subscriptionSchema.parse(data), now),
		);
	} catch (error) {
		logger.warn(`The check of ${document.ref.path} failed and will be retried`, error);
		await updateIfExists(document.ref, () => ({ nextCheckAt: getEarliestCheckTime(now) }));
	}
}

/** An account deletion can remove a subscription during its check, which must not end the other checks. */
function updateIfExists(
	subscriptionRef: DocumentReference,
	getFields: (data: DocumentData) => DocumentData,
): Promise<void> {
	return subscriptionRef.firestore.runTransaction(async (transaction) => {
		const data = (await transaction.get(subscriptionRef)).data();
		if (data) transaction.update(subscriptionRef, getFields(data));
	});
}
