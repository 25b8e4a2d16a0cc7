import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createThemedStyles, RADII, SIZES } from "@/theme";

interface SelectedPeriodChipProps {
	name: string;
	/** The centre of the selected bar, from 0 at the chart's start to 1 at its end. */
	offsetRatio: number;
	onClear(): void;
}

/** Names the selected bar from above it. Two flexible spacers keep it over the bar and inside the card. */
export function SelectedPeriodChip({
	name,
	offsetRatio,
	onClear,
}: SelectedPeriodChipProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.row}>
			<View style={{ flex: offsetRatio }} />
			<Touchable
				aria-label={t("analytics.chart.showTotals", { period: name })}
				onPress={onClear}
				style={styles.touchTarget}
			>
				<View style={styles.chip}>
					<Text variant="captionMedium" color="background" maxFontSizeMultiplier={1.5}>
						{name}
					</Text>
					<Icon icon={X} size={14} color="background" />
				</View>
			</Touchable>
			<View style={{ flex: 1 - offsetRatio }} />
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	row: { position: "absolute", bottom: 0, width: "100%", flexDirection: "row" },
	touchTarget: { minHeight: SIZES.touchTarget, justifyContent: "center" },
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		minHeight: 28,
		paddingStart: 12,
		paddingEnd: 9,
		borderRadius: RADII.tile,
		backgroundColor: colors.textPrimary,
	},
}));
