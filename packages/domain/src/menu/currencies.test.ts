import { getCountries } from "libphonenumber-js";
import { CURRENCIES, findCurrenciesByName, getDefaultCurrency } from "./currencies";

describe("currencies", () => {
	it.each([
		["SA", "SAR"],
		["KW", "KWD"],
		["ZZ", "USD"],
	])("gives the country %s the default currency %s", (countryCode, expectedCurrency) => {
		expect(getDefaultCurrency(countryCode)).toBe(expectedCurrency);
	});

	it("lists the default currency of every supported country", () => {
		expect(CURRENCIES).toEqual(expect.arrayContaining(getCountries().map(getDefaultCurrency)));
	});

	it("lists only three-letter codes", () => {
		expect(CURRENCIES.filter((currency) => !/^[A-Z]{3}$/.test(currency))).toEqual([]);
	});

	it.each([
		["sar", ["SAR"]],
		["ر. س.", ["SAR"]],
		["K.D", ["KWD"]],
		["Dirhams", ["AED", "MAD"]],
		["coffee", []],
	])("finds the currencies that %j names", (name, expectedCurrencies) => {
		expect(findCurrenciesByName(name)).toEqual(expectedCurrencies);
	});
});
