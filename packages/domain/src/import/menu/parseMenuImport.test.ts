import { readFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { pageEditSchema } from "../../page";
import { createTestContent } from "../../test";
import { parseTestMenu } from "../test/parseTestMenu";
import { createImportedItem } from "./importedItem";
import { mergeMenuImport } from "./mergeMenuImport";
import { parseMenuImport } from "./parseMenuImport";

const EXPECTED_ITEMS = [
	["Coffee", "Latte, large", "لاتيه كبير", "18.50"],
	["Coffee", "Espresso", "إسبريسو", "10.00"],
	["Desserts", "Date cake", "كيكة التمر", "22.00"],
].map(([category, en, ar, price]) =>
	createImportedItem({
		category: { en: category, ar: "" },
		name: { en, ar },
		price,
		currency: "SAR",
	}),
);

describe("parseMenuImport", () => {
	it.each(["clean.csv", "excel-semicolon.csv", "pasted-cells.tsv", "chat-message.txt"])(
		"reads the sample menu from %s",
		(fileName) => {
			const text = readFileSync(join(__dirname, "../test/fixtures", fileName), "utf8");

			expect(parseTestMenu(text)).toEqual({
				items: EXPECTED_ITEMS,
				rowErrors: [],
				ignoredColumns: [],
			});
		},
	);

	it.each(["", " \n\n", ",,,\n,,,", "Name,Price\n", "Teas,Mint,5.0E+00"])(
		"refuses %j as empty",
		(text) => {
			expect(parseMenuImport(text, "SAR")).toEqual({ ok: false, error: "empty" });
		},
	);

	it("accepts 2,000 rows below a header", () => {
		expect(parseTestMenu(`Name,Price\n${"Tea,5\n".repeat(2000)}`).items).toHaveLength(2000);
	});

	it.each([
		["Tea,5\n", 2001],
		["Tea,5\n", 100_000],
		["Tea 5\n", 2001],
		["Tea 5\n", 100_000],
	])("refuses %j repeated %d times", (row, rowCount) => {
		expect(parseMenuImport(row.repeat(rowCount), "SAR")).toEqual({
			ok: false,
			error: "tooManyRows",
		});
	});

	it("returns only items that the page can store, whatever the text", () => {
		const fragment = fc.constantFrom(
			...'Name,Price|Size|Latte|شاي|small 5|large 7|12|٣٫٥|SAR|$|,|;|\t|\n|\n| | - |/|:|*|(|)|"|☕'.split(
				"|",
			),
			"x".repeat(40),
		);
		fc.assert(
			fc.property(fc.array(fragment, { maxLength: 30, size: "max" }), (fragments) => {
				const result = parseMenuImport(fragments.join(""), "SAR");
				const items = result.ok ? result.value.items : [];
				const { edits } = mergeMenuImport(createTestContent(), items, () => "id");

				expect(edits.filter((edit) => !pageEditSchema.safeParse(edit).success)).toEqual([]);
				expect(items.filter(({ name }) => name.en + name.ar === "")).toEqual([]);
			}),
			{ seed: 1, numRuns: 500 },
		);
	});
});
