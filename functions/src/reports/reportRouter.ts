import {
	getBasePath,
	MAX_REPORT_DETAILS_LENGTH,
	REPORT_REASONS,
	renderReportConfirmation,
	renderReportForm,
} from "@wijha/page-renderer";
import { Router } from "express";
import * as z from "zod";
import type { Dependencies } from "../dependencies";
import { getClientAddress } from "../lib/clientAddress";
import { sendUncachedDocument } from "../public-site/encodedDocument";
import { createPageHandler } from "../public-site/pageHandler";
import type { PublishedPages } from "../public-site/publishedPages";
import { submitReport } from "./submitReport";

/** Bounds the work and the response for oversized details, which the form shows again for shortening. */
const MAX_READ_LENGTH = 20 * MAX_REPORT_DETAILS_LENGTH;

const reportFormSchema = z
	.object({
		reason: z.enum(REPORT_REASONS).optional().catch(undefined),
		// A browser counts a line break as one character for `maxlength` and submits it as two.
		details: z
			.string()
			.catch("")
			.transform((details) => details.slice(0, MAX_READ_LENGTH).replaceAll("\r\n", "\n").trim()),
	})
	.catch({ reason: undefined, details: "" });

export function createReportRouter(
	dependencies: Dependencies,
	publishedPages: PublishedPages,
): Router {
	const { publicBaseUrl, trustedProxyCount } = dependencies;
	const router = Router();

	router.get(
		"/:handle",
		createPageHandler(publishedPages, ({ page, language, response }) => {
			sendUncachedDocument(
				response,
				200,
				renderReportForm({ publicBaseUrl, language }, page.handle),
			);
		}),
	);

	router.post(
		"/:handle",
		createPageHandler(publishedPages, async ({ page, language, request, response }) => {
			const { reason, details } = reportFormSchema.parse(request.body);
			const clientAddress = getClientAddress(request, trustedProxyCount);
			const result = await submitReport(dependencies, page, { reason, details, clientAddress });
			if (result.ok) {
				response.redirect(
					303,
					`${getBasePath(publicBaseUrl)}/report/${page.handle}/sent?lang=${language}`,
				);
				return;
			}
			const form = renderReportForm({ publicBaseUrl, language }, page.handle, {
				reason,
				details,
				error: result.error,
			});
			sendUncachedDocument(response, result.error === "rateLimited" ? 429 : 400, form);
		}),
	);

	router.get(
		"/:handle/sent",
		createPageHandler(publishedPages, ({ page, language, response }) => {
			sendUncachedDocument(
				response,
				200,
				renderReportConfirmation({ publicBaseUrl, language }, page.handle),
			);
		}),
	);
	return router;
}
