import { expect } from "@playwright/test";
import { THEME_PRESETS } from "@wijha/domain";
import { openAppSignedIn, openTab, pressButton } from "../e2e/support/app";
import { createOwner } from "../e2e/support/backend";
import { selectRadio } from "../e2e/support/sharing";
import { CAFE_CONTENT } from "./support/cafeContent";
import { defineScreenshotFlow } from "./support/screenshotFlow";

defineScreenshotFlow("theme on Pro", async ({ page, language, t, captureScreen }) => {
	await openAppSignedIn(page, await createOwner({ plan: "pro", content: CAFE_CONTENT }));
	await openTab(page, t("common.tabs.Theme"));
	await expect(
		page.getByRole("radio", { name: THEME_PRESETS.coffee.name[language] }),
	).toBeChecked();
	await captureScreen("theme-presets");

	await pressButton(page, t("theme.preview"));
	await expect(page.frameLocator("iframe").getByRole("heading", { level: 1 })).toBeVisible();
	await captureScreen("preview");
	await pressButton(page, t("common.close"));

	for (const panelId of ["buttons", "fonts", "colors"] as const) {
		await selectRadio(page, t(`theme.panels.${panelId}`));
		await captureScreen(`theme-${panelId}`);
	}

	await pressButton(page, new RegExp(`^${t("theme.colors.accentColor")}`));
	await page.getByLabel(t("theme.colors.hex")).hover();
	// The picker covers the screen reader's slider, so it receives this click.
	await page.getByRole("slider", { name: t("theme.colors.channels.hue") }).click({ force: true });
	await expect(page.getByLabel(t("theme.colors.hex"))).not.toHaveValue(
		THEME_PRESETS.coffee.accentColor,
	);
	await captureScreen("theme-color-picker");
	await page.getByLabel(t("theme.colors.hex")).fill("teal");
	await pressButton(page, t("theme.colors.submit"));
	await captureScreen("theme-color-invalid");
	await page.getByLabel(t("theme.colors.hex")).fill("1f6f8b");
	await pressButton(page, t("theme.colors.submit"));

	await selectRadio(page, t("theme.panels.presets"));
	await page.context().setOffline(true);
	await selectRadio(page, THEME_PRESETS.midnight.name[language]);
	await captureScreen("theme-undo-offline");
});

defineScreenshotFlow("theme for a guest", async ({ page, t, captureScreen }) => {
	await page.goto("/");
	await pressButton(page, t("auth.welcome.tryAsGuest"));
	await openTab(page, t("common.tabs.Theme"));
	await selectRadio(page, t("theme.panels.colors"));
	await captureScreen("theme-locked");
	await selectRadio(page, t("theme.colors.names.charcoal"));
	await captureScreen("theme-trial");

	await pressButton(page, t("theme.preview"));
	await expect(page.frameLocator("iframe").getByRole("heading", { level: 1 })).toBeVisible();
	await captureScreen("preview-trial");
});
