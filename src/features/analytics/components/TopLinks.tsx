import { type AnalyticsReport, rankLinks, resolveLinkLabel } from "@wijha/domain";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { BlockIcon } from "@/components/page/BlockIcon";
import { useFocusedPageContent } from "@/components/page/useFocusedPageContent";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { useSettingsStore } from "@/stores/settingsStore";
import { RankedList } from "./RankedList";
import { RankedRow } from "./RankedRow";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 25;

export function TopLinks({ report }: { report: AnalyticsReport }): ReactNode {
	const { t } = useTranslation();
	const language = useSettingsStore((settings) => settings.appLanguage);
	const { blocks } = useFocusedPageContent();
	const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

	const { rankedLinks, deletedLinkClicks } = rankLinks(blocks, report.links);
	if (rankedLinks.length === 0 && deletedLinkClicks === 0)
		return <Banner tone="neutral" message={t("analytics.noLinks")} />;

	const maxCount = Math.max(rankedLinks[0]?.clicks ?? 0, deletedLinkClicks);
	const hasMoreRows = rankedLinks.length > rowCount;
	return (
		<RankedList
			label={t("analytics.topLinks")}
			footer={
				hasMoreRows && (
					<Button
						variant="link"
						label={t("analytics.showMore")}
						onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
					/>
				)
			}
		>
			{rankedLinks.slice(0, rowCount).map(({ link, clicks }) => (
				<RankedRow
					key={link.id}
					icon={<BlockIcon name={link.linkKind} />}
					label={resolveLinkLabel(link, language).text}
					count={clicks}
					maxCount={maxCount}
				/>
			))}
			{!hasMoreRows && deletedLinkClicks > 0 && (
				<RankedRow
					icon={<Icon icon={Trash} color="textSecondary" />}
					label={t("analytics.deletedLinks")}
					count={deletedLinkClicks}
					maxCount={maxCount}
				/>
			)}
		</RankedList>
	);
}
