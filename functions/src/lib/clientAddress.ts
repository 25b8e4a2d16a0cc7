import type { IncomingMessage } from "node:http";
import getProxiedAddress from "proxy-addr";

/** The client controls the start of X-Forwarded-For, so its address is trustedProxyCount entries from the end. */
export function getClientAddress(request: IncomingMessage, trustedProxyCount: number): string {
	return getProxiedAddress(request, (_address, hopIndex) => hopIndex < trustedProxyCount);
}
