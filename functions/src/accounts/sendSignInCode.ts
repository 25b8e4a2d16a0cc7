import type { CallableRequest } from "@wijha/domain";
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { HttpsError } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import type { Dependencies } from "../dependencies";
import type { PublicRequest } from "../lib/callables";
import { consumeRateLimit, type RateLimit } from "../lib/rateLimit";
import { buildCodeMessage, buildNoAccountMessage } from "./signInCodeMessages";
import { issueSignInCode } from "./signInCodes";

// Mobile carriers put many users behind one client address, so its limit is the loosest.
const CLIENT_LIMIT: RateLimit = {
	name: "codesPerClient",
	maxCount: 60,
	windowMs: millisecondsInHour,
};
const EMAIL_BURST_LIMIT: RateLimit = {
	name: "codesPerEmailBurst",
	maxCount: 3,
	windowMs: 5 * millisecondsInMinute,
};
/** Bounds the guesses at one account, because each new code brings new attempts. */
const EMAIL_DAILY_LIMIT: RateLimit = {
	name: "codesPerEmailDaily",
	maxCount: 10,
	windowMs: millisecondsInDay,
};

/**
 * Emails a sign-in code. An address without an account gets a message that says so, which keeps
 * the reply, its timing and its failures the same for every address.
 */
export async function sendSignInCode(
	dependencies: Dependencies,
	{ data: { email, language }, clientAddress }: PublicRequest<CallableRequest<"sendSignInCode">>,
): Promise<null> {
	await consumeRateLimit(dependencies, CLIENT_LIMIT, clientAddress);
	await consumeRateLimit(dependencies, EMAIL_BURST_LIMIT, email);
	await consumeRateLimit(dependencies, EMAIL_DAILY_LIMIT, email);

	const [authUser] = (await dependencies.auth.getUsers([{ email }])).users;
	const code = await issueSignInCode(dependencies, email, authUser?.uid ?? null);
	try {
		await dependencies.sendMail(
			authUser ? buildCodeMessage(email, language, code) : buildNoAccountMessage(email, language),
		);
	} catch (error) {
		logger.error("sendMail failed for a sign-in code", error);
		// The app reports an uncaught error, which arrives as "internal", as a fault of the user's connection.
		throw new HttpsError("unavailable", "The SMTP server did not accept the message");
	}
	return null;
}
