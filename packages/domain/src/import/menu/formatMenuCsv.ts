import { range } from "es-toolkit";
import { ALLERGEN_NAMES } from "../../menu";
import { groupMenuItems, type MenuCategory, type MenuItem, type PageContent } from "../../page";
import { formatCsv } from "../formatCsv";

type CsvColumn = [
	header: string,
	readCell: (item: MenuItem, category: MenuCategory) => string | number,
];

/** Formats the menu as a CSV file that parseMenuImport reads back. */
export function formatMenuCsv(content: PageContent): string {
	const optionCount = Math.max(0, ...content.menuItems.map((item) => item.priceOptions.length));
	const columns = listColumns(optionCount);
	const rows = groupMenuItems(content).flatMap(({ category, items }) =>
		items.map((item) => columns.map(([, readCell]) => readCell(item, category))),
	);
	return formatCsv([columns.map(([header]) => header), ...rows]);
}

function listColumns(optionCount: number): CsvColumn[] {
	return [
		["Category (EN)", (_item, category) => category.name.en],
		["Category (AR)", (_item, category) => category.name.ar],
		["Name (EN)", (item) => item.name.en],
		["Name (AR)", (item) => item.name.ar],
		["Price", (item) => item.price ?? ""],
		["Currency", (item) => item.currency],
		...range(optionCount).flatMap(listOptionColumns),
		["Description (EN)", (item) => item.description.en],
		["Description (AR)", (item) => item.description.ar],
		["Calories", (item) => item.calories ?? ""],
		[
			"Allergens",
			(item) => item.allergens.map((allergen) => ALLERGEN_NAMES[allergen].en).join(", "),
		],
		["Sold out", (item) => (item.soldOut ? "yes" : "no")],
		["Hidden", (item) => (item.hidden ? "yes" : "no")],
		["Wijha ID", (item) => item.id],
	];
}

function listOptionColumns(index: number): CsvColumn[] {
	return [
		[`Option ${index + 1} (EN)`, (item) => item.priceOptions[index]?.name.en ?? ""],
		[`Option ${index + 1} (AR)`, (item) => item.priceOptions[index]?.name.ar ?? ""],
		[`Option ${index + 1} price`, (item) => item.priceOptions[index]?.price ?? ""],
	];
}
