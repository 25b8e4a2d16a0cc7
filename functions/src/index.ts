import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";
import { defineInt, defineSecret, defineString } from "firebase-functions/params";
import { parseConfig } from "./config";
import { createFunctions } from "./createFunctions";
import type { Dependencies } from "./dependencies";

// A declared parameter without a value stops `firebase deploy`. At run time each is an environment variable.
defineString("PUBLIC_BASE_URL");
defineInt("TRUSTED_PROXY_COUNT");
setGlobalOptions({
	region: defineString("REGION"),
	secrets: [defineSecret("HMAC_SECRET")],
});

const getDependencies = once((): Dependencies => {
	const config = parseConfig(process.env);
	const app = initializeApp();
	return {
		firestore: getFirestore(app),
		auth: getAuth(app),
		getCurrentTime: () => new Date(),
		publicBaseUrl: config.PUBLIC_BASE_URL,
		trustedProxyCount: config.TRUSTED_PROXY_COUNT,
		hmacSecret: config.HMAC_SECRET,
	};
});

// The runtime sets FUNCTION_TARGET, so an instance with invalid configuration fails at start.
// Deployment loads this module without it, before any secret has a value.
if (process.env.FUNCTION_TARGET) getDependencies();

module.exports = createFunctions(getDependencies);
