import * as z from "zod";
import { accountEmailSchema, SIGN_IN_CODE_LENGTH } from "../accounts";
import { pageFieldsSchema } from "../page";
import type { Result } from "../result";
import { languageSchema } from "../text";
import type { CallableDefinition } from "./callableDefinition";

export const initializeAccountRequestSchema = z.strictObject(
	pageFieldsSchema.pick({ defaultLang: true, countryCode: true, timeZone: true }).shape,
);
export const sendSignInCodeRequestSchema = z.strictObject({
	email: accountEmailSchema,
	language: languageSchema,
});
export const verifySignInCodeRequestSchema = z.strictObject({
	email: accountEmailSchema,
	code: z.string().length(SIGN_IN_CODE_LENGTH),
});

/** "expiredCode" also covers a code that was used, ran out of attempts or was never sent. */
export type SignInCodeError = "wrongCode" | "expiredCode";

export interface CodeSignIn {
	customToken: string;
	/** True when this code was the first proof that the user owns the address. */
	isPasswordRemoved: boolean;
}

export interface AccountCallables {
	initializeAccount: CallableDefinition<typeof initializeAccountRequestSchema, null>;
	sendSignInCode: CallableDefinition<typeof sendSignInCodeRequestSchema, null>;
	verifySignInCode: CallableDefinition<
		typeof verifySignInCodeRequestSchema,
		Result<CodeSignIn, SignInCodeError>
	>;
	exportAccountData: CallableDefinition<z.ZodNull, { json: string }>;
	deleteAccount: CallableDefinition<z.ZodNull, Result<null, "recentSignInRequired">>;
}
