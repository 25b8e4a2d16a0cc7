import { expect, type Page } from "@playwright/test";
import { createTestContent, createTestLinks } from "@wijha/domain/test";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import { openAppSignedIn, openTab, pressButton, test } from "./support/app";
import { createOwner, createUniqueHandle, readServerDocuments } from "./support/backend";

async function openPlansWithEightLinks(page: Page, plan: "free" | "pro") {
	const handle = createUniqueHandle();
	const owner = await createOwner({
		plan,
		handle,
		content: createTestContent({ blocks: createTestLinks(8) }),
	});
	await openAppSignedIn(page, owner);
	await pressButton(page, "Settings");
	await pressButton(page, /^Plan/);

	async function countPublicLinks(): Promise<number> {
		const html = await (await fetch(`${PUBLIC_BASE_URL}/${handle}`)).text();
		return [...html.matchAll(/href="https:\/\/example\.com\//g)].length;
	}
	return { owner, countPublicLinks };
}

test("a purchase publishes the links that Free hid", async ({ page }) => {
	const { countPublicLinks } = await openPlansWithEightLinks(page, "free");

	await pressButton(page, "Purchase Starter");

	await expect(page.getByText("Your plan is active")).toBeVisible();
	await expect.poll(countPublicLinks).toBe(8);
});

test("acceptance check 11: after Pro expires, 5 of 8 links show and 3 are hidden but kept", async ({
	page,
}) => {
	const { owner, countPublicLinks } = await openPlansWithEightLinks(page, "pro");

	await pressButton(page, "Manage subscription");
	await pressButton(page, "Expire");

	await expect.poll(countPublicLinks).toBe(5);
	expect(await readServerDocuments(owner.uid, "blocks")).toHaveLength(8);
	await pressButton(page, "Close");
	await pressButton(page, "Back");
	await openTab(page, "Editor");
	await expect(page.getByRole("button", { name: /Hidden by your plan/ })).toHaveCount(3);
});
