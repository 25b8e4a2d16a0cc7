import { noop } from "es-toolkit";
import { browserLocalPersistence, connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { Platform } from "react-native";
import type { DeviceServices } from "@/services/device/deviceServices";
import { createBackendServices } from "@/services/firebase/backendServices";
import { createFirebaseClient, type FirebaseClient } from "@/services/firebase/firebaseClient";
import type { Services } from "@/services/services";
import { fakeBillingService } from "../billing/fakeBillingService";
import { browserDeviceServices } from "../browser/browserDeviceServices";
import {
	API_KEY,
	FUNCTIONS_REGION,
	HOST,
	PORTS,
	PROJECT_ID,
	PUBLIC_BASE_URL,
} from "../environment";
import { showOverlayToast } from "./ToastOverlay";

const IS_BROWSER = Platform.OS === "web";

export function createDevServices(): Services {
	return {
		...createBackendServices(createEmulatorClient()),
		...loadDeviceServices(),
		publicBaseUrl: PUBLIC_BASE_URL,
		billing: fakeBillingService,
		crashReporter: { reportError: noop },
		showToast: showOverlayToast,
	};
}

function createEmulatorClient(): FirebaseClient {
	const client = createFirebaseClient(
		{ apiKey: API_KEY, projectId: PROJECT_ID },
		FUNCTIONS_REGION,
		IS_BROWSER ? browserLocalPersistence : undefined,
	);
	connectAuthEmulator(client.auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
	connectFirestoreEmulator(client.firestore, HOST, PORTS.firestore);
	connectFunctionsEmulator(client.functions, HOST, PORTS.functions);
	return client;
}

function loadDeviceServices(): DeviceServices {
	// expo-media-library throws when it is imported in a browser.
	return IS_BROWSER
		? browserDeviceServices
		: require("@/services/device/nativeDeviceServices").nativeDeviceServices;
}
