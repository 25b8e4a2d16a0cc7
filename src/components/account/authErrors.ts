import { getFirebaseErrorCode } from "@/services/requestErrors";

type AuthRefusal =
	| "wrongCredentials"
	| "emailInUse"
	| "invalidEmail"
	| "weakPassword"
	| "accountDisabled"
	| "recentSignInRequired";

const REFUSALS_BY_FIREBASE_CODE: Record<string, AuthRefusal> = {
	"auth/invalid-credential": "wrongCredentials",
	// A project without email enumeration protection answers with these two instead.
	"auth/user-not-found": "wrongCredentials",
	"auth/wrong-password": "wrongCredentials",
	"auth/email-already-in-use": "emailInUse",
	"auth/invalid-email": "invalidEmail",
	"auth/weak-password": "weakPassword",
	"auth/password-does-not-meet-requirements": "weakPassword",
	"auth/user-disabled": "accountDisabled",
	"auth/requires-recent-login": "recentSignInRequired",
};

/** Returns why Firebase Auth refused a request, or undefined when `error` is a fault that a retry may fix. */
export function findAuthRefusal(error: unknown): AuthRefusal | undefined {
	return REFUSALS_BY_FIREBASE_CODE[getFirebaseErrorCode(error)];
}
