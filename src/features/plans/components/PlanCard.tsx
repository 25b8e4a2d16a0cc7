import { type BillingPeriod, PLAN_LIMITS, type Plan } from "@wijha/domain";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useRowHeight } from "@/components/ui/sortable-list/useRowHeight";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createThemedStyles, RADII } from "@/theme";

/** Between the English and the Arabic line height, so that a check mark centres on the first line of either. */
const FEATURE_LINE_HEIGHT = 23;

interface PlanCardProps {
	plan: Plan;
	period: BillingPeriod;
	displayPrice: string | undefined;
	isPriceLoading: boolean;
	isCurrent: boolean;
	isSelected: boolean;
	onSelect(): void;
}

export function PlanCard({
	plan,
	period,
	displayPrice,
	isPriceLoading,
	isCurrent,
	isSelected,
	onSelect,
}: PlanCardProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const featureLineHeight = useRowHeight(FEATURE_LINE_HEIGHT, FEATURE_LINE_HEIGHT);
	const features = t(`plans.features.${plan}`, { returnObjects: true, ...PLAN_LIMITS[plan] });
	return (
		<Touchable role="radio" aria-checked={isSelected} haptic="selection" onPress={onSelect}>
			<Card style={[styles.card, isSelected && styles.selectedCard]}>
				<View style={styles.header}>
					<Text variant="button" style={styles.name}>
						{t(`plans.names.${plan}`)}
					</Text>
					{isCurrent && <Badge label={t("plans.currentPlan")} />}
					{isPriceLoading && (
						<Skeleton>
							<SkeletonBlock width={96} height={22} borderRadius={RADII.tile} />
						</Skeleton>
					)}
					{displayPrice !== undefined && (
						<View style={styles.price}>
							<Text variant="button">{displayPrice}</Text>
							<Text variant="caption" color="textSecondary">
								{t(`plans.perPeriod.${period}`)}
							</Text>
						</View>
					)}
				</View>
				{features.map((feature) => (
					<View key={feature} style={styles.feature}>
						<View style={[styles.checkMark, { height: featureLineHeight }]}>
							<Icon icon={Check} size={16} color="accent" />
						</View>
						<Text color="textSecondary" style={styles.featureText}>
							{feature}
						</Text>
					</View>
				))}
			</Card>
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	card: { gap: 2, paddingVertical: 13 },
	selectedCard: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
	header: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 10,
		minHeight: 28,
		marginBottom: 2,
	},
	name: { flexGrow: 1 },
	price: { flexDirection: "row", alignItems: "center", gap: 5 },
	feature: { flexDirection: "row", gap: 8 },
	checkMark: { justifyContent: "center" },
	featureText: { flex: 1 },
}));
