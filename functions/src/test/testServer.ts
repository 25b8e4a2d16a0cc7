import { randomUUID } from "node:crypto";
import type { CallableName, CallableResponse, Callables } from "@wijha/domain";
import { deleteApp, getApps, initializeApp } from "firebase-admin/app";
import { createDevDependencies } from "../../../dev/functions/dependencies";
import {
	type AccountOptions,
	createAccount,
	type SeededAccount,
} from "../../../dev/seed/createAccount";
import { createFunctions } from "../createFunctions";
import type { Dependencies } from "../dependencies";
import type { CallableFunctions } from "../lib/callables";

interface Caller {
	uid?: string;
	signedInAt?: Date;
	clientAddress?: string;
}

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Runs the functions in this process against an empty project of the emulators, with a clock that the test sets. */
export function createTestServer(overrides: Partial<Dependencies> = {}) {
	const projectId = `demo-${randomUUID().slice(0, 8)}`;
	const clock = { now: new Date("2027-01-08T12:00:00Z") };
	const dependencies = {
		...createDevDependencies(initializeApp({ projectId }, projectId)),
		getCurrentTime: () => clock.now,
		...overrides,
	};
	const functions = createFunctions(() => dependencies);

	function callFunction<Name extends CallableName>(
		name: Name,
		data: unknown,
		{ uid, signedInAt = clock.now, clientAddress = "203.0.113.1" }: Caller = {},
	): Promise<CallableResponse<Name>> {
		const callables: CallableFunctions<Callables> = functions;
		return callables[name].run({
			data,
			auth: uid && { uid, token: { auth_time: signedInAt.getTime() / 1000 } },
			rawRequest: {
				headers: { "x-forwarded-for": clientAddress },
				socket: { remoteAddress: "127.0.0.1" },
			},
		} as never);
	}

	function createOwner(options?: AccountOptions): Promise<SeededAccount> {
		return createAccount(dependencies, options);
	}

	async function readDocument(path: string) {
		return (await dependencies.firestore.doc(path).get()).data();
	}

	return {
		dependencies,
		firestore: dependencies.firestore,
		functions,
		clock,
		callFunction,
		createOwner,
		readDocument,
	};
}
