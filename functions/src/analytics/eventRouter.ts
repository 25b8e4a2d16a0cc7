import { type Request, Router } from "express";
import { isbot } from "isbot";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { Dependencies } from "../dependencies";
import { getClientAddress } from "../lib/clientAddress";
import type { PublishedPage, PublishedPages } from "../public-site/publishedPages";
import { parseBeacon } from "./parseBeacon";
import { recordEvent } from "./recordEvent";

const MAX_BEACON_BYTES = 2048;
/** Allows 200 guests on one Wi-Fi network to open the page and tap five links each within one minute. */
export const MAX_REQUESTS_PER_MINUTE = 1200;

export function createEventRouter(
	dependencies: Dependencies,
	publishedPages: PublishedPages,
): Router {
	// The counters are per instance and in memory, so a flood costs no Firestore request and no address is stored.
	const rateLimiter = new RateLimiterMemory({ points: MAX_REQUESTS_PER_MINUTE, duration: 60 });

	function isWithinRateLimit(request: Request): Promise<boolean> {
		return rateLimiter.consume(getClientAddress(request, dependencies.trustedProxyCount)).then(
			() => true,
			() => false,
		);
	}

	/** Returns the HTTP status. The checks that need no Firestore read come first. */
	async function processBeacon(request: Request): Promise<number> {
		if (!(await isWithinRateLimit(request))) return 429;
		if (getBodyByteLength(request) > MAX_BEACON_BYTES) return 413;
		const beacon = parseBeacon(request.body);
		if (!beacon) return 400;
		const userAgent = request.get("User-Agent");
		if (!userAgent || isbot(userAgent)) return 204;

		const page = await publishedPages.findByHandle(beacon.handle);
		if (!page) return 404;
		if (beacon.kind === "click" && !hasVisibleLink(page, beacon.blockId)) return 404;
		await recordEvent(dependencies, page, beacon, userAgent);
		return 204;
	}

	return Router().post("/", async (request, response) => {
		response.status(await processBeacon(request)).end();
	});
}

/** functions-framework reads the body before any handler runs, and keeps its bytes in rawBody. */
function getBodyByteLength(request: Request & { rawBody?: Buffer }): number {
	return request.rawBody?.length ?? 0;
}

function hasVisibleLink({ content }: PublishedPage, blockId: string): boolean {
	return content.blocks.some(
		({ id, type, hidden }) => id === blockId && type === "link" && !hidden,
	);
}
