export type BillingCallables = Record<never, never>;
