import * as z from "zod";
import { type Block, blockSchema } from "./blockSchema";
import { documentIdSchema } from "./fieldSchemas";
import { type MenuCategory, type MenuItem, menuCategorySchema, menuItemSchema } from "./menuSchema";
import { CONTENT_COLLECTIONS, type ContentCollection, type PageContent } from "./pageContent";
import { type PageFields, pageFieldsSchema } from "./pageSchema";
import { type PositionedDocument, sortByPosition } from "./positions";

const setDocumentSchema = z.object({ type: z.literal("setDocument") });

/** One write to one Firestore document. Every change to a page, from any screen, is a list of these. */
export const pageEditSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("updatePage"), fields: pageFieldsSchema.partial() }),
	z.discriminatedUnion("collection", [
		setDocumentSchema.extend({ collection: z.literal("blocks"), document: blockSchema }),
		setDocumentSchema.extend({
			collection: z.literal("menuCategories"),
			document: menuCategorySchema,
		}),
		setDocumentSchema.extend({ collection: z.literal("menuItems"), document: menuItemSchema }),
	]),
	z.object({
		type: z.literal("deleteDocument"),
		collection: z.enum(CONTENT_COLLECTIONS),
		id: documentIdSchema,
	}),
]);
export type PageEdit = z.infer<typeof pageEditSchema>;

type DocumentEdit<Document> =
	{ type: "setDocument"; document: Document } | { type: "deleteDocument"; id: string };

export function createPageFieldsEdit(fields: Partial<PageFields>): PageEdit {
	return { type: "updatePage", fields };
}

export function createBlockEdit(document: Block): PageEdit {
	return { type: "setDocument", collection: "blocks", document };
}

export function createMenuCategoryEdit(document: MenuCategory): PageEdit {
	return { type: "setDocument", collection: "menuCategories", document };
}

export function createMenuItemEdit(document: MenuItem): PageEdit {
	return { type: "setDocument", collection: "menuItems", document };
}

export function createDeleteEdit(collection: ContentCollection, id: string): PageEdit {
	return { type: "deleteDocument", collection, id };
}

export function applyPageEdit(content: PageContent, edit: PageEdit): PageContent {
	return applyPageEdits(content, [edit]);
}

/** Applies `edits` in order. Documents and collections that no edit touches keep their identity. */
export function applyPageEdits(content: PageContent, edits: readonly PageEdit[]): PageContent {
	let page = content.page;
	const documentEdits: {
		blocks: DocumentEdit<Block>[];
		menuCategories: DocumentEdit<MenuCategory>[];
		menuItems: DocumentEdit<MenuItem>[];
	} = { blocks: [], menuCategories: [], menuItems: [] };
	for (const edit of edits) {
		if (edit.type === "updatePage") {
			page = { ...page, ...edit.fields };
		} else {
			const collectionEdits: DocumentEdit<PositionedDocument>[] = documentEdits[edit.collection];
			collectionEdits.push(edit);
		}
	}
	return {
		page,
		blocks: applyDocumentEdits(content.blocks, documentEdits.blocks),
		menuCategories: applyDocumentEdits(content.menuCategories, documentEdits.menuCategories),
		menuItems: applyDocumentEdits(content.menuItems, documentEdits.menuItems),
	};
}

function applyDocumentEdits<Document extends PositionedDocument>(
	documents: Document[],
	edits: readonly DocumentEdit<Document>[],
): Document[] {
	if (edits.length === 0) return documents;
	const documentsById = new Map(documents.map((document) => [document.id, document]));
	for (const edit of edits) {
		if (edit.type === "setDocument") {
			documentsById.set(edit.document.id, edit.document);
		} else {
			documentsById.delete(edit.id);
		}
	}
	return sortByPosition([...documentsById.values()]);
}
