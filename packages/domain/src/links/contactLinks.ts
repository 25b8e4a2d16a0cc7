import { type CountryCode, parsePhoneNumberFromString } from "libphonenumber-js";
import * as z from "zod";
import type { Result } from "../result";
import { cleanInput, normalizeDigits } from "../text";
import type { LinkError } from "./linkKinds";
import { matchesDomain, parseWebUrl } from "./webUrl";

const MAX_EMAIL_LENGTH = 254;
const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** Parses a phone number into E.164. A number without a calling code belongs to countryCode. */
export function parsePhoneTarget(
	text: string,
	countryCode: CountryCode,
): Result<string, LinkError> {
	const phoneText = normalizeDigits(text).replace(/^tel:/i, "").replace(/^00/, "+");
	const phoneNumber = parsePhoneNumberFromString(phoneText, {
		defaultCountry: countryCode,
		extract: false,
	});
	return phoneNumber?.isValid()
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
	return parsePhoneTarget(digits ? `+${digits}` : text, countryCode);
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

function findWhatsAppDigits(url: URL): string | undefined {
	if (!matchesDomain(url, ["wa.me", "whatsapp.com"])) return undefined;
	return /^[/+ ]*(\d+)\/?$/.exec(url.searchParams.get("phone") ?? url.pathname)?.[1];
}
