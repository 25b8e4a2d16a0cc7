import { defineConfig } from "@playwright/test";
import { APP_PREVIEW_URL } from "./dev/environment";
import { CHROMIUM_LAUNCH_OPTIONS } from "./dev/scripts/chromium";

export default defineConfig({
	globalSetup: "./tests/e2e/support/waitForAppBundle.ts",
	fullyParallel: true,
	forbidOnly: true,
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		baseURL: APP_PREVIEW_URL,
		launchOptions: CHROMIUM_LAUNCH_OPTIONS,
		viewport: { width: 390, height: 844 },
		locale: "en-SA",
		timezoneId: "Asia/Riyadh",
		contextOptions: { reducedMotion: "reduce" },
		actionTimeout: 30_000,
		screenshot: "only-on-failure",
	},
	projects: [
		{ name: "e2e", testDir: "tests/e2e", testMatch: "*.spec.ts" },
		{ name: "screenshots", testDir: "tests/screenshots", testMatch: "*.screenshots.ts" },
	],
});
