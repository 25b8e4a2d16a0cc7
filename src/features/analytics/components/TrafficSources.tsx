import type { AnalyticsReport, TrafficSource } from "@wijha/domain";
import { orderBy } from "es-toolkit";
import Globe from "lucide-react-native/icons/globe";
import Link from "lucide-react-native/icons/link";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BlockIcon } from "@/components/page/BlockIcon";
import { Icon } from "@/components/ui/Icon";
import { RankedList } from "./RankedList";
import { RankedRow } from "./RankedRow";

const SOURCE_ICONS: Record<TrafficSource, ReactNode> = {
	qr: <Icon icon={QrCode} />,
	instagram: <BlockIcon name="instagram" />,
	tiktok: <BlockIcon name="tiktok" />,
	snapchat: <BlockIcon name="snapchat" />,
	other: <Icon icon={Globe} />,
	direct: <Icon icon={Link} />,
};

export function TrafficSources({ report }: { report: AnalyticsReport }): ReactNode {
	const { t } = useTranslation();
	const sources = report.sources.filter(({ views }) => views > 0);
	return (
		<RankedList label={t("analytics.sourcesTitle")}>
			{orderBy(sources, ["views"], ["desc"]).map(({ source, views }) => (
				<RankedRow
					key={source}
					icon={SOURCE_ICONS[source]}
					label={t(`analytics.sources.${source}`)}
					count={views}
					maxCount={report.totals.views}
				/>
			))}
		</RankedList>
	);
}
