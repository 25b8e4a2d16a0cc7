import { createTestContent, createTestLink } from "@wijha/domain/test";
import ICAL from "ical.js";
import { renderContactCard } from "./renderContactCard";

function renderCard(content: Parameters<typeof createTestContent>[0]): string {
	return renderContactCard(createTestContent(content), {
		language: "ar",
		now: new Date(1000),
		address: { publicBaseUrl: "https://wijha.example", handle: "cafe" },
	});
}

function parseValues(card: string, propertyName: string): unknown[] {
	return new ICAL.Component(ICAL.parse(card))
		.getAllProperties(propertyName)
		.map((property) => property.getFirstValue());
}

describe("renderContactCard", () => {
	it.each(["قهوة دلّة", "Dallah, Coffee; Riyadh \\ العليا", "مقهى ☕".repeat(10)])(
		"round-trips the name %s through an independent parser",
		(name) => {
			expect(
				parseValues(renderCard({ page: { displayName: { ar: name, en: "" } } }), "fn"),
			).toEqual([name]);
		},
	);

	it("lists each phone number, email address and URL once", () => {
		const card = renderCard({
			blocks: [
				createTestLink({ linkKind: "phone", target: "+966512345678" }),
				createTestLink({ linkKind: "whatsapp", target: "+966512345678" }),
				createTestLink({ linkKind: "email", target: "hi@example.com" }),
				createTestLink(),
			],
		});
		expect(["tel", "email", "url"].map((name) => parseValues(card, name))).toEqual([
			["+966512345678"],
			["hi@example.com"],
			["https://wijha.example/cafe", "https://example.com/1"],
		]);
	});

	it.each([{ hidden: true }, { endsAtMs: 1000 }])("omits a link with %j", (fields) => {
		expect(renderCard({ blocks: [createTestLink(fields)] })).not.toContain("example.com");
	});

	it("keeps a line break in the bio from starting a property", () => {
		const bio = "مرحبًا\nTEL:+15550100";
		expect(parseValues(renderCard({ page: { bio: { ar: bio, en: "" } } }), "note")).toEqual([bio]);
	});

	it("folds lines at 75 bytes", () => {
		const lines = renderCard({ page: { bio: { ar: "قهوة 🌙".repeat(40), en: "" } } }).split("\r\n");
		expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
	});
});
