import { chromium } from "@playwright/test";
import { APP_PREVIEW_URL } from "../../../dev/environment";
import { CHROMIUM_LAUNCH_OPTIONS } from "../../../dev/scripts/chromium";

const BUNDLE_TIMEOUT_MS = 600_000;

/** Opens the app once, so that Metro's first build does not count against a test's timeout. */
export default async function waitForAppBundle(): Promise<void> {
	const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
	try {
		const page = await browser.newPage();
		page.setDefaultTimeout(BUNDLE_TIMEOUT_MS);
		await page.goto(APP_PREVIEW_URL);
		await page.getByRole("button").first().waitFor();
	} finally {
		await browser.close();
	}
}
