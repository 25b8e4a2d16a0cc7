import { cleanInput, cleanLocalizedText, normalizeDigits } from "./normalization";

describe("cleanInput", () => {
	it.each([
		["trims whitespace inside direction marks", "\u200f قهوة \u200e", "قهوة"],
		[
			"removes embeddings, isolates and the byte order mark",
			"\ufeff\u202a05\u202c\u20661\u2069",
			"051",
		],
		["keeps the joiner of an emoji", "👩\u200d🍳", "👩\u200d🍳"],
		["keeps the non-joiner of a Persian word", "می\u200cروم", "می\u200cروم"],
		["keeps inner line breaks", "Coffee\nTea", "Coffee\nTea"],
	])("%s", (_description, input, expectedText) => {
		expect(cleanInput(input)).toBe(expectedText);
	});
});

it("cleans both language slots", () => {
	expect(cleanLocalizedText({ ar: " قهوة", en: "Coffee\u200e" })).toEqual({
		ar: "قهوة",
		en: "Coffee",
	});
});

it.each([
	["٠١٢٣٤٥٦٧٨٩", "0123456789"],
	["۰۱۲۳۴۵۶۷۸۹", "0123456789"],
	["طاولة ٤ / 5", "طاولة 4 / 5"],
])("normalizes the digits of %s to %s", (input, expectedText) => {
	expect(normalizeDigits(input)).toBe(expectedText);
});
