import fc from "fast-check";
import { createTestLink, INPUT_CASES } from "../test";
import { EMPTY_LOCALIZED_TEXT } from "../text";
import { formatLinkTarget, parseLinkTarget, resolveLinkLabel } from ".";

describe("formatLinkTarget", () => {
	it.each([
		["website", "https://example.com/", "example.com"],
		["website", "http://example.com/a", "http://example.com/a"],
		["website", "https://مثال.example/قائمة", "مثال.example/قائمة"],
		["website", "https://example.com/a%20b%E2%80%AE", "example.com/a%20b%E2%80%AE"],
		["instagram", "instagram.com/dallah", "@dallah"],
		["instagram", "instagram.com/p/ABC", "instagram.com/p/ABC"],
		["youtube", "قهوة_دلة", "@قهوة_دلة"],
		["whatsapp", "0512345678", "+966 51 234 5678"],
		["email", "hello@example.com", "hello@example.com"],
		["maps", "العليا، الرياض", "العليا، الرياض"],
	])("shows the %s input %j as %j", (kind, input, expectedText) => {
		expect(formatLinkTarget(kind, parseLinkTarget(kind, input, "SA").value)).toBe(expectedText);
	});

	it.each(INPUT_CASES.links.filter(({ expectedUrl }) => expectedUrl !== null))(
		"round-trips the $kind input $input in another country",
		({ kind, input, country }) => {
			const target = parseLinkTarget(kind, input, country);
			expect(parseLinkTarget(kind, formatLinkTarget(kind, target.value), "GB")).toEqual(target);
		},
	);

	it("round-trips generated targets", () => {
		const kindAndPrefix = fc.constantFrom(
			["website", "example.com"],
			["website", "http://مثال.example:8443/"],
			["instagram", ""],
			["instagram", "instagram.com/"],
			["youtube", "@"],
			["youtube", "youtube.com/@"],
			["facebook", "m.facebook.com/"],
			["maps", ""],
			["maps", "https://maps.google.com/?q="],
		);
		const fragment = fc.constantFrom(
			"dallah",
			"A",
			"قهوة",
			"١",
			"é",
			"😀",
			"%D9",
			"%d9%82",
			"%20",
			"https://a.example",
			..."/?#&=@._-+,() ",
		);
		const property = fc.property(
			kindAndPrefix,
			fc.array(fragment, { maxLength: 5 }),
			([kind, prefix], fragments) => {
				const target = parseLinkTarget(kind, prefix + fragments.join(""), "SA");
				fc.pre(target.ok);
				expect(parseLinkTarget(kind, formatLinkTarget(kind, target.value), "SA")).toEqual(target);
			},
		);
		fc.assert(property, { seed: 1, numRuns: 2000 });
	});
});

describe("resolveLinkLabel", () => {
	it("falls back to the other slot with that slot's language", () => {
		const link = createTestLink({ label: { en: "Menu", ar: "" } });
		expect(resolveLinkLabel(link, "ar")).toEqual({ text: "Menu", language: "en" });
	});

	it.each([
		["website", "https://www.example.com/menu", "example.com"],
		["website", "https://xn--mgbh0fb.example/", "مثال.example"],
		["website", null, "الموقع"],
		["whatsapp", "+966512345678", "واتساب"],
	])("names an unlabelled %s link to %s", (linkKind, target, expectedText) => {
		expect(resolveLinkLabel({ label: EMPTY_LOCALIZED_TEXT, linkKind, target }, "ar").text).toBe(
			expectedText,
		);
	});
});
