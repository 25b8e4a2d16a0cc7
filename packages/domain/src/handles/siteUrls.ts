import type { Language } from "../text";

/** The first path segments that the public site serves itself. No handle can take one. */
export const SITE_ROUTES = [
	"media",
	"events",
	"report",
	"help",
	"privacy",
	"terms",
	"delete-account",
] as const;
export type SiteRoute = (typeof SITE_ROUTES)[number];

/** publicBaseUrl may include a path and has no trailing slash. */
export function buildPageUrl(publicBaseUrl: string, handle: string): string {
	return `${publicBaseUrl}/${handle}`;
}

/** The QR payload. Its `s=qr` parameter attributes the visit to the code. */
export function buildQrUrl(publicBaseUrl: string, handle: string): string {
	return `${buildPageUrl(publicBaseUrl, handle)}?s=qr`;
}

export function buildSiteUrl(publicBaseUrl: string, route: SiteRoute, language: Language): string {
	return `${publicBaseUrl}/${route}?lang=${language}`;
}

/** The page's URL as people read it, without the scheme. */
export function formatPageAddress(publicBaseUrl: string, handle: string): string {
	return buildPageUrl(publicBaseUrl, handle).replace(/^https?:\/\//, "");
}
