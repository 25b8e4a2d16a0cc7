/** Splits `elements` in order, so that the UTF-8 JSON of each chunk's elements totals at most maxBytes. */
export function chunkByBytes<Element extends object>(
	elements: readonly Element[],
	maxBytes: number,
): Element[][] {
	const chunks: Element[][] = [];
	let chunkBytes = Infinity;
	for (const element of elements) {
		const elementBytes = Buffer.byteLength(JSON.stringify(element));
		if (chunkBytes + elementBytes > maxBytes) {
			chunks.push([]);
			chunkBytes = 0;
		}
		chunks.at(-1)?.push(element);
		chunkBytes += elementBytes;
	}
	return chunks;
}
