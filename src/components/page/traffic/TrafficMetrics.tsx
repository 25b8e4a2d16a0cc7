import { calculateClickThroughRate, type EventCounts, type PeriodChanges } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatNumber } from "@/lib/formatNumber";
import { Metric, type MetricChange } from "./Metric";
import { SERIES_COLORS } from "./seriesColors";

interface TrafficMetricsProps {
	counts: EventCounts;
	changes?: PeriodChanges;
	areChangesHidden?: boolean;
	hasClickRate?: boolean;
}

export function TrafficMetrics({
	counts,
	changes = {},
	areChangesHidden = false,
	hasClickRate = false,
}: TrafficMetricsProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.row}>
			{(["views", "clicks"] as const).map((series) => (
				<Metric
					key={series}
					label={t(`analytics.${series}`)}
					value={formatNumber(counts[series])}
					legendColor={SERIES_COLORS[series]}
					change={describeChange(changes[series], (amount) => `${amount}%`)}
					isChangeHidden={areChangesHidden}
				/>
			))}
			{hasClickRate && (
				<Metric
					label={t("analytics.clickRate")}
					value={`${calculateClickThroughRate(counts.clicks, counts.views).toFixed(1)}%`}
					change={describeChange(changes.clickRate, (amount) =>
						t("analytics.change.points", { amount }),
					)}
					isChangeHidden={areChangesHidden}
				/>
			)}
		</View>
	);
}

function describeChange(
	change: number | undefined,
	appendUnit: (amount: string) => string,
): MetricChange | undefined {
	if (change === undefined) return undefined;
	const amount = appendUnit(formatNumber(Math.abs(change)));
	if (change === 0) return { direction: "none", amount };
	return { direction: change > 0 ? "up" : "down", amount };
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 6 } });
