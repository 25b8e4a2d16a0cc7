import sharp from "sharp";
import { setPrintResolution } from "./pngResolution";

function createImage() {
	return sharp({ create: { width: 2, height: 1, channels: 3, background: "#7A3E1D" } }).png();
}

function convertPng(png: Buffer): Buffer {
	return Buffer.from(setPrintResolution(png.toString("base64")), "base64");
}

describe("setPrintResolution", () => {
	it("declares 300 dpi", async () => {
		const png = convertPng(await createImage().toBuffer());
		expect((await sharp(png).metadata()).density).toBe(300);
	});

	it("removes every earlier resolution chunk", async () => {
		const png = convertPng(await createImage().withMetadata({ density: 216 }).toBuffer());
		expect(png.toString("latin1").match(/pHYs|eXIf/g)).toEqual(["pHYs"]);
	});

	it("keeps the pixels", async () => {
		const png = convertPng(await createImage().toBuffer());
		expect((await sharp(png).raw().toBuffer()).toString("hex")).toBe("7a3e1d7a3e1d");
	});
});
