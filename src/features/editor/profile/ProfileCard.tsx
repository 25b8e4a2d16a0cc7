import { getThemeFont, resolveLocalizedText } from "@wijha/domain";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/page/Avatar";
import { PageText } from "@/components/page/PageText";
import { usePageTheme } from "@/components/page/usePageTheme";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { PAGE_DOCUMENT_ID, usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import type { ColorName } from "@/theme";
import type { EditorSheet } from "../editorSheet";

export function ProfileCard({ onOpenSheet }: { onOpenSheet(sheet: EditorSheet): void }): ReactNode {
	const { t } = useTranslation();
	const pageTheme = usePageTheme();
	const language = useSettingsStore((settings) => settings.editingLanguage);
	const page = usePageStore(({ content }) => content.page);
	const isRejected = usePageStore(({ rejectedDocumentIds }) =>
		rejectedDocumentIds.has(PAGE_DOCUMENT_ID),
	);
	const name = resolveLocalizedText(page.displayName, language);
	const bio = resolveLocalizedText(page.bio, language);

	function getCaption(): { text: string; color: ColorName } {
		if (isRejected) return { text: t("editor.rejected.caption"), color: "error" };
		if (name.language !== language || bio.language !== language)
			return { text: t(`editor.row.missingLabel.${language}`), color: "warning" };
		return { text: bio.text || t("profile.bioPrompt"), color: "textSecondary" };
	}

	const caption = getCaption();
	return (
		<Touchable
			aria-label={t("profile.edit")}
			accessibilityHint={`${name.text} ${caption.text}`}
			onPress={() =>
				onOpenSheet(
					isRejected ? { type: "rejectedEdit", documentId: PAGE_DOCUMENT_ID } : { type: "profile" },
				)
			}
		>
			<Card isRaised style={styles.card}>
				<Avatar page={page} theme={pageTheme} language={language} size={54} />
				<View style={styles.text}>
					{name.text === "" ? (
						<Text variant="button" numberOfLines={1}>
							{t("profile.namePrompt")}
						</Text>
					) : (
						<PageText
							variant="button"
							fontId={getThemeFont(pageTheme, name.language)}
							numberOfLines={1}
						>
							{name.text}
						</PageText>
					)}
					<Text variant="caption" color={caption.color} numberOfLines={1}>
						{caption.text}
					</Text>
				</View>
				<Icon icon={Pencil} />
			</Card>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: 13, paddingVertical: 14 },
	text: { flex: 1 },
});
