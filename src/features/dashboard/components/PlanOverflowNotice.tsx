import { useNavigation } from "@react-navigation/native";
import { COUNTED_LIMITS, findPlanOverflow, hasCustomThemeFields, PLAN_LIMITS } from "@wijha/domain";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFocusedPageContent } from "@/components/page/useFocusedPageContent";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAccountStore, usePlan } from "@/stores/accountStore";

/** After a downgrade, names what the plan hides from visitors. */
export function PlanOverflowNotice(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const content = useFocusedPageContent();
	const plan = usePlan();
	// usePlan returns "free" until the user document has loaded.
	const isPlanKnown = useAccountStore(({ user }) => user !== null);

	const overflow = findPlanOverflow(content, plan);
	const exceededLimits = COUNTED_LIMITS.filter((limit) => overflow[limit].size > 0);
	const isThemeHidden = !PLAN_LIMITS[plan].customTheme && hasCustomThemeFields(content.page);
	if (!isPlanKnown || (exceededLimits.length === 0 && !isThemeHidden)) return null;

	return (
		<Card style={styles.card}>
			<View style={styles.titleRow}>
				<Icon icon={EyeOff} color="warning" />
				<Text role="heading" variant="row" style={styles.title}>
					{t("dashboard.planOverflow.title")}
				</Text>
			</View>
			<View style={styles.badges}>
				{exceededLimits.map((limit) => (
					<Badge
						key={limit}
						tone="warning"
						label={t(`dashboard.planOverflow.${limit}`, { count: overflow[limit].size })}
					/>
				))}
				{isThemeHidden && <Badge tone="warning" label={t("dashboard.planOverflow.customTheme")} />}
			</View>
			<Text color="textSecondary">{t("dashboard.planOverflow.message")}</Text>
			<Button
				variant="secondary"
				size="small"
				label={t("dashboard.seePlans")}
				onPress={() => navigation.navigate("Plans", { limit: exceededLimits[0] ?? "customTheme" })}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 12 },
	titleRow: { flexDirection: "row", alignItems: "center", gap: 10 },
	title: { flex: 1 },
	badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
