import type { EventCounts } from "@wijha/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, useTheme } from "@/theme";
import { SERIES_COLORS } from "./seriesColors";

const MIN_BAR_HEIGHT = 3;

interface ChartBarProps {
	counts: EventCounts;
	/** The count that fills the chart's height. */
	maxCount: number;
	isSelected: boolean;
	isDimmed: boolean;
}

/** Views and clicks, overlaid from one baseline. */
export function ChartBar({ counts, maxCount, isSelected, isDimmed }: ChartBarProps): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	// Clicks can exceed views, and the shorter bar must be in front.
	const seriesOrder: (keyof EventCounts)[] =
		counts.clicks > counts.views ? ["clicks", "views"] : ["views", "clicks"];
	const visibleSeries = seriesOrder.filter((series) => counts[series] > 0);
	return (
		<View style={[styles.column, isDimmed && styles.dimmed]}>
			{isSelected && <View style={styles.guideLine} />}
			{visibleSeries.length === 0 && <View style={styles.bar} />}
			{visibleSeries.map((series) => (
				<View
					key={series}
					style={[
						styles.bar,
						{
							height: `${(counts[series] / maxCount) * 100}%`,
							backgroundColor: colors[SERIES_COLORS[series]],
						},
					]}
				/>
			))}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	column: { flex: 1 },
	dimmed: { opacity: 0.35 },
	// The negative margin extends the line to the chip above the chart.
	guideLine: {
		flex: 1,
		alignSelf: "center",
		width: 1,
		marginTop: -12,
		backgroundColor: colors.textPrimary,
	},
	bar: {
		position: "absolute",
		bottom: 0,
		width: "100%",
		minHeight: MIN_BAR_HEIGHT,
		borderRadius: 6,
		backgroundColor: colors.surfaceSecondary,
	},
}));
