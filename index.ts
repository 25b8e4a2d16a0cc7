import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/App";
import { readAppConfig } from "@/services/appConfig";
import { unavailableBillingService } from "@/services/billing/unavailableBillingService";
import { createCrashReporter, reportUncaughtErrors } from "@/services/crashReporter";
import { nativeDeviceServices } from "@/services/device/nativeDeviceServices";
import { showNativeToast } from "@/services/device/nativeToast";
import { createBackendServices } from "@/services/firebase/backendServices";
import { createFirebaseClient } from "@/services/firebase/firebaseClient";
import type { Services } from "@/services/services";

const { firebaseOptions, functionsRegion, publicBaseUrl } = readAppConfig();
const backendServices = createBackendServices(
	createFirebaseClient(firebaseOptions, functionsRegion),
);
const services: Services = {
	...backendServices,
	...nativeDeviceServices,
	publicBaseUrl,
	billing: unavailableBillingService,
	crashReporter: createCrashReporter(backendServices.callFunction),
	showToast: showNativeToast,
};

reportUncaughtErrors(services.crashReporter);
registerRootComponent(() => createElement(App, { services }));
