import { calculatePercentage } from "@wijha/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/lib/formatNumber";
import { createThemedStyles, RADII, useAnimatedNumber } from "@/theme";

interface RankedRowProps {
	icon: ReactNode;
	label: string;
	count: number;
	/** The count that fills the bar. */
	maxCount: number;
}

export function RankedRow({ icon, label, count, maxCount }: RankedRowProps): ReactNode {
	const styles = useStyles();
	const widthPercent = useAnimatedNumber(calculatePercentage(count, maxCount));
	const fillStyle = useAnimatedStyle(() => ({ width: `${widthPercent.get()}%` }));
	return (
		<View
			accessible
			role="listitem"
			aria-label={`${label}: ${formatNumber(count)}`}
			style={styles.row}
		>
			<IconTile>{icon}</IconTile>
			<View style={styles.details}>
				<View style={styles.labelRow}>
					<Text variant="bodyMedium" numberOfLines={2} style={styles.label}>
						{label}
					</Text>
					<Text variant="figure">{formatNumber(count)}</Text>
				</View>
				<View style={styles.track}>
					<Animated.View style={[styles.fill, fillStyle]} />
				</View>
			</View>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 7 },
	details: { flex: 1, gap: 6 },
	labelRow: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: 12,
	},
	label: { flexShrink: 1 },
	track: {
		flexDirection: "row",
		height: 5,
		borderRadius: RADII.full,
		backgroundColor: colors.surfaceSecondary,
		overflow: "hidden",
	},
	fill: { borderRadius: RADII.full, backgroundColor: colors.accent },
}));
