import type { CallableResponse } from "@wijha/domain";
import { addMinutes } from "date-fns/addMinutes";
import type { Dependencies } from "../dependencies";
import type { OwnerRequest } from "../lib/callables";
import { getUserRef } from "../lib/references";
import { eraseAccount } from "./eraseAccount";

const RECENT_SIGN_IN_MINUTES = 5;

/** Starting a deletion requires a recent sign-in. Repeating one does not, because the Auth user may already be gone. */
export async function deleteAccount(
	dependencies: Dependencies,
	{ uid, signedInAt }: OwnerRequest<null>,
): Promise<CallableResponse<"deleteAccount">> {
	const isSignInRecent =
		dependencies.getCurrentTime() <= addMinutes(signedInAt, RECENT_SIGN_IN_MINUTES);
	if (!isSignInRecent && !(await hasDeletionStarted(dependencies, uid)))
		return { ok: false, error: "recentSignInRequired" };
	await eraseAccount(dependencies, uid);
	return { ok: true, value: null };
}

async function hasDeletionStarted(
	{ auth, firestore }: Dependencies,
	uid: string,
): Promise<boolean> {
	const userSnapshot = await getUserRef(firestore, uid).get();
	if (userSnapshot.exists) return userSnapshot.get("isDeleting") === true;
	return (await auth.getUsers([{ uid }])).users.length === 0;
}
