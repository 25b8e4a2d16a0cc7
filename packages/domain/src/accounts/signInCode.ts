import { normalizeDigits } from "../text";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Returns the first SIGN_IN_CODE_LENGTH digits of typed or pasted text, as ASCII digits. */
export function extractSignInCode(input: string): string {
	return normalizeDigits(input).replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
