import { expect } from "@playwright/test";
import { createTestContent, createTestLinks } from "@wijha/domain/test";
import { readLatestSignInCode } from "../../dev/mail/readInbox";
import { pressButton } from "../e2e/support/app";
import { createOwner, createUniqueHandle, dependencies } from "../e2e/support/backend";
import { fillField } from "../e2e/support/fields";
import { defineScreenshotFlow } from "./support/screenshotFlow";

defineScreenshotFlow("Welcome, sign-up and sign-in", async ({ page, t, captureScreen }) => {
	const { email, password } = await createOwner({ email: `${createUniqueHandle()}@wijha.test` });
	await page.goto("/");
	await expect(page.getByRole("heading", { name: t("auth.welcome.title") })).toBeVisible();
	await page.waitForLoadState("networkidle");
	await captureScreen("auth-welcome");

	await pressButton(page, t("auth.welcome.createAccount"));
	await captureScreen("auth-create-account");
	await pressButton(page, t("auth.createAccount.submit"));
	await captureScreen("auth-create-account-invalid");
	await fillField(page, t("auth.fields.email"), email);
	await fillField(page, t("auth.fields.password"), password);
	await pressButton(page, t("auth.createAccount.submit"));
	await expect(page.getByText(t("auth.errors.emailInUse"))).toBeVisible();
	await captureScreen("auth-create-account-email-in-use");

	await page
		.getByRole("button", { name: t("auth.signIn.submit") })
		.last()
		.click();
	await captureScreen("auth-sign-in");
	await page.route(/accounts:signInWithPassword/, (route) => route.abort());
	await fillField(page, t("auth.fields.password"), password);
	await pressButton(page, t("auth.signIn.submit"));
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen("auth-sign-in-unreachable");
});

defineScreenshotFlow(
	"Password reset by a guest with a draft",
	async ({ page, t, captureScreen }) => {
		const { uid, email } = await createOwner({
			email: `${createUniqueHandle()}@wijha.test`,
			content: createTestContent({ blocks: createTestLinks(1) }),
		});
		await dependencies.auth.updateUser(uid, { emailVerified: false });
		await page.goto("/");
		await pressButton(page, t("auth.welcome.tryAsGuest"));
		await pressButton(page, t("editor.add"));
		await pressButton(page, new RegExp(`^${t("editor.addSheet.link")}`));
		await fillField(page, t("editor.link.targetLabels.url"), "example.com");
		await pressButton(page, t("editor.link.add"));
		await pressButton(page, t("editor.publish"));
		await pressButton(page, t("page.guest.signIn"));

		await fillField(page, t("auth.fields.email"), email);
		await pressButton(page, t("auth.signIn.forgotPassword"));
		await captureScreen("auth-forgot-password");
		await pressButton(page, t("auth.code.send"));
		await fillField(page, t("auth.fields.code"), "481");
		await captureScreen("auth-code");
		const code = await readLatestSignInCode(email);
		await fillField(page, t("auth.fields.code"), code === "000000" ? "111111" : "000000");
		await expect(page.getByRole("alert")).toBeVisible();
		await captureScreen("auth-code-wrong");

		await fillField(page, t("auth.fields.code"), code);
		await expect(page.getByText(t("auth.newPassword.removedMessage"))).toBeVisible();
		await captureScreen("auth-new-password");
		await pressButton(page, t("common.close"));
		await expect(page.getByText(t("auth.guestDraft.title"))).toBeVisible();
		await captureScreen("auth-guest-draft");
	},
);
