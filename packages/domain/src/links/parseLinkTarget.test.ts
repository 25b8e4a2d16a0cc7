import fc from "fast-check";
import { blockSchema } from "../page";
import { createTestLink, INPUT_CASES } from "../test";
import { buildLinkUrl, detectLinkKind, LINK_KINDS, parseLinkTarget } from ".";

function parseLinkUrl(kind, input, countryCode = "SA") {
	const target = parseLinkTarget(kind, input, countryCode);
	return target.ok ? buildLinkUrl(kind, target.value) : null;
}

describe("parseLinkTarget", () => {
	it.each(INPUT_CASES.links)(
		"gives $expectedUrl for the $kind input $input",
		({ kind, input, country, expectedUrl }) => {
			expect(parseLinkUrl(kind, input, country)).toBe(expectedUrl);
		},
	);

	it.each([
		["website", "www.example.com.", "https://www.example.com/"],
		["website", "example.com،", "https://example.com/"],
		["website", "(https://example.com/a)", "https://example.com/a"],
		["website", '"example.com"', "https://example.com/"],
		["website", "See our menu at https://example.com/menu.", "https://example.com/menu"],
		["website", "https://example.com/menu\nSent from my phone", "https://example.com/menu"],
		["website", "https://https://example.com", "https://example.com/"],
		["website", "https://example.com/wiki/Tea_(drink)", "https://example.com/wiki/Tea_(drink)"],
		["website", "https://example.com/Dallah_Co.", "https://example.com/Dallah_Co."],
		["website", "example.com/?utm_source=bio", "https://example.com/?utm_source=bio"],
		["instagram", "instagram.com/@dallah", "https://www.instagram.com/dallah"],
		["instagram", "https://www.instagram.com/dallah/?hl=ar", "https://www.instagram.com/dallah"],
		["instagram", "instagram.com/dallah/profilecard/?igsh=a", "https://www.instagram.com/dallah"],
		["instagram", "instagram.com/p/ABC/?igsh=a", "https://instagram.com/p/ABC/"],
		["instagram", "dallah@", "https://www.instagram.com/dallah"],
		["instagram", "@ dallah١٢", "https://www.instagram.com/dallah12"],
		[
			"tiktok",
			"tiktok.com/@dallah?is_from_webapp=1&sender_device=pc",
			"https://www.tiktok.com/@dallah",
		],
		[
			"snapchat",
			"Add me! https://snapchat.com/add/dallah?share_id=a",
			"https://www.snapchat.com/add/dallah",
		],
		["youtube", "https://youtu.be/abc?si=a", "https://youtu.be/abc"],
		[
			"facebook",
			"facebook.com/profile.php?id=100&mibextid=a",
			"https://facebook.com/profile.php?id=100",
		],
		["telegram", "t.me/+AbC", "https://t.me/+AbC"],
		["linkedin", "sa.linkedin.com/company/dallah?trk=a", "https://sa.linkedin.com/company/dallah"],
		["phone", "(051) 234–5678", "tel:+966512345678"],
		["phone", "۰۵۱۲۳۴۵۶۷۸", "tel:+966512345678"],
		["phone", "966512345678+", "tel:+966512345678"],
		["phone", "+966\u202f51\u202f234\u202f5678", "tel:+966512345678"],
		["phone", "tel:%2B966512345678", "tel:+966512345678"],
		["phone", "920012345", "tel:+966920012345"],
		["whatsapp", "واتساب: 0512345678", "https://wa.me/966512345678"],
		["whatsapp", "96550012345", "https://wa.me/96550012345"],
		["whatsapp", "wa.me/0512345678", "https://wa.me/966512345678"],
		["whatsapp", "wa.me/00966512345678", "https://wa.me/966512345678"],
		["whatsapp", "api.whatsapp.com/send/?phone=%2B966512345678", "https://wa.me/966512345678"],
		["email", "mailto:Hello@Example.com?subject=Hi", "mailto:hello@example.com"],
		["email", "Dallah Coffee <hello@example.com>", "mailto:hello@example.com"],
		["email", "hello@example.com.", "mailto:hello@example.com"],
		["maps", "Dallah Coffee\nhttps://maps.app.goo.gl/abc", "https://maps.app.goo.gl/abc"],
		[
			"maps",
			"maps.google.com/?q=https://example.com",
			"https://maps.google.com/?q=https://example.com",
		],
		["maps", "24.7, 46.6", "https://www.google.com/maps/search/?api=1&query=24.7%2C%2046.6"],
	])("reads the pasted %s input %j", (kind, input, expectedUrl) => {
		expect(parseLinkUrl(kind, input)).toBe(expectedUrl);
	});

	it.each([
		["website", " \u200f", "required"],
		["website", "data:text/html,a", "unsupportedScheme"],
		["website", "https://example.com/our menu.pdf", "invalidUrl"],
		["website", "https://example.com https://example.org", "invalidUrl"],
		["website", "https://example.com@example.org", "invalidUrl"],
		["instagram", "www.example.com", "wrongSite"],
		["instagram", "https://instagram.com.example.com/dallah", "wrongSite"],
		["instagram", "instagram.com", "invalidUsername"],
		["instagram", "..", "invalidUsername"],
		["instagram", "قهوة", "invalidUsername"],
		["phone", "0112345678 ext 12", "invalidPhone"],
		["phone", "05123456789", "invalidPhone"],
		["maps", "https://maps", "invalidUrl"],
	])("refuses the %s input %j as %s", (kind, input, error) => {
		expect(parseLinkTarget(kind, input, "SA")).toEqual({ ok: false, error });
	});

	it.each([
		["before", `example.com/${"a".repeat(1_000_000)}`],
		["after", `example.com/${"ق".repeat(400)}`],
	])("refuses a URL that is too long %s percent-encoding", (_stage, input) => {
		expect(parseLinkTarget("website", input, "SA")).toEqual({ ok: false, error: "tooLong" });
	});

	it("returns only targets that blockSchema accepts", () => {
		const fragment = fc.oneof(
			fc.constantFrom(
				"https://",
				"example.com",
				"instagram.com/",
				"wa.me/",
				"0512345678",
				"@",
				"/",
				" ",
				"\ud83d",
			),
			fc.string({ unit: "binary", maxLength: 2 }),
			fc.string({ maxLength: 4 }),
		);
		const property = fc.property(
			fc.constantFrom(...LINK_KINDS),
			fc.array(fragment, { maxLength: 5 }),
			(linkKind, fragments) => {
				const target = parseLinkTarget(linkKind, fragments.join(""), "SA");
				fc.pre(target.ok);
				expect(
					blockSchema.safeParse(createTestLink({ linkKind, target: target.value })).error,
				).toBeUndefined();
			},
		);
		fc.assert(property, { seed: 1, numRuns: 300 });
	});
});

describe("detectLinkKind", () => {
	it.each([
		["example.com/menu", "website"],
		["https://instagram.com.example.com", "website"],
		["https://chat.whatsapp.com/AbC", "website"],
		["https://wa.me/966512345678", "whatsapp"],
		["https://www.instagram.com/dallah", "instagram"],
		["vm.tiktok.com/ZMabc", "tiktok"],
		["twitter.com/dallah", "x"],
		["youtu.be/abc", "youtube"],
		["Dallah Coffee\nhttps://maps.app.goo.gl/abc", "maps"],
		["https://www.google.com.sa/maps/place/Dallah", "maps"],
		["hello@example.com", "email"],
		["٠٥١٢٣٤٥٦٧٨", "phone"],
		["966 51–234–5678+", "phone"],
		["@dallah", undefined],
		["our menu", undefined],
	])("detects %j as %s", (input, expectedKind) => {
		expect(detectLinkKind(input)).toBe(expectedKind);
	});
});
