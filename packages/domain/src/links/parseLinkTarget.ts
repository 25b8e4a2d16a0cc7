import type { CountryCode } from "libphonenumber-js";
import { MAX_LENGTHS } from "../page/fieldSchemas";
import type { Result } from "../result";
import { cleanInput, normalizeDigits } from "../text";
import {
	isWhatsAppUrl,
	parseEmailTarget,
	parsePhoneTarget,
	parseWhatsAppTarget,
} from "./contactLinks";
import type { LinkError, LinkKind } from "./linkKinds";
import { findSocialLinkKind, parseSocialTarget } from "./socialLinks";
import { encodeUrlText } from "./urlEncoding";
import { matchesDomain, parseWebUrl } from "./webUrl";

export const MAPS_SEARCH_URL_PREFIX = "https://www.google.com/maps/search/?api=1&query=";
const MAPS_DOMAINS = ["maps.app.goo.gl", "maps.google.com", "maps.apple.com", "waze.com", "g.page"];
const PHONE_NUMBER_PATTERN = /^(?:tel:)?\+?[\d\s().\u2010-\u2015-]{7,24}\+?$/i;
const GOOGLE_MAPS_PATTERN = /^(?:www\.)?(?:google\.[a-z.]{2,6}|goo\.gl)\/maps/;

/** Parses what the owner typed into a stored target: an E.164 number, an email address or an http(s) URL. */
export function parseLinkTarget(
	kind: LinkKind,
	input: string,
	countryCode: CountryCode,
): Result<string, LinkError> {
	const text = cleanInput(input);
	if (text === "") return { ok: false, error: "required" };
	if (text.length > MAX_LENGTHS.url) return { ok: false, error: "tooLong" };
	const target = parseTargetText(kind, text, countryCode);
	// Percent-encoding can make the target longer than the input.
	return target.ok && target.value.length > MAX_LENGTHS.url
		? { ok: false, error: "tooLong" }
		: target;
}

/** Returns the kind of a pasted URL, phone number or email address. */
export function detectLinkKind(input: string): LinkKind | undefined {
	if (input.length > MAX_LENGTHS.url) return undefined;
	const text = normalizeDigits(cleanInput(input));
	if (parseEmailTarget(text).ok) return "email";
	if (PHONE_NUMBER_PATTERN.test(text)) return "phone";

	const url = parseWebUrl(text);
	if (!url.ok) return undefined;
	if (isWhatsAppUrl(url.value)) return "whatsapp";
	if (isMapsUrl(url.value)) return "maps";
	return findSocialLinkKind(url.value) ?? "website";
}

function parseTargetText(
	kind: LinkKind,
	text: string,
	countryCode: CountryCode,
): Result<string, LinkError> {
	switch (kind) {
		case "website":
		case "custom":
			return parseWebTarget(text);
		case "phone":
			return parsePhoneTarget(text, countryCode);
		case "whatsapp":
			return parseWhatsAppTarget(text, countryCode);
		case "email":
			return parseEmailTarget(text);
		case "maps":
			return parseMapsTarget(text);
		default:
			return parseSocialTarget(kind, text);
	}
}

function parseWebTarget(text: string): Result<string, LinkError> {
	const url = parseWebUrl(text);
	return url.ok ? { ok: true, value: url.value.href } : url;
}

/** Accepts a URL, the "name, then URL" text that map apps share, or a street address to search for. */
function parseMapsTarget(text: string): Result<string, LinkError> {
	const target = parseWebTarget(text);
	return target.ok || /https?:\/\//i.test(text)
		? target
		: { ok: true, value: MAPS_SEARCH_URL_PREFIX + encodeUrlText(text) };
}

function isMapsUrl(url: URL): boolean {
	return matchesDomain(url, MAPS_DOMAINS) || GOOGLE_MAPS_PATTERN.test(url.hostname + url.pathname);
}
