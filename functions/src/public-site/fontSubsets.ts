import { readFile } from "node:fs/promises";
import { FONT_NAMES, type FontId, type PageFontWeight } from "@wijha/domain";
import type { FontUsage } from "@wijha/page-renderer";
import { once } from "es-toolkit";
import { LRUCache } from "lru-cache";

const MAX_CACHE_BYTES = 16_000_000;
const WEIGHT_DIRECTORIES: Record<PageFontWeight, string> = {
	regular: "400Regular",
	bold: "700Bold",
};

const SUBSET_OPTIONS = {
	targetFormat: "woff2" as const,
	// Phones ignore hinting.
	noHinting: true,
	// The OpenType features that browsers apply to Arabic and English, including joining and mark placement.
	keepFeatures: "ccmp isol init medi fina rlig rclt calt liga clig curs kern mark mkmk".split(" "),
	dropTables: ["STAT", "gasp"],
};

// A subset depends only on its key, so every page of the instance shares this cache.
const getSubsetCache = once(
	() =>
		new LRUCache<string, Buffer, FontUsage>({
			maxSize: MAX_CACHE_BYTES,
			sizeCalculation: (subset, key) => subset.length + Buffer.byteLength(key),
			ignoreFetchAbort: true,
			fetchMethod: (_key, _staleSubset, { context }) => createFontSubset(context),
		}),
);

/** Returns a WOFF2 font with only the glyphs that usage.characters need. */
export function getFontSubset(usage: FontUsage): Promise<Buffer> {
	return getSubsetCache().forceFetch(`${usage.fontId}:${usage.weight}:${usage.characters}`, {
		context: usage,
	});
}

export function resolveFontPath(fontId: FontId, weight: PageFontWeight): string {
	const directory = WEIGHT_DIRECTORIES[weight];
	const fileName = `${FONT_NAMES[fontId].replaceAll(" ", "")}_${directory}.ttf`;
	return require.resolve(`@expo-google-fonts/${fontId}/${directory}/${fileName}`);
}

async function createFontSubset({ fontId, weight, characters }: FontUsage): Promise<Buffer> {
	const { default: subsetFont } = await import("subset-font");
	return subsetFont(await readFile(resolveFontPath(fontId, weight)), characters, SUBSET_OPTIONS);
}
