import { expect, type Page } from "@playwright/test";
import { createTestContent, createTestItem, createTestMenu } from "@wijha/domain/test";
import { openAppSignedIn, openTab, pressButton, test } from "./support/app";
import { createOwner, readServerDocuments, readServerPage } from "./support/backend";

async function sendFirstMessage(page: Page, text: string): Promise<void> {
	await openTab(page, "Assistant");
	await page.getByRole("textbox", { name: "Message" }).fill(text);
	await pressButton(page, "Send");
	await pressButton(page, "Agree and send");
}

function getCardButton(page: Page, cardName: string, buttonName: string) {
	return page.getByRole("group", { name: cardName }).getByRole("button", { name: buttonName });
}

test("acceptance check 9: Dismiss changes nothing, and Apply on Add link adds exactly one block", async ({
	page,
}) => {
	const owner = await createOwner();
	await openAppSignedIn(page, owner);
	await sendFirstMessage(page, "I run a cafe");

	await getCardButton(page, "Apply preset: Coffee", "Dismiss").click();
	await getCardButton(page, "Add link: Order on WhatsApp", "Dismiss").click();
	await getCardButton(page, "Add link: Get directions", "Apply").dblclick();

	await expect
		.poll(() => readServerDocuments(owner.uid, "blocks"))
		.toMatchObject([{ linkKind: "maps", target: null }]);
	expect(await readServerPage(owner.uid)).toMatchObject({
		...createTestContent().page,
		revision: 1,
	});
});

test("the Editor's translation offer fills the empty slot in each language", async ({ page }) => {
	const item = createTestItem({
		name: { en: "Iced tea", ar: "" },
		description: { en: "", ar: "مع نعناع" },
	});
	const owner = await createOwner({
		content: createTestContent({ ...createTestMenu(1), menuItems: [item] }),
	});
	await openAppSignedIn(page, owner);
	await openTab(page, "Editor");

	await pressButton(page, "Translate");
	await pressButton(page, "Agree and send");
	await getCardButton(page, "2 translations", "Apply").click();

	await expect
		.poll(() => readServerDocuments(owner.uid, "menuItems"))
		.toMatchObject([
			{
				name: { en: "Iced tea", ar: "شاي مثلج" },
				description: { en: "With mint", ar: "مع نعناع" },
			},
		]);
});

test("a guest's messages, card statuses and count survive a restart", async ({ page }) => {
	await page.goto("/");
	await pressButton(page, "Try as guest");
	await sendFirstMessage(page, "I run a salon");
	await getCardButton(page, "Apply preset: Rose", "Dismiss").click();
	await getCardButton(page, "Add link: Book an appointment", "Apply").click();
	await expect(page.getByText("Applied")).toBeVisible();

	await page.reload();
	await openTab(page, "Assistant");

	await expect(page.getByRole("group", { name: "Rose" })).toContainText("Dismissed");
	await expect(page.getByRole("group", { name: "Book an appointment" })).toContainText("Applied");
	await expect(page.getByText("2 of 3 left")).toBeVisible();
});
