import type { Result } from "../result";
import { cleanInput, normalizeDigits } from "../text";
import { SITE_ROUTES } from "./siteUrls";

export type HandleError = "tooShort" | "tooLong" | "invalidCharacters" | "reserved";

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 30;
/** Includes former handles, which redirect to the current one. */
export const MAX_HANDLES_PER_ACCOUNT = 5;

const RESERVED_HANDLES = new Set<string>(["app", "admin", "api", "help", "wijha", ...SITE_ROUTES]);
// Firestore refuses document ids of this form.
const FIRESTORE_RESERVED_ID_PATTERN = /^__.*__$/;

export function parseHandle(input: string): Result<string, HandleError> {
	const handle = normalizeDigits(cleanInput(input)).replace(/^@/, "").toLowerCase();
	if (!/^[a-z\d_-]*$/.test(handle)) return { ok: false, error: "invalidCharacters" };
	if (handle.length < MIN_HANDLE_LENGTH) return { ok: false, error: "tooShort" };
	if (handle.length > MAX_HANDLE_LENGTH) return { ok: false, error: "tooLong" };
	if (RESERVED_HANDLES.has(handle) || FIRESTORE_RESERVED_ID_PATTERN.test(handle))
		return { ok: false, error: "reserved" };
	return { ok: true, value: handle };
}
