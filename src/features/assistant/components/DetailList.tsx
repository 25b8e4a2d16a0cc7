import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII } from "@/theme";

/** The inset panel of a card, which holds the content that Apply puts on the page. */
export function DetailList({ children }: { children: ReactNode }): ReactNode {
	const styles = useStyles();
	return <View style={styles.list}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
	list: { gap: 10, padding: 12, borderRadius: RADII.tile, backgroundColor: colors.background },
}));
