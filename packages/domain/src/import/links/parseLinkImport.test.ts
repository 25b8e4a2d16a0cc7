import { randomUUID } from "node:crypto";
import { createTestContent, createTestLinks } from "../../test";
import { mergeLinkImport } from "./mergeLinkImport";
import { type LinkImport, parseLinkImport } from "./parseLinkImport";

function parseTestLinks(text: string): LinkImport {
	const result = parseLinkImport(text, "SA");
	if (!result.ok) throw new Error(`parseLinkImport refused text with ${result.error}`);
	return result.value;
}

describe("parseLinkImport", () => {
	it.each([
		["example.com", "website", "https://example.com/"],
		["(see example.com/menu?table=4).", "website", "https://example.com/menu?table=4"],
		["زورونا example.com/0512345678، شكراً", "website", "https://example.com/0512345678"],
		["*https://example.com/menu*", "website", "https://example.com/menu"],
		["instagram.com/dallah?igsh=abc", "instagram", "https://www.instagram.com/dallah"],
		["Instagram: dallah.cafe", "instagram", "https://www.instagram.com/dallah.cafe"],
		["Instagram @dallah.cafe", "instagram", "https://www.instagram.com/dallah.cafe"],
		["Follow us on Insta @dallah.cafe", "instagram", "https://www.instagram.com/dallah.cafe"],
		["تابعونا على تيك توك @dallah", "tiktok", "https://www.tiktok.com/@dallah"],
		["tiktok.com/@dallah", "tiktok", "https://www.tiktok.com/@dallah"],
		["👻 سناب: dallah", "snapchat", "https://www.snapchat.com/add/dallah"],
		["https://maps.app.goo.gl/abc", "maps", "https://maps.app.goo.gl/abc"],
		["+966 51 234 5678", "phone", "+966512345678"],
		["051 - 234 5678", "phone", "+966512345678"],
		["للطلب واتس اب ٠٥١٢٣٤٥٦٧٨", "whatsapp", "+966512345678"],
		["wa.me/966512345678", "whatsapp", "+966512345678"],
		["Sara <Hello@Example.com>", "email", "hello@example.com"],
		["mailto:hello@example.com", "email", "hello@example.com"],
	])("reads %s as %s", (text, linkKind, target) => {
		expect(parseTestLinks(text)).toMatchObject({ links: [{ linkKind, target }], rowErrors: [] });
	});

	it.each([
		["1. Book now: example.com", "Book now", ""],
		["example.com - Book now", "Book now", ""],
		["example.com ← Book now", "Book now", ""],
		["Book now\nexample.com", "Book now", ""],
		["- [Book now](https://example.com)", "Book now", ""],
		["Book now,https://example.com", "Book now", ""],
		["Book now\tاحجز الآن\texample.com", "Book now", "احجز الآن"],
		["Insta: @dallah", "", ""],
		["My links:\nexample.com\nexample.org", "", ""],
		[`${"word ".repeat(20)}example.com`, "", ""],
	])("reads the label of %j", (text, en, ar) => {
		expect(parseTestLinks(text).links[0].label).toEqual({ en, ar });
	});

	it("keeps the order and labels of several links in one line", () => {
		expect(
			parseTestLinks("Call us 0512345678 | Jobs: jobs@example.com | Shop example.com").links,
		).toMatchObject([
			{ linkKind: "phone", label: { en: "Call us" } },
			{ linkKind: "email", label: { en: "Jobs" } },
			{ linkKind: "website", label: { en: "Shop" } },
		]);
	});

	it.each([
		["Call 0512345", "invalidPhone"],
		["hello@example", "invalidEmail"],
		["@dallah", "unknownNetwork"],
		["ftp://example.com/a", "unsupportedScheme"],
		["See you soon.Thanks", "noLink"],
	])("reports %j as %s", (line, expectedError) => {
		expect(parseTestLinks(`example.com\n\n${line}`).rowErrors).toMatchObject([
			{ rowNumber: 3, error: expectedError },
		]);
	});

	it.each([
		["text without a link", "Hello there", "empty"],
		["more than 2,000 lines", "example.com\n".repeat(2001), "tooManyRows"],
	])("refuses %s", (_description, text, expectedError) => {
		expect(parseLinkImport(text, "SA")).toEqual({ ok: false, error: expectedError });
	});
});

describe("mergeLinkImport", () => {
	const content = createTestContent({ blocks: createTestLinks(1) });

	it("positions the links after the existing blocks, in order", () => {
		const [first, second] = mergeLinkImport(
			content,
			parseTestLinks("example.org\nexample.net").links,
			randomUUID,
		);

		expect(first.position).toBeGreaterThan(content.blocks[0].position);
		expect(second.position).toBeGreaterThan(first.position);
	});

	it.each([
		["a link that the page has", "http://www.example.com/1/", 0],
		["one number in two forms", "0512345678\n+966512345678", 1],
		["one username in two cases", "instagram.com/Dallah\nInstagram: @dallah", 1],
		["one number as phone and WhatsApp", "0512345678\nwa.me/966512345678", 2],
		["paths that differ in case", "youtu.be/aB,https://youtu.be/Ab", 2],
	])("for %s adds the distinct destinations", (_description, text, expectedCount) => {
		expect(mergeLinkImport(content, parseTestLinks(text).links, randomUUID)).toHaveLength(
			expectedCount,
		);
	});
});
