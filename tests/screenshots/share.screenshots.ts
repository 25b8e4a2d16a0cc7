import { writeFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { TEST_PASSWORD } from "../../dev/seed/createAccount";
import { getPageRef } from "../../functions/src/lib/references";
import { openAppSignedIn, openTab, pressButton } from "../e2e/support/app";
import { createOwner, createUniqueHandle, dependencies } from "../e2e/support/backend";
import { exportImage, selectRadio } from "../e2e/support/sharing";
import { CAFE_CONTENT } from "./support/cafeContent";
import { defineScreenshotFlow } from "./support/screenshotFlow";

const LONG_NAME = {
	en: "The Old Diriyah Speciality Coffee Roasters and Bakery House",
	ar: "محمصة ومخبز الدرعية القديمة للقهوة المختصة والحلويات الشرقية",
};

async function openShareScreen(page: Page, t: TFunction, buttonName: string): Promise<void> {
	await openTab(page, t("common.tabs.Theme"));
	await pressButton(page, t("theme.preview"));
	await pressButton(page, buttonName);
}

defineScreenshotFlow("sharing", async ({ page, language, t, captureScreen }) => {
	await openAppSignedIn(page, { email: "pro@wijha.test", password: TEST_PASSWORD });
	await openShareScreen(page, t, t("preview.share"));
	for (const formatId of ["qr", "tableCard", "story"] as const) {
		await selectRadio(page, t(`share.formats.${formatId}.name`));
		await captureScreen(`share-${formatId}`);
		const image = await exportImage(page, t(`share.formats.${formatId}.action`));
		await writeFile(`screenshots/export-${formatId}.${language}.png`, image);
	}
	await selectRadio(page, t("share.formats.qr.name"));
	await pressButton(page, t("share.unpublish.action"));
	await captureScreen("share-unpublish");
	await pressButton(page, t("share.unpublish.cancel"));
	await page.context().setOffline(true);
	await expect(page.getByRole("alert")).toHaveText(t("common.needsConnection"));
	await captureScreen("share-offline");
});

defineScreenshotFlow("publishing", async ({ page, language, t, captureScreen }) => {
	const owner = await createOwner({
		content: {
			...CAFE_CONTENT,
			page: { ...CAFE_CONTENT.page, themeId: "oud", defaultLang: language },
		},
	});
	const pageRef = getPageRef(dependencies.firestore, owner.uid);
	await openAppSignedIn(page, owner);
	await openShareScreen(page, t, t("preview.publish"));
	await page
		.getByRole("textbox", { name: t("handle.label") })
		.fill(createUniqueHandle("diriyah-coffee-roasters"));
	await captureScreen("share-handle");

	await pressButton(page, t("handle.claim"));
	await expect(page.getByRole("heading", { name: t("share.draft.title") })).toBeVisible();
	await captureScreen("share-draft");

	await pageRef.update({ displayName: LONG_NAME });
	await pressButton(page, t("share.draft.publish"));
	await selectRadio(page, t("share.formats.tableCard.name"));
	await captureScreen("share-longest-text");

	await pageRef.update({ status: "suspended" });
	await expect(page.getByRole("heading", { name: t("share.suspended.title") })).toBeVisible();
	await captureScreen("share-suspended");
});

defineScreenshotFlow("publishing as a guest", async ({ page, t, captureScreen }) => {
	await page.goto("/");
	await pressButton(page, t("auth.welcome.tryAsGuest"));
	await openShareScreen(page, t, t("preview.publish"));
	await captureScreen("share-guest");
});
