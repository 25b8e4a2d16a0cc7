import type { Result } from "../result";
import type { LinkError } from "./linkKinds";
import { extractAddress } from "./pastedText";

// A colon that is followed only by a port number, as in "example.com:8443/a", does not end a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d{1,5}(?:[/?#]|$))/i;
const PUBLIC_HOSTNAME_PATTERN = /^(?:[a-z\d_-]+\.)+(?:[a-z]{2,}|xn--[a-z\d-]+)$/;

/** Parses the http or https URL in `text`. `https://` is added only when it has no scheme. */
export function parseWebUrl(text: string): Result<URL, LinkError> {
	const address = extractAddress(text);
	const absoluteUrl = SCHEME_PATTERN.test(address) ? address : `https://${address}`;
	if (!/^https?:/i.test(absoluteUrl)) return { ok: false, error: "unsupportedScheme" };
	// An "@" before the path is a user name, which marks an email address or a disguised host.
	const hasUserName = /^https?:\/*[^/?#]*@/i.test(absoluteUrl);
	if (hasUserName || /\s/.test(absoluteUrl) || !URL.canParse(absoluteUrl))
		return { ok: false, error: "invalidUrl" };

	const url = new URL(absoluteUrl);
	return PUBLIC_HOSTNAME_PATTERN.test(url.hostname)
		? { ok: true, value: url }
		: { ok: false, error: "invalidUrl" };
}

/** Whether the host of `url` is one of `domains` or a subdomain of one. */
export function matchesDomain(url: URL, domains: readonly string[]): boolean {
	return domains.some((domain) => url.hostname === domain || url.hostname.endsWith(`.${domain}`));
}
