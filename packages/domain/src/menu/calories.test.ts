import { parseCalories } from "./calories";

describe("parseCalories", () => {
	it.each([
		["", null],
		["0", 0],
		["١٢٠ سعرة حرارية", 120],
		["1,250 kcal", 1250],
		["1.250", 1250],
		["120.0", 120],
	])("reads %j as %s", (input, expectedCalories) => {
		expect(parseCalories(input)).toEqual({ ok: true, value: expectedCalories });
	});

	it.each(["-1", "12.5", "100-120", "1e3", "100000", "kcal"])("refuses %j", (input) => {
		expect(parseCalories(input)).toEqual({ ok: false, error: "invalidCalories" });
	});
});
