import { useNavigation } from "@react-navigation/native";
import { type AnalyticsReport, findPlanOverflow } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { usePlan } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";
import { LinkRow } from "./LinkRow";

/** The list is not virtualized, and a page can have 500 links. */
const MAX_ROW_COUNT = 10;

export function LinkList({ linkClicks }: { linkClicks: AnalyticsReport["links"] }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const content = usePageStore((state) => state.content);
	const plan = usePlan();

	const links = content.blocks.filter((block) => block.type === "link");
	if (links.length === 0) return null;

	const overflow = findPlanOverflow(content, plan);
	const openEditor = (): void => navigation.navigate("Tabs", { screen: "Editor" });
	return (
		<Section label={t("dashboard.links.title")}>
			<RowGroup>
				{links.slice(0, MAX_ROW_COUNT).map((link) => (
					<LinkRow
						key={link.id}
						link={link}
						clickCount={linkClicks.find(({ blockId }) => blockId === link.id)?.clicks ?? 0}
						isHiddenByPlan={overflow.links.has(link.id)}
						onPress={openEditor}
					/>
				))}
				{links.length > MAX_ROW_COUNT && (
					<Button
						variant="link"
						label={t("dashboard.links.seeAll", { linkCount: links.length })}
						onPress={openEditor}
					/>
				)}
			</RowGroup>
		</Section>
	);
}
