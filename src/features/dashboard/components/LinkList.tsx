import { useNavigation } from "@react-navigation/native";
import { type AnalyticsReport, findPlanOverflow } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getBlockStatus } from "@/components/page/blockStatus";
import { useCurrentMinute } from "@/components/page/useCurrentMinute";
import { useFocusedPageContent } from "@/components/page/useFocusedPageContent";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { usePlan } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { LinkRow } from "./LinkRow";

/** The list is not virtualized, and a page can have 500 links. */
const MAX_ROW_COUNT = 10;

export function LinkList({ linkClicks }: { linkClicks: AnalyticsReport["links"] }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const content = useFocusedPageContent();
	const rejectedDocumentIds = usePageStore((state) => state.rejectedDocumentIds);
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	const now = useCurrentMinute();
	const plan = usePlan();

	const links = content.blocks.filter((block) => block.type === "link");
	if (links.length === 0) return null;

	const overflow = findPlanOverflow(content, plan);
	const openEditor = (blockId?: string): void =>
		navigation.navigate("Tabs", { screen: "Editor", params: { blockId } });
	return (
		<Section label={t("dashboard.links.title")}>
			<RowGroup>
				{links.slice(0, MAX_ROW_COUNT).map((link) => (
					<LinkRow
						key={link.id}
						link={link}
						clickCount={linkClicks.find(({ blockId }) => blockId === link.id)?.clicks ?? 0}
						status={getBlockStatus(link, {
							language: editingLanguage,
							now,
							isRejected: rejectedDocumentIds.has(link.id),
							isHiddenByPlan: overflow.links.has(link.id),
						})}
						onPress={() => openEditor(link.id)}
					/>
				))}
				{links.length > MAX_ROW_COUNT && (
					<Button
						variant="link"
						label={t("dashboard.links.seeAll", { linkCount: links.length })}
						onPress={() => openEditor()}
					/>
				)}
			</RowGroup>
		</Section>
	);
}
