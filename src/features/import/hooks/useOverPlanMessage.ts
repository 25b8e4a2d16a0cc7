import { useTranslation } from "react-i18next";
import { formatNumber } from "@/lib/formatNumber";
import type { ImportKind, ImportPreview } from "../importPreview";

/** Says how many items or links the plan shows. Undefined when it shows all of them. */
export function useOverPlanMessage(
	kind: ImportKind,
	{ exceededLimit, totalCount, hiddenByPlanCount }: ImportPreview,
): string | undefined {
	const { t } = useTranslation();
	if (hiddenByPlanCount === 0) return undefined;
	const counts = {
		shown: formatNumber(totalCount - hiddenByPlanCount),
		total: formatNumber(totalCount),
	};
	return exceededLimit === "menuCategories"
		? t("import.menu.overCategoryLimit", counts)
		: t(`import.${kind}.overPlan`, counts);
}
