import {
	createTestCategory,
	createTestContent,
	createTestItem,
	createTestLink,
	createTestSection,
} from "../test";
import { findMissingTexts } from "./pageTexts";

describe("findMissingTexts", () => {
	it.each([
		[{ en: "Coffee", ar: "" }, "Coffee", "ar"],
		[{ en: "", ar: "قهوة" }, "قهوة", "en"],
	])("names the source text and the empty slot of %j", (bio, sourceText, targetLanguage) => {
		expect(findMissingTexts(createTestContent({ page: { bio } }))).toEqual([
			{ path: "page/bio", sourceText, targetLanguage, maxLength: 300 },
		]);
	});

	it.each([
		{ en: "", ar: "" },
		{ en: "Coffee", ar: "قهوة" },
	])("ignores %j", (bio) => {
		expect(findMissingTexts(createTestContent({ page: { bio } }))).toEqual([]);
	});

	it("covers every bilingual field of a page", () => {
		const text = { en: "Text", ar: "" };
		const content = createTestContent({
			page: { displayName: text, bio: text },
			blocks: [
				createTestLink({ linkKind: "whatsapp", target: null, label: text, whatsappMessage: text }),
				createTestSection({ label: text }),
			],
			menuCategories: [createTestCategory({ name: text })],
			menuItems: [
				createTestItem({
					name: text,
					description: text,
					priceOptions: [{ name: text, price: "5.00" }],
				}),
			],
		});

		expect(findMissingTexts(content).map(({ path }) => path)).toEqual([
			"page/displayName",
			"page/bio",
			"blocks/link-1/label",
			"blocks/link-1/whatsappMessage",
			"blocks/section-1/label",
			"menuCategories/category-1/name",
			"menuItems/item-1/name",
			"menuItems/item-1/description",
			"menuItems/item-1/priceOptions/0",
		]);
	});
});
