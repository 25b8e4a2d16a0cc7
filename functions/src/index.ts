import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";
import { defineInt, defineSecret, defineString } from "firebase-functions/params";
import { createChatCompletionsModel } from "./assistant/chatCompletionsModel";
import { createStoreReceiptVerifier } from "./billing/storeReceiptVerifier";
import { PARAMETER_SCHEMAS, parseConfig, SECRET_SCHEMAS } from "./config";
import { createFunctions } from "./createFunctions";
import type { Dependencies } from "./dependencies";
import { createMailSender } from "./mail/mailSender";

// A declared parameter without a value stops `firebase deploy`. At run time each is an environment variable.
for (const name of Object.keys(PARAMETER_SCHEMAS)) defineString(name);
setGlobalOptions({
	region: defineString("REGION"),
	secrets: Object.keys(SECRET_SCHEMAS).map((name) => defineSecret(name)),
});

const getDependencies = once((): Dependencies => {
	const config = parseConfig(process.env);
	const app = initializeApp();
	return {
		firestore: getFirestore(app),
		auth: getAuth(app),
		receiptVerifier: createStoreReceiptVerifier(config),
		assistantModel: createChatCompletionsModel({
			url: config.ASSISTANT_URL,
			model: config.ASSISTANT_MODEL,
			apiKey: config.ASSISTANT_API_KEY,
		}),
		sendMail: createMailSender({ smtpUrl: config.SMTP_URL, fromAddress: config.MAIL_FROM }),
		getCurrentTime: () => new Date(),
		publicBaseUrl: config.PUBLIC_BASE_URL,
		trustedProxyCount: config.TRUSTED_PROXY_COUNT,
		supportEmail: config.SUPPORT_EMAIL,
		guestAssistantDailyLimit: config.GUEST_ASSISTANT_DAILY_LIMIT,
		hmacSecret: config.HMAC_SECRET,
	};
});

// The runtime sets FUNCTION_TARGET, so an instance with invalid configuration fails at start.
// Deployment loads this module without it, before any secret has a value.
if (process.env.FUNCTION_TARGET) getDependencies();

module.exports = createFunctions(getDependencies, {
	minInstances: defineInt("PUBLIC_SITE_MIN_INSTANCES", { default: 1 }),
});
