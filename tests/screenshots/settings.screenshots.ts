import { expect } from "@playwright/test";
import { createTestContent, createTestLinks } from "@wijha/domain/test";
import { getUserRef } from "../../functions/src/lib/references";
import { APP_VERSION } from "../../src/lib/appVersion";
import { openAppSignedIn, openTab, pressButton } from "../e2e/support/app";
import { createOwner, createUniqueHandle, dependencies } from "../e2e/support/backend";
import { fillField } from "../e2e/support/fields";
import { defineScreenshotFlow } from "./support/screenshotFlow";

defineScreenshotFlow("Settings of a guest", async ({ page, t, captureScreen }) => {
	await page.goto("/");
	await pressButton(page, t("auth.welcome.tryAsGuest"));
	await openTab(page, t("common.tabs.Dashboard"));
	await pressButton(page, t("settings.title"));
	await captureScreen("settings-guest");
});

defineScreenshotFlow("Settings of an owner", async ({ page, t, captureScreen }) => {
	const handle = createUniqueHandle();
	const owner = await createOwner({
		email: `${handle}@wijha.test`,
		plan: "starter",
		handle,
		content: createTestContent({ blocks: createTestLinks(1) }),
	});
	await dependencies.auth.updateUser(owner.uid, { emailVerified: false });
	await openAppSignedIn(page, owner);
	await pressButton(page, t("settings.title"));
	await expect(page.getByText(t("settings.email.unverified"))).toBeVisible();
	await expect(page.getByRole("button", { name: t("plans.names.starter") })).toBeVisible();
	await captureScreen("settings");
	await page.getByText(t("settings.version", { version: APP_VERSION })).scrollIntoViewIfNeeded();
	await captureScreen("settings-end");

	await pressButton(page, t("settings.changePassword"));
	await fillField(page, t("auth.fields.currentPassword"), "wrong-password");
	await pressButton(page, t("settings.confirmIdentity.continue"));
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen("settings-confirm-identity");
	await pressButton(page, t("settings.confirmIdentity.useCode"));
	await fillField(page, t("auth.fields.code"), "48");
	await captureScreen("settings-confirm-identity-code");
	await pressButton(page, t("common.close"));

	await pressButton(page, t("settings.deleteAccount.title"));
	await captureScreen("settings-delete-account");
	await pressButton(page, t("common.cancel"));

	await page.route(/documents:commit/, (route) => route.abort());
	await pressButton(page, t("common.back"));
	await openTab(page, t("common.tabs.Editor"));
	await page.getByRole("switch").first().click();
	await openTab(page, t("common.tabs.Dashboard"));
	await pressButton(page, t("settings.title"));
	await pressButton(page, t("settings.signOut.title"));
	await captureScreen("settings-sign-out-warning");
	await pressButton(page, t("settings.signOut.cancel"));

	await pressButton(page, t("common.back"));
	await getUserRef(dependencies.firestore, owner.uid).update({ isDeleting: true });
	await expect(page.getByText(t("settings.deleteAccount.interruptedTitle"))).toBeVisible();
	await captureScreen("settings-deletion-interrupted");
	await page.route(/deleteAccount$/, () => {});
	await pressButton(page, t("settings.deleteAccount.finish"));
	await captureScreen("settings-deleting");
});
