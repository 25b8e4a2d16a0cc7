import { randomBytes } from "node:crypto";
import type { CallableRequest, CallableResponse } from "@wijha/domain";
import { millisecondsInHour } from "date-fns/constants";
import type { Auth } from "firebase-admin/auth";
import type { Dependencies } from "../dependencies";
import type { PublicRequest } from "../lib/callables";
import { consumeRateLimit, type RateLimit } from "../lib/rateLimit";
import { consumeSignInCode } from "./signInCodes";

const CLIENT_LIMIT: RateLimit = {
	name: "codeAttemptsPerClient",
	maxCount: 300,
	windowMs: millisecondsInHour,
};

/** Exchanges an emailed code for a custom token. */
export async function verifySignInCode(
	dependencies: Dependencies,
	{ data: { email, code }, clientAddress }: PublicRequest<CallableRequest<"verifySignInCode">>,
): Promise<CallableResponse<"verifySignInCode">> {
	const { auth } = dependencies;
	await consumeRateLimit(dependencies, CLIENT_LIMIT, clientAddress);
	const attempt = await consumeSignInCode(dependencies, email, code);
	if (!attempt.ok) return attempt;

	// The code proves ownership of `email` only, and the user can have changed address since it was sent.
	const [authUser] = (await auth.getUsers([{ email }])).users;
	if (authUser?.uid !== attempt.value) return { ok: false, error: "expiredCode" };

	const isPasswordRemoved = !authUser.emailVerified;
	if (isPasswordRemoved) await revokeUnverifiedCredentials(auth, authUser.uid);
	const customToken = await auth.createCustomToken(authUser.uid);
	return { ok: true, value: { customToken, isPasswordRemoved } };
}

/** Anyone can sign up with another person's address, so its owner must not inherit that password or its sessions. */
async function revokeUnverifiedCredentials(auth: Auth, uid: string): Promise<void> {
	// Unlinking the password provider can remove the address too, so the password becomes one that nobody knows.
	await auth.updateUser(uid, { emailVerified: true, password: randomBytes(48).toString("base64") });
	await auth.revokeRefreshTokens(uid);
}
