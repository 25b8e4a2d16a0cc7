import { useIsFocused } from "@react-navigation/native";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { type AnalyticsRange, type CallableResponse, hasEvents } from "@wijha/domain";
import { useServices } from "@/services/services";
import { useIsOnline } from "@/stores/connectionStore";
import { usePageStore } from "@/stores/pageStore";

const STALE_TIME_MS = 5000;
/** An empty report costs only a few reads, so it is polled until the first visit arrives. */
const EMPTY_REPORT_POLL_INTERVAL_MS = 10_000;

export type AnalyticsQuery = UseQueryResult<CallableResponse<"getAnalytics">>;

/** Loads the report of rangeDays whenever the screen gains focus. It stays idle for a page without a handle, which has no visits. */
export function useAnalyticsQuery(rangeDays: AnalyticsRange): AnalyticsQuery {
	const { callFunction } = useServices();
	const { handle, status } = usePageStore(({ publication }) => publication);
	const isOnline = useIsOnline();
	const isFocused = useIsFocused();
	return useQuery({
		queryKey: ["analytics", rangeDays],
		queryFn: () => callFunction("getAnalytics", { rangeDays }),
		enabled: handle !== null && isOnline && isFocused,
		staleTime: STALE_TIME_MS,
		// The previous range's chart stays while the next one loads. An empty one would wrongly say "No visits yet".
		placeholderData: (previous) =>
			isOnline && previous?.ok && hasEvents(previous.value.totals) ? previous : undefined,
		refetchInterval: ({ state: { data } }) =>
			status === "published" && data?.ok && !hasEvents(data.value.totals)
				? EMPTY_REPORT_POLL_INTERVAL_MS
				: false,
	});
}
