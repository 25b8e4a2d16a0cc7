import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SignUpButtons } from "@/components/page/SignUpPrompt";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";

export function GuestCard(): ReactNode {
	const { t } = useTranslation();
	return (
		<Card isRaised style={styles.card}>
			<Text variant="button">{t("settings.guest.title")}</Text>
			<Text color="textSecondary" style={styles.message}>
				{t("settings.guest.message")}
			</Text>
			<SignUpButtons />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 4, paddingBottom: 6 },
	message: { marginBottom: 10 },
});
