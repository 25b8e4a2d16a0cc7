import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { createThemedStyles, RADII, SIZES } from "@/theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
	icon: LucideIcon;
	/** Read by screen readers. */
	label: string;
	onPress(): void;
	variant?: "outlined" | "plain" | "primary";
	isDisabled?: boolean;
}

export function IconButton({
	icon,
	label,
	onPress,
	variant = "outlined",
	isDisabled = false,
}: IconButtonProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable
			aria-label={label}
			disabled={isDisabled}
			onPress={onPress}
			style={[styles.button, styles[variant], isDisabled && styles.disabled]}
		>
			<Icon icon={icon} color={variant === "primary" ? "textOnAccent" : "textPrimary"} />
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	button: { alignItems: "center", justifyContent: "center", borderRadius: RADII.full },
	outlined: {
		width: SIZES.headerButton,
		height: SIZES.headerButton,
		backgroundColor: colors.surface,
		borderWidth: 1,
		borderColor: colors.border,
	},
	plain: { width: SIZES.touchTarget, height: SIZES.touchTarget },
	primary: { width: SIZES.touchTarget, height: SIZES.touchTarget, backgroundColor: colors.accent },
	disabled: { opacity: 0.4 },
}));
