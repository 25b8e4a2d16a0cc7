import { randomBytes } from "node:crypto";
import { expect, type Locator } from "@playwright/test";
import { MAX_STORED_IMAGE_BYTES } from "@wijha/domain";
import { createTestContent, createTestLinks } from "@wijha/domain/test";
import sharp from "sharp";
import { TEST_PASSWORD } from "../../dev/seed/createAccount";
import { openAppSignedIn, openTab, pressButton, test } from "./support/app";
import {
	createOwner,
	createUniqueHandle,
	dependencies,
	readServerDocuments,
	readServerPage,
} from "./support/backend";
import { addLink, dragRow, startRowDrag } from "./support/editor";

async function openEditor(page, options) {
	const owner = await createOwner(options);
	await openAppSignedIn(page, owner);
	await openTab(page, "Editor");
	await expect(page.getByText("Saved", { exact: true })).toBeVisible();
	return owner;
}

async function readLeftEdge(locator: Locator): Promise<number> {
	return (await locator.boundingBox()).x;
}

async function readServerBlockIds(uid: string): Promise<string[]> {
	return (await readServerDocuments(uid, "blocks")).map(({ id }) => id);
}

test("acceptance check 1: a guest's link survives a restart, and Publish asks for an account", async ({
	page,
}) => {
	await page.goto("/");
	await pressButton(page, "Try as guest");
	await addLink(page, { address: "example.com", englishLabel: "Menu" });
	await expect(page.getByText("On this phone")).toBeVisible();

	await page.reload();

	await expect(page.getByRole("button", { name: /^Menu.*example\.com/ })).toBeVisible();
	await pressButton(page, "Publish");
	await expect(page.getByRole("button", { name: "Create account" })).toBeVisible();
});

test("acceptance check 2: a guest's links move to the new account and the draft is cleared", async ({
	page,
}) => {
	const email = `${createUniqueHandle()}@wijha.test`;
	const readDraftKeys = () =>
		page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes("guest")));
	await page.goto("/");
	await pressButton(page, "Try as guest");
	await addLink(page, { kind: "WhatsApp", address: "٠٥١٢٣٤٥٦٧٨" });
	await addLink(page, { address: "example.com" });
	await expect.poll(readDraftKeys).not.toEqual([]);

	await pressButton(page, "Publish");
	await pressButton(page, "Create account");
	await page.getByLabel("Email", { exact: true }).fill(email);
	await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
	await pressButton(page, "Create account");

	await expect.poll(readDraftKeys, { timeout: 60_000 }).toEqual([]);
	const { uid } = await dependencies.auth.getUserByEmail(email);
	expect(await readServerDocuments(uid, "blocks")).toMatchObject([
		{ target: "+966512345678" },
		{ target: "https://example.com/" },
	]);
	await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
	await expect(page.getByText("+966 51 234 5678")).toBeVisible();
	await expect(page.getByText("example.com").last()).toBeVisible();
});

test("acceptance check 4: the block list follows the direction and font of the editing language", async ({
	page,
}) => {
	await openEditor(page, {
		content: createTestContent({ page: { themeId: "coffee" }, blocks: createTestLinks(1) }),
	});
	const handle = page.getByRole("button", { name: /^Reorder/ });
	const visibilitySwitch = page.getByRole("switch", { name: /^Show/ });
	const label = page.getByRole("button", { name: /^(Link|رابط) 1/ }).getByText(/^(Link|رابط) 1$/);

	await page.getByRole("radio", { name: "العربية" }).click();
	await expect(label).toHaveCSS("font-family", /el-messiri/);
	await expect(label).toHaveCSS("text-align", "right");
	expect(await readLeftEdge(handle)).toBeGreaterThan(await readLeftEdge(visibilitySwitch));

	await page.getByRole("radio", { name: "English" }).click();
	await expect(label).toHaveCSS("font-family", /fraunces/);
	await expect(label).toHaveCSS("text-align", "left");
	expect(await readLeftEdge(handle)).toBeLessThan(await readLeftEdge(visibilitySwitch));
});

test("acceptance check 6: a sixth link on Free opens Plans and is not created", async ({
	page,
}) => {
	const { uid } = await openEditor(page, {
		content: createTestContent({ blocks: createTestLinks(5) }),
	});

	await pressButton(page, "Add");
	await pressButton(page, /^Link/);

	await expect(page.getByRole("button", { name: "Restore purchases" })).toBeVisible();
	await pressButton(page, "Close");
	await expect(page.getByRole("button", { name: /^Reorder/ })).toHaveCount(5);
	expect(await readServerBlockIds(uid)).toHaveLength(5);
});

test("acceptance check 10: a bio edited offline reaches the server after reconnecting", async ({
	page,
	context,
}) => {
	const { uid } = await openEditor(page, {});

	await context.setOffline(true);
	await pressButton(page, "Edit profile");
	await page.getByLabel("Bio in English").pressSequentially("Open late");
	await pressButton(page, "Done");
	await expect(page.getByText("Offline – will sync").last()).toBeVisible();

	await context.setOffline(false);
	await expect(page.getByText("Saved", { exact: true })).toBeVisible();
	expect((await readServerPage(uid)).bio).toEqual({ en: "Open late", ar: "" });
});

test("dragging reorders rows, and scrolls the list at its edge", async ({ page }) => {
	const { uid } = await openEditor(page, {
		plan: "pro",
		content: createTestContent({ blocks: createTestLinks(30) }),
	});

	await dragRow(page, "Link 1", 150);
	await expect
		.poll(async () => (await readServerBlockIds(uid)).slice(0, 4))
		.toEqual(["link-2", "link-3", "link-1", "link-4"]);

	await startRowDrag(page, "Link 2", 520);
	await expect(page.getByRole("switch", { name: "Show Link 30" })).toBeInViewport({ ratio: 1 });
	await page.mouse.up();
	await expect.poll(async () => (await readServerBlockIds(uid)).at(-1)).toBe("link-2");
});

test("a dragged row stays under the pointer after the header's height changes", async ({
	page,
}) => {
	await openEditor(page, { content: createTestContent({ blocks: createTestLinks(6) }) });
	await page.getByRole("switch", { name: "Show Link 1" }).click();
	await expect(page.getByRole("button", { name: "See plans" })).toBeHidden();
	// During a drag the last match is the lifted copy.
	const handle = page.getByLabel("Reorder Link 2").last();
	const readHandleTop = async () => Math.round((await handle.boundingBox()).y);
	const startTop = await readHandleTop();

	await startRowDrag(page, "Link 2", 20);

	await expect.poll(readHandleTop).toBeCloseTo(startTop + 20, -1);
});

test("an avatar is uploaded within the size limits and without its metadata", async ({ page }) => {
	const { uid } = await openEditor(page, {});
	// Random pixels are the hardest image to compress.
	const photo = await sharp(randomBytes(1600 * 1200 * 3), {
		raw: { width: 1600, height: 1200, channels: 3 },
	})
		.withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "24/1 42/1 0/1" } })
		.jpeg()
		.toBuffer();
	const uploadRequest = page.waitForRequest(
		(request) => request.url().endsWith("/uploadMedia") && request.method() === "POST",
	);
	const fileChooser = page.waitForEvent("filechooser");

	await pressButton(page, "Edit profile");
	await pressButton(page, "Add photo");
	await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer: photo });

	const uploadedBytes = Buffer.from((await uploadRequest).postDataJSON().data.base64, "base64");
	const { width, height, exif } = await sharp(uploadedBytes).metadata();
	expect({ width, height, exif }).toEqual({ width: 1080, height: 810, exif: undefined });
	expect(uploadedBytes.length).toBeLessThanOrEqual(MAX_STORED_IMAGE_BYTES);
	await expect
		.poll(async () => (await readServerPage(uid)).avatarUrl)
		.toEqual(expect.stringContaining("/media/"));
});
