import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";

type ButtonPairProps = Record<"primary" | "secondary", { label: string; onPress(): void }>;

export function ButtonPair({ primary, secondary }: ButtonPairProps): ReactNode {
	return (
		<View style={styles.row}>
			<Button size="small" variant="secondary" style={styles.button} {...secondary} />
			<Button size="small" style={styles.button} {...primary} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 8 },
	button: { flex: 1 },
});
