import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { createTestContent, createTestMenu } from "@wijha/domain/test";
import { openAppSignedIn, openTab, pressButton, test } from "./support/app";
import {
	createOwner,
	createUniqueHandle,
	dependencies,
	readServerDocuments,
} from "./support/backend";
import { dragRow } from "./support/editor";
import { fillField } from "./support/fields";

async function openFromEditor(page: Page, rowName: RegExp): Promise<void> {
	await openTab(page, "Editor");
	await pressButton(page, "Add");
	await page.getByRole("dialog").getByRole("button", { name: rowName }).click();
}

test("items that are added and dragged appear on the public page in that order", async ({
	page,
}) => {
	const handle = createUniqueHandle();
	await openAppSignedIn(page, await createOwner({ handle }));
	await openFromEditor(page, /^Menu/);

	await pressButton(page, "Add your first item");
	await fillField(page, "Name in English", "Karak");
	await fillField(page, "Price", "١٢٫٥");
	await pressButton(page, "Save and add another");
	await expect(page.getByRole("textbox", { name: "Name in English" })).toBeEmpty();
	await fillField(page, "Name in English", "Luqaimat");
	await pressButton(page, "Save");
	await dragRow(page, "Luqaimat", -60);

	await expect
		.poll(async () => (await page.request.get(`${dependencies.publicBaseUrl}/${handle}`)).text())
		.toMatch(/Luqaimat.*Karak.*SAR 12\.50/s);
});

test("categories are reordered by dragging in their sheet", async ({ page }) => {
	const owner = await createOwner({ content: createTestContent(createTestMenu(2, 2)) });
	await openAppSignedIn(page, owner);
	await openFromEditor(page, /^Menu/);

	await pressButton(page, "Menu options");
	await pressButton(page, "Reorder categories");
	await dragRow(page, "Category 1", 70);

	await expect
		.poll(() => readServerDocuments(owner.uid, "menuCategories"))
		.toMatchObject([{ id: "category-2" }, { id: "category-1" }]);
});

test("an exported menu is repriced by importing the edited file", async ({ page }) => {
	const owner = await createOwner({ content: createTestContent(createTestMenu(2)) });
	await openAppSignedIn(page, owner);
	await openFromEditor(page, /^Menu/);

	await pressButton(page, "Menu options");
	const download = page.waitForEvent("download");
	await pressButton(page, /^Export as CSV/);
	const exportedCsv = await readFile(await (await download).path(), "utf8");
	await pressButton(page, "Import");
	const fileChooser = page.waitForEvent("filechooser");
	await pressButton(page, "Choose a CSV file");
	await (await fileChooser).setFiles({
		name: "menu.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(exportedCsv.replace("12.00", "14.5")),
	});
	await pressButton(page, "Confirm");

	await expect
		.poll(() => readServerDocuments(owner.uid, "menuItems"))
		.toMatchObject([
			{ id: "item-1", price: "14.50" },
			{ id: "item-2", price: "12.00" },
		]);
});

test("a guest imports links while offline", async ({ page }) => {
	await page.goto("/");
	await pressButton(page, "Try as guest");
	await openFromEditor(page, /^Paste links/);
	await page.context().setOffline(true);

	await fillField(page, "Your links", "Book a table: example.com/book");
	await pressButton(page, "Review");
	await pressButton(page, "Confirm");
	await pressButton(page, "Done");

	await expect(page.getByRole("button", { name: "Reorder Book a table" })).toBeVisible();
});
