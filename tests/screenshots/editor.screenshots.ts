import { expect } from "@playwright/test";
import { createMenuBlock, LINK_KIND_NAMES, renumberDocuments, WEEKDAY_NAMES } from "@wijha/domain";
import {
	createTestContent,
	createTestLink,
	createTestLinks,
	createTestSection,
} from "@wijha/domain/test";
import { TEST_PASSWORD } from "../../dev/seed/createAccount";
import { openAppSignedIn, openTab, pressButton } from "../e2e/support/app";
import { createOwner } from "../e2e/support/backend";
import { defineScreenshotFlow } from "./support/screenshotFlow";

const STATUS_BLOCKS = renumberDocuments([
	createTestLink({
		id: "english",
		label: { en: "Catering and events for weddings, offices and family dinners", ar: "" },
	}),
	createTestLink({
		id: "scheduled",
		label: { en: "Ramadan offers", ar: "عروض رمضان" },
		startsAtMs: Date.UTC(2040, 1, 8, 15),
	}),
	createTestLink({ id: "incomplete", linkKind: "maps", target: null }),
	createTestSection({ label: { en: "", ar: "اعمل معنا" } }),
	createTestLink({ id: "hidden", label: { en: "Jobs", ar: "الوظائف" }, hidden: true }),
	createMenuBlock({ position: 0 }),
	...createTestLinks(3),
]);

function pressRow(page, title: string) {
	return pressButton(page, new RegExp(`^${title}`));
}

async function pickPhoto(page, buttonName: string, files) {
	const fileChooser = page.waitForEvent("filechooser");
	await pressButton(page, buttonName);
	await (await fileChooser).setFiles(files);
}

defineScreenshotFlow("editor of a cafe", async ({ page, t, captureScreen }) => {
	await openAppSignedIn(page, { email: "pro@wijha.test", password: TEST_PASSWORD });
	await openTab(page, t("common.tabs.Editor"));
	const handle = page
		.getByRole("button", { name: t("editor.reorder.handle", { name: "" }) })
		.first();
	await handle.hover();
	await captureScreen("editor");

	const box = await handle.boundingBox();
	await handle.hover();
	await page.mouse.down();
	await page.mouse.move(box.x, box.y + 125, { steps: 3 });
	await captureScreen("editor-drag");
	await page.mouse.up();

	await pressButton(page, t("profile.edit"));
	await captureScreen("editor-profile");
	for (const detail of ["handle", "country", "timeZone"]) {
		await pressRow(page, t(`profile.${detail}`));
		await captureScreen(`editor-profile-${detail}`);
		await pressButton(page, t("common.close"));
	}
	await captureScreen("editor-profile-details");
});

defineScreenshotFlow("editor of a guest", async ({ page, language, t, captureScreen }) => {
	await page.goto("/");
	await pressButton(page, t("auth.welcome.tryAsGuest"));
	await expect(page.getByText(t("editor.empty.title"))).toBeVisible();
	await captureScreen("editor-empty");

	await pressButton(page, t("editor.add"));
	await pressRow(page, t("editor.addSheet.link"));
	await pressButton(page, t("editor.link.add"));
	await pressButton(page, t("editor.link.moreKinds"));
	await captureScreen("editor-link-error");

	await page.getByRole("radio", { name: LINK_KIND_NAMES.whatsapp[language] }).click();
	await page.getByLabel(t("editor.link.targetLabels.whatsapp")).fill("051 234 5678");
	await page
		.getByLabel(t("editor.fieldInLanguage.en", { label: t("editor.link.label") }))
		.fill("Order on WhatsApp");
	await page
		.getByLabel(t("editor.fieldInLanguage.ar", { label: t("editor.link.label") }))
		.fill("اطلب عبر واتساب");
	await page.getByRole("radio", { name: t("editor.link.displayStyles.featured") }).click();
	await captureScreen("editor-link");

	await pressRow(page, t("editor.link.prefilledMessage"));
	await pressRow(page, t("editor.schedule.endsAtMs.title"));
	await captureScreen("editor-link-time");
	await pressButton(page, t("common.done"));
	await captureScreen("editor-link-schedule");
	await pressButton(page, t("editor.link.add"));
	await captureScreen("editor-first-link");

	await pressButton(page, t("editor.add"));
	await captureScreen("editor-add");
	await pressRow(page, t("editor.addSheet.section"));
	await pressButton(page, t("editor.section.add"));
	await captureScreen("editor-section");
	await pressButton(page, t("common.close"));

	await pressRow(page, t("profile.hours.title"));
	await page.getByRole("switch", { name: WEEKDAY_NAMES.monday[language] }).click();
	await pressButton(page, t("profile.hours.addShift", { day: WEEKDAY_NAMES.sunday[language] }));
	await captureScreen("editor-hours");
	await pressButton(page, t("profile.hours.add"));

	await pressRow(page, "(Order|اطلب)");
	await pressButton(page, t("common.delete"));
	await captureScreen("editor-delete");
});

defineScreenshotFlow("editor statuses", async ({ page, t, captureScreen }) => {
	const owner = await createOwner({ content: createTestContent({ blocks: STATUS_BLOCKS }) });
	await page.route("**/Listen/**", () => {});
	await openAppSignedIn(page, owner);
	await openTab(page, t("common.tabs.Editor"));
	await captureScreen("editor-loading");
	await page.getByRole("button", { name: t("common.retry") }).waitFor();
	await captureScreen("editor-error");

	await page.unrouteAll();
	await page.route("**/uploadMedia", (route) =>
		route.fulfill({
			json: { result: { ok: false, error: "quotaExceeded" } },
			headers: { "access-control-allow-origin": "*" },
		}),
	);
	await page.reload();
	await openTab(page, t("common.tabs.Editor"));
	await pressButton(page, t("profile.edit"));
	await pickPhoto(page, t("images.add"), {
		name: "large.jpg",
		mimeType: "image/jpeg",
		buffer: Buffer.alloc(6_000_000),
	});
	await page.getByRole("alert").waitFor();
	await captureScreen("editor-photo-error");

	await pickPhoto(page, t("images.add"), "assets/icon.png");
	await page.getByRole("button", { name: t("images.remove") }).waitFor();
	await captureScreen("editor-photo");
	await pressButton(page, t("common.done"));
	await page.getByText(t("editor.rejected.caption")).waitFor();
	await captureScreen("editor-statuses");
	await pressButton(page, t("profile.edit"));
	await captureScreen("editor-rejected");
});
