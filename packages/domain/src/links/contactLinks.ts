import { type CountryCode, parsePhoneNumberFromString } from "libphonenumber-js";
import * as z from "zod";
import type { Result } from "../result";
import { cleanInput, normalizeDigits } from "../text";
import type { LinkError } from "./linkKinds";
import { extractAddress } from "./pastedText";
import { matchesDomain, parseWebUrl } from "./webUrl";

const MIN_INTERNATIONAL_DIGIT_COUNT = 11;
const MAX_EMAIL_LENGTH = 254;
const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** Parses a phone number into E.164. A number without a calling code belongs to countryCode. */
export function parsePhoneTarget(
	text: string,
	countryCode: CountryCode,
): Result<string, LinkError> {
	const phoneText = normalizePhoneText(text);
	const mayOmitPlus = phoneText.replace(/\D/g, "").length >= MIN_INTERNATIONAL_DIGIT_COUNT;
	const phoneNumber = (mayOmitPlus ? [phoneText, `+${phoneText}`] : [phoneText])
		.map((candidate) =>
			parsePhoneNumberFromString(candidate, { defaultCountry: countryCode, extract: false }),
		)
		.find((candidate) => candidate?.isValid());
	// E.164 has no extension, so a number with one is refused instead of shortened.
	return phoneNumber && !phoneNumber.ext
		? { ok: true, value: phoneNumber.number }
		: { ok: false, error: "invalidPhone" };
}

export function isWhatsAppUrl(url: URL): boolean {
	return findWhatsAppDigits(url) !== undefined;
}

/** Parses a phone number or a WhatsApp chat URL into E.164. */
export function parseWhatsAppTarget(
	text: string,
	countryCode: CountryCode,
): Result<string, LinkError> {
	const url = parseWebUrl(normalizeDigits(text));
	const digits = url.ok ? findWhatsAppDigits(url.value) : undefined;
	// A hand-written chat URL can keep the leading "0" or "00"; otherwise it starts with the calling code.
	return parsePhoneTarget(digits?.replace(/^(?!0)/, "+") ?? text, countryCode);
}

/** Parses an email address into lowercase. */
export function parseEmailAddress(input: string): Result<string, "invalidEmail"> {
	const address = cleanInput(input)
		.replace(/^mailto:/i, "")
		.toLowerCase();
	return emailSchema.safeParse(address).success
		? { ok: true, value: address }
		: { ok: false, error: "invalidEmail" };
}

/** Parses an email address, a `mailto:` URL or the "Name <address>" that mail apps copy. */
export function parseEmailTarget(text: string): Result<string, LinkError> {
	return parseEmailAddress(
		extractAddress(text)
			.replace(/^(mailto:[^?]*)\?.*/i, "$1")
			.replace(/^[^<]+<(\S+)>$/, "$1"),
	);
}

/** Removes a label such as "tel:" or "واتساب:", and moves a "+" that was typed last in a right-to-left field. */
function normalizePhoneText(text: string): string {
	return normalizeDigits(text)
		.replace(/^[\p{L} ]+:\s*/u, "")
		.replace(/\s/g, " ")
		.replace(/^(?:00|%2B)/i, "+")
		.replace(/^([^+]+)\+$/, "+$1");
}

function findWhatsAppDigits(url: URL): string | undefined {
	if (!matchesDomain(url, ["wa.me", "whatsapp.com"])) return undefined;
	return /^[/+ ]*(\d+)\/?$/.exec(url.searchParams.get("phone") ?? url.pathname)?.[1];
}
