import type { Language } from "@wijha/domain";
import {
	ARTICLES_BY_PATH,
	getBasePath,
	listSiteFontSources,
	renderArticle,
} from "@wijha/page-renderer";
import { memoize, range } from "es-toolkit";
import { Router } from "express";
import type { Dependencies } from "../dependencies";
import { encodeDocument, sendEncodedDocument } from "./encodedDocument";
import { getFontSubset } from "./fontSubsets";
import { getRequestLanguage } from "./requestLanguage";

// Printable ASCII, the Arabic letters and diacritics, and the punctuation that the documents use.
const SITE_FONT_CHARACTERS = `${String.fromCharCode(...range(0x20, 0x7f), ...range(0x621, 0x653))}،؛؟«»’–·`;

/** Serves the site's own documents and their fonts. None of them reads Firestore. */
export function createArticleRouter({ publicBaseUrl, supportEmail }: Dependencies): Router {
	const router = Router();
	for (const [path, article] of Object.entries(ARTICLES_BY_PATH)) {
		const loadDocument = memoize((language: Language) =>
			encodeDocument(renderArticle(article, { publicBaseUrl, language }, supportEmail)),
		);
		router.get(path, async (request, response) => {
			sendEncodedDocument(request, response, await loadDocument(getRequestLanguage(request)));
		});
	}
	for (const { fontId, weight, url } of listSiteFontSources("")) {
		router.get(url, async (_request, response) => {
			const font = await getFontSubset({ fontId, weight, characters: SITE_FONT_CHARACTERS });
			response.type("woff2").set("Cache-Control", "public, max-age=604800").send(font);
		});
	}
	// functions-framework answers this path with 404 itself unless IGNORED_ROUTES overrides its default.
	router.get("/robots.txt", (_request, response) => {
		response.type("text").send(`User-agent: *\nDisallow: ${getBasePath(publicBaseUrl)}/report/\n`);
	});
	return router;
}
