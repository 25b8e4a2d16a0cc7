import {
	findGrantingSubscription,
	isGrantingState,
	PRODUCTS,
	type Subscription,
	type User,
} from "@wijha/domain";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { clamp } from "date-fns/clamp";

/** A plan outlasts its paid period by this long unless a check ends it, which covers a renewal and a store outage. */
const RENEWAL_LEEWAY_HOURS = 72;
const MIN_CHECK_INTERVAL_MINUTES = 30;
const MAX_CHECK_INTERVAL_HOURS = 24;
/** Both stores retry a failed payment for up to 60 days. */
const RECOVERY_PERIOD_HOURS = 60 * 24;

/** Derives a user's plan fields from all of that user's subscriptions. */
export function derivePlanFields(
	subscriptions: readonly Subscription[],
): Pick<User, "plan" | "planExpiresAt"> {
	const subscription = findGrantingSubscription(subscriptions);
	if (!subscription) return { plan: "free", planExpiresAt: null };
	return {
		plan: PRODUCTS[subscription.productId].plan,
		planExpiresAt: addHours(subscription.expiresAt, RENEWAL_LEEWAY_HOURS),
	};
}

export function getEarliestCheckTime(now: Date): Date {
	return addMinutes(now, MIN_CHECK_INTERVAL_MINUTES);
}

/** Returns when to ask the store again: at expiry for a renewal, daily for a refund or a recovery, or never. */
export function getNextCheckTime({ state, expiresAt }: Subscription, now: Date): Date | null {
	const dailyCheckTime = addHours(now, MAX_CHECK_INTERVAL_HOURS);
	if (isGrantingState(state))
		return clamp(expiresAt, { start: getEarliestCheckTime(now), end: dailyCheckTime });
	return now < addHours(expiresAt, RECOVERY_PERIOD_HOURS) ? dailyCheckTime : null;
}

/** A store's "not found" can be temporary, so the subscription lasts until expiresAt and its checks continue. */
export function deriveUnknownReceiptFields(
	subscription: Subscription,
	now: Date,
): { state: Subscription["state"]; nextCheckAt: Date | null } {
	const hasEnded = isGrantingState(subscription.state) && subscription.expiresAt <= now;
	const state = hasEnded ? "expired" : subscription.state;
	return { state, nextCheckAt: getNextCheckTime({ ...subscription, state }, now) };
}
