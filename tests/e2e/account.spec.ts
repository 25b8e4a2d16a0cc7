import { randomUUID } from "node:crypto";
import { json } from "node:stream/consumers";
import { expect, type Page } from "@playwright/test";
import { createTestContent, createTestLinks } from "@wijha/domain/test";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import { readLatestSignInCode } from "../../dev/mail/readInbox";
import { openAppSignedIn, pressButton, test } from "./support/app";
import { createOwner, createUniqueHandle, dependencies, readServerPage } from "./support/backend";
import { fillField } from "./support/fields";

async function submitCredentials(page: Page, buttonName: string, email: string, password: string) {
	await fillField(page, "Email", email);
	await fillField(page, "Password", password);
	await pressButton(page, buttonName);
}

async function saveNewPassword(page: Page, password: string) {
	await fillField(page, "New password", password);
	await pressButton(page, "Save password");
	await expect(page.getByText("Password saved")).toBeVisible();
}

function listStorageKeys(page: Page, uid: string): Promise<string[]> {
	return page.evaluate(
		(text) => Object.keys(localStorage).filter((key) => key.includes(text)),
		uid,
	);
}

test("a new account stays signed in after a restart and can change its password", async ({
	page,
}) => {
	const email = `${randomUUID()}@wijha.test`;
	await page.goto("/");
	await pressButton(page, "Create account");
	await submitCredentials(page, "Create account", ` ${email.toUpperCase()} `, "first-password");
	await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();

	await page.reload();
	await pressButton(page, "Settings");
	await pressButton(page, "Change password");
	await fillField(page, "Current password", "first-password");
	await pressButton(page, "Continue");
	await saveNewPassword(page, "second-password");
	await pressButton(page, "Sign out");
	await pressButton(page, "Sign in");
	await submitCredentials(page, "Sign in", email, "second-password");

	await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("an emailed code signs in and replaces a password that was set unverified", async ({
	page,
}) => {
	const { uid, email, password } = await createOwner();
	await dependencies.auth.updateUser(uid, { emailVerified: false });
	await page.goto("/");
	await pressButton(page, "Sign in");
	await fillField(page, "Email", email);

	await pressButton(page, "Sign in with a code");
	await pressButton(page, "Send code");
	await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
	await fillField(page, "Code", await readLatestSignInCode(email));
	await saveNewPassword(page, "new-password");
	await pressButton(page, "Settings");
	await pressButton(page, "Sign out");

	await pressButton(page, "Sign in");
	await submitCredentials(page, "Sign in", email, password);
	await expect(page.getByRole("alert")).toHaveText("That email and password don't match.");
	await submitCredentials(page, "Sign in", email, "new-password");
	await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("an owner exports their data, then deletes the account from server and device", async ({
	page,
	request,
}) => {
	const handle = createUniqueHandle();
	const blocks = createTestLinks(2);
	const owner = await createOwner({ handle, content: createTestContent({ blocks }) });
	await openAppSignedIn(page, owner);
	await pressButton(page, "Settings");
	await expect.poll(() => listStorageKeys(page, owner.uid)).not.toEqual([]);

	const download = page.waitForEvent("download");
	await pressButton(page, /^Export my data/);
	expect(await json(await (await download).createReadStream())).toMatchObject({
		account: { email: owner.email },
		blocks,
	});

	await pressButton(page, "Delete account");
	await pressButton(page, "Delete my account");

	await expect(page.getByText("Your account has been deleted")).toBeVisible();
	expect(await readServerPage(owner.uid)).toBeUndefined();
	expect((await request.get(`${PUBLIC_BASE_URL}/${handle}`)).status()).toBe(404);
	expect(await listStorageKeys(page, owner.uid)).toEqual([]);
});
