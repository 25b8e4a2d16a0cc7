/** The files that the server generates under a page's URL. */
export const CONTACT_CARD_FILE_NAME = "contact.vcf";
export const PREVIEW_IMAGE_FILE_NAME = "preview.jpg";

/** Returns the path of publicBaseUrl, which is empty for a site at the root of its domain. */
export function getBasePath(publicBaseUrl: string): string {
	return publicBaseUrl.replace(/^https?:\/\/[^/]+/, "");
}
