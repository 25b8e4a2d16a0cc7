import { mkdir } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { LANGUAGES, type Language } from "@wijha/domain";
import type { TFunction } from "i18next";
import sharp from "sharp";
import { i18n } from "../../../src/i18n";
import { test } from "../../e2e/support/app";

const OUTPUT_DIRECTORY = "screenshots";
const GAP_PX = 16;
const FLOW_TIMEOUT_MS = 600_000;
const VARIANTS = [
	{ colorScheme: "light", viewport: { width: 390, height: 844 } },
	{ colorScheme: "dark", viewport: { width: 390, height: 844 } },
	{ colorScheme: "dark", viewport: { width: 320, height: 640 } },
	{ colorScheme: "light", viewport: { width: 320, height: 640 } },
] as const;

interface FlowContext {
	page: Page;
	language: Language;
	/** The app's strings in `language`, for locators. */
	t: TFunction;
	/** Writes screenshots/<name>.<language>.png: the current screen in every variant, side by side. */
	captureScreen(name: string): Promise<void>;
}

/** Defines a test that runs runFlow once per app language. */
export function defineScreenshotFlow(
	title: string,
	runFlow: (context: FlowContext) => Promise<void>,
): void {
	for (const language of LANGUAGES) {
		test.describe(() => {
			test.use({ locale: `${language}-SA` });
			test(`${title} @${language}`, async ({ page }) => {
				test.setTimeout(FLOW_TIMEOUT_MS);
				await runFlow({
					page,
					language,
					t: i18n.getFixedT(language),
					captureScreen: (name) => captureVariants(page, `${name}.${language}.png`),
				});
			});
		});
	}
}

async function captureVariants(page: Page, fileName: string): Promise<void> {
	const layers = [];
	let left = GAP_PX;
	for (const variant of VARIANTS) {
		await applyVariant(page, variant);
		layers.push({ input: await captureStableScreenshot(page), left, top: GAP_PX });
		left += variant.viewport.width + GAP_PX;
	}
	await applyVariant(page, VARIANTS[0]);

	await mkdir(OUTPUT_DIRECTORY, { recursive: true });
	await sharp({
		create: {
			width: left,
			height: VARIANTS[0].viewport.height + 2 * GAP_PX,
			channels: 3,
			background: "#8C8F8A",
		},
	})
		.composite(layers)
		.toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}

async function applyVariant(
	page: Page,
	{ colorScheme, viewport }: (typeof VARIANTS)[number],
): Promise<void> {
	await page.emulateMedia({ colorScheme });
	await page.setViewportSize(viewport);
}

/** Captures until two consecutive screenshots are equal, or maxAttemptCount is reached. */
async function captureStableScreenshot(page: Page, maxAttemptCount = 5): Promise<Buffer> {
	let previousScreenshot = Buffer.alloc(0);
	for (let attemptIndex = 0; attemptIndex < maxAttemptCount; attemptIndex += 1) {
		const screenshot = await page.screenshot({ animations: "disabled" });
		if (screenshot.equals(previousScreenshot)) break;
		previousScreenshot = screenshot;
	}
	return previousScreenshot;
}
