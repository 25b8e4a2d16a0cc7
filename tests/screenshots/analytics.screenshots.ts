import { expect, type Route } from "@playwright/test";
import { getPageRef } from "../../functions/src/lib/references";
import { openAppSignedIn, openTab, pressButton } from "../e2e/support/app";
import { createOwner, createUniqueHandle, dependencies } from "../e2e/support/backend";
import { selectRadio } from "../e2e/support/sharing";
import { CAFE_CONTENT, createCafeWithStatistics } from "./support/cafeContent";
import { defineScreenshotFlow } from "./support/screenshotFlow";

defineScreenshotFlow("analytics with visits", async ({ page, t, captureScreen }) => {
	const heldRoutes: Route[] = [];
	await page.route("**/getAnalytics", (route) => heldRoutes.push(route), { times: 1 });
	await openAppSignedIn(page, await createCafeWithStatistics());
	await expect.poll(() => heldRoutes.length).toBe(1);
	await openTab(page, t("common.tabs.Analytics"));
	await captureScreen("analytics-loading");

	await heldRoutes[0]?.abort();
	await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
	await captureScreen("analytics-error");

	await pressButton(page, t("common.retry"));
	for (const rangeDays of [7, 365, 30]) {
		await selectRadio(page, t("analytics.rangeDays", { count: rangeDays }));
		await expect(page.getByRole("button", { name: t("analytics.export.action") })).toBeEnabled();
		await captureScreen(`analytics-${rangeDays}-days`);
	}

	await page.getByRole("slider").click({ position: { x: 250, y: 80 } });
	await captureScreen("analytics-selected-day");

	await page.getByText(t("analytics.sourcesTitle")).evaluate((label) => label.scrollIntoView());
	await captureScreen("analytics-sources");

	await page.getByRole("radiogroup").scrollIntoViewIfNeeded();
	await page.context().setOffline(true);
	await expect(page.getByText(t("analytics.offline"))).toBeVisible();
	await captureScreen("analytics-offline");
});

defineScreenshotFlow("analytics without visits", async ({ page, t, captureScreen }) => {
	const owner = await createOwner({
		plan: "pro",
		content: CAFE_CONTENT,
		handle: createUniqueHandle(),
		status: "draft",
	});
	await openAppSignedIn(page, owner);
	await openTab(page, t("common.tabs.Analytics"));
	await expect(page.getByText(t("analytics.empty.draft"))).toBeVisible();
	await captureScreen("analytics-draft");

	await getPageRef(dependencies.firestore, owner.uid).update({ status: "published" });
	await expect(page.getByText(t("analytics.empty.published"))).toBeVisible();
	await captureScreen("analytics-empty");

	await page.route("**/getAnalytics", (route) =>
		route.fulfill({ json: { result: { ok: false, error: "rangeLocked" } } }),
	);
	await selectRadio(page, t("analytics.rangeDays", { count: 30 }));
	await expect(page.getByText(t("analytics.locked.title"))).toBeVisible();
	await captureScreen("analytics-range-refused");

	await page.context().setOffline(true);
	await selectRadio(page, t("analytics.rangeDays", { count: 365 }));
	await expect(page.getByRole("heading", { name: t("common.needsConnection") })).toBeVisible();
	await captureScreen("analytics-needs-connection");
});

defineScreenshotFlow("analytics of a guest", async ({ page, t, captureScreen }) => {
	await page.goto("/");
	await pressButton(page, t("auth.welcome.tryAsGuest"));
	await openTab(page, t("common.tabs.Analytics"));
	await captureScreen("analytics-guest");
});
