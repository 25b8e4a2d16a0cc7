import { findMediaId, MAX_STORED_IMAGE_BYTES, type MediaKind } from "@wijha/domain";
import { createTestContent, createTestItem, createTestMenu } from "@wijha/domain/test";
import { range } from "es-toolkit";
import sharp from "sharp";
import { writePageContent } from "../../../dev/seed/createAccount";
import { startTestSite } from "../public-site/test/testSite";
import { MAX_IMAGE_COUNTS } from "./uploadMedia";

let site: Awaited<ReturnType<typeof startTestSite>>;

beforeAll(async () => {
	site = await startTestSite();
});

function createImage(width = 40, height = 30) {
	return sharp({ create: { width, height, channels: 3, background: "#7a3e1d" } }).jpeg();
}

function uploadBytes(uid: string, bytes: Buffer, kind: MediaKind = "avatar") {
	return site.callFunction("uploadMedia", { kind, base64: bytes.toString("base64") }, { uid });
}

async function createOwnerWithImage(image = createImage(), handle?: string) {
	const { uid } = await site.createOwner({ handle });
	const result = await uploadBytes(uid, await image.toBuffer());
	if (!result.ok) throw new Error(`uploadMedia returned ${result.error}`);
	return { uid, url: result.value, path: new URL(result.value).pathname };
}

async function fetchMetadata(path: string) {
	return sharp(Buffer.from(await (await site.fetchPath(path)).arrayBuffer())).metadata();
}

function createContentWithImages(avatarUrl: string | null, photoUrl: string | null) {
	return createTestContent({
		...createTestMenu(0),
		page: { avatarUrl },
		menuItems: [createTestItem({ photoUrl })],
	});
}

describe("uploadMedia", () => {
	it("stores an image of at most 1080 px and a square thumbnail", async () => {
		const { path } = await createOwnerWithImage(createImage(2160, 1080));
		expect(await fetchMetadata(path)).toMatchObject({ format: "jpeg", width: 1080, height: 540 });
		expect(await fetchMetadata(`${path}/thumbnail`)).toMatchObject({
			format: "webp",
			width: 264,
			height: 264,
		});
	});

	it("removes location metadata", async () => {
		const { path } = await createOwnerWithImage(
			createImage().withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "24/1 42/1 0/1" } }),
		);
		expect((await fetchMetadata(path)).exif).toBeUndefined();
	});

	it("applies the EXIF orientation", async () => {
		const { path } = await createOwnerWithImage(
			createImage(40, 30).withMetadata({ orientation: 6 }),
		);
		expect(await fetchMetadata(path)).toMatchObject({ width: 30, height: 40 });
	});

	it("returns the same URL for a repeated upload", async () => {
		const { uid, url } = await createOwnerWithImage();
		expect(await uploadBytes(uid, await createImage().toBuffer())).toEqual({
			ok: true,
			value: url,
		});
	});

	it.each([
		["an empty file", async () => Buffer.alloc(0), "unsupportedImage"],
		[
			"SVG",
			async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>'),
			"unsupportedImage",
		],
		[
			"a truncated JPEG",
			async () => (await createImage().toBuffer()).subarray(0, 100),
			"unsupportedImage",
		],
		["too many pixels", () => createImage(4200, 4200).toBuffer(), "imageTooLarge"],
		["too many bytes", async () => Buffer.alloc(MAX_STORED_IMAGE_BYTES + 1), "imageTooLarge"],
	])("refuses %s", async (_description, createBytes, expectedError) => {
		expect(await uploadBytes("owner", await createBytes())).toEqual({
			ok: false,
			error: expectedError,
		});
	});

	it("refuses an image beyond the account's quota", async () => {
		const { uid } = await site.createOwner();
		const batch = site.firestore.batch();
		for (const index of range(MAX_IMAGE_COUNTS.free))
			batch.set(site.firestore.doc(`media/${uid}-${index}`), { pageId: uid });
		await batch.commit();

		expect(await uploadBytes(uid, await createImage().toBuffer())).toEqual({
			ok: false,
			error: "quotaExceeded",
		});
	});

	it("rejects the token of a deleted user", async () => {
		const upload = uploadBytes("deleted-user", await createImage().toBuffer());
		await expect(upload).rejects.toMatchObject({ code: "failed-precondition" });
	});
});

describe("removeMedia", () => {
	it("deletes an unused image", async () => {
		const { uid, url, path } = await createOwnerWithImage();
		await site.callFunction("removeMedia", { url }, { uid });
		expect((await site.fetchPath(path)).status).toBe(404);
	});

	it.each([
		["the avatar", (url: string) => createContentWithImages(url, null)],
		["a menu photo", (url: string) => createContentWithImages(null, url)],
	])("keeps an image that is still %s", async (_description, createContent) => {
		const { uid, url } = await createOwnerWithImage();
		await writePageContent(site.firestore, uid, createContent(url));

		await site.callFunction("removeMedia", { url }, { uid });

		expect(await site.readDocument(`media/${findMediaId(url)}`)).toBeDefined();
	});

	it("keeps another owner's image", async () => {
		const { url } = await createOwnerWithImage();
		await site.callFunction("removeMedia", { url }, await site.createOwner());
		expect(await site.readDocument(`media/${findMediaId(url)}`)).toBeDefined();
	});
});

describe("media on a page", () => {
	it("inlines the avatar and links a lazy thumbnail", async () => {
		const { uid, url, path } = await createOwnerWithImage(createImage(), "own-media");
		await writePageContent(site.firestore, uid, createContentWithImages(url, url));

		const html = await site.fetchText("/own-media");

		expect(html).toContain('src="data:image/webp;base64,');
		expect(html).toContain(`<img loading="lazy" width="88" height="88" src="${path}/thumbnail"`);
	});

	it("omits another owner's image", async () => {
		const { url } = await createOwnerWithImage();
		await site.createOwner({ handle: "other-media", content: createContentWithImages(url, url) });
		const response = await site.fetchPath("/other-media");
		expect(response.status).toBe(200);
		expect(await response.text()).not.toContain("<img");
	});

	it("is served with immutable caching", async () => {
		const { path } = await createOwnerWithImage();
		expect((await site.fetchPath(`${path}/thumbnail`)).headers.get("Cache-Control")).toContain(
			"immutable",
		);
	});

	it.each([
		["draft", 200],
		["suspended", 404],
	])("with page status %s has HTTP status %i", async (status, expectedStatusCode) => {
		const { uid, path } = await createOwnerWithImage();
		await site.firestore.doc(`pages/${uid}`).update({ status });
		expect((await site.fetchPath(path)).status).toBe(expectedStatusCode);
	});
});
