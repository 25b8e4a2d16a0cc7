import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { type ColorName, createThemedStyles, RADII, SIZES, useTheme } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
	primary: "textOnAccent",
	secondary: "textPrimary",
	destructive: "error",
	link: "accent",
} satisfies Record<string, ColorName>;

interface ButtonProps {
	label: string;
	onPress(): void;
	variant?: keyof typeof LABEL_COLORS;
	size?: "large" | "small";
	icon?: LucideIcon;
	isLoading?: boolean;
	isDisabled?: boolean;
	style?: StyleProp<ViewStyle>;
}

export function Button({
	label,
	onPress,
	variant = "primary",
	size = "large",
	icon,
	isLoading = false,
	isDisabled = false,
	style,
}: ButtonProps): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	const labelColor = isDisabled ? "textSecondary" : LABEL_COLORS[variant];
	const isProminent = size === "large" && (variant === "primary" || variant === "destructive");
	return (
		<Touchable
			aria-label={label}
			aria-busy={isLoading}
			disabled={isDisabled || isLoading}
			onPress={onPress}
			style={[
				styles.button,
				styles[size],
				styles[variant],
				isDisabled && variant !== "link" && styles.disabled,
				style,
			]}
		>
			{isLoading && <ActivityIndicator color={colors[labelColor]} />}
			{icon && !isLoading && <Icon icon={icon} size={isProminent ? 20 : 18} color={labelColor} />}
			<Text
				variant={isProminent ? "button" : "bodyMedium"}
				color={labelColor}
				align="center"
				style={styles.label}
			>
				{label}
			</Text>
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
		paddingHorizontal: 14,
		paddingVertical: 6,
	},
	large: { minHeight: SIZES.button, borderRadius: RADII.control },
	small: { minHeight: SIZES.touchTarget, borderRadius: RADII.tile },
	primary: { backgroundColor: colors.accent },
	secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
	destructive: { backgroundColor: colors.errorBackground },
	link: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, paddingHorizontal: 0, gap: 6 },
	disabled: { backgroundColor: colors.surfaceSecondary },
	label: { flexShrink: 1 },
}));
