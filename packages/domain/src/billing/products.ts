import type { Plan } from "../plans";

export const BILLING_PERIODS = ["month", "year"] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The subscription product ids in both stores. */
export const PRODUCT_IDS = [
	"wijha.starter.month",
	"wijha.starter.year",
	"wijha.pro.month",
	"wijha.pro.year",
] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const PRODUCTS: Record<ProductId, { plan: Exclude<Plan, "free">; period: BillingPeriod }> = {
	"wijha.starter.month": { plan: "starter", period: "month" },
	"wijha.starter.year": { plan: "starter", period: "year" },
	"wijha.pro.month": { plan: "pro", period: "month" },
	"wijha.pro.year": { plan: "pro", period: "year" },
};

export function isProductId(value: string): value is ProductId {
	return Object.hasOwn(PRODUCTS, value);
}
