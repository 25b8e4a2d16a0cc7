import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Minus from "lucide-react-native/icons/minus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type ColorName, MAX_COMPACT_FONT_SCALE, useTheme } from "@/theme";

/** Below this window width, three five-digit figures do not fit in one row at full size. */
const MIN_FULL_SIZE_WIDTH = 375;
const CHANGE_STYLES = {
	up: { icon: ArrowUp, color: "accent" },
	down: { icon: ArrowDown, color: "error" },
	none: { icon: Minus, color: "textSecondary" },
} as const;

export interface MetricChange {
	direction: keyof typeof CHANGE_STYLES;
	amount: string;
}

interface MetricProps {
	label: string;
	value: string;
	/** The colour of this metric in the chart. Its swatch is the chart's legend. */
	legendColor?: ColorName;
	change?: MetricChange;
	/** Hides `change` but keeps its space, so that the chart does not move under a finger. */
	isChangeHidden?: boolean;
}

export function Metric({
	label,
	value,
	legendColor,
	change,
	isChangeHidden = false,
}: MetricProps): ReactNode {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { width } = useWindowDimensions();
	const changeDescription =
		change && !isChangeHidden
			? `. ${t(`analytics.change.${change.direction}`, { amount: change.amount })}`
			: "";
	return (
		<View
			accessible
			role="group"
			aria-label={`${label}: ${value}${changeDescription}`}
			style={styles.metric}
		>
			<View style={styles.labelRow}>
				{legendColor && <View style={[styles.swatch, { backgroundColor: colors[legendColor] }]} />}
				<Text
					variant="caption"
					color="textSecondary"
					numberOfLines={1}
					adjustsFontSizeToFit
					maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
					style={styles.text}
				>
					{label}
				</Text>
			</View>
			<Text
				variant={width < MIN_FULL_SIZE_WIDTH ? "heading" : "metric"}
				numberOfLines={1}
				adjustsFontSizeToFit
			>
				{value}
			</Text>
			{change && (
				<View style={[styles.changeRow, isChangeHidden && styles.hidden]}>
					<Icon size={13} {...CHANGE_STYLES[change.direction]} />
					<Text
						variant="captionMedium"
						color={CHANGE_STYLES[change.direction].color}
						maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
						style={styles.text}
					>
						{change.amount}
					</Text>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	metric: { flex: 1 },
	labelRow: { flexDirection: "row", alignItems: "center", gap: 6 },
	swatch: { width: 9, height: 9, borderRadius: 3 },
	changeRow: { flexDirection: "row", alignItems: "center", gap: 2 },
	text: { flexShrink: 1 },
	hidden: { opacity: 0 },
});
