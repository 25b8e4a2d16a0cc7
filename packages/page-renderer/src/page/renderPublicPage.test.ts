import { getPresetFields, type LocalizedText, type MenuItem } from "@wijha/domain";
import {
	createTestCategory,
	createTestContent,
	createTestItem,
	createTestLink,
	createTestMenu,
	createTestSection,
} from "@wijha/domain/test";
import type { RenderOptions } from "./renderContext";
import { listFontUsages, renderPublicPage } from "./renderPublicPage";
import { getNameInitial } from "./visibleContent";

const NOW = new Date("2027-01-08T12:00:00Z");
const OPTIONS: RenderOptions = {
	language: "en",
	now: NOW,
	resolveImageUrl: (imageUrl, variant) => `${imageUrl}/${variant}`,
	address: { publicBaseUrl: "https://wijha.example/p", handle: "cafe" },
};

function renderHtml(
	content: Parameters<typeof createTestContent>[0],
	options: Partial<RenderOptions> = {},
): string {
	return renderPublicPage(createTestContent(content), { ...OPTIONS, ...options, fontSources: [] })
		.html;
}

function renderItemText(fields: Partial<MenuItem>, options?: Partial<RenderOptions>): string {
	const html = renderHtml({ ...createTestMenu(0), menuItems: [createTestItem(fields)] }, options);
	return html
		.slice(html.indexOf("<ul>"), html.indexOf("</ul>"))
		.replace(/(<[^>]+>|\s)+/g, " ")
		.trim();
}

describe("languages", () => {
	it("renders Arabic right to left", () => {
		expect(renderHtml({}, { language: "ar" })).toContain('<html lang="ar" dir="rtl">');
	});

	it.each<[string, LocalizedText]>([
		["the other slot when one is empty", { en: "Order now!", ar: "" }],
		["Latin text in the Arabic slot", { en: "", ar: "Order now!" }],
	])("shows %s in its own language and direction", (_description, label) => {
		expect(renderHtml({ blocks: [createTestLink({ label })] }, { language: "ar" })).toContain(
			'<bdi lang="en" dir="ltr">Order now!</bdi>',
		);
	});

	it.each([
		"+966 50 123 4567",
		"٠٥٠ ١٢٣ ٤٥٦٧",
		"@dallah",
		"hi@dallah.example",
		"https://dallah.example/",
	])("isolates %s left to right in Arabic text", (text) => {
		expect(
			renderHtml({ page: { bio: { ar: `للطلب ${text} يوميًا`, en: "" } } }, { language: "ar" }),
		).toContain(`<bdo dir="ltr">${text}</bdo>`);
	});

	it.each([
		["dallah", "D"],
		["الوردة", "و"],
		["☕ قهوة", "ق"],
		["🌙", "🌙"],
	])("takes the initial of %s as %s", (name, expectedInitial) => {
		expect(getNameInitial(name)).toBe(expectedInitial);
	});
});

describe("links", () => {
	it.each([
		["is hidden", { hidden: true }],
		["has no address", { target: null }],
		["has not started", { startsAtMs: NOW.getTime() + 1 }],
		["has ended", { endsAtMs: NOW.getTime() }],
	])("omits a link that %s", (_description, fields) => {
		expect(renderHtml({ blocks: [createTestLink(fields)] })).not.toMatch(/Link 1|example\.com/);
	});

	it.each([
		["en", "Hi & bye"],
		["ar", "مرحبًا"],
	] as const)("prefills the %s WhatsApp message", (language, expectedMessage) => {
		const link = createTestLink({
			linkKind: "whatsapp",
			target: "+966512345678",
			whatsappMessage: { en: "Hi & bye", ar: "مرحبًا" },
		});
		expect(renderHtml({ blocks: [link] }, { language })).toContain(
			`href="https://wa.me/966512345678?text=${encodeURIComponent(expectedMessage)}"`,
		);
	});

	it("removes a lone surrogate from a WhatsApp message", () => {
		const link = createTestLink({
			linkKind: "whatsapp",
			target: "+966512345678",
			whatsappMessage: { en: "Hi\ud83d", ar: "" },
		});
		expect(renderHtml({ blocks: [link] })).toContain('?text=Hi"');
	});

	it("names an icon link for screen readers", () => {
		expect(renderHtml({ blocks: [createTestLink({ displayStyle: "icon" })] })).toContain(
			'aria-label="Link 1"',
		);
	});
});

describe("menu", () => {
	it("shows the price, calories and allergens", () => {
		expect(renderItemText({ calories: 120, allergens: ["milk", "eggs"] })).toBe(
			"Item 1 SAR 12.00 120 kcal · Contains Milk, Egg",
		);
	});

	it("shows price options instead of the price", () => {
		const priceOptions = [
			{ name: { en: "Small", ar: "" }, price: "1.250" },
			{ name: { en: "Large", ar: "" }, price: "2.000" },
		];
		expect(renderItemText({ priceOptions, currency: "KWD" })).toBe(
			"Item 1 Small KWD 1.250 Large KWD 2.000",
		);
	});

	it("shows Sold out instead of the price", () => {
		expect(renderItemText({ soldOut: true })).toBe("Item 1 Sold out");
	});

	it.each([
		[1, "سعرة واحدة"],
		[2, "سعرتان"],
		[5, "5 سعرات"],
		[15, "15 سعرة"],
		[410, "410 سعرات"],
	])("inflects %i calories in Arabic", (calories, expectedText) => {
		expect(renderItemText({ calories }, { language: "ar" })).toContain(expectedText);
	});

	it("omits a category whose items are all hidden", () => {
		const menuItems = [
			createTestItem(),
			createTestItem({ categoryId: "category-2", hidden: true }),
		];
		expect(renderHtml({ ...createTestMenu(0, 2), menuItems })).not.toContain("Category 2");
	});

	it("has a button only when a link follows the menu block", () => {
		const menu = createTestMenu(1);
		expect(renderHtml({ ...menu, blocks: [...menu.blocks, createTestLink()] })).toContain(
			'href="#menu"',
		);
		expect(renderHtml({ ...menu, blocks: [createTestLink(), ...menu.blocks] })).not.toContain(
			'href="#menu"',
		);
	});
});

describe("document", () => {
	it("escapes markup in every text field", () => {
		const text = { en: `"'><marquee>`, ar: "" };
		const html = renderHtml({
			page: { displayName: text, bio: text },
			blocks: [
				{ id: "menu", type: "menu", position: 0, hidden: false, label: text },
				createTestSection({ label: text }),
				createTestLink({ label: text, target: `https://example.com/${text.en}` }),
				createTestLink({ label: text, displayStyle: "icon" }),
			],
			menuCategories: [createTestCategory({ name: text })],
			menuItems: [
				createTestItem({
					name: text,
					description: text,
					photoUrl: text.en,
					priceOptions: [{ name: text, price: "1.00" }],
				}),
			],
		});
		expect(html.replaceAll("&quot;&#39;&gt;&lt;marquee&gt;", "")).not.toContain("marquee");
	});

	it.each([
		"<title>Cafe</title>",
		'<meta name="description" content="Two lines">',
		'<meta property="og:title" content="Cafe">',
		'<meta property="og:image" content="https://wijha.example/p/cafe/preview.jpg?',
		'<link rel="canonical" href="https://wijha.example/p/cafe?lang=en">',
		'<link rel="alternate" hreflang="ar" href="https://wijha.example/p/cafe?lang=ar">',
		'<link rel="icon" href="data:',
		'data-events-url="/p/events"',
	])("has %s", (expectedMarkup) => {
		expect(
			renderHtml({
				page: { displayName: { en: "Cafe", ar: "" }, bio: { en: "Two\nlines", ar: "" } },
			}),
		).toContain(expectedMarkup);
	});

	it("keeps the Report link when the badge is hidden", () => {
		const html = renderHtml({ page: { hideBadge: true } });
		expect(html).not.toContain("Made with Wijha");
		expect(html).toContain('href="/p/report/cafe?lang=en"');
	});

	it("has no event script and no link to the server in a preview", () => {
		expect(renderHtml({ page: { showContactCard: true } }, { address: undefined })).not.toMatch(
			/sendBeacon|href=/,
		);
	});
});

describe("listFontUsages", () => {
	it("assigns each visible character to the font of its script and weight", () => {
		const content = createTestContent({
			page: {
				...getPresetFields("coffee"),
				hideBadge: true,
				displayName: { en: "Cafe بن", ar: "" },
				bio: { en: "hi", ar: "" },
			},
			blocks: [
				createTestSection({ label: { en: "Face", ar: "" } }),
				createTestLink({ hidden: true }),
			],
		});
		expect(listFontUsages(content, { ...OPTIONS, address: undefined })).toEqual([
			{ fontId: "fraunces", weight: "regular", characters: "hi" },
			{ fontId: "fraunces", weight: "bold", characters: " CFacef" },
			{ fontId: "el-messiri", weight: "bold", characters: "بن" },
		]);
	});
});
