import { EMPTY_LOCALIZED_TEXT } from "@wijha/domain";
import { createTestItem } from "@wijha/domain/test";
import {
	createItemFormValues,
	findFirstInvalidField,
	type ItemFormValues,
	parseItemForm,
} from "./itemForm";

const ITEM = createTestItem();
const SMALL = { en: "Small", ar: "" };

function parseChanges(changes: Partial<ItemFormValues>): ReturnType<typeof parseItemForm> {
	return parseItemForm({ ...createItemFormValues(ITEM), ...changes }, ITEM);
}

describe("parseItemForm", () => {
	it("returns an unedited item unchanged", () => {
		expect(parseChanges({}).item).toEqual(ITEM);
	});

	it("gives the price the decimals of a new currency", () => {
		expect(parseChanges({ currency: "KWD" }).item?.price).toBe("12.000");
	});

	it("accepts an item without a price", () => {
		expect(parseChanges({ price: "" }).item?.price).toBeNull();
	});

	it("drops an option that was left empty", () => {
		const priceOptions = [
			{ key: 0, name: SMALL, price: "5" },
			{ key: 1, name: EMPTY_LOCALIZED_TEXT, price: "" },
		];

		expect(parseChanges({ priceOptions }).item?.priceOptions).toEqual([
			{ name: SMALL, price: "5.00" },
		]);
	});

	it("keeps a photo whose upload finished while the form was open", () => {
		const values = createItemFormValues({ ...ITEM, photoUrl: "local:a.jpg" });

		expect(
			parseItemForm(values, { ...ITEM, photoUrl: "https://example.com/a" }).item?.photoUrl,
		).toBe("https://example.com/a");
	});

	it.each([
		["a blank name", { name: { en: " \u200f", ar: "" } }, { isNameMissing: true }],
		["an over-long name", { name: { en: "x".repeat(61), ar: "" } }, { isNameMissing: false }],
		["fractional calories", { calories: "1.5" }, { areCaloriesInvalid: true }],
		[
			"an option without a price",
			{ priceOptions: [{ key: 0, name: SMALL, price: "" }] },
			{ priceOptions: [{ priceError: "required" }] },
		],
		[
			"an option without a name",
			{ priceOptions: [{ key: 0, name: EMPTY_LOCALIZED_TEXT, price: "5" }] },
			{ priceOptions: [{ isNameMissing: true }] },
		],
	])("refuses %s", (_description, changes, expectedErrors) => {
		expect(parseChanges(changes)).toMatchObject({ item: undefined, errors: expectedErrors });
	});
});

describe("findFirstInvalidField", () => {
	it.each([
		[{ name: EMPTY_LOCALIZED_TEXT, price: "x" }, "name"],
		[{ price: "x", calories: "x" }, "price"],
		[{ priceOptions: [{ key: 0, name: SMALL, price: "" }] }, "optionPrice:0"],
		[{ calories: "x" }, "calories"],
	])("for %j returns %s", (changes, expectedField) => {
		expect(findFirstInvalidField(parseChanges(changes).errors)).toBe(expectedField);
	});
});
