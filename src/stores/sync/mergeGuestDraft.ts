import {
	CONTENT_COLLECTIONS,
	fillEmptySlots,
	getNextPosition,
	hasLocalizedText,
	type PageContent,
	type PageFields,
	POSITION_STEP,
	type PositionedDocument,
} from "@wijha/domain";

/** Whether the owner has entered anything. A theme or a locale alone does not count. */
export function hasOwnContent(content: PageContent): boolean {
	const { displayName, bio, avatarUrl, openingHours } = content.page;
	return (
		CONTENT_COLLECTIONS.some((collection) => content[collection].length > 0) ||
		[displayName, bio].some(hasLocalizedText) ||
		avatarUrl !== null ||
		openingHours !== null
	);
}

/**
 * An empty account becomes `draft`. Any other keeps all that it has: the draft's documents are
 * appended and its profile fills the empty fields. Ids are kept, so merging twice adds nothing.
 */
export function mergeGuestDraft(accountContent: PageContent, draft: PageContent): PageContent {
	if (!hasOwnContent(accountContent)) return draft;
	return {
		page: fillEmptyFields(accountContent.page, draft.page),
		blocks: appendDocuments(accountContent.blocks, draft.blocks),
		menuCategories: appendDocuments(accountContent.menuCategories, draft.menuCategories),
		menuItems: appendDocuments(accountContent.menuItems, draft.menuItems),
	};
}

function fillEmptyFields(page: PageFields, draftPage: PageFields): PageFields {
	return {
		...page,
		displayName: fillEmptySlots(page.displayName, draftPage.displayName),
		bio: fillEmptySlots(page.bio, draftPage.bio),
		avatarUrl: page.avatarUrl ?? draftPage.avatarUrl,
		openingHours: page.openingHours ?? draftPage.openingHours,
	};
}

function appendDocuments<Document extends PositionedDocument>(
	documents: readonly Document[],
	draftDocuments: readonly Document[],
): Document[] {
	const existingIds = new Set(documents.map(({ id }) => id));
	const firstPosition = getNextPosition(documents);
	const appendedDocuments = draftDocuments
		.filter(({ id }) => !existingIds.has(id))
		.map((document, index) => ({ ...document, position: firstPosition + index * POSITION_STEP }));
	return [...documents, ...appendedDocuments];
}
