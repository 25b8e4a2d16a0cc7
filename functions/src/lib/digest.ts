import { createHmac } from "node:crypto";

/** Returns a keyed digest of `value` that is a valid Firestore document id. Without hmacSecret it cannot be reversed by guessing. */
export function computeDigest(hmacSecret: string, value: string): string {
	return createHmac("sha256", hmacSecret).update(value).digest("hex");
}
