import { useNavigation } from "@react-navigation/native";
import { ANALYTICS_RANGES, type AnalyticsRange, isRangeAllowed } from "@wijha/domain";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { usePlan } from "@/stores/accountStore";

interface RangePickerProps {
	value: AnalyticsRange;
	onChange(rangeDays: AnalyticsRange): void;
}

/** A range beyond the plan opens Plans instead of calling onChange. */
export function RangePicker({ value, onChange }: RangePickerProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const plan = usePlan();

	function handleChange(rangeDays: AnalyticsRange): void {
		if (isRangeAllowed(rangeDays, plan)) onChange(rangeDays);
		else navigation.navigate("Plans", { limit: "analyticsDays" });
	}

	return (
		<SegmentedControl
			label={t("analytics.range")}
			options={ANALYTICS_RANGES.map((rangeDays) => ({
				value: rangeDays,
				label: t("analytics.rangeDays", { count: rangeDays }),
				...(!isRangeAllowed(rangeDays, plan) && {
					icon: Lock,
					accessibilityHint: t("analytics.locked.hint"),
				}),
			}))}
			value={value}
			onChange={handleChange}
		/>
	);
}
