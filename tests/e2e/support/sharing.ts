import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import jsQR from "jsqr";
import sharp from "sharp";
import { pressButton } from "./app";

export function selectRadio(page: Page, name: string): Promise<void> {
	return page.getByRole("radio", { name, exact: true }).click();
}

/** Presses buttonName and returns the file that the browser's stand-in for the share sheet downloads. */
export async function exportImage(page: Page, buttonName: string): Promise<Buffer> {
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		pressButton(page, buttonName),
	]);
	return readFile(await download.path());
}

/** Decodes with jsQR, which shares no code with the app's encoder. widthPx resizes the image first. */
export async function decodeQrCode(image: Buffer, widthPx?: number): Promise<string | undefined> {
	const { data, info } = await sharp(image)
		.resize(widthPx)
		.ensureAlpha()
		.raw()
		.toBuffer({ resolveWithObject: true });
	return jsQR(new Uint8ClampedArray(data), info.width, info.height, {
		inversionAttempts: "dontInvert",
	})?.data;
}
