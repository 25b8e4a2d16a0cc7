import {
	createBlockEdit,
	createDeleteEdit,
	createMenuBlock,
	createMenuCategoryEdit,
	createMenuItemEdit,
	createMissingMenuBlockEdits,
	DEFAULT_CATEGORY_NAME,
	findMenuBlock,
	getNextPosition,
	type LocalizedText,
	MENU_BLOCK_ID,
	type MenuBlock,
	type MenuCategory,
	type MenuItem,
	moveDocument,
	type PageContent,
	type PageEdit,
} from "@wijha/domain";

/** Returns the page's menu block, or the one that its first menu edit would create. */
export function resolveMenuBlock(content: PageContent): MenuBlock {
	return findMenuBlock(content) ?? createMenuBlock({ position: getNextPosition(content.blocks) });
}

export function listCategoryItems(content: PageContent, categoryId: string): MenuItem[] {
	return content.menuItems.filter((item) => item.categoryId === categoryId);
}

/** Also creates the menu block and the item's category when they do not exist. */
export function createSaveItemEdits(content: PageContent, item: MenuItem): PageEdit[] {
	const hasCategory = content.menuCategories.some(({ id }) => id === item.categoryId);
	const category = {
		id: item.categoryId,
		position: getNextPosition(content.menuCategories),
		name: DEFAULT_CATEGORY_NAME,
	};
	const categoryItems = listCategoryItems(content, item.categoryId);
	const position =
		categoryItems.find(({ id }) => id === item.id)?.position ?? getNextPosition(categoryItems);
	return [
		...createMissingMenuBlockEdits(content),
		...(hasCategory ? [] : [createMenuCategoryEdit(category)]),
		createMenuItemEdit({ ...item, position }),
	];
}

export function createSaveCategoryEdits(content: PageContent, category: MenuCategory): PageEdit[] {
	return [...createMissingMenuBlockEdits(content), createMenuCategoryEdit(category)];
}

export function createRenameMenuEdits(content: PageContent, label: LocalizedText): PageEdit[] {
	return [createBlockEdit({ ...resolveMenuBlock(content), label })];
}

export function createMoveItemEdits(
	content: PageContent,
	item: MenuItem,
	categoryId: string,
	itemIndex: number,
): PageEdit[] {
	return moveDocument(
		listCategoryItems(content, categoryId),
		{ ...item, categoryId },
		itemIndex,
	).map(createMenuItemEdit);
}

export function createDeleteCategoryEdits(content: PageContent, categoryId: string): PageEdit[] {
	return [
		...listCategoryItems(content, categoryId).map(({ id }) => createDeleteEdit("menuItems", id)),
		createDeleteEdit("menuCategories", categoryId),
	];
}

/** The block goes first, so visitors never see a partly deleted menu. */
export function createDeleteMenuEdits(content: PageContent): PageEdit[] {
	return [
		createDeleteEdit("blocks", MENU_BLOCK_ID),
		...content.menuItems.map(({ id }) => createDeleteEdit("menuItems", id)),
		...content.menuCategories.map(({ id }) => createDeleteEdit("menuCategories", id)),
	];
}
