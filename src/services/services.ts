import { createContext, use } from "react";
import type { BillingService } from "./billing/billingService";
import type { CrashReporter } from "./crashReporter";
import type { DeviceServices } from "./device/deviceServices";
import type { BackendServices } from "./firebase/backendServices";

/** What an entry point hands to the app. */
export interface Services extends BackendServices, DeviceServices {
	/** The origin and optional path of the public site, without a trailing slash. */
	publicBaseUrl: string;
	billing: BillingService;
	crashReporter: CrashReporter;
	showToast(message: string): void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
	const services = use(ServicesContext);
	if (!services) throw new Error("useServices was called outside ServicesContext");
	return services;
}
