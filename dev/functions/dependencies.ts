import "./emulatorEnvironment";
import { type App, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type { Dependencies } from "../../functions/src/dependencies";
import { createRuleBasedModel } from "../assistant/ruleBasedModel";
import { fakeReceiptVerifier } from "../billing/fakeReceipts";
import { PROJECT_ID, PUBLIC_BASE_URL } from "../environment";
import { createLocalMailSender } from "../mail/localMailSender";

/** Creates the server's dependencies from the emulators and the stand-ins. */
export function createDevDependencies(
	app: App = initializeApp({ projectId: PROJECT_ID }),
): Dependencies {
	return {
		firestore: getFirestore(app),
		receiptVerifier: fakeReceiptVerifier,
		auth: getAuth(app),
		assistantModel: createRuleBasedModel(),
		sendMail: createLocalMailSender(),
		getCurrentTime: () => new Date(),
		publicBaseUrl: PUBLIC_BASE_URL,
		trustedProxyCount: 1,
		supportEmail: "support@wijha.test",
		guestAssistantDailyLimit: 1000,
		hmacSecret: "development-hmac-secret",
	};
}
