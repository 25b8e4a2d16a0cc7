import { randomUUID } from "node:crypto";
import { DEFAULT_CATEGORY_NAME } from "../../menu";
import { applyPageEdits, type PageContent } from "../../page";
import { createTestContent, createTestItem, createTestMenu } from "../../test";
import { parseTestMenu } from "../test/parseTestMenu";
import { mergeMenuImport } from "./mergeMenuImport";

const TWO_CATEGORY_MENU = createTestContent(createTestMenu(2, 2));

function importMenu(content: PageContent, text: string): PageContent {
	return applyPageEdits(
		content,
		mergeMenuImport(content, parseTestMenu(text).items, randomUUID).edits,
	);
}

describe("mergeMenuImport", () => {
	it("creates the menu block and a default category on an empty page", () => {
		expect(importMenu(createTestContent(), "Tea 5")).toMatchObject({
			blocks: [{ type: "menu" }],
			menuCategories: [{ name: DEFAULT_CATEGORY_NAME }],
			menuItems: [{ name: { en: "Tea" } }],
		});
	});

	it("appends new items in order to the category with the same name", () => {
		const { menuItems } = importMenu(TWO_CATEGORY_MENU, "CATEGORY 1:\nTea 5\nCake 9");

		expect(
			menuItems.filter(({ categoryId }) => categoryId === "category-1").map(({ name }) => name.en),
		).toEqual(["Item 1", "Tea", "Cake"]);
	});

	it.each([
		["its English name", "Category,Name,Price\nCategory 2,item  2,20"],
		["its Arabic name", "Category,Name,Price\nفئه ٢,صنف ٢,20"],
		["its name alone", "Name,Price\nItem 2,20"],
		["its id", "Name,Price,Wijha ID\nRenamed,20,item-2"],
	])("updates an item that matches by %s", (_description, text) => {
		expect(importMenu(TWO_CATEGORY_MENU, text).menuItems).toMatchObject([
			{ price: "12.00" },
			{ id: "item-2", categoryId: "category-2", price: "20.00" },
		]);
	});

	it("keeps the values that the row does not state", () => {
		const item = createTestItem({
			photoUrl: "https://example.com/a",
			calories: 5,
			allergens: ["milk"],
			hidden: true,
		});

		const { menuItems } = importMenu(
			{ ...TWO_CATEGORY_MENU, menuItems: [item] },
			"Name,Price,Calories\nItem 1,20,",
		);

		expect(menuItems).toEqual([{ ...item, price: "20.00" }]);
	});

	it("adds an item whose name exists only in another category", () => {
		expect(
			importMenu(TWO_CATEGORY_MENU, "Category,Name,Price\nIced,Item 1,20").menuItems,
		).toHaveLength(3);
	});

	it("moves an item whose exported row names another category", () => {
		const { menuItems } = importMenu(
			TWO_CATEGORY_MENU,
			"Category,Name,Wijha ID\nCategory 2,Item 1,item-1",
		);

		expect(menuItems).toMatchObject([{ id: "item-2" }, { id: "item-1", categoryId: "category-2" }]);
	});

	it("adds a copy of an exported row as a new item", () => {
		const { menuItems } = importMenu(
			TWO_CATEGORY_MENU,
			"Name,Wijha ID\nCopy,item-1\nItem 1,item-1",
		);

		expect(menuItems.map(({ name }) => name.en)).toEqual(["Item 1", "Item 2", "Copy"]);
	});
});
