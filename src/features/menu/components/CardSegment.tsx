import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII } from "@/theme";

interface CardSegmentProps {
	isFirst: boolean;
	isLast?: boolean;
	children: ReactNode;
}

/** One row's part of a card. A virtualised list has no view that could draw the card around its rows. */
export function CardSegment({ isFirst, isLast = false, children }: CardSegmentProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
			{!isFirst && <View style={styles.divider} />}
			{children}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	segment: {
		flex: 1,
		flexDirection: "row",
		borderStartWidth: 1,
		borderEndWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	first: { borderTopWidth: 1, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
	last: {
		borderBottomWidth: 1,
		borderBottomStartRadius: RADII.card,
		borderBottomEndRadius: RADII.card,
	},
	divider: {
		position: "absolute",
		top: 0,
		start: 14,
		end: 14,
		height: 1,
		backgroundColor: colors.border,
	},
}));
