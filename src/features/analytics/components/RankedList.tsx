import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";

interface RankedListProps {
	label: string;
	footer?: ReactNode;
	/** RankedRow elements. */
	children: ReactNode;
}

export function RankedList({ label, footer, children }: RankedListProps): ReactNode {
	return (
		<Section label={label}>
			<Card style={styles.card}>
				<View role="list" aria-label={label}>
					{children}
				</View>
				{footer}
			</Card>
		</Section>
	);
}

const styles = StyleSheet.create({ card: { paddingVertical: 8 } });
