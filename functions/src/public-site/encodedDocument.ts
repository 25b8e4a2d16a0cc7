import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { brotliCompress, constants, gunzipSync, gzip } from "node:zlib";
import type { RenderedDocument } from "@wijha/page-renderer";
import type { Request, Response } from "express";

/** Brotli's highest quality takes about 2 ms per kB, so a larger document gets FAST_BROTLI_QUALITY. */
const MAX_BEST_QUALITY_BYTES = 100_000;
const FAST_BROTLI_QUALITY = 6;

const compressBrotli = promisify(brotliCompress);
const compressGzip = promisify(gzip);

/** A cacheable HTML response, compressed once. */
export interface EncodedDocument {
	headers: Map<string, string>;
	bodies: Record<"br" | "gzip", Buffer>;
}

export async function encodeDocument(document: RenderedDocument): Promise<EncodedDocument> {
	const body = Buffer.from(document.html);
	const quality =
		body.length <= MAX_BEST_QUALITY_BYTES ? constants.BROTLI_MAX_QUALITY : FAST_BROTLI_QUALITY;
	const [brotliBody, gzipBody] = await Promise.all([
		compressBrotli(body, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }),
		compressGzip(body),
	]);
	const headers = {
		...buildDocumentHeaders(document),
		// The browser revalidates on every visit, so an edit or a suspension is never hidden by its cache.
		"Cache-Control": "no-cache",
		// Weak, because one tag covers every content encoding.
		ETag: `W/"${computeHash(document.html).slice(0, 16)}"`,
		Vary: "Accept-Encoding, Accept-Language",
	};
	return { headers: new Map(Object.entries(headers)), bodies: { br: brotliBody, gzip: gzipBody } };
}

/** Sends `document` in the best encoding that the client accepts, or 304 when the client has it. */
export function sendEncodedDocument(
	request: Request,
	response: Response,
	{ headers, bodies }: EncodedDocument,
): void {
	response.setHeaders(headers);
	if (request.fresh) {
		response.status(304).end();
		return;
	}
	const encoding = (["br", "gzip"] as const).find((name) => request.acceptsEncodings(name));
	if (encoding) response.setHeader("Content-Encoding", encoding).end(bodies[encoding]);
	else response.end(gunzipSync(bodies.gzip));
}

/** Sends a small document that no cache may keep. */
export function sendUncachedDocument(
	response: Response,
	status: number,
	document: RenderedDocument,
): void {
	response
		.status(status)
		.set({
			...buildDocumentHeaders(document),
			"Cache-Control": "no-store",
			"X-Robots-Tag": "noindex",
		})
		.end(document.html);
}

function buildDocumentHeaders({
	inlineStyle,
	inlineScript,
}: RenderedDocument): Record<string, string> {
	const directives = [
		"default-src 'none'",
		`style-src 'sha256-${computeHash(inlineStyle)}'`,
		...(inlineScript === "" ? [] : [`script-src 'sha256-${computeHash(inlineScript)}'`]),
		"img-src 'self' data:",
		"font-src 'self' data:",
		"connect-src 'self'",
		"form-action 'self'",
		"base-uri 'none'",
		"frame-ancestors 'none'",
	];
	return {
		"Content-Type": "text/html; charset=utf-8",
		"Content-Security-Policy": directives.join("; "),
		"X-Content-Type-Options": "nosniff",
	};
}

function computeHash(text: string): string {
	return createHash("sha256").update(text).digest("base64");
}
