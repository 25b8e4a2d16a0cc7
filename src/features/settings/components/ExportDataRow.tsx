import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Row } from "@/components/ui/Row";
import { formatDate } from "@/lib/formatDate";
import { getRequestErrorReason } from "@/services/requestErrors";
import { useServices } from "@/services/services";
import { useIsGuest } from "@/stores/accountStore";
import { flushEdits, usePageStore } from "@/stores/pageStore";
import { useTheme } from "@/theme";

const EXPORT_TIMEOUT_MS = 60_000;

/** Shares the account's data, or a guest's draft, as a JSON file. */
export function ExportDataRow(): ReactNode {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { callFunction, shareFile, showToast } = useServices();
	const isGuest = useIsGuest();

	async function readJson(): Promise<string> {
		if (isGuest) return JSON.stringify(usePageStore.getState().content, null, "\t");
		await flushEdits();
		return (await callFunction("exportAccountData", null, { timeoutMs: EXPORT_TIMEOUT_MS })).json;
	}

	const { mutate: exportData, isPending } = useMutation({
		mutationFn: async () =>
			shareFile({
				fileName: `wijha-${formatDate(new Date(), "yyyy-MM-dd", "en")}.json`,
				mimeType: "application/json",
				content: await readJson(),
				encoding: "utf8",
			}),
		onError: (error) => showToast(t(`common.requestErrors.${getRequestErrorReason(error)}`)),
	});

	function handlePress(): void {
		if (!isPending) exportData();
	}

	return (
		<Row
			icon={Download}
			title={t("settings.export.title")}
			subtitle={t(isPending ? "settings.export.preparing" : "settings.export.hint")}
			trailing={isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
			onPress={handlePress}
		/>
	);
}
