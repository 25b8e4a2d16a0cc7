import "./emulatorEnvironment";
import { type App, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type { Dependencies } from "../../functions/src/dependencies";
import { PROJECT_ID, PUBLIC_BASE_URL } from "../environment";

/** Creates the server's dependencies from the emulators and the stand-ins. */
export function createDevDependencies(
	app: App = initializeApp({ projectId: PROJECT_ID }),
): Dependencies {
	return {
		firestore: getFirestore(app),
		auth: getAuth(app),
		getCurrentTime: () => new Date(),
		publicBaseUrl: PUBLIC_BASE_URL,
		trustedProxyCount: 1,
		hmacSecret: "development-hmac-secret",
	};
}
