import { HttpsError } from "firebase-functions/https";
import type { Dependencies } from "../dependencies";
import { computeDigest } from "./digest";

export interface RateLimit {
	name: string;
	maxCount: number;
	windowMs: number;
}

/** Counts one request as tryConsumeRateLimit does, and throws resource-exhausted beyond maxCount. */
export async function consumeRateLimit(
	dependencies: Dependencies,
	rateLimit: RateLimit,
	subject: string,
): Promise<void> {
	if (await tryConsumeRateLimit(dependencies, rateLimit, subject)) return;
	const { name, maxCount, windowMs } = rateLimit;
	throw new HttpsError(
		"resource-exhausted",
		`Rate limit ${name} allows ${maxCount} requests per ${windowMs} ms`,
	);
}

/**
 * Counts one request of `subject` (a uid, an email address or a client address) in the current fixed window.
 * Resolves to false beyond maxCount. The counter is shared by all instances and does not store `subject`.
 */
export function tryConsumeRateLimit(
	{ firestore, getCurrentTime, hmacSecret }: Dependencies,
	{ name, maxCount, windowMs }: RateLimit,
	subject: string,
): Promise<boolean> {
	const windowIndex = Math.floor(getCurrentTime().getTime() / windowMs);
	const counterRef = firestore
		.collection("rateLimits")
		.doc(computeDigest(hmacSecret, `${name}:${windowIndex}:${subject}`));
	return firestore.runTransaction(async (transaction) => {
		const count: number = (await transaction.get(counterRef)).get("count") ?? 0;
		if (count >= maxCount) return false;
		transaction.set(counterRef, {
			count: count + 1,
			expiresAt: new Date((windowIndex + 1) * windowMs),
		});
		return true;
	});
}
