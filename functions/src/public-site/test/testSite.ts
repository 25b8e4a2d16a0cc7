import type { Server } from "node:http";
import { startFunctionServer } from "../../../../dev/scripts/functionServer";
import type { Dependencies } from "../../dependencies";
import { createTestServer } from "../../test/testServer";

const httpServers: Server[] = [];

afterAll(() => {
	for (const httpServer of httpServers) httpServer.close().closeAllConnections();
});

/** Creates a test server and serves its servePublicSite under functions-framework on a free port. */
export async function startTestSite(overrides: Partial<Dependencies> = {}) {
	const testServer = createTestServer(overrides);
	const { server, url } = await startFunctionServer(testServer.functions.servePublicSite, 0);
	httpServers.push(server);

	function fetchPath(path: string, init?: RequestInit): Promise<Response> {
		return fetch(url + path, { redirect: "manual", ...init });
	}

	async function fetchText(path: string, init?: RequestInit): Promise<string> {
		return (await fetchPath(path, init)).text();
	}

	function advanceClock(durationMs: number): void {
		testServer.clock.now = new Date(testServer.clock.now.getTime() + durationMs);
	}

	return { ...testServer, url, fetchPath, fetchText, advanceClock };
}
