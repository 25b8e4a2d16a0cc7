import { isEqual } from "es-toolkit";
import { createMissingMenuBlockEdits, DEFAULT_CATEGORY_NAME } from "../../menu";
import {
	createMenuCategoryEdit,
	createMenuItem,
	createMenuItemEdit,
	getNextPosition,
	type MenuCategory,
	type MenuItem,
	type PageContent,
	type PageEdit,
	POSITION_STEP,
} from "../../page";
import { fillEmptySlots, hasLocalizedText, LANGUAGES, type LocalizedText } from "../../text";
import { getComparisonKey } from "../comparisonKey";
import type { ImportedItem } from "./importedItem";
import { matchMenuItems } from "./matchMenuItems";

export interface ItemChange {
	item: MenuItem;
	/** Undefined for a new item. */
	previousItem: MenuItem | undefined;
}

export interface MenuMerge {
	edits: PageEdit[];
	changes: ItemChange[];
	unchangedCount: number;
}

/** Returns the edits that update the matching items of `content` and append the others. It deletes nothing. */
export function mergeMenuImport(
	content: PageContent,
	importedItems: readonly ImportedItem[],
	createId: () => string,
): MenuMerge {
	const categories = [...content.menuCategories];
	const categoryIdsByName = new Map<string, string>();
	function resolveCategoryId(name: LocalizedText): string {
		const key = `${name.en}\n${name.ar}`;
		const categoryId = categoryIdsByName.get(key) ?? upsertCategory(categories, name, createId).id;
		categoryIdsByName.set(key, categoryId);
		return categoryId;
	}

	const rows = importedItems.map((row) => ({
		...row,
		categoryId: hasLocalizedText(row.category) ? resolveCategoryId(row.category) : null,
	}));
	const matches = matchMenuItems(rows, content.menuItems);
	const categoryNamesById = new Map(content.menuCategories.map(({ id, name }) => [id, name]));
	const firstPosition = getNextPosition(content.menuItems);

	const changes = rows
		.map((row, rowIndex): ItemChange => {
			const previousItem = matches.get(rowIndex);
			// Two categories can have the same name, so the id alone does not show that the item moved.
			const staysInCategory =
				previousItem &&
				((row.categoryId ?? previousItem.categoryId) === previousItem.categoryId ||
					isEqual(row.category, categoryNamesById.get(previousItem.categoryId)));
			if (staysInCategory) return { previousItem, item: applyRow(previousItem, row) };

			const location = {
				categoryId:
					row.categoryId ??
					content.menuCategories[0]?.id ??
					resolveCategoryId(DEFAULT_CATEGORY_NAME),
				position: firstPosition + rowIndex * POSITION_STEP,
			};
			const item = createMenuItem({
				id: previousItem?.id ?? createId(),
				name: row.name,
				currency: row.currency,
				...previousItem,
				...location,
			});
			return { previousItem, item: applyRow(item, row) };
		})
		.filter(({ item, previousItem }) => !isEqual(item, previousItem));

	const changedCategories = categories.filter(
		({ id, name }) => !isEqual(name, categoryNamesById.get(id)),
	);
	const edits = [
		...changedCategories.map(createMenuCategoryEdit),
		...changes.map(({ item }) => createMenuItemEdit(item)),
	];
	return {
		edits: edits.length > 0 ? [...createMissingMenuBlockEdits(content), ...edits] : [],
		changes,
		unchangedCount: rows.length - changes.length,
	};
}

/** Finds the category with `name` and fills its empty slot, or appends a new one to `categories`. */
function upsertCategory(
	categories: MenuCategory[],
	name: LocalizedText,
	createId: () => string,
): MenuCategory {
	const match =
		categories.find((category) => isEqual(category.name, name)) ??
		categories.find((category) => isSameName(category.name, name));
	const category = match
		? { ...match, name: fillEmptySlots(match.name, name) }
		: { id: createId(), position: getNextPosition(categories), name };
	categories[match ? categories.indexOf(match) : categories.length] = category;
	return category;
}

/** Whether the names share a language, and agree in each one that they share. */
function isSameName(left: LocalizedText, right: LocalizedText): boolean {
	const sharedLanguages = LANGUAGES.filter((language) => left[language] && right[language]);
	return (
		sharedLanguages.length > 0 &&
		sharedLanguages.every(
			(language) => getComparisonKey(left[language]) === getComparisonKey(right[language]),
		)
	);
}

/** A value that `row` does not state stays as it is in `item`. */
function applyRow(item: MenuItem, row: ImportedItem): MenuItem {
	const { price, priceOptions, currency } =
		row.price !== null || row.priceOptions.length > 0 ? row : item;
	return {
		...item,
		name: fillEmptySlots(row.name, item.name),
		description: fillEmptySlots(row.description, item.description),
		price,
		priceOptions,
		currency,
		calories: row.calories ?? item.calories,
		allergens: row.allergens.length > 0 ? row.allergens : item.allergens,
		hidden: row.hidden ?? item.hidden,
		soldOut: row.soldOut ?? item.soldOut,
	};
}
