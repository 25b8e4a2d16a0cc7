import { expect, type Page } from "@playwright/test";
import { getPresetFields, MAX_HANDLE_LENGTH, THEME_PRESET_IDS } from "@wijha/domain";
import sharp from "sharp";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import { getPageRef } from "../../functions/src/lib/references";
import { openAppSignedIn, pressButton, test } from "./support/app";
import { createOwner, createUniqueHandle, dependencies } from "./support/backend";
import { decodeQrCode, exportImage, selectRadio } from "./support/sharing";

const SMALL_WIDTH_PX = 200;
const FORMATS = [
	{ name: "QR code", buttonName: "Share QR image", metadata: { width: 1024, height: 1024 } },
	{
		name: "Table card",
		buttonName: "Share table card",
		metadata: { width: 1240, height: 1748, density: 300 },
	},
	{ name: "Story", buttonName: "Share story", metadata: { width: 1080, height: 1920 } },
];
const THEMES = [
	...THEME_PRESET_IDS.map((themeId) => ({
		name: `${themeId} preset`,
		fields: getPresetFields(themeId),
	})),
	{ name: "white accent", fields: { themeId: "midnight", accentColor: "#FFFFFF" } },
	{ name: "pale pink accent", fields: { themeId: "paper", accentColor: "#FFD6E0" } },
];

async function openShareScreen(page: Page, handle: string) {
	const owner = await createOwner({ plan: "starter", handle });
	await openAppSignedIn(page, owner);
	await pressButton(page, "Share QR");
	return owner;
}

test("acceptance check 7: the shared PNG decodes to the public URL", async ({ page }) => {
	const handle = createUniqueHandle();
	await openShareScreen(page, handle);

	const image = await exportImage(page, "Share QR image");

	expect((await sharp(image).metadata()).format).toBe("png");
	expect((await sharp(image).stats()).isOpaque).toBe(true);
	await page.goto(String(await decodeQrCode(image)));
	await expect(page.getByRole("heading", { level: 1 })).toHaveText(`@${handle}`);
});

test("every export of the longest handle decodes in every theme, also at 200 px", async ({
	page,
}) => {
	test.slow();
	const handle = createUniqueHandle().padEnd(MAX_HANDLE_LENGTH, "w");
	const expectedUrl = `${PUBLIC_BASE_URL}/${handle}?s=qr`;
	const { uid } = await openShareScreen(page, handle);

	for (const format of FORMATS) {
		await selectRadio(page, format.name);
		for (const theme of THEMES) {
			await test.step(`${format.name}, ${theme.name}`, async () => {
				// The name arrives in the same snapshot as the theme, so it signals that the theme is applied.
				await getPageRef(dependencies.firestore, uid).update({
					...theme.fields,
					"displayName.en": theme.name,
				});
				await expect(page.getByRole("img", { name: format.name })).toContainText(theme.name);

				const image = await exportImage(page, format.buttonName);

				expect.soft(await sharp(image).metadata()).toMatchObject(format.metadata);
				expect.soft(await decodeQrCode(image)).toBe(expectedUrl);
				expect.soft(await decodeQrCode(image, SMALL_WIDTH_PX)).toBe(expectedUrl);
			});
		}
	}
});
