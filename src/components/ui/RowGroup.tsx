import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme";
import { Card } from "./Card";

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
	const styles = useStyles();
	return (
		<Card style={styles.card}>
			{Children.toArray(children)
				.filter(isValidElement)
				.map((row, index) => (
					<View key={row.key} style={index > 0 && styles.divider}>
						{row}
					</View>
				))}
		</Card>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	card: { paddingVertical: 2, paddingHorizontal: 14 },
	divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
