import { randomUUID } from "node:crypto";
import {
	type CallableRequest,
	createEmptyPageContent,
	formatUtcMonth,
	type User,
} from "@wijha/domain";
import { HttpsError } from "firebase-functions/https";
import type { Dependencies } from "../dependencies";
import type { OwnerRequest } from "../lib/callables";
import { getPageRef, getUserRef } from "../lib/references";

/** Creates the user and page documents of `uid`. Changes nothing when they exist, even during a deletion. */
export async function initializeAccount(
	{ auth, firestore, getCurrentTime }: Dependencies,
	{ uid, data: locale }: OwnerRequest<CallableRequest<"initializeAccount">>,
): Promise<null> {
	const userRef = getUserRef(firestore, uid);
	await firestore.runTransaction(async (transaction) => {
		const userSnapshot = await transaction.get(userRef);
		// A deletion removes the Auth user before the user document. Reading them in the opposite order means that
		// a deletion cannot finish unnoticed between the two reads.
		const [authUser] = (await auth.getUsers([{ uid }])).users;
		if (!authUser?.email)
			throw new HttpsError(
				"unauthenticated",
				`Auth user ${uid} does not exist or has no email address`,
			);
		if (userSnapshot.exists) return;

		const now = getCurrentTime();
		transaction.create(userRef, {
			authSubject: uid,
			email: authUser.email,
			createdAt: now,
			plan: "free",
			planExpiresAt: null,
			aiUsesThisMonth: 0,
			aiMonth: formatUtcMonth(now),
			appAccountToken: randomUUID(),
		} satisfies User);
		transaction.create(getPageRef(firestore, uid), {
			...createEmptyPageContent(locale).page,
			ownerId: uid,
			handle: null,
			status: "draft",
			publishedAt: null,
			isDeleting: false,
			updatedAt: now,
			revision: 0,
			appliedSequenceNumbers: {},
		});
	});
	return null;
}
