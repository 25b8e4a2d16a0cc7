import type { CallableRequest } from "@wijha/domain";
import { millisecondsInHour } from "date-fns/constants";
import * as logger from "firebase-functions/logger";
import type { Dependencies } from "../dependencies";
import type { PublicRequest } from "../lib/callables";
import { consumeRateLimit, type RateLimit } from "../lib/rateLimit";

const CRASH_REPORT_LIMIT: RateLimit = {
	name: "crashReports",
	maxCount: 20,
	windowMs: millisecondsInHour,
};

export async function reportCrash(
	dependencies: Dependencies,
	{ data, clientAddress }: PublicRequest<CallableRequest<"reportCrash">>,
): Promise<null> {
	await consumeRateLimit(dependencies, CRASH_REPORT_LIMIT, clientAddress);
	logger.write({ severity: "ERROR", message: "App crash", crash: data });
	return null;
}
