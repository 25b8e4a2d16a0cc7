import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { createThemedStyles, RADII, SIZES } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
	label: string;
	onPress(): void;
	role?: "button" | "checkbox" | "radio";
	isChecked?: boolean;
	icon?: LucideIcon;
}

export function Chip({ label, onPress, role = "button", isChecked, icon }: ChipProps): ReactNode {
	const styles = useStyles();
	const color = isChecked ? "accent" : "textPrimary";
	return (
		<Touchable
			role={role}
			aria-checked={isChecked}
			haptic="selection"
			onPress={onPress}
			style={[styles.chip, isChecked && styles.checked]}
		>
			{icon && <Icon icon={icon} size={16} color={color} />}
			<Text variant="bodyMedium" color={color} style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		minHeight: SIZES.touchTarget,
		maxWidth: "100%",
		paddingHorizontal: 15,
		borderRadius: RADII.full,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	checked: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
	label: { flexShrink: 1 },
}));
