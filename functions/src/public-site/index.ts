import { type HttpsFunction, onRequest } from "firebase-functions/https";
import type { FunctionContext } from "../lib/callables";

export function createPublicSiteFunctions(_context: FunctionContext): {
	servePublicSite: HttpsFunction;
} {
	return { servePublicSite: onRequest((_request, response) => void response.sendStatus(404)) };
}
