import { useNavigation } from "@react-navigation/native";
import { hasEvents } from "@wijha/domain";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TRAFFIC_CARD_HEIGHT, TrafficCard } from "@/components/page/traffic/TrafficCard";
import { TrafficMetrics } from "@/components/page/traffic/TrafficMetrics";
import type { AnalyticsQuery } from "@/components/page/traffic/useAnalyticsQuery";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { getRequestErrorReason } from "@/services/requestErrors";
import { useIsOnline } from "@/stores/connectionStore";
import { usePageStore } from "@/stores/pageStore";

export function WeekSummary({ query }: { query: AnalyticsQuery }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isOnline = useIsOnline();
	const { data: result, error, isPending, refetch } = query;
	return (
		<Section
			label={t("dashboard.lastWeek")}
			trailing={
				<Button
					variant="link"
					label={t("common.tabs.Analytics")}
					onPress={() => navigation.navigate("Tabs", { screen: "Analytics" })}
					style={styles.analyticsButton}
				/>
			}
		>
			{!isOnline && <Banner tone="neutral" icon={WifiOff} message={t("common.needsConnection")} />}
			{isOnline && error && (
				<Banner
					tone="error"
					message={t(`common.requestErrors.${getRequestErrorReason(error)}`)}
					action={{ label: t("common.retry"), onPress: refetch }}
				/>
			)}
			{isOnline && isPending && (
				<Skeleton>
					<SkeletonBlock height={TRAFFIC_CARD_HEIGHT} />
				</Skeleton>
			)}
			{result?.ok &&
				(hasEvents(result.value.totals) ? <TrafficCard report={result.value} /> : <NoVisitsCard />)}
		</Section>
	);
}

function NoVisitsCard(): ReactNode {
	const { t } = useTranslation();
	const isPublished = usePageStore(({ publication }) => publication.status === "published");
	return (
		<Card style={styles.noVisitsCard}>
			<TrafficMetrics counts={{ views: 0, clicks: 0 }} />
			<Text variant="caption" color="textSecondary">
				{t(isPublished ? "analytics.empty.title" : "dashboard.notCounting")}
			</Text>
		</Card>
	);
}

const styles = StyleSheet.create({
	// The negative margin keeps the 44-point touch target from pushing the label away from its card.
	analyticsButton: { marginVertical: -8 },
	noVisitsCard: { gap: 6 },
});
