import { formatUtcMonth, type User } from "../accounts";
import { getEffectivePlan, PLAN_LIMITS } from "../plans";

export const GUEST_ASSISTANT_USES = 3;

/** The stored count belongs to `user.aiMonth`, so it is 0 in any later month. */
export function countAssistantUses(user: User, now: Date): number {
	return user.aiMonth === formatUtcMonth(now) ? user.aiUsesThisMonth : 0;
}

export function countRemainingAssistantUses(user: User, now: Date): number {
	const { assistantRequests } = PLAN_LIMITS[getEffectivePlan(user, now)];
	return Math.max(assistantRequests - countAssistantUses(user, now), 0);
}
