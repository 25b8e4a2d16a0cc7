import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AlertText } from "@/components/ui/AlertText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { hasMessageFailed, type OutgoingMessage } from "../conversation";
import { ButtonPair } from "./ButtonPair";
import { PendingIndicator } from "./PendingIndicator";

interface OutgoingStatusProps {
	outgoingMessage: OutgoingMessage;
	onEdit(): void;
	onRetry(): void;
}

/** Shown under a message that has no reply: the pending indicator, or the failure with Retry. */
export function OutgoingStatus({
	outgoingMessage,
	onEdit,
	onRetry,
}: OutgoingStatusProps): ReactNode {
	const { t } = useTranslation();
	const { request, refusal, requestError } = outgoingMessage;
	if (!hasMessageFailed(outgoingMessage))
		return <PendingIndicator label={t(`assistant.pending.${request.intent}`)} />;
	return (
		<Card style={styles.card}>
			<View style={styles.summary}>
				<IconTile color="errorBackground">
					<Icon icon={CircleAlert} color="error" />
				</IconTile>
				<View style={styles.text}>
					<AlertText variant="bodyMedium">
						{refusal
							? t(`assistant.errors.${refusal}`)
							: t(`common.requestErrors.${requestError ?? "unknown"}`)}
					</AlertText>
					{refusal && refusal !== "quotaExceeded" && (
						<Text variant="caption" color="textSecondary">
							{t("assistant.notCounted")}
						</Text>
					)}
				</View>
			</View>
			<ButtonPair
				secondary={{ label: t("assistant.editMessage"), onPress: onEdit }}
				primary={{ label: t("common.retry"), onPress: onRetry }}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 12 },
	summary: { flexDirection: "row", alignItems: "center", gap: 12 },
	text: { flex: 1 },
});
