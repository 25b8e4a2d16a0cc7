import { expect, type Page } from "@playwright/test";
import { createTestContent, createTestLinks } from "@wijha/domain/test";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import { getAnalytics } from "../../functions/src/analytics/getAnalytics";
import { SAFARI_USER_AGENT } from "../../functions/src/analytics/test/userAgents";
import { openAppSignedIn, openTab, pressButton, test } from "./support/app";
import { createOwner, createUniqueHandle, dependencies } from "./support/backend";

const LINK_TARGET = `${PUBLIC_BASE_URL}/help`;

// Headless Chromium's own user agent is a bot's, which counts nothing.
test.use({ userAgent: SAFARI_USER_AGENT });

async function createPublishedPage() {
	const handle = createUniqueHandle();
	const blocks = createTestLinks(2).map((link) => ({ ...link, target: LINK_TARGET }));
	const owner = await createOwner({ handle, content: createTestContent({ blocks }) });
	return { owner, pageUrl: `${PUBLIC_BASE_URL}/${handle}` };
}

/** Opens pageUrl at `minute` past noon on the browser's clock, and waits for the server's response to the view. */
async function visitPage(page: Page, pageUrl: string, minute: number) {
	await page.clock.setFixedTime(Date.UTC(2027, 0, 8, 12, minute));
	await Promise.all([page.waitForResponse("**/events"), page.goto(pageUrl)]);
}

async function followLink(page: Page, name: string) {
	await page.getByRole("link", { name }).click();
	await page.waitForURL(LINK_TARGET);
}

async function readTotals(uid: string) {
	const result = await getAnalytics(dependencies, {
		uid,
		data: { rangeDays: 7 },
		signedInAt: new Date(),
	});
	return result.ok ? result.value.totals : result.error;
}

test("acceptance check 8: one tap in each of two visits gives 2 views, 2 clicks, a rate of 100.0 and the first rank", async ({
	page,
	browser,
}) => {
	const { owner, pageUrl } = await createPublishedPage();
	const visitorPage = await browser.newPage();
	for (const minute of [0, 31]) {
		await visitPage(visitorPage, pageUrl, minute);
		await followLink(visitorPage, "Link 2");
	}
	await expect.poll(() => readTotals(owner.uid)).toEqual({ views: 2, clicks: 2 });
	await visitorPage.close();

	await openAppSignedIn(page, owner);
	await openTab(page, "Analytics");

	for (const name of ["Views: 2", "Clicks: 2", "Click rate: 100.0%"])
		await expect(page.getByRole("group", { name, exact: true })).toBeVisible();
	const topLinks = page.getByRole("list", { name: "Top links" }).getByRole("listitem");
	await expect(topLinks.first()).toHaveAccessibleName("Link 2: 2");
});

for (const { minute, expectedViews } of [
	{ minute: 29, expectedViews: 1 },
	{ minute: 31, expectedViews: 2 },
]) {
	test(`a second load in minute ${minute} makes the view count ${expectedViews}`, async ({
		page,
	}) => {
		const { owner, pageUrl } = await createPublishedPage();

		await visitPage(page, pageUrl, 0);
		await visitPage(page, pageUrl, minute);

		expect(await readTotals(owner.uid)).toEqual({ views: expectedViews, clicks: 0 });
	});
}

test("a visitor with blocked storage can follow a link, and is counted", async ({ page }) => {
	const { owner, pageUrl } = await createPublishedPage();
	await page.addInitScript(() => {
		Storage.prototype.getItem = () => {
			throw new DOMException("Access is denied", "SecurityError");
		};
	});

	await visitPage(page, pageUrl, 0);
	await followLink(page, "Link 1");

	await expect.poll(() => readTotals(owner.uid)).toEqual({ views: 1, clicks: 1 });
});

test("Preview sends no event", async ({ page }) => {
	const { owner } = await createPublishedPage();
	const requestedUrls: string[] = [];
	page.on("request", (request) => requestedUrls.push(request.url()));
	await openAppSignedIn(page, owner);

	await pressButton(page, "Preview");
	const previewLink = page.frameLocator("iframe").getByRole("link", { name: "Link 1" });
	await Promise.all([page.context().waitForEvent("page"), previewLink.click()]);

	expect(requestedUrls.filter((url) => url.endsWith("/events"))).toEqual([]);
});

test.describe("in Arabic", () => {
	test.use({ locale: "ar-SA" });

	test("dragging to the chart's left edge selects today", async ({ page }) => {
		const { owner, pageUrl } = await createPublishedPage();
		await Promise.all([page.waitForResponse("**/events"), page.goto(pageUrl)]);
		await openAppSignedIn(page, owner);

		const chart = page.getByRole("slider");
		await chart.dragTo(chart, { targetPosition: { x: 5, y: 56 }, steps: 10 });

		await expect(chart).toHaveAttribute("aria-valuetext", /المشاهدات: 1/);
	});
});
