import { receiptSchema } from "@wijha/domain";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import type { Dependencies } from "../dependencies";
import { getEarliestCheckTime } from "./subscriptionTiming";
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
	try {
		const result = await syncSubscription(
			dependencies,
			receiptSchema.parse(document.get("receipt")),
		);
		// The store no longer knows the receipt, so the plan ends at its stored planExpiresAt.
		if (!result.ok) await document.ref.update({ nextCheckAt: null });
	} catch (error) {
		logger.warn(`The check of ${document.ref.path} failed and will be retried`, error);
		await document.ref.update({ nextCheckAt: getEarliestCheckTime(dependencies.getCurrentTime()) });
	}
}
