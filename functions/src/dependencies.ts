import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { AssistantModel } from "./assistant/assistantModel";
import type { ReceiptVerifier } from "./billing/receiptVerifier";
import type { SendMail } from "./mail/mailSender";

/** What an entry point hands to createFunctions. */
export interface Dependencies {
	firestore: Firestore;
	auth: Auth;
	receiptVerifier: ReceiptVerifier;
	assistantModel: AssistantModel;
	sendMail: SendMail;
	getCurrentTime: () => Date;
	/** The origin and optional path of the public site, without a trailing slash. */
	publicBaseUrl: string;
	/** The number of trailing X-Forwarded-For entries that trusted infrastructure appends. */
	trustedProxyCount: number;
	/** The HMAC key for values that are stored only as digests. */
	hmacSecret: string;
	/** The contact address on the help and legal pages. */
	supportEmail: string;
	/** The number of assistant requests that all guests together may make in one UTC day. */
	guestAssistantDailyLimit: number;
}
