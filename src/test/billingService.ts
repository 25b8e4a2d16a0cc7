import type { BillingService } from "@/services/billing/billingService";
import { FAKE_PRODUCTS } from "../../dev/billing/fakeProducts";

export const TEST_RECEIPT = { store: "appStore", transactionId: "1001" } as const;

export function createTestBillingService(overrides: Partial<BillingService> = {}): BillingService {
	return {
		getProducts: jest.fn().mockResolvedValue(FAKE_PRODUCTS),
		purchase: jest.fn().mockResolvedValue(TEST_RECEIPT),
		restore: jest.fn().mockResolvedValue([]),
		onEntitlementChange: jest.fn(() => jest.fn()),
		openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
		...overrides,
	};
}
