import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";

interface AuthScreenProps {
	title: string;
	message?: string;
	headerLink?: { label: string; onPress(): void };
	footer?: ReactNode;
	children: ReactNode;
}

/** The layout of the sign-in and sign-up forms. */
export function AuthScreen({
	title,
	message,
	headerLink,
	footer,
	children,
}: AuthScreenProps): ReactNode {
	return (
		<Screen>
			<ScreenHeader dismissButton="back">
				{headerLink && <Button variant="link" {...headerLink} style={styles.headerLink} />}
			</ScreenHeader>
			<ScrollBody footer={footer}>
				<View style={styles.introduction}>
					<ScreenTitle title={title} />
					{message !== undefined && (
						<Text color="textSecondary" style={styles.message}>
							{message}
						</Text>
					)}
				</View>
				{children}
			</ScrollBody>
		</Screen>
	);
}

const styles = StyleSheet.create({
	headerLink: { flexShrink: 1 },
	introduction: { gap: 6, marginTop: 6 },
	message: { marginBottom: 10 },
});
