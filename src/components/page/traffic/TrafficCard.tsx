import { type AnalyticsReport, type CalendarDate, calculatePeriodChanges } from "@wijha/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/lib/formatNumber";
import { useSettingsStore } from "@/stores/settingsStore";
import { ChartAxis } from "./ChartAxis";
import { listChartPeriods } from "./chartPeriods";
import { SelectedPeriodChip } from "./SelectedPeriodChip";
import { TrafficChart } from "./TrafficChart";
import { TrafficMetrics } from "./TrafficMetrics";

/** The card's height at the default text size, for skeletons. */
export const TRAFFIC_CARD_HEIGHT = 276;

interface TrafficCardProps {
	report: AnalyticsReport;
	hasClickRate?: boolean;
}

/** The totals of `report` above its chart. While a bar is selected, that period's figures replace the totals. */
export function TrafficCard({ report, hasClickRate = false }: TrafficCardProps): ReactNode {
	const { t } = useTranslation();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const [selectedDate, setSelectedDate] = useState<CalendarDate>();

	const periods = listChartPeriods(report.days, language);
	const selectedPeriod = periods.find(({ date }) => date === selectedDate);
	const maxCount = Math.max(...periods.flatMap(({ views, clicks }) => [views, clicks]));
	const changes = calculatePeriodChanges(report);

	return (
		<Card>
			<TrafficMetrics
				counts={selectedPeriod ?? report.totals}
				changes={changes}
				areChangesHidden={selectedPeriod !== undefined}
				hasClickRate={hasClickRate}
			/>
			<View>
				<View
					aria-hidden={selectedPeriod !== undefined}
					style={[styles.captionRow, selectedPeriod && styles.hidden]}
				>
					<Text variant="caption" color="textSecondary" style={styles.caption}>
						{changes.views === undefined
							? t("analytics.chart.hint")
							: t("analytics.change.period", { count: report.days.length })}
					</Text>
					<Text aria-hidden variant="label" color="textSecondary" style={styles.scaleLabel}>
						{formatNumber(maxCount)}
					</Text>
				</View>
				{selectedPeriod && (
					<SelectedPeriodChip
						name={selectedPeriod.name}
						offsetRatio={(periods.indexOf(selectedPeriod) + 0.5) / periods.length}
						onClear={() => setSelectedDate(undefined)}
					/>
				)}
			</View>
			<TrafficChart
				periods={periods}
				maxCount={maxCount}
				selectedPeriod={selectedPeriod}
				onSelect={({ date }) => setSelectedDate(date)}
			/>
			<ChartAxis periods={periods} />
		</Card>
	);
}

const styles = StyleSheet.create({
	captionRow: { flexDirection: "row", gap: 8, minHeight: 36, paddingVertical: 2 },
	caption: { flex: 1 },
	scaleLabel: { alignSelf: "flex-end" },
	hidden: { opacity: 0 },
});
