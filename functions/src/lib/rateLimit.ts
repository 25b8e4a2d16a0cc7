import { HttpsError } from "firebase-functions/https";
import type { Dependencies } from "../dependencies";
import { computeDigest } from "./digest";

export interface RateLimit {
	name: string;
	maxCount: number;
	windowMs: number;
}

/**
 * Counts one request of `subject` (a uid, an email address or a client address) in the current fixed window.
 * Throws resource-exhausted beyond maxCount. The counter is shared by all instances and does not store `subject`.
 */
export async function consumeRateLimit(
	{ firestore, getCurrentTime, hmacSecret }: Dependencies,
	{ name, maxCount, windowMs }: RateLimit,
	subject: string,
): Promise<void> {
	const windowIndex = Math.floor(getCurrentTime().getTime() / windowMs);
	const counterRef = firestore
		.collection("rateLimits")
		.doc(computeDigest(hmacSecret, `${name}:${windowIndex}:${subject}`));
	await firestore.runTransaction(async (transaction) => {
		const count: number = (await transaction.get(counterRef)).get("count") ?? 0;
		if (count >= maxCount)
			throw new HttpsError(
				"resource-exhausted",
				`Rate limit ${name} allows ${maxCount} requests per ${windowMs} ms`,
			);
		transaction.set(counterRef, {
			count: count + 1,
			expiresAt: new Date((windowIndex + 1) * windowMs),
		});
	});
}
