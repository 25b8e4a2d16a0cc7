import * as z from "zod";
import { ANALYTICS_RANGES, type AnalyticsReport } from "../analytics";
import type { Result } from "../result";
import type { CallableDefinition } from "./callableDefinition";

export const getAnalyticsRequestSchema = z.strictObject({ rangeDays: z.literal(ANALYTICS_RANGES) });

export interface AnalyticsCallables {
	getAnalytics: CallableDefinition<
		typeof getAnalyticsRequestSchema,
		Result<AnalyticsReport, "rangeLocked">
	>;
}
