import { applyPageEdits } from "../page";
import { createTestContent, createTestItem, createTestLinks, createTestMenu } from "../test";
import { createMissingMenuBlockEdits, getMenuCurrency } from "./menuDefaults";

describe("createMissingMenuBlockEdits", () => {
	it("appends the menu block after the other blocks", () => {
		const content = createTestContent({ blocks: createTestLinks(2) });

		const { blocks } = applyPageEdits(content, createMissingMenuBlockEdits(content));

		expect(blocks.map(({ type }) => type)).toEqual(["link", "link", "menu"]);
	});

	it("returns no edit when the page has the block", () => {
		expect(createMissingMenuBlockEdits(createTestContent(createTestMenu(1)))).toEqual([]);
	});
});

describe("getMenuCurrency", () => {
	it("returns the currency of the page's country for an empty menu", () => {
		expect(getMenuCurrency(createTestContent({ page: { countryCode: "KW" } }))).toBe("KWD");
	});

	it("returns the currency that most items use", () => {
		const menuItems = ["USD", "AED", "AED"].map((currency) => createTestItem({ currency }));

		expect(getMenuCurrency(createTestContent({ menuItems }))).toBe("AED");
	});
});
