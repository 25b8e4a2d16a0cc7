import { useNavigation } from "@react-navigation/native";
import { hasEvents } from "@wijha/domain";
import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AnalyticsQuery } from "@/components/page/traffic/useAnalyticsQuery";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState, IconIllustration } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { getRequestErrorReason } from "@/services/requestErrors";
import { useIsOnline } from "@/stores/connectionStore";
import { NoVisitsState } from "./NoVisitsState";
import { ReportSkeleton } from "./ReportSkeleton";
import { ReportView } from "./ReportView";

/** Renders each state of `query`. A report that has loaded stays visible when a later request fails. */
export function ReportQueryView({ query }: { query: AnalyticsQuery }): ReactNode {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const { data: result, error, isPlaceholderData, refetch } = query;

	if (!result) {
		return error || !isOnline ? (
			<ErrorState reason={getRequestErrorReason(error)} onRetry={refetch} />
		) : (
			<Skeleton>
				<ReportSkeleton />
			</Skeleton>
		);
	}
	if (!result.ok) return <LockedRangeState />;

	const { totals, previousTotals } = result.value;
	const hasVisits = hasEvents(totals) || (previousTotals !== null && hasEvents(previousTotals));
	return (
		<>
			{!isOnline && <Banner tone="warning" icon={WifiOff} message={t("analytics.offline")} />}
			{isOnline && error && (
				<Banner
					tone="error"
					message={t("analytics.refreshFailed")}
					action={{ label: t("common.retry"), onPress: refetch }}
				/>
			)}
			{hasVisits ? (
				<ReportView report={result.value} isPlaceholder={isPlaceholderData} />
			) : (
				<NoVisitsState />
			)}
		</>
	);
}

/** Shown when the server refuses a range before the app has learned that the plan ended. */
function LockedRangeState(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<EmptyState
			illustration={<IconIllustration icon={Lock} />}
			title={t("analytics.locked.title")}
			message={t("analytics.locked.message")}
		>
			<Button
				label={t("dashboard.seePlans")}
				onPress={() => navigation.navigate("Plans", { limit: "analyticsDays" })}
			/>
		</EmptyState>
	);
}
