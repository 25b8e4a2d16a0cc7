import { openAppSignedIn, openTab, pressButton } from "../e2e/support/app";
import { createOwner } from "../e2e/support/backend";
import { defineScreenshotFlow } from "./support/screenshotFlow";

defineScreenshotFlow("plans", async ({ page, t, captureScreen }) => {
	const purchaseLabel = t("plans.purchase", { planName: t("plans.names.starter") });
	async function captureAfterText(text: string, name: string) {
		await page.getByText(text).last().waitFor();
		await captureScreen(name);
	}
	async function setStoreMode(mode: string) {
		await pressButton(page, t("plans.manage"));
		await page.getByRole("radio", { name: mode }).click();
		await pressButton(page, "Done");
	}
	const openPlans = () => page.getByRole("radio", { name: /30/ }).click();

	await openAppSignedIn(page, await createOwner());
	await openTab(page, t("common.tabs.Analytics"));
	await openPlans();
	await captureAfterText("$63.99", "plans-limit");

	await setStoreMode("Unavailable");
	await captureScreen("plans-comparison");
	await pressButton(page, t("common.close"));
	await openPlans();
	await captureAfterText(t("plans.storeUnavailable"), "plans-store-unavailable");

	await setStoreMode("Cancel");
	await pressButton(page, t("common.close"));
	await openPlans();
	await pressButton(page, purchaseLabel);
	await captureAfterText(t("plans.outcomes.cancelled"), "plans-cancelled");
	await pressButton(page, t("plans.restore"));
	await captureAfterText(t("plans.outcomes.nothingToRestore"), "plans-nothing-to-restore");

	await setStoreMode("Fail");
	await pressButton(page, purchaseLabel);
	await captureAfterText(t("common.needsConnection"), "plans-needs-connection");

	await setStoreMode("Succeed");
	await pressButton(page, purchaseLabel);
	await captureAfterText(t("plans.success.title"), "plans-success");

	await pressButton(page, t("plans.success.continue"));
	await openTab(page, t("common.tabs.Dashboard"));
	await pressButton(page, t("dashboard.settings"));
	await pressButton(page, new RegExp(`^${t("settings.plan")}`));
	await page.getByRole("button", { name: purchaseLabel }).waitFor({ state: "hidden" });
	await captureAfterText(t("plans.manage"), "plans-subscribed");
	await pressButton(page, t("plans.manage"));
	await pressButton(page, "Fail payment");
	await captureAfterText(t("plans.gracePeriod"), "plans-grace-period");
});

defineScreenshotFlow("plans for a guest", async ({ page, t, captureScreen }) => {
	await page.goto("/");
	await pressButton(page, t("auth.welcome.tryAsGuest"));
	await openTab(page, t("common.tabs.Dashboard"));
	await pressButton(page, t("dashboard.settings"));
	await pressButton(page, new RegExp(`^${t("settings.plan")}`));
	await page.getByRole("radio", { name: t("plans.periods.month"), exact: true }).click();
	await page.getByText("$7.99").waitFor();
	await captureScreen("plans-guest");
});
