import { hasArabicLetters } from "@wijha/domain";
import { createTestContent, createTestLink } from "@wijha/domain/test";
import { askModel } from "../../functions/src/assistant/test/fixtures";
import { createRuleBasedModel } from "./ruleBasedModel";
import { translateText } from "./translateText";

const model = createRuleBasedModel();
const CONTENT = createTestContent({
	page: { themeId: "coffee", bio: { en: "Saudi coffee", ar: "" } },
	blocks: [createTestLink(), createTestLink({ id: "link-2", linkKind: "maps" })],
});

describe("the rule-based model", () => {
	it.each([
		["I run a cafe", "coffee"],
		["لديّ مقهى", "coffee"],
		["I run a restaurant", "saffron"],
		["لديّ مطعم", "saffron"],
		["I run a salon", "rose"],
		["لديّ صالون", "rose"],
		["I'm a freelancer", "paper"],
		["لديّ عمل حر", "paper"],
		["I'm a creator", "midnight"],
		["أصنع محتوى", "midnight"],
	])("answers %j with the preset %s, links and a bio", async (text, themeId) => {
		const { actions } = await askModel(model, { text });

		expect(actions[0]).toMatchObject({ payload: { themeId } });
		expect(actions.map(({ type }) => type)).toEqual(
			expect.arrayContaining(["addLink", "writeBio"]),
		);
	});

	it("replies in the language of the message", async () => {
		const { messages } = await askModel(model, { text: "عندي كافيه", appLanguage: "en" });

		expect(hasArabicLetters(messages[1]?.text ?? "")).toBe(true);
	});

	it("omits suggestions that the page already has", async () => {
		const { actions } = await askModel(model, { text: "I run a cafe", content: CONTENT });

		expect(actions).toMatchObject([
			{ payload: { linkKind: "whatsapp" } },
			{ type: "translateBio" },
			{ type: "addMenuItems" },
		]);
	});

	it.each([
		["أضف واتساب ٠٥٠١٢٣٤٥٦٧", { linkKind: "whatsapp", target: "+966501234567" }],
		[
			"Instagram @dallah.coffee",
			{ linkKind: "instagram", target: "https://www.instagram.com/dallah.coffee" },
		],
		["Add my-cafe.example/menu", { linkKind: "website", target: "https://my-cafe.example/menu" }],
		["Add a section called Offers", { label: { en: "Offers", ar: "عروض" } }],
		[
			"Add to my menu: Latte 15, Iced tea 12.5",
			{ items: [{ price: "15.00" }, { name: { ar: "شاي مثلج" }, price: "12.50" }] },
		],
		["رتّب روابطي", { blockIds: ["link-2", "link-1"] }],
		["Use the Oud theme", { themeId: "oud" }],
		["اكتب نبذتي", { bio: { en: expect.stringContaining("coffee") } }],
		["Translate my bio", { bio: { ar: "قهوة سعودية" } }],
		["ترجم صفحتي", { translations: [{ path: "page/bio" }] }],
	])("follows the request %j", async (text, expectedPayload) => {
		const { actions } = await askModel(model, { text, content: CONTENT });

		expect(actions).toMatchObject([{ payload: expectedPayload }]);
	});

	it("returns the help text and no actions when no rule matches", async () => {
		const { messages } = await askModel(model, { text: "What is the weather?" });

		expect(messages[1]).toMatchObject({
			text: expect.stringContaining("Tell me what you do"),
			actions: [],
		});
	});
});

describe("translateText", () => {
	it.each([
		["Saudi coffee and date cake in Riyadh.", "ar", "قهوة سعودية وكيكة التمر في الرياض."],
		["Iced coffee", "ar", "قهوة مثلجة"],
		["Call [PHONE_1]", "ar", "اتصل [PHONE_1]"],
		["Noor", "ar", "نور"],
		["دجاج مشوي وأرز", "en", "Grilled chicken and rice"],
		["نور", "en", "Nour"],
	] as const)("translates %j to %s", (text, targetLanguage, expectedText) => {
		expect(translateText(text, targetLanguage)).toBe(expectedText);
	});
});
