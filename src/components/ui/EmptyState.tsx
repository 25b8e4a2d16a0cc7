import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
	/** Usually an IconIllustration. */
	illustration: ReactNode;
	title: string;
	message: string;
	/** The action buttons. */
	children?: ReactNode;
}

/** Fills the free space of its parent with a picture, one sentence and what to do next. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.container}>
			<View aria-hidden style={styles.illustration}>
				{illustration}
			</View>
			<Text role="heading" variant="heading" align="center">
				{title}
			</Text>
			<Text color="textSecondary" align="center" style={styles.message}>
				{message}
			</Text>
			{children && <View style={styles.actions}>{children}</View>}
		</View>
	);
}

export function IconIllustration({ icon }: { icon: LucideIcon }): ReactNode {
	const styles = useStyles();
	return (
		<View>
			<View style={[styles.tile, styles.backTile]} />
			<View style={[styles.tile, styles.frontTile]}>
				<Icon icon={icon} size={40} color="accent" />
			</View>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
		paddingVertical: 28,
	},
	illustration: { marginBottom: 20 },
	message: { maxWidth: 300 },
	actions: { minWidth: 210, maxWidth: "100%", gap: 6, marginTop: 12 },
	tile: {
		width: 96,
		height: 96,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.sheet,
	},
	backTile: {
		position: "absolute",
		backgroundColor: colors.accentBackground,
		transform: [{ translateX: 14 }, { rotate: "12deg" }],
	},
	frontTile: {
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
		boxShadow: shadows.medium,
		transform: [{ translateX: -6 }, { rotate: "-6deg" }],
	},
}));
