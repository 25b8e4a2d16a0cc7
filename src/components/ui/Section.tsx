import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

interface SectionProps {
	label: string;
	/** Shown at the end of the label's row. */
	trailing?: ReactNode;
	children: ReactNode;
}

/** Content under a small monospace label. */
export function Section({ label, trailing, children }: SectionProps): ReactNode {
	return (
		<View style={styles.section}>
			<View style={styles.labelRow}>
				<Text variant="label" color="textSecondary" style={styles.label}>
					{label}
				</Text>
				{trailing}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: 8 },
	labelRow: { flexDirection: "row", alignItems: "center", gap: 12 },
	label: { flex: 1 },
});
