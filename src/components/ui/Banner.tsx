import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SIZES, useTheme } from "@/theme";
import { AlertText } from "./AlertText";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { TONE_COLORS, type Tone } from "./tones";

interface BannerProps {
	message: string;
	tone?: Tone;
	icon?: LucideIcon;
	action?: { label: string; onPress(): void };
}

/** An inline notice or error, with at most one action. */
export function Banner({ message, tone = "accent", icon, action }: BannerProps): ReactNode {
	const { colors } = useTheme();
	const { foreground, background } = TONE_COLORS[tone];
	const isAlert = tone === "error" || tone === "warning";
	const MessageText = isAlert ? AlertText : Text;
	return (
		<View style={[styles.banner, { backgroundColor: colors[background] }]}>
			<Icon icon={icon ?? (isAlert ? CircleAlert : Info)} size={18} color={foreground} />
			<MessageText aria-live="polite" color={foreground} style={styles.message}>
				{message}
			</MessageText>
			{action && (
				<Touchable onPress={action.onPress} style={styles.action}>
					<Text variant="bodyMedium" color={foreground} align="center" style={styles.actionLabel}>
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 14,
		borderRadius: RADII.control,
	},
	message: { flex: 1, paddingVertical: 11 },
	action: {
		minHeight: SIZES.touchTarget,
		minWidth: SIZES.touchTarget,
		maxWidth: "35%",
		justifyContent: "center",
	},
	actionLabel: { textDecorationLine: "underline" },
});
