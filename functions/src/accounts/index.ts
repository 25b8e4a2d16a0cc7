import {
	type AccountCallables,
	initializeAccountRequestSchema,
	sendSignInCodeRequestSchema,
	verifySignInCodeRequestSchema,
} from "@wijha/domain";
import * as z from "zod";
import type { CallableFunctions, FunctionContext } from "../lib/callables";
import { deleteAccount } from "./deleteAccount";
import { exportAccountData } from "./exportAccountData";
import { initializeAccount } from "./initializeAccount";
import { sendSignInCode } from "./sendSignInCode";
import { verifySignInCode } from "./verifySignInCode";

export function createAccountFunctions({
	createOwnerCallable,
	createPublicCallable,
}: FunctionContext): CallableFunctions<AccountCallables> {
	return {
		initializeAccount: createOwnerCallable(initializeAccountRequestSchema, initializeAccount),
		sendSignInCode: createPublicCallable(sendSignInCodeRequestSchema, sendSignInCode),
		verifySignInCode: createPublicCallable(verifySignInCodeRequestSchema, verifySignInCode),
		exportAccountData: createOwnerCallable(z.null(), exportAccountData, { memory: "512MiB" }),
		deleteAccount: createOwnerCallable(z.null(), deleteAccount, {
			memory: "512MiB",
			timeoutSeconds: 540,
		}),
	};
}
