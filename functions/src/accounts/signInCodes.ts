import { randomInt, timingSafeEqual } from "node:crypto";
import {
	type Result,
	SIGN_IN_CODE_LENGTH,
	SIGN_IN_CODE_LIFETIME_MINUTES,
	type SignInCodeError,
} from "@wijha/domain";
import { addMinutes } from "date-fns/addMinutes";
import { type DocumentReference, Timestamp } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { computeDigest } from "../lib/digest";

const MAX_ATTEMPT_COUNT = 5;

/** `signInCodes/{digest of the address}` */
interface SignInCodeDocument {
	/** Null for an address without an account. Its code is never sent, and exists so that attempts get the same replies. */
	userId: string | null;
	codeDigest: string;
	failedAttemptCount: number;
	expiresAt: Timestamp;
}

/** Returns a new random code for `email`, and stores its digest in place of the previous code's. */
export async function issueSignInCode(
	dependencies: Dependencies,
	email: string,
	userId: string | null,
): Promise<string> {
	const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
	const expiresAt = addMinutes(dependencies.getCurrentTime(), SIGN_IN_CODE_LIFETIME_MINUTES);
	await getSignInCodeRef(dependencies, email).set({
		userId,
		codeDigest: computeCodeDigest(dependencies, email, code),
		failedAttemptCount: 0,
		expiresAt: Timestamp.fromDate(expiresAt),
	} satisfies SignInCodeDocument);
	return code;
}

/** Counts one attempt. A correct code is deleted in the same transaction, and yields the uid that it was sent to. */
export function consumeSignInCode(
	dependencies: Dependencies,
	email: string,
	code: string,
): Promise<Result<string, SignInCodeError>> {
	const codeRef = getSignInCodeRef(dependencies, email);
	const attemptDigest = Buffer.from(computeCodeDigest(dependencies, email, code));
	return dependencies.firestore.runTransaction(async (transaction) => {
		const storedCode = (await transaction.get(codeRef)).data() as SignInCodeDocument | undefined;
		if (!storedCode || storedCode.expiresAt.toDate() <= dependencies.getCurrentTime())
			return { ok: false, error: "expiredCode" };

		const isCorrect = timingSafeEqual(attemptDigest, Buffer.from(storedCode.codeDigest));
		if (isCorrect && storedCode.userId !== null) {
			transaction.delete(codeRef);
			return { ok: true, value: storedCode.userId };
		}

		const failedAttemptCount = storedCode.failedAttemptCount + 1;
		if (failedAttemptCount >= MAX_ATTEMPT_COUNT) {
			transaction.delete(codeRef);
			return { ok: false, error: "expiredCode" };
		}
		transaction.update(codeRef, { failedAttemptCount });
		return { ok: false, error: "wrongCode" };
	});
}

function getSignInCodeRef(
	{ firestore, hmacSecret }: Dependencies,
	email: string,
): DocumentReference {
	return firestore.collection("signInCodes").doc(computeDigest(hmacSecret, `signInCode:${email}`));
}

function computeCodeDigest({ hmacSecret }: Dependencies, email: string, code: string): string {
	return computeDigest(hmacSecret, `signInCode:${email}:${code}`);
}
