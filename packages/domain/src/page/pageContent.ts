import * as z from "zod";
import { type Block, blockSchema } from "./blockSchema";
import { type MenuCategory, type MenuItem, menuCategorySchema, menuItemSchema } from "./menuSchema";
import { pageFieldsSchema } from "./pageSchema";
import { sortByPosition } from "./positions";

/** The subcollections of `pages/{uid}` that the owner writes. */
export const CONTENT_COLLECTIONS = ["blocks", "menuCategories", "menuItems"] as const;
export type ContentCollection = (typeof CONTENT_COLLECTIONS)[number];

export interface ContentDocuments {
	blocks: Block;
	menuCategories: MenuCategory;
	menuItems: MenuItem;
}

/** The technical maximum behind "unlimited", which bounds every server query. */
export const MAX_DOCUMENT_COUNTS: Record<ContentCollection, number> = {
	blocks: 500,
	menuCategories: 100,
	menuItems: 2000,
};

const DOCUMENT_SCHEMAS: {
	[Collection in ContentCollection]: z.ZodType<ContentDocuments[Collection]>;
} = {
	blocks: blockSchema,
	menuCategories: menuCategorySchema,
	menuItems: menuItemSchema,
};

/** Everything the owner edits. Each array is sorted by position, then id. */
export const pageContentSchema = z.object({
	page: pageFieldsSchema,
	blocks: z.array(blockSchema),
	menuCategories: z.array(menuCategorySchema),
	menuItems: z.array(menuItemSchema),
});
export type PageContent = z.infer<typeof pageContentSchema>;

export interface MenuGroup {
	category: MenuCategory;
	items: MenuItem[];
}

/** Parses stored documents and sorts them. An invalid document is skipped, so it cannot take a page down. */
export function parseContentDocuments<Collection extends ContentCollection>(
	collection: Collection,
	storedDocuments: readonly unknown[],
): ContentDocuments[Collection][] {
	const documents = storedDocuments.flatMap((storedDocument) => {
		const result = DOCUMENT_SCHEMAS[collection].safeParse(storedDocument);
		return result.success ? [result.data] : [];
	});
	return sortByPosition(documents);
}

/** Returns each category with its items, in display order. Items of a missing category are left out. */
export function groupMenuItems({
	menuCategories,
	menuItems,
}: Pick<PageContent, "menuCategories" | "menuItems">): MenuGroup[] {
	const groupsByCategoryId = new Map<string, MenuGroup>(
		menuCategories.map((category) => [category.id, { category, items: [] }]),
	);
	for (const item of menuItems) {
		groupsByCategoryId.get(item.categoryId)?.items.push(item);
	}
	return [...groupsByCategoryId.values()];
}
