import { noop } from "es-toolkit";
import { Linking, Platform } from "react-native";
import type { BillingService } from "./billingService";

const MANAGEMENT_URL =
	Platform.OS === "ios"
		? "https://apps.apple.com/account/subscriptions"
		: "https://play.google.com/store/account/subscriptions";

/** The app contains no StoreKit or Play Billing binding, so it reports the store as unavailable. */
export const unavailableBillingService: BillingService = {
	getProducts: async () => [],
	purchase: (productId) =>
		Promise.reject(
			new Error(`productId ${productId} cannot be purchased: the store is unavailable`),
		),
	restore: async () => [],
	onEntitlementChange: () => noop,
	openSubscriptionManagement: () => Linking.openURL(MANAGEMENT_URL),
};
