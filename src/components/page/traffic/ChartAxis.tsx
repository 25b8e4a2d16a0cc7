import { at } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { type ChartPeriod, DAYS_PER_WEEK } from "./chartPeriods";

/** Labels every bar of a week, and the first, middle and last bar of a longer range. */
export function ChartAxis({ periods }: { periods: readonly ChartPeriod[] }): ReactNode {
	const isWeek = periods.length <= DAYS_PER_WEEK;
	const labelledPeriods = isWeek ? periods : at(periods, [0, Math.floor(periods.length / 2), -1]);
	return (
		<View aria-hidden style={[styles.axis, isWeek && styles.weekAxis]}>
			{labelledPeriods.map(({ date, axisLabel }) => (
				<Text
					key={date}
					variant="label"
					color="textSecondary"
					align="center"
					numberOfLines={1}
					adjustsFontSizeToFit
					maxFontSizeMultiplier={1.2}
					style={isWeek && styles.weekdayLabel}
				>
					{axisLabel}
				</Text>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	axis: { flexDirection: "row", justifyContent: "space-between", marginTop: 8 },
	// Half of the gap between bars on each side centres every label under its bar.
	weekAxis: { marginHorizontal: -3 },
	weekdayLabel: { flex: 1 },
});
