import type { PageContent, PositionedDocument } from "@wijha/domain";
import { isEqual } from "es-toolkit";
import { shallow } from "zustand/vanilla/shallow";

// Consecutive snapshots share their unchanged documents, so each pair is compared in depth only once.
const knownEqualValues = new WeakMap<object, object>();

/** Returns `next` with each part that equals a part of `previous` replaced by it, so unchanged rows do not re-render. */
export function reuseUnchangedContent(previous: PageContent, next: PageContent): PageContent {
	const content = {
		page: reuseIfEqual(previous.page, next.page),
		blocks: reuseDocuments(previous.blocks, next.blocks),
		menuCategories: reuseDocuments(previous.menuCategories, next.menuCategories),
		menuItems: reuseDocuments(previous.menuItems, next.menuItems),
	};
	return shallow(previous, content) ? previous : content;
}

export function reuseIfEqual<Value extends object>(
	previous: Value | undefined,
	next: Value,
): Value {
	if (previous === undefined || previous === next) return next;
	if (knownEqualValues.get(next) === previous) return previous;
	if (!isEqual(previous, next)) return next;
	knownEqualValues.set(next, previous);
	return previous;
}

function reuseDocuments<Document extends PositionedDocument>(
	previousDocuments: Document[],
	nextDocuments: Document[],
): Document[] {
	if (previousDocuments === nextDocuments) return previousDocuments;
	const previousById = new Map(previousDocuments.map((document) => [document.id, document]));
	const documents = nextDocuments.map((document) =>
		reuseIfEqual(previousById.get(document.id), document),
	);
	const isUnchanged =
		documents.length === previousDocuments.length &&
		documents.every((document, index) => document === previousDocuments[index]);
	return isUnchanged ? previousDocuments : documents;
}
