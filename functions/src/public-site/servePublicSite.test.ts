import { getPresetFields } from "@wijha/domain";
import { createTestContent, createTestLink, createTestLinks } from "@wijha/domain/test";
import sharp from "sharp";
import { startTestSite } from "./test/testSite";

let site: Awaited<ReturnType<typeof startTestSite>>;

function countLinks(html: string): number {
	return html.split('data-block="').length - 1;
}

beforeAll(async () => {
	site = await startTestSite();
	await site.createOwner({
		handle: "cafe",
		content: createTestContent({
			page: { defaultLang: "ar", displayName: { en: "Cafe", ar: "مقهى" } },
			blocks: createTestLinks(2),
		}),
	});
});

describe("a published page", () => {
	it.each([
		["?lang=en", "ar", "en"],
		["", "ar-KW,en;q=0.8", "ar"],
		["", "en-GB", "en"],
		["", "fr,en;q=0.9", "ar"],
		["?lang=de", "en", "en"],
	])(
		"with query %j and Accept-Language %j is in %s",
		async (query, acceptLanguage, expectedLanguage) => {
			const html = await site.fetchText(`/cafe${query}`, {
				headers: { "Accept-Language": acceptLanguage },
			});
			expect(html).toContain(`<html lang="${expectedLanguage}"`);
		},
	);

	it.each(["/CAFE", "/cafe/"])("is served at %s", async (path) => {
		expect((await site.fetchPath(path)).status).toBe(200);
	});

	it.each([
		["gzip, deflate, br", "br"],
		["gzip, br;q=0", "gzip"],
		["identity", null],
	])("answers Accept-Encoding %j with %s", async (acceptEncoding, expectedEncoding) => {
		const response = await site.fetchPath("/cafe", {
			headers: { "Accept-Encoding": acceptEncoding },
		});
		expect(response.headers.get("Content-Encoding")).toBe(expectedEncoding);
		expect(countLinks(await response.text())).toBe(2);
	});

	it.each([
		["/cafe?lang=en", 304],
		["/cafe?lang=ar", 200],
	])("answers the English ETag at %s with %i", async (path, expectedStatus) => {
		const etag = (await site.fetchPath("/cafe?lang=en")).headers.get("ETag") ?? "";
		// Without Cache-Control, fetch adds no-cache to a conditional request.
		const response = await site.fetchPath(path, {
			headers: { "If-None-Match": etag, "Cache-Control": "max-age=0" },
		});
		expect(response.status).toBe(expectedStatus);
	});

	it("varies by encoding and language, and sets no cookie", async () => {
		const { headers } = await site.fetchPath("/cafe");
		expect([headers.get("Vary"), headers.get("Set-Cookie")]).toEqual([
			"Accept-Encoding, Accept-Language",
			null,
		]);
	});

	it("allows only its own style and script", async () => {
		const policy = (await site.fetchPath("/cafe")).headers.get("Content-Security-Policy");
		expect(policy).toMatch(/^default-src 'none'; style-src 'sha256-\S+'; script-src 'sha256-\S+';/);
	});

	it("has a 1200 × 630 JPEG preview image under 300 kB", async () => {
		const image = Buffer.from(await (await site.fetchPath("/cafe/preview.jpg")).arrayBuffer());
		expect(await sharp(image).metadata()).toMatchObject({
			format: "jpeg",
			width: 1200,
			height: 630,
		});
		expect(image.length).toBeLessThan(300_000);
	});

	it("redirects a former handle and keeps the query", async () => {
		const { uid } = await site.createOwner({ handle: "former" });
		await site.callFunction("claimHandle", { handle: "current" }, { uid });

		const response = await site.fetchPath("/former?s=qr");

		expect([response.status, response.headers.get("Location")]).toEqual([301, "/current?s=qr"]);
	});

	it("skips a stored link with an unsafe target", async () => {
		const blocks = [
			createTestLink(),
			createTestLink({ id: "unsafe", target: "javascript:alert(1)" }),
		];
		await site.createOwner({ handle: "unsafe", content: createTestContent({ blocks }) });
		expect(countLinks(await site.fetchText("/unsafe"))).toBe(1);
	});
});

describe("the contact card", () => {
	it("is served as a UTF-8 vCard", async () => {
		await site.createOwner({
			handle: "card",
			content: createTestContent({ page: { showContactCard: true } }),
		});
		expect((await site.fetchPath("/card/contact.vcf")).headers.get("Content-Type")).toBe(
			"text/vcard; charset=utf-8",
		);
	});

	it("is unavailable unless the owner shows it", async () => {
		expect((await site.fetchPath("/cafe/contact.vcf")).status).toBe(404);
	});
});

describe("plan limits", () => {
	it.each([
		["free", { hasBadge: true, hasCustomAccent: false }],
		["starter", { hasBadge: true, hasCustomAccent: true }],
		["pro", { hasBadge: false, hasCustomAccent: true }],
	] as const)("on %s renders %j", async (plan, expectedFeatures) => {
		const page = { ...getPresetFields("coffee"), accentColor: "#123456", hideBadge: true };
		await site.createOwner({ handle: plan, plan, content: createTestContent({ page }) });

		const html = await site.fetchText(`/${plan}`);

		expect({
			hasBadge: html.includes("Made with Wijha"),
			hasCustomAccent: html.includes("#123456"),
		}).toEqual(expectedFeatures);
	});
});

describe("the unavailable page", () => {
	beforeAll(async () => {
		await site.createOwner({ handle: "draft", status: "draft" });
		await site.createOwner({ handle: "suspended", status: "suspended" });
		const { uid } = await site.createOwner({ handle: "deleting" });
		await site.firestore.doc(`pages/${uid}`).update({ isDeleting: true });
		await site.firestore
			.doc("handles/deleted")
			.set({ ownerId: null, expiresAt: new Date("2027-02-01") });
	});

	it("is bilingual", async () => {
		expect(await site.fetchText("/unknown")).toMatch(
			/This page is unavailable.*هذه الصفحة غير متاحة/s,
		);
	});

	it.each([
		"/draft",
		"/suspended",
		"/deleting",
		"/deleted",
		"/suspended/preview.jpg",
		"/report/draft",
		"/__name__",
		"/a%2Fb",
		"/cafe/unknown",
	])("is the same at %s as at an unknown handle", async (path) => {
		const response = await site.fetchPath(path);
		expect([response.status, response.headers.get("Cache-Control"), await response.text()]).toEqual(
			[404, "no-store", await site.fetchText("/unknown")],
		);
	});
});

describe("the site's own documents", () => {
	it.each(["/", "/help", "/privacy", "/terms", "/delete-account"])(
		"serves %s in Arabic with the support address",
		async (path) => {
			expect(await site.fetchText(`${path}?lang=ar`)).toMatch(
				new RegExp(`<html lang="ar".*mailto:${site.dependencies.supportEmail}`, "s"),
			);
		},
	);
});

describe("a public base URL with a path", () => {
	it.each(["/links/cafe", "/cafe"])("serves %s with links under that path", async (path) => {
		const prefixedSite = await startTestSite({
			firestore: site.firestore,
			publicBaseUrl: "https://wijha.example/links",
		});
		expect(await prefixedSite.fetchText(path)).toContain('href="/links/report/cafe?lang=ar"');
	});
});
