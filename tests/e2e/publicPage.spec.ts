import { test as baseTest, expect, type Page } from "@playwright/test";
import { LANGUAGES } from "@wijha/domain";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import { createPresetContent, EDGE_CASE_CONTENT, publishPage } from "./publicPageFixtures";

const DALLAH_URL = `${PUBLIC_BASE_URL}/dallah`;
const EVENT_ID = expect.stringMatching(/^[a-f\d]{32}$/);

/** `events` collects the page's beacons and keeps them from the server, so the seed's statistics stay unchanged. */
const test = baseTest.extend<{ events: { id: string }[] }>({
	events: [
		async ({ page }, use) => {
			const events: { id: string }[] = [];
			await page.route(/\/events$|^https:/, (route) => {
				if (route.request().method() === "POST") events.push(route.request().postDataJSON());
				return route.fulfill({ status: 204 });
			});
			await use(events);
		},
		{ auto: true },
	],
});

/** Lists the installed fonts that Chromium used for visible text. */
async function listSystemFonts(page: Page): Promise<string[]> {
	await page.evaluate(() => document.fonts.ready);
	const session = await page.context().newCDPSession(page);
	await session.send("DOM.enable");
	await session.send("CSS.enable");
	const { root } = await session.send("DOM.getDocument");
	await page.locator("span.visually-hidden").evaluateAll((elements) => {
		for (const element of elements) element.remove();
	});
	const { nodeIds } = await session.send("DOM.querySelectorAll", {
		nodeId: root.nodeId,
		selector: "body *",
	});
	const results = await Promise.all(
		nodeIds.map((nodeId) => session.send("CSS.getPlatformFontsForNode", { nodeId })),
	);
	return results.flatMap(({ fonts }) =>
		fonts.filter((font) => !font.isCustomFont).map((font) => font.familyName),
	);
}

for (const [language, maxBytes] of [
	["en", 16_000],
	["ar", 20_000],
] as const) {
	test(`a page with an avatar and 10 links is one request of at most ${maxBytes} bytes in ${language}`, async ({
		page,
		events,
	}) => {
		const paths: string[] = [];
		page.on("request", (request) => paths.push(new URL(request.url()).pathname));

		await page.goto(`${PUBLIC_BASE_URL}/nightframes?lang=${language}`);
		await expect.poll(() => events).toHaveLength(1);

		expect(paths).toEqual(["/nightframes", "/events"]);
		const { transferSize } = await page.evaluate(() =>
			performance.getEntriesByType("navigation")[0]?.toJSON(),
		);
		expect(transferSize).toBeLessThanOrEqual(maxBytes);
	});
}

for (const language of LANGUAGES) {
	test(`the font subsets cover all visible text in ${language}`, async ({ page }) => {
		await page.goto(`${DALLAH_URL}?lang=${language}`);
		await page.locator("summary").click();

		expect(await listSystemFonts(page)).toEqual([]);
	});

	test(`the longest texts fit 320 px in ${language}`, async ({ page }) => {
		await page.setViewportSize({ width: 320, height: 640 });
		await page.goto(`${await publishPage(EDGE_CASE_CONTENT)}?lang=${language}`);

		expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
	});
}

test("a category chip scrolls to its items and becomes current", async ({ page }) => {
	await page.goto(DALLAH_URL);
	const chip = page.getByRole("link", { name: "Desserts" });

	await chip.click();

	await expect(page.getByRole("heading", { name: "Date cake" })).toBeInViewport();
	await expect(chip).toHaveAttribute("aria-current", "true");
});

test("a menu photo opens at full size", async ({ page }) => {
	await page.goto(DALLAH_URL);

	await page.getByRole("link", { name: "Flat white" }).click();

	await expect(page.getByRole("dialog").getByRole("img")).toHaveJSProperty("naturalWidth", 720);
});

test("the share button copies the address where there is no share sheet", async ({
	page,
	context,
}) => {
	await context.grantPermissions(["clipboard-read"]);
	await page.addInitScript(() => Object.defineProperty(navigator, "share", { value: undefined }));
	await page.goto(`${DALLAH_URL}?s=qr`);

	await page.getByRole("button", { name: "Share this page" }).click();

	await expect(page.getByText("Link copied")).toBeVisible();
	expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(DALLAH_URL);
});

test("a visit and a tap send one event each, with only the referrer's host", async ({
	page,
	events,
}) => {
	await page.goto(`${DALLAH_URL}?s=qr`, { referer: "http://l.instagram.com/private/path" });
	await expect.poll(() => events).toHaveLength(1);

	await page.getByRole("link", { name: "Get directions" }).click();

	const commonFields = {
		id: EVENT_ID,
		handle: "dallah",
		lang: "en",
		source: "qr",
		referrer: "l.instagram.com",
	};
	await expect
		.poll(() => events)
		.toEqual([
			{ ...commonFields, kind: "view" },
			{ ...commonFields, kind: "click", blockId: "directions" },
		]);
});

test.describe("without JavaScript", () => {
	test.use({ javaScriptEnabled: false });

	test("the language switch works", async ({ page }) => {
		await page.goto(DALLAH_URL);

		await page.getByRole("link", { name: "العربية" }).click();

		await expect(page.getByRole("heading", { level: 1 })).toHaveText("قهوة دلّة");
	});

	test("a visitor reports a page", async ({ page }) => {
		// A new client address in the documentation range keeps repeated runs below the rate limit.
		await page.setExtraHTTPHeaders({
			"X-Forwarded-For": `2001:db8:${crypto.randomUUID().slice(0, 4)}::1`,
		});
		await page.goto(await publishPage(createPresetContent("paper")));

		await page.getByRole("link", { name: "Report" }).click();
		await page.getByLabel("Scam, phishing or spam").check();
		await page.getByRole("button", { name: "Send report" }).click();

		await expect(page.getByRole("heading", { level: 1 })).toHaveText("Thanks for telling us");
	});
});
