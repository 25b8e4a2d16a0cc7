import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { TEST_PASSWORD } from "../../dev/seed/createAccount";
import { openAppSignedIn, openTab, pressButton } from "../e2e/support/app";
import { createOwner } from "../e2e/support/backend";
import { defineScreenshotFlow } from "./support/screenshotFlow";

const MENU_MESSAGE = `*Hot drinks / مشروبات ساخنة*
Saudi coffee / قهوة سعودية 24 (15 kcal)
Flat white / فلات وايت: small 15, large 19
Mocha 12/15
Single-origin Ethiopian pour-over with cardamom and saffron 1,250

Desserts:
Date cake / كيكة التمر ٢٢ ريال
Served warm with toffee sauce`;

const LINK_MESSAGE = `Book a table / احجز طاولتك: example.com/book
Instagram: @dallah.cafe
instagram.com/dallah.cafe
WhatsApp 051 234 5678
hello@example.com
Call 0512345`;

async function openFromEditor(page: Page, t: TFunction, rowName: string): Promise<void> {
	await openTab(page, t("common.tabs.Editor"));
	await pressButton(page, t("editor.add"));
	await pressSheetRow(page, rowName);
}

function pressSheetRow(page: Page, rowName: string): Promise<void> {
	return page
		.getByRole("dialog")
		.getByRole("button", { name: new RegExp(`^${rowName}`) })
		.last()
		.click();
}

async function pickFile(page: Page, t: TFunction, content: string): Promise<void> {
	const fileChooser = page.waitForEvent("filechooser");
	await pressButton(page, t("import.pickFile"));
	await (await fileChooser).setFiles({
		name: "menu",
		mimeType: "text/csv",
		buffer: Buffer.from(content),
	});
}

defineScreenshotFlow("menu editor", async ({ page, language, t, captureScreen }) => {
	const closeSheet = (): Promise<void> => pressSheetRow(page, t("common.close"));
	await openAppSignedIn(page, { email: "pro@wijha.test", password: TEST_PASSWORD });
	await openFromEditor(page, t, t("editor.addSheet.menu"));
	await captureScreen("menu");

	await page.getByRole("button", { name: /^(Flat white|فلات وايت)/ }).click();
	await captureScreen("menu-item");
	await page.getByRole("checkbox").last().scrollIntoViewIfNeeded();
	await captureScreen("menu-item-details");
	await pressSheetRow(page, t("menu.currency"));
	await captureScreen("menu-currency");
	await closeSheet();
	await closeSheet();

	await page.getByRole("radio", { name: language === "en" ? "العربية" : "English" }).click();
	await captureScreen("menu-other-language");
	await pressButton(page, t("menu.options.open"));
	await captureScreen("menu-options");
	await pressSheetRow(page, t("menu.category.reorder"));
	await captureScreen("menu-reorder-categories");
	await closeSheet();
	await pressButton(page, t("menu.options.open"));
	await pressSheetRow(page, t("menu.options.rename"));
	await captureScreen("menu-rename");
});

defineScreenshotFlow("first menu", async ({ page, t, captureScreen }) => {
	await openAppSignedIn(page, await createOwner());
	await openFromEditor(page, t, t("editor.addSheet.menu"));
	await captureScreen("menu-empty");

	await pressButton(page, t("menu.empty.addItem"));
	await page.getByLabel(t("menu.item.price"), { exact: true }).fill("7.125");
	await pressButton(page, t("common.save"));
	await captureScreen("menu-item-errors");
	await pressButton(page, t("menu.option.addFirst"));
	await page.getByText(t("menu.option.suggestions")).evaluate((title) => title.scrollIntoView());
	await captureScreen("menu-item-options");
	await pressButton(page, t("common.close"));
	await pressButton(page, t("common.discard.confirm"));

	await pressButton(page, t("menu.empty.import"));
	await captureScreen("import-menu");
	await pickFile(page, t, "PK\x03\x04");
	await expect(page.getByText(t("import.errors.workbook"))).toBeVisible();
	await captureScreen("import-error");
	await page.getByRole("textbox").fill(MENU_MESSAGE);
	await pressButton(page, t("import.review.title"));
	await captureScreen("import-review");
	await pressButton(page, new RegExp(`^${t("import.review.row", { rowNumber: 4 })}`));
	await captureScreen("import-row");
	await pressSheetRow(page, t("common.close"));
	await page.context().setOffline(true);
	await pressButton(page, t("import.review.confirm"));
	await captureScreen("import-done");
	await pressButton(page, t("common.done"));
	await page
		.getByRole("button", { name: t("editor.reorder.handle", { name: "" }) })
		.nth(1)
		.hover();
	await page.mouse.down();
	await captureScreen("menu-drag");
	await page.mouse.up();
	await captureScreen("menu-over-plan");

	await page
		.getByRole("button", { name: t("menu.category.options", { name: "Desserts" }) })
		.click();
	await captureScreen("menu-category-options");
	await pressSheetRow(page, t("menu.category.delete"));
	await captureScreen("menu-delete-category");
	await pressButton(page, t("common.cancel"));

	await pressButton(page, t("menu.import"));
	await pickFile(page, t, "Name,Price,SKU\nSaudi coffee,26,A\nDate cake,22,B\nKarak,8,C");
	await expect(page.getByText("Karak")).toBeVisible();
	await captureScreen("import-reprice");
});

defineScreenshotFlow("link import", async ({ page, t, captureScreen }) => {
	await openAppSignedIn(page, await createOwner());
	await openFromEditor(page, t, t("editor.addSheet.pasteLinks"));
	await captureScreen("import-links");
	await page.getByRole("textbox").fill(LINK_MESSAGE);
	await pressButton(page, t("import.review.title"));
	await captureScreen("import-links-review");
});
