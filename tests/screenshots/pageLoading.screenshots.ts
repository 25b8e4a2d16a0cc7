import { expect, type Route } from "@playwright/test";
import { openAppSignedIn, openTab, pressButton } from "../e2e/support/app";
import { createOwner } from "../e2e/support/backend";
import { defineScreenshotFlow } from "./support/screenshotFlow";

const SCREENS = [
	{ name: "dashboard", tab: "Dashboard", buttonKeys: [] },
	{ name: "analytics", tab: "Analytics", buttonKeys: [] },
	{ name: "theme", tab: "Theme", buttonKeys: [] },
	{ name: "preview", tab: "Theme", buttonKeys: ["theme.preview"] },
	{ name: "share", tab: "Theme", buttonKeys: ["theme.preview", "preview.publish"] },
] as const;

// One flow per screen, because the loading state lasts only until the request times out.
for (const { name, tab, buttonKeys } of SCREENS) {
	defineScreenshotFlow(`${name} before the page has loaded`, async ({ page, t, captureScreen }) => {
		const heldRoutes: Route[] = [];
		await page.route("**/initializeAccount", (route) => heldRoutes.push(route));
		await openAppSignedIn(page, await createOwner());
		await openTab(page, t(`common.tabs.${tab}`));
		for (const buttonKey of buttonKeys) await pressButton(page, t(buttonKey));
		await expect(page.getByRole("progressbar")).toBeVisible();
		await captureScreen(`${name}-page-loading`);

		await heldRoutes[0]?.abort();
		await expect(page.getByRole("heading", { name: t("common.loadFailed") })).toBeVisible();
		await captureScreen(`${name}-page-failed`);

		await page.context().setOffline(true);
		await expect(page.getByRole("heading", { name: t("common.needsConnection") })).toBeVisible();
		await captureScreen(`${name}-page-offline`);
	});
}
