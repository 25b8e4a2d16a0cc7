import { expect } from "@playwright/test";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import { TEST_PASSWORD } from "../../dev/seed/createAccount";
import { openAppSignedIn, openTab, pressButton, test } from "./support/app";
import { createOwner, createUniqueHandle } from "./support/backend";
import { addLink } from "./support/editor";
import { fillField } from "./support/fields";
import { decodeQrCode } from "./support/sharing";

test("a new user publishes a page whose QR code opens it in both languages", async ({ page }) => {
	const handle = createUniqueHandle();
	await page.goto("/");
	await pressButton(page, "Create account");
	await fillField(page, "Email", `${handle}@wijha.test`);
	await fillField(page, "Password", TEST_PASSWORD);
	await pressButton(page, "Create account");

	await fillField(page, "Handle", handle);
	await pressButton(page, "Claim handle");
	await openTab(page, "Editor");
	await addLink(page, { kind: "WhatsApp", address: "٠٥١٢٣٤٥٦٧٨" });
	await addLink(page, { address: "example.com" });
	await openTab(page, "Home");
	await pressButton(page, "Publish");

	const qrUrl = `${PUBLIC_BASE_URL}/${handle}?s=qr`;
	await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
	await expect.poll(async () => decodeQrCode(await page.screenshot())).toBe(qrUrl);

	await page.goto(qrUrl);
	await expect(page.getByRole("link", { name: "WhatsApp" })).toHaveAttribute(
		"href",
		"https://wa.me/966512345678",
	);
	await expect(page.getByRole("link", { name: "example.com" })).toHaveAttribute(
		"href",
		"https://example.com/",
	);
	await page.getByRole("link", { name: "العربية" }).click();
	await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
	await expect(page.getByRole("link", { name: "واتساب" })).toBeVisible();
});

test("unpublishing makes the public URL unavailable", async ({ page, request }) => {
	const handle = createUniqueHandle();
	const readStatusCode = async () => (await request.get(`${PUBLIC_BASE_URL}/${handle}`)).status();
	await openAppSignedIn(page, await createOwner({ handle }));
	expect(await readStatusCode()).toBe(200);

	await pressButton(page, "Share QR");
	await pressButton(page, "Unpublish");
	await pressButton(page, "Unpublish page");

	await expect(page.getByRole("heading", { name: "Ready to go live?" })).toBeVisible();
	await expect.poll(readStatusCode).toBe(404);
});
