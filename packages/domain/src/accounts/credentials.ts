import * as z from "zod";
import { parseEmailAddress } from "../links/contactLinks";
import { cleanInput } from "../text";

export const PASSWORD_LIMITS = { minLength: 8, maxLength: 128 } as const;

export type CredentialError =
	"emailRequired" | "invalidEmail" | "passwordRequired" | "passwordTooShort" | "passwordTooLong";

/** Cleans an email address as typed into the lowercase form that identifies an account. */
export const accountEmailSchema = z.string().transform((input, context) => {
	const address = parseEmailAddress(input);
	if (address.ok) return address.value;
	context.addIssue("Expected an email address");
	return z.NEVER;
});

export function findEmailError(input: string): CredentialError | undefined {
	if (cleanInput(input) === "") return "emailRequired";
	return parseEmailAddress(input).ok ? undefined : "invalidEmail";
}

/** An existing password has no length rule, because it may have been set under another one. */
export function findCurrentPasswordError(password: string): CredentialError | undefined {
	return password === "" ? "passwordRequired" : undefined;
}

export function findNewPasswordError(password: string): CredentialError | undefined {
	if (password.length < PASSWORD_LIMITS.minLength) return "passwordTooShort";
	return password.length > PASSWORD_LIMITS.maxLength ? "passwordTooLong" : undefined;
}
