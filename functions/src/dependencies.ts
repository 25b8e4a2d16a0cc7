import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

/** What an entry point hands to createFunctions. */
export interface Dependencies {
	firestore: Firestore;
	auth: Auth;
	getCurrentTime: () => Date;
	/** The origin and optional path of the public site, without a trailing slash. */
	publicBaseUrl: string;
	/** The number of trailing X-Forwarded-For entries that trusted infrastructure appends. */
	trustedProxyCount: number;
	/** The HMAC key for values that are stored only as digests. */
	hmacSecret: string;
}
