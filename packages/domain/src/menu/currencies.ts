import countryToCurrency from "country-to-currency";
import type { Language } from "../text";

const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;
const FALLBACK_CURRENCY = "USD";
const THREE_DECIMAL_CURRENCIES = new Set(["KWD", "BHD", "OMR", "JOD", "TND", "LYD", "IQD"]);

const ARABIC_CURRENCY_SYMBOLS: Record<string, string> = {
	SAR: "ر.س",
	AED: "د.إ",
	KWD: "د.ك",
	BHD: "د.ب",
	QAR: "ر.ق",
	OMR: "ر.ع",
	JOD: "د.أ",
	EGP: "ج.م",
	IQD: "د.ع",
	LBP: "ل.ل",
	SYP: "ل.س",
	YER: "ر.ي",
	LYD: "د.ل",
	TND: "د.ت",
	DZD: "د.ج",
	MAD: "د.م",
	SDG: "ج.س",
};

/** Every ISO 4217 currency that a country uses, with those of Arabic-speaking countries first. */
export const CURRENCIES: readonly string[] = [
	...new Set([
		...Object.keys(ARABIC_CURRENCY_SYMBOLS),
		...Object.values(CURRENCY_BY_COUNTRY).sort(),
	]),
];

/** Names and abbreviations that people write beside an amount, with the currencies that each can mean. */
const CURRENCY_ALIASES: readonly { names: readonly string[]; currencies: readonly string[] }[] = [
	{
		names: ["ريال", "ريالا", "ريالاً", "ريالات", "ر", "﷼", "riyal", "riyals", "rial", "rials"],
		currencies: ["SAR", "QAR", "OMR", "YER"],
	},
	{
		names: ["دينار", "دنانير", "dinar", "dinars"],
		currencies: ["KWD", "BHD", "JOD", "IQD", "LYD", "TND", "DZD"],
	},
	{ names: ["درهم", "دراهم", "dirham", "dirhams", "dh", "dhs"], currencies: ["AED", "MAD"] },
	{
		names: ["جنيه", "جنية", "جنيها", "جنيهات", "ج", "pound", "pounds"],
		currencies: ["EGP", "SDG", "GBP"],
	},
	{ names: ["ليرة", "ليره", "lira"], currencies: ["LBP", "SYP", "TRY"] },
	{ names: ["$", "دولار", "dollar", "dollars"], currencies: ["USD", "CAD", "AUD", "NZD", "SGD"] },
	{ names: ["€", "يورو", "euro", "euros"], currencies: ["EUR"] },
	{ names: ["£"], currencies: ["GBP", "EGP"] },
	{ names: ["sr", "\u20c1", "ريال سعودي"], currencies: ["SAR"] },
	{ names: ["kd", "دينار كويتي"], currencies: ["KWD"] },
	{ names: ["bd", "دينار بحريني"], currencies: ["BHD"] },
	{ names: ["qr", "ريال قطري"], currencies: ["QAR"] },
	{ names: ["ro", "ريال عماني"], currencies: ["OMR"] },
	{ names: ["jd", "دينار أردني"], currencies: ["JOD"] },
	{ names: ["le", "جنيه مصري"], currencies: ["EGP"] },
	{ names: ["درهم إماراتي"], currencies: ["AED"] },
	// Both د.إ and د.أ are often typed without the hamza.
	{ names: ["د.ا"], currencies: ["AED", "JOD"] },
	{ names: ["us$"], currencies: ["USD"] },
];

const CURRENCIES_BY_NAME = new Map<string, readonly string[]>([
	...CURRENCIES.map((currency) => [normalizeCurrencyName(currency), [currency]] as const),
	...Object.entries(ARABIC_CURRENCY_SYMBOLS).map(
		([currency, symbol]) => [normalizeCurrencyName(symbol), [currency]] as const,
	),
	...CURRENCY_ALIASES.flatMap(({ names, currencies }) =>
		names.map((name) => [normalizeCurrencyName(name), currencies] as const),
	),
]);

/** Returns the currencies that a code, symbol or word such as "SAR", "ر.س" or "riyal" can mean. */
export function findCurrenciesByName(name: string): readonly string[] {
	return CURRENCIES_BY_NAME.get(normalizeCurrencyName(name)) ?? [];
}

export function getDefaultCurrency(countryCode: string): string {
	return CURRENCY_BY_COUNTRY[countryCode] ?? FALLBACK_CURRENCY;
}

export function getCurrencyDecimalCount(currency: string): number {
	return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

export function getCurrencySymbol(currency: string, language: Language): string {
	return language === "ar" ? (ARABIC_CURRENCY_SYMBOLS[currency] ?? currency) : currency;
}

function normalizeCurrencyName(name: string): string {
	return name.toLowerCase().replace(/[.\s]/g, "");
}
