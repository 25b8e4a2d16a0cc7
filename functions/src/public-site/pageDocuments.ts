import { buildMediaUrl, buildThumbnailUrl, getNextBoundaryMs } from "@wijha/domain";
import {
	type FontSource,
	type FontUsage,
	getBasePath,
	listFontUsages,
	type RenderedDocument,
	type RenderOptions,
	renderPublicPage,
} from "@wijha/page-renderer";
import { LRUCache } from "lru-cache";
import type { Dependencies } from "../dependencies";
import { findOwnMediaId } from "../media/mediaDocuments";
import { type EncodedDocument, encodeDocument } from "./encodedDocument";
import { getFontSubset } from "./fontSubsets";
import type { PageVariant } from "./pageHandler";
import { readAvatar } from "./storedImages";

const MAX_CACHE_BYTES = 48_000_000;

interface CachedDocument extends EncodedDocument {
	expiresAtMs: number;
}

/** Creates a function that renders and compresses a page once per version, language and clock boundary. */
export function createPageDocumentLoader(
	dependencies: Dependencies,
): (variant: PageVariant) => Promise<EncodedDocument> {
	const cache = new LRUCache<string, CachedDocument, PageVariant>({
		maxSize: MAX_CACHE_BYTES,
		sizeCalculation: ({ bodies }) => bodies.br.length + bodies.gzip.length,
		ignoreFetchAbort: true,
		fetchMethod: async (_key, _staleDocument, { context: variant }) => {
			const now = dependencies.getCurrentTime();
			const document = await encodeDocument(await renderPageDocument(dependencies, variant, now));
			return { ...document, expiresAtMs: getNextBoundaryMs(variant.page.content, now) };
		},
	});

	return async (variant) => {
		const key = `${variant.page.version}:${variant.language}`;
		const document = cache.get(key);
		if (document && dependencies.getCurrentTime().getTime() < document.expiresAtMs) return document;
		if (document) cache.delete(key);
		return cache.forceFetch(key, { context: variant });
	};
}

async function renderPageDocument(
	{ firestore, publicBaseUrl }: Dependencies,
	{ page, language }: PageVariant,
	now: Date,
): Promise<RenderedDocument> {
	const avatar = await readAvatar(firestore, page, "avatar");
	const options: RenderOptions = {
		language,
		now,
		address: { publicBaseUrl, handle: page.handle },
		resolveImageUrl: (imageUrl, variant) => {
			if (variant === "avatar") return avatar && buildDataUrl("image/webp", avatar);
			const mediaId = findOwnMediaId(page.id, imageUrl);
			const mediaUrl = mediaId && buildMediaUrl(getBasePath(publicBaseUrl), mediaId);
			return mediaUrl && variant === "thumbnail" ? buildThumbnailUrl(mediaUrl) : mediaUrl;
		},
	};
	const fontSources = await Promise.all(
		listFontUsages(page.content, options).map(createFontSource),
	);
	return renderPublicPage(page.content, { ...options, fontSources });
}

async function createFontSource(usage: FontUsage): Promise<FontSource> {
	return { ...usage, url: buildDataUrl("font/woff2", await getFontSubset(usage)) };
}

function buildDataUrl(mediaType: string, bytes: Buffer): string {
	return `data:${mediaType};base64,${bytes.toString("base64")}`;
}
