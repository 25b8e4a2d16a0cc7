export interface PositionedDocument {
	id: string;
	position: number;
}

/** The gap between neighbours. It allows 16 moves into one gap before the list is renumbered. */
export const POSITION_STEP = 2 ** 16;

export function sortByPosition<Document extends PositionedDocument>(
	documents: readonly Document[],
): Document[] {
	return [...documents].sort(
		(left, right) => left.position - right.position || (left.id < right.id ? -1 : 1),
	);
}

/** Returns the position that appends a document to sortedDocuments. */
export function getNextPosition(sortedDocuments: readonly PositionedDocument[]): number {
	return (sortedDocuments.at(-1)?.position ?? 0) + POSITION_STEP;
}

/**
 * Moves `document` to targetIndex of sortedDocuments, which may or may not contain it.
 * Returns the documents to write: only the moved one, unless its neighbours leave no gap.
 */
export function moveDocument<Document extends PositionedDocument>(
	sortedDocuments: readonly Document[],
	document: Document,
	targetIndex: number,
): Document[] {
	const otherDocuments = sortedDocuments.filter(({ id }) => id !== document.id);
	const precedingDocuments = otherDocuments.slice(0, targetIndex);
	const followingDocuments = otherDocuments.slice(targetIndex);
	const previous = precedingDocuments.at(-1);
	const next = followingDocuments.at(0);

	if (!next) return [{ ...document, position: getNextPosition(precedingDocuments) }];
	if (!previous) return [{ ...document, position: next.position - POSITION_STEP }];
	if (next.position - previous.position > 1) {
		return [{ ...document, position: Math.floor((previous.position + next.position) / 2) }];
	}
	return renumberDocuments([...precedingDocuments, document, ...followingDocuments]);
}

/** Assigns evenly spaced positions in the order of `documents`. */
export function renumberDocuments<Document extends PositionedDocument>(
	documents: readonly Document[],
): Document[] {
	return documents.map((document, index) => ({
		...document,
		position: (index + 1) * POSITION_STEP,
	}));
}
