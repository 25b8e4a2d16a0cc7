import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { HandleField } from "@/components/page/HandleField";
import { useHandleForm } from "@/components/page/useHandleForm";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { PageSummary } from "./PageSummary";

/** The card is short and first on the screen, so its button stays above the keyboard. */
export function ClaimHandleCard(): ReactNode {
	const { t } = useTranslation();
	const form = useHandleForm();
	return (
		<Card isRaised style={styles.card}>
			<PageSummary thumbnailSize="small">
				<Text role="heading" variant="heading">
					{t("dashboard.claim.title")}
				</Text>
				<Text variant="caption" color="textSecondary">
					{t("dashboard.claim.message")}
				</Text>
			</PageSummary>
			<HandleField form={form} />
			<Button label={t("handle.claim")} onPress={form.submitHandle} isLoading={form.isSubmitting} />
		</Card>
	);
}

const styles = StyleSheet.create({ card: { gap: 16 } });
