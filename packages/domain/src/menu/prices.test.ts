import fc from "fast-check";
import { INPUT_CASES } from "../test";
import { LANGUAGES } from "../text";
import { CURRENCIES, getCurrencyDecimalCount } from "./currencies";
import { formatPrice, formatPriceInput, parsePrice } from "./prices";

describe("parsePrice", () => {
	it.each(INPUT_CASES.prices)(
		"gives $expectedPrice for $input in $currency",
		({ input, currency, expectedPrice }) => {
			const result = parsePrice(input, currency);

			expect(result.ok ? result.value : null).toBe(expectedPrice);
		},
	);

	it.each([
		[".5", "SAR", "0.50"],
		["12.", "SAR", "12.00"],
		["12,", "SAR", "12.00"],
		["۱۲", "SAR", "12.00"],
		["١٢،٥", "SAR", "12.50"],
		["١٬٢٥٠٫٥", "SAR", "1250.50"],
		["1,250", "SAR", "1250.00"],
		["1.250,50", "EUR", "1250.50"],
		["1\u202f250,50 €", "EUR", "1250.50"],
		["1’250", "CHF", "1250.00"],
		["SR.5", "SAR", "5.00"],
		["ر.س. 18", "SAR", "18.00"],
		["\u200f18 ريال\u200f", "QAR", "18.00"],
		["18 د.ا", "AED", "18.00"],
		["Dhs 18/-", "AED", "18.00"],
		["0,750", "KWD", "0.750"],
		["999999999", "SAR", "999999999.00"],
	])("reads %j in %s as %s", (input, currency, expectedPrice) => {
		expect(parsePrice(input, currency)).toEqual({ ok: true, value: expectedPrice });
	});

	it.each([
		[" ", "SAR", "required"],
		["12 50", "SAR", "invalidNumber"],
		["12-15", "SAR", "invalidNumber"],
		["1.2.3", "SAR", "invalidNumber"],
		["12k", "SAR", "invalidNumber"],
		["–5", "SAR", "negative"],
		["1.250", "SAR", "tooManyDecimals"],
		["1000000000", "SAR", "tooLarge"],
		["$5", "SAR", "wrongCurrency"],
		["1,250", "KWD", "ambiguousComma"],
	])("refuses %j in %s as %s", (input, currency, expectedError) => {
		expect(parsePrice(input, currency)).toEqual({ ok: false, error: expectedError });
	});

	it("reads back every formatted price", () => {
		fc.assert(
			fc.property(
				fc.nat(),
				fc.constantFrom(...CURRENCIES),
				fc.constantFrom(...LANGUAGES),
				(minorUnits, currency, language) => {
					const decimalCount = getCurrencyDecimalCount(currency);
					const price = (minorUnits / 10 ** decimalCount).toFixed(decimalCount);

					expect(parsePrice(formatPrice(price, currency, language), currency)).toEqual({
						ok: true,
						value: price,
					});
				},
			),
			{ seed: 1, numRuns: 500 },
		);
	});
});

describe("formatPrice", () => {
	it.each([
		["1250.00", "SAR", "en", "SAR 1,250.00"],
		["1250.00", "SAR", "ar", "1,250.00 ر.س"],
		["0.750", "KWD", "en", "KWD 0.750"],
		["5.00", "USD", "ar", "5.00 USD"],
	] as const)("formats %s %s in %s as %s", (price, currency, language, expectedText) => {
		expect(formatPrice(price, currency, language)).toBe(expectedText);
	});
});

describe("formatPriceInput", () => {
	it.each([
		["12.50", "12.5"],
		["100.000", "100"],
		["0.00", "0"],
	])("formats %s as %s", (price, expectedText) => {
		expect(formatPriceInput(price)).toBe(expectedText);
	});
});
