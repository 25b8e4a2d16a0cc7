import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

interface MockRequest {
	method: string;
	/** The path and query. */
	url: string;
	headers: IncomingHttpHeaders;
	body: string;
}

/** A string `body` is sent as it is, any other as JSON. "noResponse" leaves the request open, for timeout tests. */
export type MockResponse = { status?: number; body?: unknown } | "noResponse";

const openServers: Server[] = [];

afterEach(() => {
	for (const server of openServers.splice(0)) {
		server.closeAllConnections();
		server.close();
	}
});

/** Starts an HTTP server on a free loopback port. It records every request and closes after the current test. */
export async function startHttpMock(
	createResponse: (request: MockRequest) => MockResponse | Promise<MockResponse>,
) {
	const requests: MockRequest[] = [];
	const server = createServer(async (incomingMessage, serverResponse) => {
		const { method = "", url = "", headers } = incomingMessage;
		const request = { method, url, headers, body: await text(incomingMessage) };
		requests.push(request);
		const response = await createResponse(request);
		if (response === "noResponse") return;
		const { status = 200, body = "" } = response;
		serverResponse.writeHead(status, { "Content-Type": "application/json" });
		serverResponse.end(typeof body === "string" ? body : JSON.stringify(body));
	});
	openServers.push(server);
	await once(server.listen(0, "127.0.0.1"), "listening");
	return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
