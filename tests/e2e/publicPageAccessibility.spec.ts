import AxeBuilder from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";
import { LANGUAGES, THEME_PRESET_IDS } from "@wijha/domain";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import { createPresetContent, publishPage } from "./publicPageFixtures";

async function listViolations(page: Page): Promise<string[]> {
	// Legacy mode skips the extra tab that axe opens to support cross-origin frames; these pages have no frames.
	const { violations } = await new AxeBuilder({ page })
		.options({ resultTypes: ["violations"] })
		.setLegacyMode()
		.analyze();
	return violations.flatMap(({ id, nodes }) =>
		nodes.map(({ target }) => `${page.url()} ${id}: ${target}`),
	);
}

for (const themeId of THEME_PRESET_IDS) {
	test(`the ${themeId} preset has no axe violation in either language`, async ({ page }) => {
		const url = await publishPage(createPresetContent(themeId));
		for (const language of LANGUAGES) {
			await page.goto(`${url}?lang=${language}`);
			await page.locator("summary").click();

			expect(await listViolations(page)).toEqual([]);
		}
	});
}

for (const [colorScheme, language] of [
	["light", "en"],
	["dark", "ar"],
] as const) {
	test(`the site's own documents have no axe violation in ${colorScheme} mode`, async ({
		page,
	}) => {
		await page.emulateMedia({ colorScheme });
		for (const path of ["/", "/report/dallah", "/unknown-handle"]) {
			await page.goto(`${PUBLIC_BASE_URL}${path}?lang=${language}`);

			expect(await listViolations(page)).toEqual([]);
		}
	});
}
