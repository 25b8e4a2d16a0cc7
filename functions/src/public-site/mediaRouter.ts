import type { ImageVariant } from "@wijha/page-renderer";
import { type RequestHandler, Router } from "express";
import { LRUCache } from "lru-cache";
import type { Dependencies } from "../dependencies";
import { readPublicImage } from "./storedImages";

const MEDIA_ID_PATTERN = /^[a-f\d]{32}$/;
const MAX_CACHE_BYTES = 32_000_000;
/** How long an instance keeps serving an image after it is deleted or its page is suspended. */
const CACHE_TTL_MS = 60_000;

const IMAGE_HEADERS = {
	// A media id is a hash of the upload, so the bytes at a URL never change.
	"Cache-Control": "public, max-age=31536000, immutable",
	"Access-Control-Allow-Origin": "*",
	"X-Content-Type-Options": "nosniff",
};

export function createMediaRouter({ firestore, getCurrentTime }: Dependencies): Router {
	const cache = new LRUCache<string, Buffer, { mediaId: string; variant: ImageVariant }>({
		maxSize: MAX_CACHE_BYTES,
		sizeCalculation: (image) => image.length,
		ttl: CACHE_TTL_MS,
		ttlResolution: 0,
		perf: { now: () => getCurrentTime().getTime() },
		ignoreFetchAbort: true,
		fetchMethod: (_key, _staleImage, { context }) =>
			readPublicImage(firestore, context.mediaId, context.variant),
	});

	function createImageHandler(
		variant: ImageVariant,
		mediaType: string,
	): RequestHandler<{ mediaId: string }> {
		return async ({ params: { mediaId } }, response, next) => {
			const image =
				MEDIA_ID_PATTERN.test(mediaId) &&
				(await cache.fetch(`${mediaId}:${variant}`, { context: { mediaId, variant } }));
			if (image) response.type(mediaType).set(IMAGE_HEADERS).send(image);
			else next();
		};
	}

	return Router()
		.get("/:mediaId", createImageHandler("full", "image/jpeg"))
		.get("/:mediaId/thumbnail", createImageHandler("thumbnail", "image/webp"));
}
