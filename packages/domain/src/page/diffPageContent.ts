import { isEqual } from "es-toolkit";
import type { ContentCollection, PageContent } from "./pageContent";
import {
	createBlockEdit,
	createDeleteEdit,
	createMenuCategoryEdit,
	createMenuItemEdit,
	createPageFieldsEdit,
	type PageEdit,
} from "./pageEdits";
import type { PageFields } from "./pageSchema";
import type { PositionedDocument } from "./positions";

/** Returns the entries of `fields` whose values differ from `page`. */
export function pickChangedFields(
	page: PageFields,
	fields: Partial<PageFields>,
): Partial<PageFields> {
	const currentValues: Record<string, unknown> = page;
	return Object.fromEntries(
		Object.entries(fields).filter(([key, value]) => !isEqual(currentValues[key], value)),
	);
}

/** Returns the smallest list of edits that turns `source` into `target`. Swapping the arguments gives an undo. */
export function diffPageContent(source: PageContent, target: PageContent): PageEdit[] {
	const changedFields = pickChangedFields(source.page, target.page);
	return [
		...(Object.keys(changedFields).length > 0 ? [createPageFieldsEdit(changedFields)] : []),
		...diffDocuments("blocks", source.blocks, target.blocks, createBlockEdit),
		...diffDocuments(
			"menuCategories",
			source.menuCategories,
			target.menuCategories,
			createMenuCategoryEdit,
		),
		...diffDocuments("menuItems", source.menuItems, target.menuItems, createMenuItemEdit),
	];
}

function diffDocuments<Document extends PositionedDocument>(
	collection: ContentCollection,
	sourceDocuments: readonly Document[],
	targetDocuments: readonly Document[],
	createEdit: (document: Document) => PageEdit,
): PageEdit[] {
	const sourceDocumentsById = new Map(sourceDocuments.map((document) => [document.id, document]));
	const targetIds = new Set(targetDocuments.map(({ id }) => id));
	const changedDocuments = targetDocuments.filter(
		(document) => !isEqual(sourceDocumentsById.get(document.id), document),
	);
	const deletedDocuments = sourceDocuments.filter(({ id }) => !targetIds.has(id));
	return [
		...changedDocuments.map(createEdit),
		...deletedDocuments.map(({ id }) => createDeleteEdit(collection, id)),
	];
}
