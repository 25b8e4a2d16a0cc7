import { parseHexColor } from "./parseHexColor";

describe("parseHexColor", () => {
	it.each([
		["#7A3E1D", "#7A3E1D"],
		["7a3e1d", "#7A3E1D"],
		[" ##7a3e1d ", "#7A3E1D"],
		["\u200f#7A3E1D", "#7A3E1D"],
		["#fa0", "#FFAA00"],
		["٠٠FF٨٨", "#00FF88"],
	])("reads %j as %s", (input, expectedColor) => {
		expect(parseHexColor(input)).toBe(expectedColor);
	});

	it.each(["", "#", "#7A3E", "#7A3E1D80", "#GGGGGG", "brown"])("refuses %j", (input) => {
		expect(parseHexColor(input)).toBeUndefined();
	});
});
