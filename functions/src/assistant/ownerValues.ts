import {
	type LinkKind,
	normalizeDigits,
	parseLinkTarget,
	parsePrice,
	type Result,
} from "@wijha/domain";
import { isEqual } from "es-toolkit";
import type { ChatContext } from "./chatInput";
import { findContacts } from "./contactMask";

// An @username or a URL, without the punctuation that ends its sentence.
const ADDRESS_PATTERN = /(?:@|https?:\/\/|[\w-]{1,63}\.)[^\s،"<>]*[\p{L}\p{N}_/=-]/giu;
const AMOUNT_PATTERN = /\d+(?:[.,٫٬]\d+)*/g;

/** Returns the parsed suggestedTarget if the owner wrote that destination, and null if the model made it up. */
export function confirmTarget(
	context: ChatContext,
	linkKind: LinkKind,
	suggestedTarget: string | null,
): string | null {
	const ownerText = joinOwnerTexts(context);
	const contacts = findContacts(ownerText);
	// The domain of an email address is not a website or a username that the owner named.
	const addresses = (ownerText.match(ADDRESS_PATTERN) ?? []).filter(
		(address) => !contacts.some((contact) => contact.endsWith(address) && address.startsWith("@")),
	);
	return confirmValue(suggestedTarget, [...contacts, ...addresses], (text) =>
		parseLinkTarget(linkKind, text, context.content.page.countryCode),
	);
}

/** Returns the parsed suggestedPrice if the owner wrote that amount, and null if the model made it up. */
export function confirmPrice(
	context: ChatContext,
	currency: string,
	suggestedPrice: string | null,
): string | null {
	const amounts = normalizeDigits(joinOwnerTexts(context)).match(AMOUNT_PATTERN) ?? [];
	return confirmValue(suggestedPrice, amounts, (text) => parsePrice(text, currency));
}

function confirmValue(
	suggestedText: string | null,
	ownerTexts: readonly string[],
	parseText: (text: string) => Result<string, unknown>,
): string | null {
	const suggestion = parseText(suggestedText ?? "");
	if (!suggestion.ok) return null;
	return ownerTexts.some((text) => isEqual(parseText(text), suggestion)) ? suggestion.value : null;
}

function joinOwnerTexts({ request, history, content }: ChatContext): string {
	const earlierTexts = history.filter(({ role }) => role === "user").map(({ text }) => text);
	return [request.text, ...earlierTexts, ...Object.values(content.page.bio)].join("\n");
}
