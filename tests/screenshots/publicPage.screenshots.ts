import { mkdir } from "node:fs/promises";
import { type Page, test } from "@playwright/test";
import { LANGUAGES, THEME_PRESET_IDS } from "@wijha/domain";
import { createTestContent } from "@wijha/domain/test";
import sharp from "sharp";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import { createPresetContent, EDGE_CASE_CONTENT, publishPage } from "../e2e/publicPageFixtures";

const LAYOUTS = {
	narrow: { width: 320, height: 640, columnCount: 6 },
	phone: { width: 390, height: 844, columnCount: 6 },
	desktop: { width: 1280, height: 900, columnCount: 3 },
	tall: { width: 320, height: 1400, columnCount: 6 },
};

/** Writes screenshots/public-<name>.<layout>.png: a grid with one screenshot per URL. */
async function captureGrid(
	page: Page,
	name: string,
	layout: keyof typeof LAYOUTS,
	urls: string[],
): Promise<void> {
	const { columnCount, ...viewport } = LAYOUTS[layout];
	await page.setViewportSize(viewport);
	const screenshots: Buffer[] = [];
	for (const url of urls) {
		await page.goto(url, { waitUntil: url.includes("dallah") ? "networkidle" : "load" });
		screenshots.push(await page.screenshot({ caret: "initial" }));
	}
	await mkdir("screenshots", { recursive: true });
	await sharp(screenshots, {
		join: { across: columnCount, shim: 16, background: "#8C8F8A" },
	}).toFile(`screenshots/public-${name}.${layout}.png`);
}

function listLanguageUrls(url: string, fragment = ""): string[] {
	return LANGUAGES.map((language) => `${url}?lang=${language}${fragment}`);
}

test.setTimeout(600_000);

test("public page presets", async ({ page }) => {
	const urls = await Promise.all(
		THEME_PRESET_IDS.map((themeId) => publishPage(createPresetContent(themeId))),
	);
	for (const language of LANGUAGES) {
		const languageUrls = urls.map((url) => `${url}?lang=${language}`);
		for (const layout of ["narrow", "phone", "desktop"] as const) {
			await captureGrid(page, `presets.${language}`, layout, languageUrls);
		}
		await captureGrid(
			page,
			`preset-menus.${language}`,
			"narrow",
			languageUrls.map((url) => `${url}#menu`),
		);
	}
});

test("public page seed", async ({ page }) => {
	await captureGrid(
		page,
		"seed",
		"phone",
		["dallah", "nightframes", "jouri"].flatMap((handle) =>
			listLanguageUrls(`${PUBLIC_BASE_URL}/${handle}`),
		),
	);
	await captureGrid(
		page,
		"menu",
		"phone",
		["#menu", "#category-2", "#category-3"].flatMap((fragment) =>
			listLanguageUrls(`${PUBLIC_BASE_URL}/dallah`, fragment),
		),
	);
});

test("public page edge cases", async ({ page }) => {
	await captureGrid(page, "edge-cases", "tall", [
		...listLanguageUrls(await publishPage(EDGE_CASE_CONTENT)),
		...listLanguageUrls(await publishPage(createTestContent())),
		await publishPage(createPresetContent("paper", { bgColor: "#FFFFFF", accentColor: "#FFFFFF" })),
		await publishPage(createPresetContent("paper", { bgColor: "#E0245E", accentColor: "#FFE600" })),
	]);
});

test("public site documents", async ({ page }) => {
	const paths = [
		"/",
		"/help",
		"/privacy",
		"/terms",
		"/delete-account",
		"/report/dallah",
		"/report/dallah/sent",
		"/unknown-handle",
	];
	for (const colorScheme of ["light", "dark"] as const) {
		await page.emulateMedia({ colorScheme });
		await captureGrid(
			page,
			`documents.${colorScheme}`,
			"phone",
			paths.flatMap((path) => listLanguageUrls(PUBLIC_BASE_URL + path)),
		);
	}
});
