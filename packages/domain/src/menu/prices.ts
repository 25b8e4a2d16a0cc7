import BigNumber from "bignumber.js";
import { minBy } from "es-toolkit";
import type { MenuItem } from "../page";
import type { Result } from "../result";
import { cleanInput, type Language, normalizeDigits } from "../text";
import { findCurrenciesByName, getCurrencyDecimalCount, getCurrencySymbol } from "./currencies";

export type PriceError =
	| "required"
	| "invalidNumber"
	| "negative"
	| "tooManyDecimals"
	| "tooLarge"
	| "wrongCurrency"
	| "ambiguousComma";

const MAX_PRICE = 999_999_999;
const MAX_INPUT_LENGTH = 60;
// Captures the text before the amount, the amount, and the text after it. A dot after a letter belongs to the currency.
const PRICE_PATTERN = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,\s']*\d)?)[.,]?(\D*)$/u;
// "18/-" and "18.-" both mean exactly 18.
const WHOLE_AMOUNT_MARK_PATTERN = /(?<=\d) ?[/.,]-/;

/** Parses a price as people write it into a decimal string with the decimals of `currency`. It never rounds. */
export function parsePrice(input: string, currency: string): Result<string, PriceError> {
	const parts = splitPrice(input);
	if (!parts.ok) return parts;
	const { amountText, namedCurrencies } = parts.value;
	if (namedCurrencies.length > 0 && !namedCurrencies.includes(currency)) {
		return { ok: false, error: "wrongCurrency" };
	}
	return parseAmount(amountText, getCurrencyDecimalCount(currency));
}

/** Whether `input` is an amount, with or without a currency. */
export function isPriceText(input: string): boolean {
	return splitPrice(input).ok;
}

/** Returns the currencies that the symbol or word in a price can mean. */
export function findPriceCurrencies(input: string): readonly string[] {
	const parts = splitPrice(input);
	return parts.ok ? parts.value.namedCurrencies : [];
}

/** Formats a stored price for an input field, without trailing zeros: "12.50" gives "12.5". */
export function formatPriceInput(price: string): string {
	return new BigNumber(price).toFixed();
}

/** Formats a stored price: "SAR 1,250.00" in English and "1,250.00 ر.س" in Arabic. */
export function formatPrice(price: string, currency: string, language: Language): string {
	const amount = new BigNumber(price).toFormat(getCurrencyDecimalCount(currency));
	const symbol = getCurrencySymbol(currency, language);
	return language === "ar" ? `${amount} ${symbol}` : `${symbol} ${amount}`;
}

/** Formats the price of `item`, or that of its cheapest option. Returns undefined when it has neither. */
export function formatLowestPrice(item: MenuItem, language: Language): string | undefined {
	const price = minBy(item.priceOptions, (option) => Number(option.price))?.price ?? item.price;
	return price === null ? undefined : formatPrice(price, item.currency, language);
}

function splitPrice(
	input: string,
): Result<{ amountText: string; namedCurrencies: readonly string[] }, PriceError> {
	const text = normalizeDigits(cleanInput(input))
		.replaceAll("٫", ".")
		.replace(/[٬’]/g, "'")
		.replaceAll("،", ",")
		.replace(WHOLE_AMOUNT_MARK_PATTERN, "");
	if (text === "") return { ok: false, error: "required" };
	const match = text.length <= MAX_INPUT_LENGTH ? PRICE_PATTERN.exec(text) : null;
	if (!match) return { ok: false, error: "invalidNumber" };

	const [, prefix = "", amountText = "", suffix = ""] = match;
	if (/[-−–]/.test(prefix)) return { ok: false, error: "negative" };
	const currencyName = (prefix + suffix).trim();
	const namedCurrencies = findCurrenciesByName(currencyName);
	return currencyName !== "" && namedCurrencies.length === 0
		? { ok: false, error: "invalidNumber" }
		: { ok: true, value: { amountText, namedCurrencies } };
}

function parseAmount(amountText: string, decimalCount: number): Result<string, PriceError> {
	// With three decimals, "1,250" is 1.250 or 1250.
	if (decimalCount === 3 && /^[1-9]\d{0,2},\d{3}$/.test(amountText))
		return { ok: false, error: "ambiguousComma" };
	const decimalText = removeGroupSeparators(amountText).replace(",", ".");
	if (!/^\d*\.?\d+$/.test(decimalText)) return { ok: false, error: "invalidNumber" };
	// Zeros count too: "1.250" with two decimals may mean 1250.
	const [, fractionDigits = ""] = decimalText.split(".");
	if (fractionDigits.length > decimalCount) return { ok: false, error: "tooManyDecimals" };

	const amount = new BigNumber(decimalText);
	return amount.isGreaterThan(MAX_PRICE)
		? { ok: false, error: "tooLarge" }
		: { ok: true, value: amount.toFixed(decimalCount) };
}

function removeGroupSeparators(amountText: string): string {
	const separator = /^[1-9]\d{0,2}([.,\s'])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/.exec(
		amountText,
	)?.[1];
	const isDecimalPoint = /^\d+\.\d+$/.test(amountText);
	return separator === undefined || isDecimalPoint
		? amountText
		: amountText.replaceAll(separator, "");
}
