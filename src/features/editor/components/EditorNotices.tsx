import { useNavigation } from "@react-navigation/native";
import {
	CONTENT_COLLECTIONS,
	findMissingTexts,
	getTextDirection,
	type PageContent,
} from "@wijha/domain";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PlanLimitBanner } from "@/components/page/PlanLimitBanner";
import { Banner } from "@/components/ui/Banner";
import { PAGE_DOCUMENT_ID, usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { DirectionScope } from "@/theme";
import { usePlanHiddenIds } from "../blocks/usePlanHiddenIds";
import type { EditorSheet } from "../editorSheet";

/** The banners above the blocks: a refused deletion, blocks beyond the plan, and missing translations. */
export function EditorNotices({
	onOpenSheet,
}: {
	onOpenSheet(sheet: EditorSheet): void;
}): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const hiddenLinkCount = usePlanHiddenIds("links").length;
	const hiddenBlockCount = hiddenLinkCount + usePlanHiddenIds("sections").length;
	const missingTextCount = usePageStore(({ content }) => findMissingTexts(content).length);
	// A deleted document has no row that could offer Retry and Discard.
	const rejectedDeletionId = usePageStore(({ content, rejectedDocumentIds }) =>
		[...rejectedDocumentIds].find((documentId) => !hasDocument(content, documentId)),
	);

	if (rejectedDeletionId === undefined && hiddenBlockCount === 0 && missingTextCount === 0)
		return null;
	return (
		<DirectionScope direction={getTextDirection(appLanguage)} style={styles.notices}>
			{rejectedDeletionId !== undefined && (
				<Banner
					tone="error"
					message={t("editor.rejected.deletion")}
					action={{
						label: t("editor.rejected.review"),
						onPress: () => onOpenSheet({ type: "rejectedEdit", documentId: rejectedDeletionId }),
					}}
				/>
			)}
			{hiddenBlockCount > 0 && (
				<PlanLimitBanner
					message={t("editor.overPlan.message", { count: hiddenBlockCount })}
					limit={hiddenLinkCount > 0 ? "links" : "sections"}
				/>
			)}
			{missingTextCount > 0 && (
				<Banner
					icon={Sparkles}
					message={t("editor.translation.message", { count: missingTextCount })}
					action={{
						label: t("editor.translation.action"),
						onPress: () =>
							navigation.navigate("Tabs", {
								screen: "Assistant",
								params: { request: "translateMissingText" },
							}),
					}}
				/>
			)}
		</DirectionScope>
	);
}

function hasDocument(content: PageContent, documentId: string): boolean {
	return (
		documentId === PAGE_DOCUMENT_ID ||
		CONTENT_COLLECTIONS.some((collection) =>
			content[collection].some(({ id }) => id === documentId),
		)
	);
}

const styles = StyleSheet.create({ notices: { gap: 8 } });
