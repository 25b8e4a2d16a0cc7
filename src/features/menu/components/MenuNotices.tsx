import { createBlockEdit, findMenuBlock } from "@wijha/domain";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PlanLimitBanner } from "@/components/page/PlanLimitBanner";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Banner } from "@/components/ui/Banner";
import { usePageStore } from "@/stores/pageStore";
import type { MenuRow } from "../menuRows";

/** Says which part of the menu visitors cannot see. */
export function MenuNotices({ rows }: { rows: readonly MenuRow[] }): ReactNode {
	const { t } = useTranslation();
	const { submitEdits } = useSubmitEdits();
	const menuBlock = usePageStore(({ content }) => findMenuBlock(content));
	const hiddenItemCount = rows.filter((row) => row.type === "item" && row.isHiddenByPlan).length;
	const limit = rows.some((row) => row.type === "category" && row.isHiddenByPlan)
		? "menuCategories"
		: "menuItems";

	return (
		<>
			{menuBlock?.hidden && (
				<Banner
					tone="neutral"
					icon={EyeOff}
					message={t("menu.notices.hidden")}
					action={{
						label: t("menu.notices.show"),
						onPress: () => submitEdits([createBlockEdit({ ...menuBlock, hidden: false })]),
					}}
				/>
			)}
			{hiddenItemCount > 0 && (
				<PlanLimitBanner
					message={t("menu.notices.overPlan", { count: hiddenItemCount })}
					limit={limit}
				/>
			)}
		</>
	);
}
