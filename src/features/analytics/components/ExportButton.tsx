import { useMutation } from "@tanstack/react-query";
import type { AnalyticsReport } from "@wijha/domain";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { useServices } from "@/services/services";
import { usePageStore } from "@/stores/pageStore";
import { formatReportCsv } from "../formatReportCsv";

export function ExportButton({
	report,
	isDisabled,
}: {
	report: AnalyticsReport;
	isDisabled: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const { shareFile, showToast } = useServices();
	const handle = usePageStore(({ publication }) => publication.handle);
	const { mutate: exportReport, isPending } = useMutation({
		mutationFn: () =>
			shareFile({
				fileName: `${handle}-analytics-${report.days[0]?.date}-to-${report.days.at(-1)?.date}.csv`,
				mimeType: "text/csv",
				encoding: "utf8",
				content: formatReportCsv(report, usePageStore.getState().content.blocks, t),
			}),
		onError: () => showToast(t("analytics.export.failed")),
	});
	return (
		<IconButton
			icon={Download}
			label={t("analytics.export.action")}
			onPress={() => exportReport()}
			isDisabled={isDisabled || isPending}
		/>
	);
}
