import { expect } from "@playwright/test";
import { openAppSignedIn, test } from "./support/app";
import { createOwner, createUniqueHandle } from "./support/backend";
import { fillField } from "./support/fields";

test("acceptance check 3: a reserved handle shows Reserved, and one in use shows Taken", async ({
	page,
}) => {
	const takenHandle = createUniqueHandle();
	await createOwner({ handle: takenHandle });
	await openAppSignedIn(page, await createOwner());

	await fillField(page, "Handle", "Admin");
	await expect(page.getByText("Reserved")).toBeVisible();

	await fillField(page, "Handle", takenHandle);
	await expect(page.getByText("Taken")).toBeVisible();
});
