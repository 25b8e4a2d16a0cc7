import { unionBy } from "es-toolkit";
import fc from "fast-check";
import { getNextPosition, moveDocument, POSITION_STEP, sortByPosition } from "./positions";

function createDocuments(positions: number[]) {
	return sortByPosition(
		positions.map((position, index) => ({ id: `document-${index}`, position })),
	);
}

it("sorts by position, then by id", () => {
	const documents = [
		{ id: "a", position: 2 },
		{ id: "c", position: 1 },
		{ id: "b", position: 1 },
	];

	expect(sortByPosition(documents).map(({ id }) => id)).toEqual(["b", "c", "a"]);
});

it.each([
	[[], POSITION_STEP],
	[[3, 10], 10 + POSITION_STEP],
])("appends after the positions %j at %i", (positions, expectedPosition) => {
	expect(getNextPosition(createDocuments(positions))).toBe(expectedPosition);
});

describe("moveDocument", () => {
	it.each([
		[2, 0, 10 - POSITION_STEP],
		[0, 1, 25],
		[0, 2, 30 + POSITION_STEP],
	])("writes one document for a move from index %i to %i", (sourceIndex, targetIndex, position) => {
		const documents = createDocuments([10, 20, 30]);
		const document = documents[sourceIndex];

		expect(moveDocument(documents, document, targetIndex)).toEqual([{ ...document, position }]);
	});

	it("inserts a document from another list", () => {
		const movedDocuments = moveDocument(createDocuments([10, 20]), { id: "new", position: 99 }, 1);

		expect(movedDocuments).toEqual([{ id: "new", position: 15 }]);
	});

	it("reaches targetIndex and keeps the others' order, also with adjacent or equal positions", () => {
		const positionsArbitrary = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 1 });
		const property = fc.property(
			positionsArbitrary,
			fc.nat(),
			fc.nat(),
			(positions, source, target) => {
				const documents = createDocuments(positions);
				const [sourceIndex, targetIndex] = [source % documents.length, target % documents.length];
				const document = documents[sourceIndex];
				const expectedDocuments = documents
					.toSpliced(sourceIndex, 1)
					.toSpliced(targetIndex, 0, document);

				const movedDocuments = moveDocument(documents, document, targetIndex);

				const result = sortByPosition(unionBy(movedDocuments, documents, ({ id }) => id));
				expect(result.map(({ id }) => id)).toEqual(expectedDocuments.map(({ id }) => id));
			},
		);

		fc.assert(property, { seed: 1 });
	});
});
