import { createTestItem, createTestLinks, createTestMenu, TEST_LOCALE } from "../test";
import { createEmptyPageContent } from "./defaults";
import { groupMenuItems, pageContentSchema, parseContentDocuments } from "./pageContent";

it("accepts the content of a new page", () => {
	const content = createEmptyPageContent(TEST_LOCALE);

	expect(pageContentSchema.parse(content)).toEqual(content);
});

describe("parseContentDocuments", () => {
	const [firstLink, secondLink] = createTestLinks(2);

	it.each([
		["sorts by position", [secondLink, firstLink], [firstLink, secondLink]],
		["drops pageId", [{ ...firstLink, pageId: "owner" }], [firstLink]],
		[
			"skips invalid documents",
			[null, { ...firstLink, target: "data:," }, secondLink],
			[secondLink],
		],
	])("%s", (_description, storedDocuments, expectedBlocks) => {
		expect(parseContentDocuments("blocks", storedDocuments)).toEqual(expectedBlocks);
	});
});

describe("groupMenuItems", () => {
	it("returns each category with its items in order", () => {
		const { menuCategories, menuItems } = createTestMenu(4, 2);

		expect(groupMenuItems({ menuCategories, menuItems })).toEqual([
			{ category: menuCategories[0], items: menuItems.slice(0, 2) },
			{ category: menuCategories[1], items: menuItems.slice(2) },
		]);
	});

	it("leaves out an item whose category is missing", () => {
		const menu = { ...createTestMenu(0), menuItems: [createTestItem({ categoryId: "deleted" })] };

		expect(groupMenuItems(menu)).toEqual([{ category: menu.menuCategories[0], items: [] }]);
	});
});
