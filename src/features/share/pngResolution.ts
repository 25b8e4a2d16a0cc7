const SIGNATURE_LENGTH = 8;
/** The length, type and CRC fields around a chunk's data. */
const CHUNK_OVERHEAD_LENGTH = 12;
/** A complete pHYs chunk: 11,811 pixels per metre (300 dpi) on both axes. */
const PRINT_RESOLUTION_CHUNK =
	"\x00\x00\x00\x09pHYs\x00\x00\x2e\x23\x00\x00\x2e\x23\x01\x78\xa5\x3f\x76";
/** pHYs and eXIf can hold the screen's resolution. Apple's iDOT holds byte offsets, which removing a chunk invalidates. */
const REMOVED_CHUNK_TYPES = new Set(["pHYs", "eXIf", "iDOT"]);

/** Returns the PNG in pngBase64 with its resolution declared as 300 dpi. The pixel data is unchanged. */
export function setPrintResolution(pngBase64: string): string {
	const png = atob(pngBase64);
	const [headerChunk, ...otherChunks] = splitPngChunks(png).filter(
		(chunk) => !REMOVED_CHUNK_TYPES.has(chunk.slice(4, 8)),
	);
	return btoa(
		[png.slice(0, SIGNATURE_LENGTH), headerChunk, PRINT_RESOLUTION_CHUNK, ...otherChunks].join(""),
	);
}

/** `png` and the returned chunks are binary strings, with one byte per character. */
function splitPngChunks(png: string): string[] {
	const chunks: string[] = [];
	let offset = SIGNATURE_LENGTH;
	while (offset < png.length) {
		const chunkLength = readUint32(png, offset) + CHUNK_OVERHEAD_LENGTH;
		chunks.push(png.slice(offset, offset + chunkLength));
		offset += chunkLength;
	}
	return chunks;
}

function readUint32(bytes: string, offset: number): number {
	return [...bytes.slice(offset, offset + 4)].reduce(
		(value, byte) => value * 256 + byte.charCodeAt(0),
		0,
	);
}
