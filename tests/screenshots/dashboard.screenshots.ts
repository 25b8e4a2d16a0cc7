import { expect, type Route } from "@playwright/test";
import { writePageContent } from "../../dev/seed/createAccount";
import { getPageRef, getUserRef } from "../../functions/src/lib/references";
import { openAppSignedIn, openTab, pressButton } from "../e2e/support/app";
import { createOwner, createUniqueHandle, dependencies } from "../e2e/support/backend";
import { CAFE_CONTENT, createCafeWithStatistics } from "./support/cafeContent";
import { defineScreenshotFlow } from "./support/screenshotFlow";

const { firestore } = dependencies;

defineScreenshotFlow("dashboard of a new account", async ({ page, t, captureScreen }) => {
	const owner = await createOwner();
	await openAppSignedIn(page, owner);
	const handleField = page.getByRole("textbox", { name: t("handle.label") });
	await expect(handleField).toBeVisible();
	await captureScreen("dashboard-claim");

	await handleField.fill("dallah");
	await expect(page.getByText(t("handle.badges.taken"))).toBeVisible();
	await captureScreen("dashboard-claim-taken");

	await handleField.fill(createUniqueHandle("the-longest-handle-ever"));
	await expect(page.getByText(t("handle.available", { url: "" }))).toBeVisible();
	await captureScreen("dashboard-claim-available");

	await pressButton(page, t("handle.claim"));
	await expect(page.getByText(t("dashboard.notCounting"))).toBeVisible();
	await captureScreen("dashboard-draft");

	await writePageContent(firestore, owner.uid, {
		...CAFE_CONTENT,
		blocks: CAFE_CONTENT.blocks.slice(0, 5),
	});
	await getPageRef(firestore, owner.uid).update({ status: "published" });
	await expect(page.getByText(t("analytics.empty.title"))).toBeVisible();
	await captureScreen("dashboard-no-visits");
});

defineScreenshotFlow("dashboard of a published page", async ({ page, t, captureScreen }) => {
	const owner = await createCafeWithStatistics();
	const heldRoutes: Route[] = [];
	await page.route("**/getAnalytics", (route) => heldRoutes.push(route), { times: 1 });
	await openAppSignedIn(page, owner);
	await expect.poll(() => heldRoutes.length).toBe(1);
	await captureScreen("dashboard-loading");

	await heldRoutes[0]?.abort();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen("dashboard-error");

	await pressButton(page, t("common.retry"));
	await expect(page.getByRole("slider")).toBeVisible();
	await captureScreen("dashboard");

	await page.getByText(t("dashboard.links.title")).evaluate((label) => label.scrollIntoView());
	await captureScreen("dashboard-links");
	await pressButton(page, /^(Order on WhatsApp|اطلب عبر واتساب)/);
	await expect(page.getByRole("dialog").getByRole("textbox").first()).toHaveValue(/5678/);
	await captureScreen("dashboard-opened-link");
	await pressButton(page, t("common.close"));
	await openTab(page, t("common.tabs.Dashboard"));

	await getPageRef(firestore, owner.uid).update({ accentColor: "#14549C" });
	await getUserRef(firestore, owner.uid).update({ plan: "free" });
	await page
		.getByRole("button", { name: t("dashboard.seePlans") })
		.evaluate((button) => button.scrollIntoView(false));
	await captureScreen("dashboard-downgraded");

	await getUserRef(firestore, owner.uid).update({ plan: "pro" });
	await getPageRef(firestore, owner.uid).update({ status: "suspended", accentColor: null });
	await page
		.getByText(t("page.status.suspended"), { exact: true })
		.evaluate((badge) => badge.scrollIntoView(false));
	await captureScreen("dashboard-suspended");

	await getPageRef(firestore, owner.uid).update({ status: "published" });
	await expect(page.getByText(t("page.status.published"))).toBeVisible();
	await page.context().setOffline(true);
	await expect(page.getByText(t("dashboard.offline"), { exact: true })).toBeVisible();
	await captureScreen("dashboard-offline");
});

defineScreenshotFlow("dashboard of a guest", async ({ page, t, captureScreen }) => {
	await page.goto("/");
	await pressButton(page, t("auth.welcome.tryAsGuest"));
	await openTab(page, t("common.tabs.Dashboard"));
	await captureScreen("dashboard-guest");

	for (const stepName of ["name", "content"] as const) {
		await pressButton(page, new RegExp(`^${t(`dashboard.checklist.${stepName}.title`)}`));
		await expect(page.getByRole("dialog")).toBeVisible();
		await captureScreen(`dashboard-step-${stepName}`);
		await pressButton(page, t("common.close"));
		await openTab(page, t("common.tabs.Dashboard"));
	}
});
