import { BILLING_PERIODS, type BillingPeriod, PLANS, type Plan } from "@wijha/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { DismissButton, ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import type { StackScreenProps } from "@/lib/routes";
import type { Offer } from "@/services/billing/billingService";
import { useServices } from "@/services/services";
import { useIsGuest, usePlan } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";
import { CheckoutNotice } from "./components/CheckoutNotice";
import { ComparisonTable } from "./components/ComparisonTable";
import { LimitBanner } from "./components/LimitBanner";
import { PlanAction } from "./components/PlanAction";
import { PlanCard } from "./components/PlanCard";
import { PurchaseSuccessSheet } from "./components/PurchaseSuccessSheet";
import { StoreLinks } from "./components/StoreLinks";
import { useStorefront } from "./hooks/useStorefront";
import { useSubscription } from "./hooks/useSubscription";
import { calculateYearlySavingPercent, getSuggestedPlan } from "./planOffers";

export function PlansScreen({ navigation, route }: StackScreenProps<"Plans">): ReactNode {
	const { t } = useTranslation();
	const { billing } = useServices();
	const isGuest = useIsGuest();
	const currentPlan = usePlan();
	const content = usePageStore((page) => page.content);
	const subscription = useSubscription();
	const storefront = useStorefront();
	const { products, checkout } = storefront;

	const [initialPlan] = useState(currentPlan);
	const limit = currentPlan === initialPlan ? route.params?.limit : undefined;
	// The defaults are derived, because the account and its page can load after this screen opens.
	const [chosenPlan, setChosenPlan] = useState<Plan>();
	const selectedPlan = chosenPlan ?? getSuggestedPlan(currentPlan, limit, content);
	const [chosenPeriod, setChosenPeriod] = useState<BillingPeriod>();
	const period = chosenPeriod ?? subscription?.period ?? "year";
	const savingPercent = calculateYearlySavingPercent(products.data ?? []);

	function findOffer(plan: Plan): Offer | undefined {
		return products.data?.find((product) => product.plan === plan)?.offers[period];
	}

	function getPeriodLabel(value: BillingPeriod): string {
		return value === "year" && savingPercent > 0
			? t("plans.yearlyWithSaving", { savingPercent })
			: t(`plans.periods.${value}`);
	}

	function handleRestore(): void {
		if (isGuest) navigation.navigate("SignIn");
		else if (!checkout.isPending) checkout.mutate({ type: "restore" });
	}

	const footer = (
		<>
			<CheckoutNotice storefront={storefront} />
			<PlanAction
				plan={selectedPlan}
				period={period}
				offer={findOffer(selectedPlan)}
				subscription={subscription}
				checkout={checkout}
			/>
			<StoreLinks onRestore={handleRestore} />
		</>
	);

	return (
		<Screen>
			<ScreenHeader title={t("plans.title")}>
				<DismissButton kind="close" />
			</ScreenHeader>
			<ScrollBody footer={footer} contentContainerStyle={styles.content}>
				{limit && <LimitBanner limit={limit} />}
				{subscription?.state === "grace" && (
					<Banner tone="warning" message={t("plans.gracePeriod")} />
				)}
				<SegmentedControl
					label={t("plans.billingPeriod")}
					options={BILLING_PERIODS.map((value) => ({ value, label: getPeriodLabel(value) }))}
					value={period}
					onChange={setChosenPeriod}
				/>
				<View role="radiogroup" aria-label={t("plans.title")} style={styles.cards}>
					{PLANS.map((plan) => (
						<PlanCard
							key={plan}
							plan={plan}
							period={period}
							displayPrice={findOffer(plan)?.displayPrice}
							isPriceLoading={products.isPending && plan !== "free"}
							isCurrent={plan === currentPlan}
							isSelected={plan === selectedPlan}
							onSelect={() => setChosenPlan(plan)}
						/>
					))}
				</View>
				<ComparisonTable selectedPlan={selectedPlan} />
				<Text variant="caption" color="textSecondary" align="center">
					{t("plans.billingNote")}
				</Text>
				{!subscription && !isGuest && (
					<Button
						variant="link"
						label={t("plans.manage")}
						onPress={() => billing.openSubscriptionManagement()}
					/>
				)}
			</ScrollBody>
			{checkout.data === "granted" && <PurchaseSuccessSheet onClose={() => navigation.goBack()} />}
		</Screen>
	);
}

const styles = StyleSheet.create({ content: { gap: 10 }, cards: { gap: 10, marginBottom: 12 } });
