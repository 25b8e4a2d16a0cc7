import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";

export function GuestCard(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Card isRaised style={styles.card}>
			<Text variant="button">{t("settings.guest.title")}</Text>
			<Text color="textSecondary" style={styles.message}>
				{t("settings.guest.message")}
			</Text>
			<Button
				label={t("page.guest.createAccount")}
				onPress={() => navigation.navigate("CreateAccount")}
			/>
			<Button
				variant="link"
				label={t("page.guest.signIn")}
				onPress={() => navigation.navigate("SignIn")}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 4, paddingBottom: 6 },
	message: { marginBottom: 10 },
});
