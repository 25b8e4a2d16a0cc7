import type { IncomingMessage } from "node:http";
import ipaddr from "ipaddr.js";
import getProxiedAddress from "proxy-addr";

/** Four 16-bit groups are a /64, in which one subscriber can use any address. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the subject of a per-client rate limit: an IPv4 address, or the /64 prefix of an IPv6 address. */
export function getClientAddress(request: IncomingMessage, trustedProxyCount: number): string {
	// The client controls the start of X-Forwarded-For, so its address is trustedProxyCount entries from the end.
	const address = getProxiedAddress(request, (_address, hopIndex) => hopIndex < trustedProxyCount);
	if (!ipaddr.IPv6.isValid(address)) return address;

	const ipv6Address = ipaddr.IPv6.parse(address);
	if (ipv6Address.isIPv4MappedAddress()) return ipv6Address.toIPv4Address().toString();
	return ipv6Address.toNormalizedString().split(":", IPV6_PREFIX_GROUP_COUNT).join(":");
}
