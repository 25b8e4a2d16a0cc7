import { fitText } from "./fitText";

const BOUNDS = { width: 62, minFontSize: 3, maxFontSize: 8 };

describe("fitText", () => {
	it.each([
		{ characterCount: 6, fontSize: 8, numberOfLines: 1 },
		{ characterCount: 20, fontSize: 5, numberOfLines: 1 },
		{ characterCount: 60, fontSize: 3, numberOfLines: 2 },
	])(
		"sets $characterCount characters at size $fontSize on $numberOfLines line(s)",
		({ characterCount, ...expected }) => {
			expect(fitText("a".repeat(characterCount), BOUNDS)).toEqual(expected);
		},
	);
});
