import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import type { Tone } from "@/components/ui/tones";
import { useIsOnline } from "@/stores/connectionStore";
import type { CheckoutOutcome } from "../checkout";
import type { Storefront } from "../hooks/useStorefront";

const OUTCOME_TONES: Record<Exclude<CheckoutOutcome, "granted">, Tone> = {
	cancelled: "neutral",
	nothingToRestore: "neutral",
	unconfirmed: "warning",
	otherAccount: "error",
	invalidReceipt: "error",
};

/** Why purchasing is not possible, or how the last attempt ended. */
export function CheckoutNotice({
	storefront: { products, checkout },
}: {
	storefront: Storefront;
}): ReactNode {
	const { t } = useTranslation();
	const isOnline = useIsOnline();

	if (!isOnline || checkout.isError || products.isError) {
		const retryAction =
			isOnline && products.isError
				? { label: t("common.retry"), onPress: () => products.refetch() }
				: undefined;
		return (
			<Banner
				tone="warning"
				icon={WifiOff}
				message={t("common.needsConnection")}
				action={retryAction}
			/>
		);
	}
	if (checkout.data && checkout.data !== "granted") {
		return (
			<Banner tone={OUTCOME_TONES[checkout.data]} message={t(`plans.outcomes.${checkout.data}`)} />
		);
	}
	return (
		products.data?.length === 0 && <Banner tone="neutral" message={t("plans.storeUnavailable")} />
	);
}
