import type { Result } from "../result";
import { normalizeDigits } from "../text";
import type { LinkError, LinkKind } from "./linkKinds";
import { decodeUrlWords } from "./urlEncoding";
import { matchesDomain, parseWebUrl } from "./webUrl";

interface SocialNetwork {
	/** The domains that serve profiles. */
	domains: readonly string[];
	shortLinkDomains: readonly string[];
	profileUrlPrefix: string;
	/** Captures the username in the path of a profile URL. */
	profilePathPattern: RegExp;
	usernamePattern: RegExp;
	trackingParameters: readonly string[];
}

const SOCIAL_LINK_KINDS = [
	"instagram",
	"tiktok",
	"x",
	"snapchat",
	"youtube",
	"telegram",
	"facebook",
	"linkedin",
] as const;
type SocialLinkKind = (typeof SOCIAL_LINK_KINDS)[number];

const ROOT_SEGMENT_PATTERN = /^\/@?([^/@]+)\/?$/;
const AT_SEGMENT_PATTERN = /^\/@([^/]+)\/?$/;

const SOCIAL_NETWORKS: Record<SocialLinkKind, SocialNetwork> = {
	instagram: {
		domains: ["instagram.com"],
		shortLinkDomains: ["instagr.am", "ig.me"],
		profileUrlPrefix: "https://www.instagram.com/",
		profilePathPattern: /^\/@?([^/@]+)(?:\/profilecard)?\/?$/,
		usernamePattern: /^\w[\w.]{0,29}$/,
		trackingParameters: ["igsh", "igshid", "hl"],
	},
	tiktok: {
		domains: ["tiktok.com"],
		shortLinkDomains: [],
		profileUrlPrefix: "https://www.tiktok.com/@",
		profilePathPattern: AT_SEGMENT_PATTERN,
		usernamePattern: /^[\w.]{2,24}$/,
		trackingParameters: ["_t", "_r", "u_code", "lang", "is_from_webapp", "sender_device"],
	},
	x: {
		domains: ["x.com", "twitter.com"],
		shortLinkDomains: [],
		profileUrlPrefix: "https://x.com/",
		profilePathPattern: ROOT_SEGMENT_PATTERN,
		usernamePattern: /^\w{1,15}$/,
		trackingParameters: ["s", "t", "ref_src"],
	},
	snapchat: {
		domains: ["snapchat.com"],
		shortLinkDomains: [],
		profileUrlPrefix: "https://www.snapchat.com/add/",
		profilePathPattern: /^\/(?:add\/|@)([^/]+)\/?$/,
		usernamePattern: /^[a-z][\w.-]{0,14}$/i,
		trackingParameters: ["sc_referrer", "share_id", "locale"],
	},
	youtube: {
		domains: ["youtube.com"],
		shortLinkDomains: ["youtu.be"],
		profileUrlPrefix: "https://www.youtube.com/@",
		profilePathPattern: AT_SEGMENT_PATTERN,
		usernamePattern: /^[\p{L}\p{M}\p{N}._·-]{3,30}$/u,
		trackingParameters: ["si", "is", "feature", "pp"],
	},
	telegram: {
		domains: ["t.me", "telegram.me"],
		shortLinkDomains: [],
		profileUrlPrefix: "https://t.me/",
		profilePathPattern: ROOT_SEGMENT_PATTERN,
		usernamePattern: /^[a-z]\w{0,31}$/i,
		trackingParameters: [],
	},
	facebook: {
		domains: ["facebook.com", "fb.com"],
		shortLinkDomains: ["fb.me", "fb.watch", "m.me"],
		profileUrlPrefix: "https://www.facebook.com/",
		profilePathPattern: ROOT_SEGMENT_PATTERN,
		usernamePattern: /^[a-z\d][a-z\d.-]{4,74}$/i,
		trackingParameters: ["mibextid", "sfnsn"],
	},
	linkedin: {
		domains: ["linkedin.com"],
		shortLinkDomains: ["lnkd.in"],
		profileUrlPrefix: "https://www.linkedin.com/in/",
		profilePathPattern: /^\/in\/([^/]+)\/?$/,
		usernamePattern: /^[\p{L}\d-]{1,100}$/u,
		trackingParameters: ["trk", "trackingId", "lipi"],
	},
};

export function isSocialLinkKind(kind: LinkKind): kind is SocialLinkKind {
	return kind in SOCIAL_NETWORKS;
}

export function findSocialLinkKind(url: URL): SocialLinkKind | undefined {
	return SOCIAL_LINK_KINDS.find((kind) => {
		const { domains, shortLinkDomains } = SOCIAL_NETWORKS[kind];
		return matchesDomain(url, [...domains, ...shortLinkDomains]);
	});
}

/** Parses `@name`, `name` or a URL on the network of `kind` into a URL without tracking parameters. */
export function parseSocialTarget(kind: SocialLinkKind, text: string): Result<string, LinkError> {
	const network = SOCIAL_NETWORKS[kind];
	const url = parseWebUrl(text);
	if (url.ok && findSocialLinkKind(url.value) === kind) {
		return url.value.pathname === "/"
			? { ok: false, error: "invalidUsername" }
			: { ok: true, value: normalizeSocialUrl(network, url.value) };
	}
	if (/[/:]|^www\./i.test(text)) return url.ok ? { ok: false, error: "wrongSite" } : url;

	// In a right-to-left field people type the "@" last, so that it appears on the left.
	const username = normalizeDigits(text).replace(/^[@＠]\s?|\s?@$/g, "");
	return network.usernamePattern.test(username)
		? { ok: true, value: network.profileUrlPrefix + encodeURIComponent(username) }
		: { ok: false, error: "invalidUsername" };
}

/** Returns the username in `target`, or undefined when it is a post, a video or a short link. */
export function findSocialUsername(kind: SocialLinkKind, target: string): string | undefined {
	const { profileUrlPrefix, usernamePattern } = SOCIAL_NETWORKS[kind];
	const username = normalizeDigits(decodeUrlWords(target.slice(profileUrlPrefix.length)));
	return usernamePattern.test(username) &&
		target === profileUrlPrefix + encodeURIComponent(username)
		? username
		: undefined;
}

function normalizeSocialUrl(network: SocialNetwork, url: URL): string {
	for (const name of [...url.searchParams.keys()]) {
		if (name.startsWith("utm_") || name === "fbclid" || network.trackingParameters.includes(name)) {
			url.searchParams.delete(name);
		}
	}
	const username = network.profilePathPattern.exec(url.pathname)?.[1];
	const isProfileUrl =
		username !== undefined && url.search === "" && matchesDomain(url, network.domains);
	return isProfileUrl ? network.profileUrlPrefix + username : url.href;
}
