import type { BillingPeriod, Plan, ProductId, Receipt } from "@wijha/domain";

export interface Offer {
	productId: ProductId;
	/** In the store's currency. Used only to compare periods. */
	price: number;
	/** The price as the store formats it. */
	displayPrice: string;
}

/** A plan as the store sells it. Free has no offers. */
export interface Product {
	plan: Plan;
	offers: Partial<Record<BillingPeriod, Offer>>;
}

/** The device's app store. A method rejects when the store refuses or is unreachable. Only the server grants a plan. */
export interface BillingService {
	/** Resolves to an empty list when the store is unavailable on this device. */
	getProducts(): Promise<Product[]>;
	/** appAccountToken ties the purchase to the signed-in user. */
	purchase(productId: ProductId, appAccountToken: string): Promise<Receipt | "cancelled">;
	restore(): Promise<Receipt[]>;
	/** Reports renewals, expiries and purchases that finish outside `purchase`. Returns an unsubscribe function. */
	onEntitlementChange(listener: (receipt: Receipt) => void): () => void;
	openSubscriptionManagement(): Promise<void>;
}
