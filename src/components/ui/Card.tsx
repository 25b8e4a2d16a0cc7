import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles, RADII } from "@/theme";

export function Card({
	isRaised = false,
	style,
	...viewProps
}: ViewProps & { isRaised?: boolean }): ReactNode {
	const styles = useStyles();
	return <View {...viewProps} style={[styles.card, isRaised && styles.raised, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	card: {
		padding: 16,
		borderRadius: RADII.card,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	raised: { boxShadow: shadows.medium },
}));
