import { getBasePath, renderErrorDocument } from "@wijha/page-renderer";
import { type Request, type Response, Router } from "express";
import { error as logError } from "firebase-functions/logger";
import { createEventRouter } from "../analytics/eventRouter";
import type { Dependencies } from "../dependencies";
import { createReportRouter } from "../reports/reportRouter";
import { createArticleRouter } from "./articleRouter";
import { sendUncachedDocument } from "./encodedDocument";
import { createMediaRouter } from "./mediaRouter";
import { createPageRouter } from "./pageRouter";
import { createPublishedPages } from "./publishedPages";

const RETRY_AFTER_SECONDS = 5;

/** Creates the request handler of one instance, with its caches. The host, functions-framework, is already an Express app. */
export function createSiteHandler(
	dependencies: Dependencies,
): (request: Request, response: Response) => void {
	const { publicBaseUrl } = dependencies;
	const publishedPages = createPublishedPages(dependencies);
	// Pages come first because they are most of the traffic. Every other route's name is a reserved handle.
	const siteRouter = createPageRouter(dependencies, publishedPages)
		.use("/events", createEventRouter(dependencies, publishedPages))
		.use("/media", createMediaRouter(dependencies))
		.use("/report", createReportRouter(dependencies, publishedPages))
		.use(createArticleRouter(dependencies));
	// A load balancer forwards the path of publicBaseUrl; a cloudfunctions.net URL or a rewriting proxy removes it.
	const basePath = getBasePath(publicBaseUrl);
	const router = basePath === "" ? siteRouter : Router().use(basePath, siteRouter).use(siteRouter);

	const notFoundDocument = renderErrorDocument("notFound", publicBaseUrl);
	const serviceUnavailableDocument = renderErrorDocument("serviceUnavailable", publicBaseUrl);
	return (request, response) =>
		router(request, response, (error?: unknown) => {
			if (!error) {
				sendUncachedDocument(response, 404, notFoundDocument);
				return;
			}
			logError(`${request.method} ${request.path} failed`, error);
			if (response.headersSent) response.destroy();
			else
				sendUncachedDocument(
					response.set("Retry-After", String(RETRY_AFTER_SECONDS)),
					503,
					serviceUnavailableDocument,
				);
		});
}
