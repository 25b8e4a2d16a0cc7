import { chunk } from "es-toolkit";

export type Chunk = readonly unknown[];

// 100 of the largest valid documents are far below Android's limit of about 2 MB a value.
const MAX_CHUNK_LENGTH = 100;
// A shorter chunk is merged with its changed neighbours, so a growing list does not fragment.
const MIN_REUSED_CHUNK_LENGTH = 20;

/** Splits `list` in order. A run of elements that is identical to one of previousChunks is returned as that chunk. */
export function splitIntoChunks(
	list: readonly unknown[],
	previousChunks: Iterable<Chunk>,
): Chunk[] {
	const chunksByFirstElement = new Map(
		[...previousChunks]
			.filter(({ length }) => length >= MIN_REUSED_CHUNK_LENGTH)
			.map((previousChunk) => [previousChunk[0], previousChunk]),
	);
	const chunks: Chunk[] = [];
	let changedStartIndex = 0;
	let index = 0;
	while (index < list.length) {
		const candidate = chunksByFirstElement.get(list[index]);
		if (candidate?.every((element, offset) => element === list[index + offset])) {
			chunks.push(...chunk(list.slice(changedStartIndex, index), MAX_CHUNK_LENGTH), candidate);
			index += candidate.length;
			changedStartIndex = index;
		} else {
			index += 1;
		}
	}
	return [...chunks, ...chunk(list.slice(changedStartIndex), MAX_CHUNK_LENGTH)];
}
