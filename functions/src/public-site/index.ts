import { once } from "es-toolkit";
import { type HttpsFunction, type HttpsOptions, onRequest } from "firebase-functions/https";
import type { FunctionContext } from "../lib/callables";
import { createSiteHandler } from "./siteHandler";

export function createPublicSiteFunctions(
	{ getDependencies }: FunctionContext,
	options: HttpsOptions = {},
): {
	servePublicSite: HttpsFunction;
} {
	const getSiteHandler = once(() => createSiteHandler(getDependencies()));
	return {
		// The caches hold at most about 150 MB; the rest is for rendering and image decoding.
		servePublicSite: onRequest(
			{ invoker: "public", memory: "1GiB", ...options },
			(request, response) => getSiteHandler()(request, response),
		),
	};
}
