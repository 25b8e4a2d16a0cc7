import {
	CONTACT_CARD_FILE_NAME,
	getBasePath,
	PREVIEW_IMAGE_FILE_NAME,
	renderContactCard,
} from "@wijha/page-renderer";
import { type Request, Router } from "express";
import type { Dependencies } from "../dependencies";
import { sendEncodedDocument } from "./encodedDocument";
import { createPageDocumentLoader } from "./pageDocuments";
import { createPageHandler } from "./pageHandler";
import { createPreviewImageLoader } from "./previewImage";
import type { PublishedPages } from "./publishedPages";

const PAGE_FILE_HEADERS = {
	"Cache-Control": "no-cache",
	Vary: "Accept-Language",
	"X-Content-Type-Options": "nosniff",
};

/** Serves each published page, its contact card and its link preview image. */
export function createPageRouter(
	dependencies: Dependencies,
	publishedPages: PublishedPages,
): Router {
	const { publicBaseUrl, getCurrentTime } = dependencies;
	const loadPageDocument = createPageDocumentLoader(dependencies);
	const loadPreviewImage = createPreviewImageLoader(dependencies);
	const router = Router();

	router.get(
		"/:handle",
		createPageHandler(publishedPages, async ({ page, language, request, response }) => {
			const { handle } = page;
			if (request.params.handle.toLowerCase() === handle) {
				sendEncodedDocument(request, response, await loadPageDocument({ page, language }));
				return;
			}
			// The owner can return to a former handle, and a cached redirect would then loop.
			response
				.set("Cache-Control", "no-store")
				.redirect(301, `${getBasePath(publicBaseUrl)}/${handle}${getQueryString(request)}`);
		}),
	);

	router.get(
		`/:handle/${CONTACT_CARD_FILE_NAME}`,
		createPageHandler(publishedPages, ({ page: { content, handle }, language, response, next }) => {
			if (!content.page.showContactCard) return next();
			const card = renderContactCard(content, {
				language,
				now: getCurrentTime(),
				address: { publicBaseUrl, handle },
			});
			response.attachment(`${handle}.vcf`).type("text/vcard").set(PAGE_FILE_HEADERS).send(card);
		}),
	);

	router.get(
		`/:handle/${PREVIEW_IMAGE_FILE_NAME}`,
		createPageHandler(publishedPages, async ({ page, language, response }) => {
			const image = await loadPreviewImage({ page, language });
			response.type("jpeg").set(PAGE_FILE_HEADERS).send(image);
		}),
	);
	return router;
}

function getQueryString({ url }: Request): string {
	return url.replace(/^[^?]*/, "");
}
