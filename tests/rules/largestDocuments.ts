import {
	ALLERGENS,
	type LocalizedText,
	MAX_CALORIES,
	MAX_LENGTHS,
	MAX_PRICE_OPTIONS,
	MAX_SHIFTS_PER_DAY,
	WEEKDAYS,
} from "@wijha/domain";
import { createTestContent, createTestItem, createTestLink } from "@wijha/domain/test";

export function createText(length: number): LocalizedText {
	return { ar: "ق".repeat(length), en: "x".repeat(length) };
}

export function createUrl(length: number): string {
	return "https://example.com/".padEnd(length, "x");
}

export function createOpeningHours(shifts: unknown): Record<string, unknown> {
	return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, shifts]));
}

// These documents take the longest path through the rules, which evaluate at most 1,000 expressions each.

export const LARGEST_PAGE_FIELDS = {
	...createTestContent().page,
	displayName: createText(MAX_LENGTHS.displayName),
	bio: createText(MAX_LENGTHS.bio),
	avatarUrl: createUrl(MAX_LENGTHS.url),
	bgColor: "#102030",
	accentColor: "#A0B0C0",
	fontAr: "cairo",
	fontEn: "lora",
	hideBadge: true,
	openingHours: createOpeningHours(Array(MAX_SHIFTS_PER_DAY).fill("18:00-03:00")),
	showContactCard: true,
};

export const LARGEST_LINK = createTestLink({
	label: createText(MAX_LENGTHS.label),
	target: createUrl(MAX_LENGTHS.url),
	whatsappMessage: createText(MAX_LENGTHS.whatsappMessage),
	startsAtMs: Date.UTC(2027, 0, 1),
	endsAtMs: Date.UTC(2027, 1, 1),
});

export const LARGEST_ITEM = createTestItem({
	name: createText(MAX_LENGTHS.menuName),
	description: createText(MAX_LENGTHS.menuDescription),
	price: "999999999.000",
	priceOptions: Array(MAX_PRICE_OPTIONS).fill({
		name: createText(MAX_LENGTHS.priceOptionName),
		price: "999999999.000",
	}),
	currency: "KWD",
	photoUrl: createUrl(MAX_LENGTHS.url),
	calories: MAX_CALORIES,
	allergens: [...ALLERGENS],
});
