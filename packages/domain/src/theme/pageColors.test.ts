import { colord } from "colord";
import fc from "fast-check";
import {
	derivePageColors,
	getPresetFields,
	getQrColor,
	resolvePageTheme,
	THEME_PRESET_IDS,
	THEME_PRESETS,
} from ".";

const MIN_CONTRAST = 4.5;
const hexColor = fc
	.noBias(fc.integer({ min: 0, max: 0xffffff }))
	.map((value) => `#${value.toString(16).padStart(6, "0")}`);

/** The WCAG 2 formula, independent of the library that derivePageColors uses. */
function calculateContrast(...colors: [string, string]): number {
	const luminances = colors.map((color) =>
		[0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
			const channel = Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
			return (
				luminance +
				weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
			);
		}, 0),
	);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe("derivePageColors", () => {
	it("keeps every text colour readable for any two colours", () => {
		fc.assert(
			fc.property(hexColor, hexColor, (bgColor, accentColor) => {
				const colors = derivePageColors({ bgColor, accentColor });
				const contrasts = [colors.textPrimary, colors.textSecondary, colors.textAccent].flatMap(
					(textColor) =>
						[colors.background, colors.backgroundTint, colors.surface].map((layerColor) =>
							calculateContrast(textColor, layerColor),
						),
				);
				contrasts.push(calculateContrast(colors.textOnAccent, colors.accent));
				expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
			}),
			{
				seed: 1,
				numRuns: 1000,
				examples: [
					["#ffffff", "#ffffff"],
					["#000000", "#000000"],
					["#757575", "#767676"],
					["#777777", "#ffff00"],
				],
			},
		);
	});

	it.each(THEME_PRESET_IDS)("keeps the background and accent of the %s preset", (themeId) => {
		const { bgColor, accentColor } = THEME_PRESETS[themeId];
		expect(derivePageColors({ bgColor, accentColor })).toMatchObject({
			background: bgColor,
			accent: accentColor,
		});
	});
});

describe("getQrColor", () => {
	it("reaches 4.5:1 on white for any accent", () => {
		fc.assert(
			fc.property(
				hexColor,
				(accentColor) => calculateContrast(getQrColor(accentColor), "#ffffff") >= MIN_CONTRAST,
			),
			{ seed: 1 },
		);
	});

	it("keeps the hue of a pale accent", () => {
		expect(
			Math.abs(colord(getQrColor("#FFD1DC")).hue() - colord("#FFD1DC").hue()),
		).toBeLessThanOrEqual(1);
	});
});

describe("resolvePageTheme", () => {
	it("takes custom values and fills the rest from the preset", () => {
		const theme = resolvePageTheme({ ...getPresetFields("coffee"), accentColor: "#123456" });
		expect(theme).toMatchObject({ accentColor: "#123456", bgColor: "#F6EEE3", fontEn: "fraunces" });
	});
});
