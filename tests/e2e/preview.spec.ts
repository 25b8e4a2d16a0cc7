import { expect, type Page } from "@playwright/test";
import { THEME_PRESETS } from "@wijha/domain";
import { createTestContent } from "@wijha/domain/test";
import sharp from "sharp";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import { TEST_PASSWORD } from "../../dev/seed/createAccount";
import { DARK_THEME, LIGHT_THEME } from "../../src/theme/tokens";
import { openAppSignedIn, openTab, pressButton, test } from "./support/app";
import { createOwner, createUniqueHandle } from "./support/backend";
import { addLink } from "./support/editor";
import { selectRadio } from "./support/sharing";

const HEADER_MARGIN = { x: 4, y: 4 };
/** Below the public page's gradient. */
const PAGE_MARGIN = { x: 4, y: 700 };

function expectPixelColor(page: Page, point: { x: number; y: number }, expectedColor: string) {
	return expect
		.poll(async () => {
			const screenshot = await page.screenshot({ clip: { ...point, width: 1, height: 1 } });
			const channels = await sharp(screenshot).removeAlpha().raw().toBuffer();
			return `#${channels.toString("hex").toUpperCase()}`;
		})
		.toBe(expectedColor);
}

test("acceptance check 5: Preview in Arabic shows a label that is only in English", async ({
	page,
}) => {
	await page.goto("/");
	await pressButton(page, "Try as guest");
	await addLink(page, { address: "example.com", englishLabel: "Book a table" });

	await pressButton(page, "Preview");
	await selectRadio(page, "العربية");

	const preview = page.getByTitle("Page preview").contentFrame();
	await expect(preview.locator("html")).toHaveAttribute("lang", "ar");
	await expect(preview.getByRole("link", { name: "Book a table" })).toBeVisible();
});

test("acceptance check 12: Dark applies to every screen and not to the public page", async ({
	page,
}) => {
	const handle = createUniqueHandle();
	const expectDarkScreen = () =>
		expectPixelColor(page, HEADER_MARGIN, DARK_THEME.colors.background);
	const expectPageTheme = () => expectPixelColor(page, PAGE_MARGIN, THEME_PRESETS.coffee.bgColor);
	await openAppSignedIn(
		page,
		await createOwner({ handle, content: createTestContent({ page: { themeId: "coffee" } }) }),
	);
	await pressButton(page, "Settings");
	await expectPixelColor(page, HEADER_MARGIN, LIGHT_THEME.colors.background);

	await selectRadio(page, "Dark");

	await expectDarkScreen();
	await pressButton(page, /^(Back|Close)$/);
	for (const tabName of ["Editor", "Theme", "Analytics", "Assistant", "Home"]) {
		await openTab(page, tabName);
		await expectDarkScreen();
	}
	await pressButton(page, "Share QR");
	await expectDarkScreen();
	await pressButton(page, "Close");
	await pressButton(page, "Preview");
	await expectPageTheme();
	await expectDarkScreen();
	await page.goto(`${PUBLIC_BASE_URL}/${handle}`);
	await expectPageTheme();
});

test("Preview shows the page's avatar while offline", async ({ page, context }) => {
	const avatar = page.getByTitle("Page preview").contentFrame().locator("img.avatar");
	await openAppSignedIn(page, { email: "starter@wijha.test", password: TEST_PASSWORD });
	await pressButton(page, "Preview");
	await expect(avatar).toHaveJSProperty("complete", true);

	await context.setOffline(true);

	await expect(avatar).toHaveAttribute("src", /^data:image/);
	await expect(avatar).not.toHaveJSProperty("naturalWidth", 0);
});
