import { type CallableRequest, type CallableResponse, GUEST_ASSISTANT_USES } from "@wijha/domain";
import { addYears } from "date-fns/addYears";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import type { PublicRequest } from "../lib/callables";
import { computeDigest } from "../lib/digest";
import { consumeRateLimit, type RateLimit, tryConsumeRateLimit } from "../lib/rateLimit";
import { answerRequest } from "./answerRequest";
import { type Quota, runWithQuota } from "./quota";

const ADDRESS_RATE_LIMIT: RateLimit = {
	name: "askAssistantAsGuest",
	maxCount: 20,
	windowMs: millisecondsInHour,
};

/** The client chooses installationId, so the limits per address and per day bound the total cost. */
export async function askAssistantAsGuest(
	dependencies: Dependencies,
	{ data, clientAddress }: PublicRequest<CallableRequest<"askAssistantAsGuest">>,
): Promise<CallableResponse<"askAssistantAsGuest">> {
	const { installationId, history, content, ...request } = data;
	await consumeRateLimit(dependencies, ADDRESS_RATE_LIMIT, clientAddress);
	return runWithQuota(dependencies, createGuestQuota(dependencies, installationId), {
		createMessages: async () =>
			(await consumeDailyCapacity(dependencies))
				? answerRequest(dependencies, { request, history, content })
				: { ok: false, error: "guestCapacityReached" },
	});
}

function createGuestQuota(
	{ firestore, hmacSecret, getCurrentTime }: Dependencies,
	installationId: string,
): Quota {
	return {
		counterRef: firestore
			.collection("guestAssistantUses")
			.doc(computeDigest(hmacSecret, installationId)),
		expiresAt: addYears(getCurrentTime(), 1),
		countRemainingUses: (counter) => GUEST_ASSISTANT_USES - (counter.get("useCount") ?? 0),
		getIncrementedFields: () => ({ useCount: FieldValue.increment(1) }),
	};
}

/** Resolves to false when all guests together have reached the limit of the current UTC day. */
function consumeDailyCapacity(dependencies: Dependencies): Promise<boolean> {
	const rateLimit: RateLimit = {
		name: "guestAssistantCapacity",
		maxCount: dependencies.guestAssistantDailyLimit,
		windowMs: millisecondsInDay,
	};
	return tryConsumeRateLimit(dependencies, rateLimit, "allGuests");
}
