import { parsePhoneNumberFromString } from "libphonenumber-js";
import { toUnicode } from "punycode.js";
import type { LinkBlock } from "../page/blockSchema";
import { hasLocalizedText, type Language, type ResolvedText, resolveLocalizedText } from "../text";
import { LINK_KIND_NAMES, type LinkKind } from "./linkKinds";
import { isPhoneLinkKind } from "./linkUrl";
import { MAPS_SEARCH_URL_PREFIX } from "./parseLinkTarget";
import { findSocialUsername, isSocialLinkKind } from "./socialLinks";

/** Formats a stored target as a person writes it. parseLinkTarget turns the result back into `target`. */
export function formatLinkTarget(kind: LinkKind, target: string): string {
	if (isPhoneLinkKind(kind))
		return parsePhoneNumberFromString(target)?.formatInternational() ?? target;
	if (kind === "maps") return findMapsSearchText(target) ?? formatDisplayUrl(target);
	const username = isSocialLinkKind(kind) ? findSocialUsername(kind, target) : undefined;
	return username ? `@${username}` : formatDisplayUrl(target);
}

/** Removes `https://` and the slash of an empty path. */
export function formatDisplayUrl(url: string): string {
	return url.replace(/^https:\/\//, "").replace(/^([^/]+)\/$/, "$1");
}

/** Returns the label of `link`. With both slots empty it is the host of a website, or the name of any other kind. */
export function resolveLinkLabel(
	{ label, linkKind, target }: Pick<LinkBlock, "label" | "linkKind" | "target">,
	language: Language,
): ResolvedText {
	if (hasLocalizedText(label)) return resolveLocalizedText(label, language);
	if (target !== null && (linkKind === "website" || linkKind === "custom")) {
		return { text: toUnicode(new URL(target).hostname.replace(/^www\./, "")), language: "en" };
	}
	return { text: LINK_KIND_NAMES[linkKind][language], language };
}

function findMapsSearchText(target: string): string | undefined {
	const searchText = new URL(target).searchParams.get("query") ?? "";
	return target === MAPS_SEARCH_URL_PREFIX + encodeURIComponent(searchText)
		? searchText
		: undefined;
}
