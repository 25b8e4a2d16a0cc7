import { getClientAddress } from "./clientAddress";

it.each([
	["the entry that the proxy appended", "203.0.113.1", 1, "203.0.113.1"],
	["no entry that the client sent", "192.0.2.9, 203.0.113.1", 1, "203.0.113.1"],
	["the entry before a load balancer's", "192.0.2.9, 203.0.113.1, 198.51.100.7", 2, "203.0.113.1"],
	["the socket's address without a trusted proxy", "192.0.2.9", 0, "127.0.0.1"],
	["the socket's address without the header", undefined, 1, "127.0.0.1"],
	["the /64 prefix of an IPv6 address", "2001:db8::7:1:2:3:4", 1, "2001:db8:0:7"],
	["the IPv4 address inside a mapped one", "::ffff:203.0.113.1", 1, "203.0.113.1"],
])("returns %s", (_description, forwardedFor, trustedProxyCount, expectedAddress) => {
	const request = {
		headers: { "x-forwarded-for": forwardedFor },
		socket: { remoteAddress: "127.0.0.1" },
	};

	expect(getClientAddress(request, trustedProxyCount)).toBe(expectedAddress);
});
