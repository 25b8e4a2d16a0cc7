export type AnalyticsCallables = Record<never, never>;
