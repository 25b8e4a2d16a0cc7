import type { BillingService } from "./billingService";

export const unavailableBillingService: BillingService = {};
