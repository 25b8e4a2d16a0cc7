import { attempt } from "es-toolkit";
import { parsePhoneNumberFromString } from "libphonenumber-js";
import { toUnicode } from "punycode.js";
import type { LinkBlock } from "../page/blockSchema";
import { hasLocalizedText, type Language, type ResolvedText, resolveLocalizedText } from "../text";
import { LINK_KIND_NAMES, type LinkKind } from "./linkKinds";
import { isPhoneLinkKind } from "./linkUrl";
import { MAPS_SEARCH_URL_PREFIX } from "./parseLinkTarget";
import { findSocialUsername, isSocialLinkKind } from "./socialLinks";
import { decodeUrlWords } from "./urlEncoding";

/** Formats a stored target as a person writes it. parseLinkTarget turns the result back into `target`. */
export function formatLinkTarget(kind: LinkKind, target: string): string {
	if (isPhoneLinkKind(kind))
		return parsePhoneNumberFromString(target)?.formatInternational() ?? target;
	if (kind === "maps") return findMapsSearchText(target) ?? formatDisplayUrl(target);
	const username = isSocialLinkKind(kind) ? findSocialUsername(kind, target) : undefined;
	return username ? `@${username}` : formatDisplayUrl(target);
}

/** Removes `https://` and the slash of an empty path, and shows non-Latin names in their own script. */
export function formatDisplayUrl(url: string): string {
	return decodeUrlWords(url)
		.replace(
			/^(https?:\/\/)([^/:]+)/,
			(_match, scheme: string, hostname: string) => scheme + formatHostname(hostname),
		)
		.replace(/^https:\/\//, "")
		.replace(/^([^/]+)\/$/, "$1");
}

/** Returns the label of `link`. With both slots empty it is the host of a website, or the name of any other kind. */
export function resolveLinkLabel(
	{ label, linkKind, target }: Pick<LinkBlock, "label" | "linkKind" | "target">,
	language: Language,
): ResolvedText {
	if (hasLocalizedText(label)) return resolveLocalizedText(label, language);
	if (target !== null && (linkKind === "website" || linkKind === "custom")) {
		return { text: formatHostname(new URL(target).hostname.replace(/^www\./, "")), language: "en" };
	}
	return { text: LINK_KIND_NAMES[linkKind][language], language };
}

function formatHostname(hostname: string): string {
	// toUnicode throws for a malformed "xn--" label, which not every URL parser refuses.
	const [, unicodeHostname] = attempt(() => toUnicode(hostname));
	return unicodeHostname ?? hostname;
}

function findMapsSearchText(target: string): string | undefined {
	const searchText = new URL(target).searchParams.get("query") ?? "";
	return target === MAPS_SEARCH_URL_PREFIX + encodeURIComponent(searchText)
		? searchText
		: undefined;
}
