import {
	type CallableFunction,
	type CallableOptions,
	type CallableRequest,
	HttpsError,
	onCall,
} from "firebase-functions/https";
import * as z from "zod";
import type { Dependencies } from "../dependencies";
import { getClientAddress } from "./clientAddress";

export interface PublicRequest<Data> {
	data: Data;
	clientAddress: string;
}

export interface OwnerRequest<Data> {
	data: Data;
	uid: string;
	/** When the user last presented a credential. */
	signedInAt: Date;
}

type CreateCallable<Kind extends "owner" | "public"> = <Data, Response>(
	requestSchema: z.ZodType<Data>,
	handleRequest: (
		dependencies: Dependencies,
		request: { owner: OwnerRequest<Data>; public: PublicRequest<Data> }[Kind],
	) => Promise<Response>,
	options?: CallableOptions,
) => CallableFunction<unknown, Promise<Response>>;

/** The functions that implement a group of callable definitions from `@wijha/domain`. */
export type CallableFunctions<
	Definitions extends Record<keyof Definitions, { response: unknown }>,
> = {
	[Name in keyof Definitions]: CallableFunction<unknown, Promise<Definitions[Name]["response"]>>;
};

export interface FunctionContext {
	/** Must not be called while functions are being defined: deployment loads them without configuration. */
	getDependencies: () => Dependencies;
	/** Creates a callable that requires sign-in. */
	createOwnerCallable: CreateCallable<"owner">;
	/** Creates a callable that anyone can call. Its handler must apply a rate limit. */
	createPublicCallable: CreateCallable<"public">;
}

// The app calls functions at their Google URLs, where only Google's front end appends to X-Forwarded-For.
const CALLABLE_PROXY_COUNT = 1;

export function createFunctionContext(getDependencies: () => Dependencies): FunctionContext {
	return {
		getDependencies,
		createOwnerCallable: (requestSchema, handleRequest, options = {}) =>
			onCall(options, async ({ auth, data }: CallableRequest<unknown>) => {
				if (!auth) throw new HttpsError("unauthenticated", "The request has no valid ID token");
				return handleRequest(getDependencies(), {
					data: parseRequestData(requestSchema, data),
					uid: auth.uid,
					signedInAt: new Date(auth.token.auth_time * 1000),
				});
			}),
		createPublicCallable: (requestSchema, handleRequest, options = {}) =>
			onCall(options, async ({ data, rawRequest }: CallableRequest<unknown>) =>
				handleRequest(getDependencies(), {
					data: parseRequestData(requestSchema, data),
					clientAddress: getClientAddress(rawRequest, CALLABLE_PROXY_COUNT),
				}),
			),
	};
}

function parseRequestData<Data>(requestSchema: z.ZodType<Data>, data: unknown): Data {
	const result = requestSchema.safeParse(data);
	if (!result.success) throw new HttpsError("invalid-argument", z.prettifyError(result.error));
	return result.data;
}
