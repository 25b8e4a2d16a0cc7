import { buildPageUrl, buildQrUrl, buildSiteUrl } from "./siteUrls";

const PUBLIC_BASE_URL = "https://example.com/p";

it("keeps the path of publicBaseUrl in a page URL", () => {
	expect(buildPageUrl(PUBLIC_BASE_URL, "dallah")).toBe("https://example.com/p/dallah");
});

it("adds the source parameter to a QR URL", () => {
	expect(buildQrUrl(PUBLIC_BASE_URL, "dallah")).toBe("https://example.com/p/dallah?s=qr");
});

it("adds the language to a site URL", () => {
	expect(buildSiteUrl(PUBLIC_BASE_URL, "terms", "ar")).toBe("https://example.com/p/terms?lang=ar");
});
