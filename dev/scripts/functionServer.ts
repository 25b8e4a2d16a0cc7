import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { type HttpFunction, http as registerFunction } from "@google-cloud/functions-framework";
import { getTestServer } from "@google-cloud/functions-framework/testing";
import type { HttpsFunction } from "firebase-functions/https";
import { HOST } from "../environment";

export interface FunctionServer {
	server: Server;
	url: string;
}

/**
 * Serves httpFunction on HOST with functions-framework, its production host. Port 0 selects a free port.
 * The framework's command line has no option for the host and would listen on every interface.
 */
export async function startFunctionServer(
	httpFunction: HttpsFunction | HttpFunction,
	port: number,
): Promise<FunctionServer> {
	// The two libraries' request types differ only in whether rawBody is optional.
	registerFunction("function", httpFunction as HttpFunction);
	const server = getTestServer("function").listen(port, HOST);
	await once(server, "listening");
	return { server, url: `http://${HOST}:${(server.address() as AddressInfo).port}` };
}
