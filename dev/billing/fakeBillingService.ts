import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Receipt } from "@wijha/domain";
import { create } from "zustand";
import type { BillingService } from "@/services/billing/billingService";
import { useAccountStore } from "@/stores/accountStore";
import { FAKE_PRODUCTS } from "./fakeProducts";
import {
	createFakeReceipt,
	createFakeSubscription,
	type FakeSubscription,
	parseFakeTransactionId,
} from "./fakeReceipts";

const TRANSACTION_STORAGE_KEY = "dev/fakeTransactionId";

export const STORE_MODES = ["Succeed", "Cancel", "Fail", "Unavailable"] as const;

interface FakeStoreState {
	mode: (typeof STORE_MODES)[number];
	isDialogOpen: boolean;
}

export const useFakeStore = create<FakeStoreState>(() => ({
	mode: "Succeed",
	isDialogOpen: false,
}));

const entitlementListeners = new Set<(receipt: Receipt) => void>();

export const fakeBillingService: BillingService = {
	getProducts: async () => (useFakeStore.getState().mode === "Unavailable" ? [] : FAKE_PRODUCTS),
	purchase: async (productId, appAccountToken) => {
		assertStoreAnswers();
		if (useFakeStore.getState().mode === "Cancel") return "cancelled";
		return saveSubscription(createFakeSubscription(productId, appAccountToken, new Date()));
	},
	restore: async () => {
		assertStoreAnswers();
		const subscription = await readSubscription();
		return subscription ? [createFakeReceipt(subscription)] : [];
	},
	onEntitlementChange: (listener) => {
		entitlementListeners.add(listener);
		return () => entitlementListeners.delete(listener);
	},
	openSubscriptionManagement: async () => useFakeStore.setState({ isDialogOpen: true }),
};

/** Changes the signed-in user's subscription as the store would, and notifies the app. */
export async function changeFakeSubscription(changes: Partial<FakeSubscription>): Promise<void> {
	const { user } = useAccountStore.getState();
	if (!user || user.plan === "free") return;
	const deviceSubscription = await readSubscription();
	// A seed account's subscription was not purchased on this device.
	const subscription =
		deviceSubscription?.appAccountToken === user.appAccountToken
			? deviceSubscription
			: createFakeSubscription(`wijha.${user.plan}.year`, user.appAccountToken, new Date());
	const receipt = await saveSubscription({ ...subscription, ...changes });
	for (const listener of entitlementListeners) listener(receipt);
}

function assertStoreAnswers(): void {
	if (useFakeStore.getState().mode === "Fail") throw new Error('The fake store\'s mode is "Fail"');
}

async function saveSubscription(subscription: FakeSubscription): Promise<Receipt> {
	const receipt = createFakeReceipt(subscription);
	await AsyncStorage.setItem(TRANSACTION_STORAGE_KEY, receipt.transactionId);
	return receipt;
}

async function readSubscription(): Promise<FakeSubscription | null> {
	return parseFakeTransactionId((await AsyncStorage.getItem(TRANSACTION_STORAGE_KEY)) ?? "");
}
