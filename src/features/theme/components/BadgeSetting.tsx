import { useNavigation } from "@react-navigation/native";
import { createPageFieldsEdit, PLAN_LIMITS } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSubmitEdits } from "@/components/page/useSubmitEdits";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Switch } from "@/components/ui/Switch";
import { usePlan } from "@/stores/accountStore";

export function BadgeSetting({ isBadgeHidden }: { isBadgeHidden: boolean }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { submitEdits } = useSubmitEdits();
	const { badgeRemoval } = PLAN_LIMITS[usePlan()];

	function handleChange(hideBadge: boolean): void {
		// After a downgrade hideBadge is still stored as true, so submitEdits would find no change to refuse.
		if (badgeRemoval) submitEdits([createPageFieldsEdit({ hideBadge })]);
		else navigation.navigate("Plans", { limit: "badgeRemoval" });
	}

	return (
		<RowGroup>
			<Row
				title={t("theme.badge.title")}
				subtitle={t(badgeRemoval ? "theme.badge.description" : "theme.badge.locked")}
				trailing={
					<Switch
						label={t("theme.badge.title")}
						isChecked={isBadgeHidden}
						onChange={handleChange}
					/>
				}
			/>
		</RowGroup>
	);
}
