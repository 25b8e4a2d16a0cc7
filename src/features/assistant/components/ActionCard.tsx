import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useSettingsStore } from "@/stores/settingsStore";
import { type ActionOptions, useActionControls } from "../hooks/useActionControls";
import { summarizeAction } from "../summarizeAction";
import { ActionDetails } from "./ActionDetails";
import { ActionIcon } from "./ActionIcon";
import { ButtonPair } from "./ButtonPair";
import { Caption } from "./Caption";
import { MissingAddressButton } from "./MissingAddressButton";

const BADGE_PROPS = {
	applied: { tone: "accent", icon: Check },
	dismissed: { tone: "neutral" },
	stale: { tone: "warning" },
} as const;

export function ActionCard(options: ActionOptions): ReactNode {
	const { t } = useTranslation();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const { state, canUndo, isLocked, applyAction, dismissAction, undoAction } =
		useActionControls(options);
	const { action, actionId } = options;
	const typeName = t(`assistant.actions.${action.type}`);
	const { title, subtitle } = summarizeAction(action, language, t);

	return (
		<Card
			role="group"
			aria-label={`${typeName}: ${title}`}
			style={[styles.card, isLocked && styles.locked]}
		>
			<View style={styles.header}>
				<ActionIcon action={action} />
				<View style={styles.summary}>
					<View style={styles.titles}>
						<Text variant="label" color="textSecondary">
							{typeName}
						</Text>
						<Text
							variant="row"
							color={state === "dismissed" || state === "stale" ? "textSecondary" : "textPrimary"}
						>
							{title}
						</Text>
						{state === "pending" && <Caption text={subtitle} />}
					</View>
					{state !== "pending" && (
						<View aria-live="polite" style={styles.status}>
							<Badge label={t(`assistant.card.${state}`)} {...BADGE_PROPS[state]} />
							{canUndo && <Button variant="link" label={t("common.undo")} onPress={undoAction} />}
						</View>
					)}
				</View>
			</View>
			{state === "pending" && (
				<>
					<ActionDetails action={action} language={language} />
					<ButtonPair
						secondary={{ label: t("assistant.card.dismiss"), onPress: dismissAction }}
						primary={{ label: t("assistant.card.apply"), onPress: applyAction }}
					/>
				</>
			)}
			{state === "stale" && <Caption text={t("assistant.card.staleMessage")} />}
			{state === "applied" && !canUndo && <Caption text={t("assistant.card.cannotUndo")} />}
			{state === "applied" && action.type === "addLink" && (
				<MissingAddressButton blockId={actionId} />
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 12, paddingVertical: 14 },
	locked: { pointerEvents: "box-only" },
	header: { flexDirection: "row", alignItems: "center", gap: 12 },
	// The status moves under the titles when both do not fit.
	summary: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
	titles: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
	status: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: 36, maxWidth: "100%" },
});
