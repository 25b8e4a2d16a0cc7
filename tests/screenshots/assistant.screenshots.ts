import { expect, type Locator, type Page } from "@playwright/test";
import {
	createTestCategory,
	createTestContent,
	createTestItem,
	createTestLink,
} from "@wijha/domain/test";
import { openAppSignedIn, openTab, pressButton } from "../e2e/support/app";
import { createOwner } from "../e2e/support/backend";
import { fillField } from "../e2e/support/fields";
import { defineScreenshotFlow } from "./support/screenshotFlow";

const ASK_URL_PATTERN = "**/askAssistant";
const ITEM_NAMES = ["Spanish latte", "Iced tea", "Date cake", "Grilled chicken", "Orange juice"];
const ENGLISH_CONTENT = createTestContent({
	page: {
		displayName: { en: "Dallah Coffee", ar: "قهوة دلّة" },
		bio: { en: "Saudi coffee and date cake in Al Olaya", ar: "" },
	},
	blocks: [createTestLink({ label: { en: "Our story", ar: "" } })],
	menuCategories: [createTestCategory({ name: { en: "Breakfast", ar: "" } })],
	menuItems: ITEM_NAMES.map((en, index) =>
		createTestItem({ id: `item-${index}`, name: { en, ar: "" } }),
	),
});

function scrollToTop(locator: Locator): Promise<void> {
	return locator.evaluate((element) => element.scrollIntoView());
}

function getLastCard(page: Page, name: string): Locator {
	return page.getByRole("group", { name }).last();
}

defineScreenshotFlow("assistant", async ({ page, t, captureScreen }) => {
	const pressCardButton = (cardName: string, name: string) =>
		getLastCard(page, cardName).getByRole("button", { name, exact: true }).click();
	const composer = page.getByRole("textbox", { name: t("assistant.composer.label") });

	await openAppSignedIn(page, await createOwner({ content: ENGLISH_CONTENT }));
	await openTab(page, t("common.tabs.Assistant"));
	await expect(composer).toBeVisible();
	await captureScreen("assistant-empty");

	await pressButton(page, t("assistant.starters.cafe.label"));
	await expect(page.getByRole("button", { name: t("assistant.consent.decline") })).toBeInViewport();
	await captureScreen("assistant-consent");

	await page.route(
		ASK_URL_PATTERN,
		async (route) => {
			await captureScreen("assistant-pending");
			await route.fulfill({ json: { result: { ok: false, error: "invalidReply" } } });
		},
		{ times: 1 },
	);
	await pressButton(page, t("assistant.consent.accept"));
	await page.getByText(t("assistant.errors.invalidReply")).waitFor({ timeout: 120_000 });
	await captureScreen("assistant-failed");

	await pressButton(page, t("common.retry"));
	await getLastCard(page, t("assistant.actions.applyPreset")).waitFor();
	await captureScreen("assistant-suggestions");
	await scrollToTop(getLastCard(page, t("assistant.actions.translateBio")));
	await captureScreen("assistant-bio-and-menu");

	await pressCardButton(t("assistant.actions.applyPreset"), t("assistant.card.apply"));
	await pressCardButton(t("assistant.actions.addLink"), t("assistant.card.apply"));
	await pressCardButton(t("assistant.actions.addMenuItems"), t("assistant.card.dismiss"));
	await pressButton(page, t("assistant.shortcuts.translateMissingText"));
	await getLastCard(page, t("assistant.actions.translateMissingText")).waitFor();
	await captureScreen("assistant-translation");
	await pressButton(page, t("assistant.card.reviewAll"));
	await expect(page.getByRole("dialog").getByText("Our story")).toBeInViewport();
	await captureScreen("assistant-translation-list");
	await pressButton(page, t("common.close"));
	await pressCardButton(t("assistant.actions.translateMissingText"), t("assistant.card.apply"));

	await pressButton(page, t("assistant.shortcuts.reorder"));
	await getLastCard(page, t("assistant.actions.reorder")).waitFor();
	await composer.fill("Instagram @dallah.coffee");
	await captureScreen("assistant-reorder");
	await pressButton(page, t("assistant.composer.send"));
	await pressButton(page, t("assistant.shortcuts.writeBio"));
	await getLastCard(page, t("assistant.actions.writeBio")).waitFor();
	await captureScreen("assistant-limit");
	await pressCardButton(t("assistant.actions.writeBio"), t("assistant.card.apply"));
	await page.mouse.wheel(0, -5000);
	await expect(page.getByText(t("assistant.card.stale"))).toBeInViewport();
	await captureScreen("assistant-card-states");

	await page.reload();
	await openTab(page, t("common.tabs.Assistant"));
	await expect(getLastCard(page, t("assistant.actions.writeBio"))).toBeInViewport();
	await page.context().setOffline(true);
	await page.getByText(t("common.needsConnection")).last().waitFor();
	await captureScreen("assistant-offline");
});

defineScreenshotFlow("assistant history", async ({ page, t, captureScreen }) => {
	await openAppSignedIn(page, await createOwner({ plan: "pro" }));
	await page.getByRole("textbox").waitFor();
	await page.route("**/google.firestore.v1.Firestore/Listen/**", () => {});

	await openTab(page, t("common.tabs.Assistant"));
	await page.getByRole("progressbar").waitFor();
	await captureScreen("assistant-loading");

	await page.reload();
	await openTab(page, t("common.tabs.Assistant"));
	await page.getByRole("heading", { name: t("common.loadFailed") }).waitFor();
	await captureScreen("assistant-load-failed");
});

defineScreenshotFlow("assistant for a guest", async ({ page, t, captureScreen }) => {
	await page.goto("/");
	await pressButton(page, t("auth.welcome.tryAsGuest"));
	await openTab(page, t("common.tabs.Assistant"));
	await pressButton(page, t("assistant.starters.cafe.label"));
	await pressButton(page, t("assistant.consent.accept"));

	const linkCard = page.getByRole("group", { name: t("assistant.actions.addLink") }).first();
	await linkCard.getByRole("button", { name: t("assistant.card.apply") }).click();
	await pressButton(page, t("assistant.card.addAddress.address"));
	await expect(page.getByRole("dialog").getByRole("textbox").first()).toBeFocused();
	await captureScreen("assistant-add-address");
	await page.keyboard.insertText("Al Olaya, Riyadh");
	await pressButton(page, t("common.done"));
	await openTab(page, t("common.tabs.Assistant"));
	await expect(linkCard).not.toContainText(t("assistant.card.addAddress.address"));
	await scrollToTop(linkCard);
	await captureScreen("assistant-address-added");

	await page.route("**/askAssistantAsGuest", (route) => route.abort(), { times: 1 });
	await pressButton(page, t("assistant.shortcuts.applyPreset"));
	await page.getByRole("alert").waitFor();
	await fillField(page, t("assistant.composer.label"), "Instagram @dallah.coffee");
	await pressButton(page, t("assistant.composer.send"));
	await page.getByText(t("assistant.remainingUses", { remainingUses: 1, totalUses: 3 })).waitFor();
	await page.getByRole("alert").scrollIntoViewIfNeeded();
	await captureScreen("assistant-earlier-failure");

	await pressButton(page, t("common.retry"));
	await page.getByText(t("assistant.limit.guest")).waitFor();
	await captureScreen("assistant-guest-limit");
});
