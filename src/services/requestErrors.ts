import { TimeoutError } from "es-toolkit";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Why a request to Firebase failed. The `common` locale namespace has a message for each under `requestErrors`. */
export type RequestErrorReason =
	"unreachable" | "unavailable" | "timeout" | "rateLimited" | "signedOut" | "unknown";

const REASONS_BY_FIREBASE_CODE: Record<string, RequestErrorReason> = {
	"auth/network-request-failed": "unreachable",
	"auth/too-many-requests": "rateLimited",
	"auth/user-token-expired": "signedOut",
	// The Functions SDK reports a failed connection as "internal".
	"functions/internal": "unreachable",
	"functions/unavailable": "unavailable",
	"functions/deadline-exceeded": "timeout",
	"functions/resource-exhausted": "rateLimited",
	"functions/unauthenticated": "signedOut",
	// Firestore's codes have no prefix.
	unavailable: "unreachable",
	"deadline-exceeded": "timeout",
};

export function getFirebaseErrorCode(error: unknown): string {
	return error instanceof Error && "code" in error ? String(error.code) : "";
}

export function getRequestErrorReason(error: unknown): RequestErrorReason {
	if (error instanceof TimeoutError) return "timeout";
	return REASONS_BY_FIREBASE_CODE[getFirebaseErrorCode(error)] ?? "unknown";
}
