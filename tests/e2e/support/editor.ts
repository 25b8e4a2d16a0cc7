import { expect, type Page } from "@playwright/test";
import { pressButton } from "./app";

interface LinkInput {
	/** The name of a kind in the picker's first row. Without it the kind is detected. */
	kind?: string;
	address: string;
	englishLabel?: string;
	arabicLabel?: string;
}

/** Adds a link through the Editor, with the app in English. */
export async function addLink(
	page: Page,
	{ kind, address, englishLabel, arabicLabel }: LinkInput,
): Promise<void> {
	await pressButton(page, "Add");
	const sheet = page.getByRole("dialog");
	await sheet.getByRole("button", { name: /^Link/ }).click();
	if (kind) await sheet.getByRole("radio", { name: kind }).click();
	await sheet.getByRole("textbox").first().fill(address);
	if (englishLabel) await sheet.getByLabel("Label in English").fill(englishLabel);
	if (arabicLabel) await sheet.getByLabel("Label in Arabic").fill(arabicLabel);
	await pressButton(page, "Add link");
	await expect(sheet).toHaveCount(0);
}

/** Presses the drag handle of the row named rowName and moves the pointer by offsetY, without releasing it. */
export async function startRowDrag(page: Page, rowName: string, offsetY: number): Promise<void> {
	const handle = page.getByRole("button", { name: `Reorder ${rowName}`, exact: true });
	await handle.hover();
	const box = await handle.boundingBox();
	await page.mouse.down();
	await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + offsetY, { steps: 5 });
}

export async function dragRow(page: Page, rowName: string, offsetY: number): Promise<void> {
	await startRowDrag(page, rowName, offsetY);
	await page.mouse.up();
}
