import {
	createBlockEdit,
	createDeleteEdit,
	createMenuBlock,
	createMenuCategoryEdit,
	createMenuItem,
	createMenuItemEdit,
	getNextPosition,
	MENU_BLOCK_ID,
	type MenuCategory,
	type MenuItem,
	type PageContent,
	type PageEdit,
	POSITION_STEP,
} from "../page";
import type { ActionEdits, ActionPayload } from "./actionSchema";
import { isEqualExceptPosition } from "./blockActions";

interface MenuAddition extends Pick<ActionPayload<"addMenuItems">, "menuLabel"> {
	category: MenuCategory;
	isNewCategory: boolean;
	items: MenuItem[];
}

export function getAddMenuItemsEdits(
	content: PageContent,
	payload: ActionPayload<"addMenuItems">,
	actionId: string,
): ActionEdits {
	const addition = createMenuAddition(content, payload, actionId);
	const itemsById = new Map(addition.items.map((item) => [item.id, item]));
	const existingItems = content.menuItems.filter(({ id }) => itemsById.has(id));
	if (existingItems.length === 0)
		return { applyEdits: createApplyEdits(content, addition), undoEdits: [] };

	const isUnedited = existingItems.every((item) =>
		isEqualExceptPosition(item, itemsById.get(item.id)),
	);
	return {
		applyEdits: [],
		undoEdits: isUnedited ? createUndoEdits(content, { ...addition, items: existingItems }) : [],
	};
}

function createMenuAddition(
	content: PageContent,
	payload: ActionPayload<"addMenuItems">,
	actionId: string,
): MenuAddition {
	const categoryId = payload.categoryId ?? actionId;
	const firstPosition = getNextPosition(
		content.menuItems.filter((item) => item.categoryId === categoryId),
	);
	return {
		menuLabel: payload.menuLabel,
		category: {
			id: categoryId,
			position: getNextPosition(content.menuCategories),
			name: payload.categoryName,
		},
		isNewCategory: payload.categoryId === null,
		items: payload.items.map((item, index) =>
			createMenuItem({
				...item,
				id: `${actionId}-${index}`,
				categoryId,
				position: firstPosition + index * POSITION_STEP,
			}),
		),
	};
}

function createApplyEdits(
	content: PageContent,
	{ menuLabel, category, isNewCategory, items }: MenuAddition,
): PageEdit[] {
	const hasMenuBlock = content.blocks.some(({ id }) => id === MENU_BLOCK_ID);
	const hasCategory = content.menuCategories.some(({ id }) => id === category.id);
	const isParentDeleted = (!hasMenuBlock && !menuLabel) || (!hasCategory && !isNewCategory);
	if (isParentDeleted) return [];

	const edits: PageEdit[] = [];
	if (!hasMenuBlock && menuLabel) {
		const position = getNextPosition(content.blocks);
		edits.push(createBlockEdit(createMenuBlock({ position, label: menuLabel })));
	}
	if (!hasCategory) edits.push(createMenuCategoryEdit(category));
	return [...edits, ...items.map(createMenuItemEdit)];
}

/** Deletes `items`, then the category and the menu block if the action added them and they become empty. */
function createUndoEdits(
	content: PageContent,
	{ menuLabel, category, isNewCategory, items }: MenuAddition,
): PageEdit[] {
	const edits = items.map(({ id }) => createDeleteEdit("menuItems", id));
	const hasOtherItems = content.menuItems.some(
		(item) => item.categoryId === category.id && !items.includes(item),
	);
	if (!isNewCategory || hasOtherItems) return edits;

	edits.push(createDeleteEdit("menuCategories", category.id));
	const hasOtherCategories = content.menuCategories.some(({ id }) => id !== category.id);
	if (menuLabel && !hasOtherCategories) edits.push(createDeleteEdit("blocks", MENU_BLOCK_ID));
	return edits;
}
