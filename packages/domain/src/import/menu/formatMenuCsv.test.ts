import { randomUUID } from "node:crypto";
import { omit } from "es-toolkit";
import fc from "fast-check";
import { ALLERGENS, getCurrencyDecimalCount } from "../../menu";
import { applyPageEdits, MAX_PRICE_OPTIONS, type PageContent } from "../../page";
import { createTestCategory, createTestContent, createTestItem, createTestMenu } from "../../test";
import { hasLocalizedText, type LocalizedText } from "../../text";
import { parseTestMenu } from "../test/parseTestMenu";
import { formatMenuCsv } from "./formatMenuCsv";
import { type MenuMerge, mergeMenuImport } from "./mergeMenuImport";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const NAME_FRAGMENTS = ["Tea", "شاي", "Total", "Price", "12", "٣", "☕", ...` ,;|"'=+-@/()`];

function createTextArbitrary(fragments: string[]): fc.Arbitrary<LocalizedText> {
	const slot = fc
		.array(fc.constantFrom(...fragments), { maxLength: 4 })
		.map((parts) => parts.join("").trim());
	return fc.tuple(slot, slot).map(([en, ar]) => ({ en, ar }));
}

const nameArbitrary = createTextArbitrary(NAME_FRAGMENTS).filter(hasLocalizedText);

const itemFieldsArbitrary = fc.constantFrom("SAR", "KWD", "USD").chain((currency) => {
	const price = fc
		.nat(9_999_999)
		.map((amount) => (amount / 1000).toFixed(getCurrencyDecimalCount(currency)));
	return fc.record({
		name: nameArbitrary,
		description: createTextArbitrary([...NAME_FRAGMENTS, "\n"]),
		currency: fc.constant(currency),
		price: fc.option(price),
		priceOptions: fc.array(fc.record({ name: nameArbitrary, price }, { noNullPrototype: true }), {
			maxLength: MAX_PRICE_OPTIONS,
		}),
		calories: fc.option(fc.nat(2000)),
		allergens: fc.shuffledSubarray([...ALLERGENS]),
		hidden: fc.boolean(),
		soldOut: fc.boolean(),
	});
});

const contentArbitrary = fc
	.array(fc.tuple(nameArbitrary, fc.array(itemFieldsArbitrary, { minLength: 1, maxLength: 4 })), {
		minLength: 1,
		maxLength: 3,
	})
	.map((groups) =>
		createTestContent({
			...createTestMenu(0),
			menuCategories: groups.map(([name], index) =>
				createTestCategory({ id: `category-${index}`, position: index, name }),
			),
			menuItems: groups
				.flatMap(([, items], index) =>
					items.map((fields) => ({ ...fields, categoryId: `category-${index}` })),
				)
				.map((fields, index) =>
					createTestItem({ ...fields, id: `item-${index}`, position: index }),
				),
		}),
	);

function mergeExport(content: PageContent, exportedContent: PageContent): MenuMerge {
	return mergeMenuImport(content, parseTestMenu(formatMenuCsv(exportedContent)).items, randomUUID);
}

function listItemValues(content: PageContent): object[] {
	return content.menuItems.map((item) => omit(item, ["id", "categoryId", "position"]));
}

describe("an exported menu", () => {
	it("changes nothing when it is imported again", () => {
		fc.assert(
			fc.property(contentArbitrary, (content) => {
				expect(mergeExport(content, content)).toEqual({
					edits: [],
					changes: [],
					unchangedCount: content.menuItems.length,
				});
			}),
			PROPERTY_OPTIONS,
		);
	});

	it("changes only the prices when it is imported with new prices", () => {
		fc.assert(
			fc.property(contentArbitrary, (content) => {
				const menuItems = content.menuItems.map((item, index) => ({
					...item,
					price: index.toFixed(getCurrencyDecimalCount(item.currency)),
				}));
				const repricedContent = { ...content, menuItems };

				expect(applyPageEdits(content, mergeExport(content, repricedContent).edits)).toEqual(
					repricedContent,
				);
			}),
			PROPERTY_OPTIONS,
		);
	});

	it("recreates its items on an empty page", () => {
		fc.assert(
			fc.property(contentArbitrary, (content) => {
				const emptyContent = createTestContent();

				const importedContent = applyPageEdits(
					emptyContent,
					mergeExport(emptyContent, content).edits,
				);

				expect(listItemValues(importedContent)).toEqual(listItemValues(content));
			}),
			PROPERTY_OPTIONS,
		);
	});

	it("escapes a name that a spreadsheet would evaluate", () => {
		const menuItems = [createTestItem({ name: { en: "=SUM(A1)", ar: "" } })];

		expect(formatMenuCsv(createTestContent({ ...createTestMenu(1), menuItems }))).toContain(
			`,"'=SUM(A1)",`,
		);
	});
});
