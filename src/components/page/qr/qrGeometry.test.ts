import jsQR from "jsqr";
import sharp from "sharp";
import { buildQrGeometry } from "./qrGeometry";

const MODULE_SIZE_PX = 6;

function rasterizeGeometry(value: string) {
	const { size, path } = buildQrGeometry(value);
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size * MODULE_SIZE_PX}" viewBox="0 0 ${size} ${size}"><path fill-rule="evenodd" d="${path}"/></svg>`;
	return sharp(Buffer.from(svg)).flatten({ background: "white" }).png().toBuffer();
}

describe("buildQrGeometry", () => {
	it.each([
		["the shortest handle", "https://wijha.example/abc?s=qr"],
		[
			"the longest handle under a long base URL",
			`https://europe-west1-wijha-production.cloudfunctions.example/servePublicSite/${"a".repeat(30)}?s=qr`,
		],
	])("encodes %s", async (_description, url) => {
		const { data, info } = await sharp(await rasterizeGeometry(url))
			.ensureAlpha()
			.raw()
			.toBuffer({ resolveWithObject: true });
		expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(url);
	});

	it("leaves a quiet zone of 4 modules", async () => {
		const url = "https://wijha.example/dallah?s=qr";
		const symbolSizePx = (buildQrGeometry(url).size - 8) * MODULE_SIZE_PX;
		const { info } = await sharp(await rasterizeGeometry(url))
			.trim()
			.toBuffer({ resolveWithObject: true });
		expect(info).toMatchObject({
			trimOffsetLeft: -4 * MODULE_SIZE_PX,
			trimOffsetTop: -4 * MODULE_SIZE_PX,
			width: symbolSizePx,
			height: symbolSizePx,
		});
	});
});
