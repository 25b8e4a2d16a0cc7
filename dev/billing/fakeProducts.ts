import type { ProductId } from "@wijha/domain";
import type { Offer, Product } from "@/services/billing/billingService";

export const FAKE_PRODUCTS: Product[] = [
	{ plan: "free", offers: {} },
	{
		plan: "starter",
		offers: {
			month: createOffer("wijha.starter.month", 2.99),
			year: createOffer("wijha.starter.year", 23.99),
		},
	},
	{
		plan: "pro",
		offers: {
			month: createOffer("wijha.pro.month", 7.99),
			year: createOffer("wijha.pro.year", 63.99),
		},
	},
];

function createOffer(productId: ProductId, price: number): Offer {
	return { productId, price, displayPrice: `$${price}` };
}
