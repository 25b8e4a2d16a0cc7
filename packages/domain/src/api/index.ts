import type { AccountCallables } from "./accountCallables";
import type { AnalyticsCallables } from "./analyticsCallables";
import type { AssistantCallables } from "./assistantCallables";
import type { BillingCallables } from "./billingCallables";
import type { CrashCallables } from "./crashCallables";
import type { MediaCallables } from "./mediaCallables";
import type { PageCallables } from "./pageCallables";

export * from "./accountCallables";
export * from "./analyticsCallables";
export * from "./assistantCallables";
export * from "./billingCallables";
export * from "./crashCallables";
export * from "./mediaCallables";
export * from "./pageCallables";

/** Every callable function by name. An expected refusal is a `Result` in the response; a fault is an HttpsError. */
export interface Callables
	extends MediaCallables,
		BillingCallables,
		AssistantCallables,
		AnalyticsCallables,
		AccountCallables,
		CrashCallables,
		PageCallables {}

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]["request"];
export type CallableResponse<Name extends CallableName> = Callables[Name]["response"];
