import {
	findPlanOverflow,
	groupMenuItems,
	type MenuCategory,
	type MenuItem,
	type PageContent,
	type Plan,
} from "@wijha/domain";

export interface CategoryRowData {
	type: "category";
	id: string;
	category: MenuCategory;
	isHiddenByPlan: boolean;
}

export interface ItemRowData {
	type: "item";
	id: string;
	item: MenuItem;
	isHiddenByPlan: boolean;
	startsCard: boolean;
}

export interface AddItemRowData {
	type: "addItem";
	id: string;
	category: MenuCategory;
	startsCard: boolean;
}

export type MenuRow = CategoryRowData | ItemRowData | AddItemRowData;

/** Flattens the menu for a virtualised list: each category's header, its items, then its "Add item" row. */
export function listMenuRows(content: PageContent, plan: Plan): MenuRow[] {
	const overflow = findPlanOverflow(content, plan);
	return groupMenuItems(content).flatMap(({ category, items }): MenuRow[] => [
		{
			type: "category",
			id: `category:${category.id}`,
			category,
			isHiddenByPlan: overflow.menuCategories.has(category.id),
		},
		...items.map(
			(item, index): MenuRow => ({
				type: "item",
				id: item.id,
				item,
				isHiddenByPlan: overflow.menuItems.has(item.id),
				startsCard: index === 0,
			}),
		),
		{ type: "addItem", id: `addItem:${category.id}`, category, startsCard: items.length === 0 },
	]);
}

/** Returns the category of an item that moves from fromIndex to toIndex of `rows`, and its index there. */
export function findDropTarget(
	rows: readonly MenuRow[],
	fromIndex: number,
	toIndex: number,
): { categoryId: string; itemIndex: number } | undefined {
	const otherRows = rows.filter((_row, index) => index !== fromIndex);
	const rowsAbove = otherRows.slice(0, skipCardGap(otherRows, toIndex, toIndex > fromIndex));
	const headerIndex = rowsAbove.findLastIndex(({ type }) => type === "category");
	const header = rowsAbove[headerIndex];
	return header?.type === "category"
		? { categoryId: header.category.id, itemIndex: rowsAbove.length - headerIndex - 1 }
		: undefined;
}

/** An item dropped between two cards continues in its direction, so Move up and Move down cross categories. */
function skipCardGap(rows: readonly MenuRow[], index: number, isMovingDown: boolean): number {
	if (rows[index - 1]?.type !== "addItem") return index;
	return isMovingDown && index < rows.length ? index + 1 : index - 1;
}
