import type { HttpsOptions } from "firebase-functions/https";
import { createAccountFunctions } from "./accounts";
import { createAnalyticsFunctions } from "./analytics";
import { createAssistantFunctions } from "./assistant";
import { createBillingFunctions } from "./billing";
import { createCrashFunctions } from "./crashes";
import type { Dependencies } from "./dependencies";
import { createFunctionContext } from "./lib/callables";
import { createMediaFunctions } from "./media";
import { createPageFunctions } from "./pages";
import { createPublicSiteFunctions } from "./public-site";

export type CloudFunctions = ReturnType<typeof createAccountFunctions> &
	ReturnType<typeof createAnalyticsFunctions> &
	ReturnType<typeof createAssistantFunctions> &
	ReturnType<typeof createBillingFunctions> &
	ReturnType<typeof createCrashFunctions> &
	ReturnType<typeof createMediaFunctions> &
	ReturnType<typeof createPageFunctions> &
	ReturnType<typeof createPublicSiteFunctions>;

/** Defines every Cloud Function. getDependencies is first called by a request, never during deployment. */
export function createFunctions(
	getDependencies: () => Dependencies,
	publicSiteOptions?: HttpsOptions,
): CloudFunctions {
	const context = createFunctionContext(getDependencies);
	return {
		...createAccountFunctions(context),
		...createAnalyticsFunctions(context),
		...createAssistantFunctions(context),
		...createBillingFunctions(context),
		...createCrashFunctions(context),
		...createMediaFunctions(context),
		...createPageFunctions(context),
		...createPublicSiteFunctions(context, publicSiteOptions),
	};
}
