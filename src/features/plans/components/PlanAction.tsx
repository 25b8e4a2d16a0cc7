import { useNavigation } from "@react-navigation/native";
import { type BillingPeriod, type Plan, PRODUCTS, type Subscription } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { isolateText } from "@/lib/bidi";
import { formatDate } from "@/lib/formatDate";
import type { Offer } from "@/services/billing/billingService";
import { useServices } from "@/services/services";
import { useAccountStore, useIsGuest } from "@/stores/accountStore";
import { useIsOnline } from "@/stores/connectionStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { MAX_COMPACT_FONT_SCALE } from "@/theme";
import type { Storefront } from "../hooks/useStorefront";

interface PlanActionProps {
	plan: Plan;
	period: BillingPeriod;
	offer: Offer | undefined;
	subscription: Subscription | undefined;
	checkout: Storefront["checkout"];
}

/** The button for the selected plan and period, with the terms that apply to it. */
export function PlanAction({
	plan,
	period,
	offer,
	subscription,
	checkout,
}: PlanActionProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isGuest = useIsGuest();
	const isOnline = useIsOnline();
	const appAccountToken = useAccountStore(({ user }) => user?.appAccountToken);

	// A subscriber moves to Free by cancelling in the store.
	const isSubscribedProduct =
		subscription &&
		PRODUCTS[subscription.productId].plan === plan &&
		subscription.period === period;
	if (subscription && (isSubscribedProduct || plan === "free"))
		return <ManageAction subscription={subscription} />;
	if (plan === "free") {
		return (
			<>
				<Button
					variant="secondary"
					label={t("plans.stayOnFree")}
					onPress={() => navigation.goBack()}
				/>
				<Terms text={t("plans.freeTerms")} />
			</>
		);
	}

	function handlePurchase(): void {
		if (offer && appAccountToken)
			checkout.mutate({ type: "purchase", productId: offer.productId, appAccountToken });
	}

	return (
		<>
			{isGuest ? (
				<Button
					label={t("plans.signUpToPurchase")}
					onPress={() => navigation.navigate("CreateAccount")}
				/>
			) : (
				<Button
					label={t("plans.purchase", { planName: t(`plans.names.${plan}`) })}
					isLoading={checkout.isPending}
					isDisabled={!offer || !appAccountToken || !isOnline}
					onPress={handlePurchase}
				/>
			)}
			{offer && (
				<Terms
					text={t(`plans.renewalTerms.${period}`, { price: isolateText(offer.displayPrice) })}
				/>
			)}
		</>
	);
}

function ManageAction({
	subscription: { state, willRenew, expiresAt },
}: {
	subscription: Subscription;
}): ReactNode {
	const { t } = useTranslation();
	const { billing } = useServices();
	const date = formatDate(
		expiresAt,
		"d MMMM y",
		useSettingsStore((settings) => settings.appLanguage),
	);
	return (
		<>
			<Button
				variant="secondary"
				label={t("plans.manage")}
				onPress={() => billing.openSubscriptionManagement()}
			/>
			<Terms
				text={t(state === "active" && willRenew ? "plans.renewsOn" : "plans.endsOn", { date })}
			/>
		</>
	);
}

function Terms({ text }: { text: string }): ReactNode {
	return (
		<Text
			variant="caption"
			color="textSecondary"
			align="center"
			maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
		>
			{text}
		</Text>
	);
}
