import type { LinkBlock } from "../page/blockSchema";

export type ScheduleStatus = "upcoming" | "active" | "ended";

/** A link is active from startsAtMs, inclusive, to endsAtMs, exclusive. A null bound is open. */
export function getScheduleStatus(
	{ startsAtMs, endsAtMs }: Pick<LinkBlock, "startsAtMs" | "endsAtMs">,
	now: Date,
): ScheduleStatus {
	if (endsAtMs !== null && endsAtMs <= now.getTime()) return "ended";
	return startsAtMs !== null && now.getTime() < startsAtMs ? "upcoming" : "active";
}
