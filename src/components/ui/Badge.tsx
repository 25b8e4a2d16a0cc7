import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_COMPACT_FONT_SCALE, RADII, useTheme } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONE_COLORS, type Tone } from "./tones";

interface BadgeProps {
	label: string;
	tone?: Tone;
	icon?: LucideIcon;
	hasDot?: boolean;
}

export function Badge({ label, tone = "neutral", icon, hasDot = false }: BadgeProps): ReactNode {
	const { colors } = useTheme();
	const { foreground, background } = TONE_COLORS[tone];
	return (
		<View style={[styles.badge, { backgroundColor: colors[background] }]}>
			{hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
			{icon && <Icon icon={icon} size={14} color={foreground} />}
			<Text
				variant="captionMedium"
				color={foreground}
				maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
				style={styles.label}
			>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		minHeight: 28,
		paddingHorizontal: 11,
		paddingVertical: 3,
		borderRadius: RADII.control,
	},
	dot: { width: 6, height: 6, borderRadius: RADII.full },
	label: { flexShrink: 1 },
});
