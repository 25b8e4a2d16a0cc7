import type { Language } from "@wijha/domain";
import type { NextFunction, Request, RequestHandler, Response } from "express";
import type { PublishedPage, PublishedPages } from "./publishedPages";
import { getRequestLanguage } from "./requestLanguage";

type HandleParameters = { handle: string };

/** A published page in the visitor's language. */
export interface PageVariant {
	page: PublishedPage;
	language: Language;
}

interface PageRequest extends PageVariant {
	request: Request<HandleParameters>;
	response: Response;
	next: NextFunction;
}

/** Creates the handler of a route with a `:handle` parameter. Without a published page the request continues to the 404. */
export function createPageHandler(
	publishedPages: PublishedPages,
	handleRequest: (pageRequest: PageRequest) => void | Promise<void>,
): RequestHandler<HandleParameters> {
	return async (request, response, next) => {
		const page = await publishedPages.findByHandle(request.params.handle);
		if (!page) return next();
		const language = getRequestLanguage(request, page.content.page.defaultLang);
		await handleRequest({ page, language, request, response, next });
	};
}
