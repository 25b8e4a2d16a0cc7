import type { Page } from "@playwright/test";

/** Unlike getByLabel, a role locator skips the fields of screens that are covered. */
export function fillField(page: Page, label: string, text: string): Promise<void> {
	return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}
