import { PLAN_LIMITS, PLANS, type Plan, type PlanLimitName } from "@wijha/domain";
import type { TFunction } from "i18next";
import Check from "lucide-react-native/icons/check";
import InfinityIcon from "lucide-react-native/icons/infinity";
import Minus from "lucide-react-native/icons/minus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { type ColorName, MAX_COMPACT_FONT_SCALE } from "@/theme";

const LIMIT_NAMES = Object.keys(PLAN_LIMITS.free) as PlanLimitName[];

export function ComparisonTable({ selectedPlan }: { selectedPlan: Plan }): ReactNode {
	const { t } = useTranslation();
	const getColumnColor = (plan: Plan): ColorName =>
		plan === selectedPlan ? "accent" : "textSecondary";
	return (
		<Section label={t("plans.comparison.title")}>
			<RowGroup>
				<View aria-hidden style={styles.row}>
					<View style={styles.labelCell} />
					{PLANS.map((plan) => (
						<View key={plan} style={styles.valueCell}>
							<Text
								variant="captionMedium"
								color={getColumnColor(plan)}
								maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
								numberOfLines={1}
								adjustsFontSizeToFit
							>
								{t(`plans.names.${plan}`)}
							</Text>
						</View>
					))}
				</View>
				{LIMIT_NAMES.map((limit) => (
					<View key={limit} accessible aria-label={describeRow(t, limit)} style={styles.row}>
						<Text
							variant="caption"
							maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
							style={styles.labelCell}
						>
							{t(`plans.comparison.rows.${limit}`)}
						</Text>
						{PLANS.map((plan) => (
							<View key={plan} style={styles.valueCell}>
								<LimitValue value={PLAN_LIMITS[plan][limit]} color={getColumnColor(plan)} />
							</View>
						))}
					</View>
				))}
			</RowGroup>
		</Section>
	);
}

function LimitValue({ value, color }: { value: number | boolean; color: ColorName }): ReactNode {
	if (typeof value === "boolean")
		return <Icon icon={value ? Check : Minus} size={16} color={color} />;
	if (value === Infinity) return <Icon icon={InfinityIcon} size={18} color={color} />;
	return (
		<Text variant="figure" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
			{value}
		</Text>
	);
}

function describeRow(t: TFunction, limit: PlanLimitName): string {
	const cells = PLANS.map(
		(plan) => `${t(`plans.names.${plan}`)}: ${describeValue(t, PLAN_LIMITS[plan][limit])}`,
	);
	return [t(`plans.comparison.rows.${limit}`), ...cells].join(". ");
}

function describeValue(t: TFunction, value: number | boolean): string {
	if (typeof value === "boolean")
		return t(value ? "plans.comparison.included" : "plans.comparison.notIncluded");
	return value === Infinity ? t("plans.comparison.unlimited") : String(value);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", minHeight: 42, paddingVertical: 6 },
	labelCell: { flex: 1 },
	valueCell: { width: "21%", alignItems: "center" },
});
