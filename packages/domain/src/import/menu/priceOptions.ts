import type { PriceOption } from "../../page";
import { type LocalizedText, normalizeDigits } from "../../text";
import { createSynonymLookup } from "../comparisonKey";
import { parsePriceCell } from "./cellValues";
import { type RowResult, rejectRow } from "./importedItem";

const SIZE_NAMES = {
	small: { en: "Small", ar: "صغير" },
	medium: { en: "Medium", ar: "وسط" },
	large: { en: "Large", ar: "كبير" },
	regular: { en: "Regular", ar: "عادي" },
	single: { en: "Single", ar: "سنجل" },
	double: { en: "Double", ar: "دبل" },
	short: { en: "Short", ar: "قصير" },
	long: { en: "Long", ar: "طويل" },
	hot: { en: "Hot", ar: "ساخن" },
	iced: { en: "Iced", ar: "بارد" },
} satisfies Record<string, LocalizedText>;

const findSize = createSynonymLookup<keyof typeof SIZE_NAMES>({
	small: "small, s, صغير, صغيرة",
	medium: "medium, m, وسط, متوسط",
	large: "large, l, كبير, كبيرة",
	regular: "regular, عادي",
	single: "single, سنجل, سنقل, مفرد",
	double: "double, دبل, مزدوج",
	short: "short, قصير",
	long: "long, طويل",
	hot: "hot, ساخن, حار",
	iced: "iced, cold, بارد",
});

const DURATION_PATTERN = /^(\d{1,3}) ?(?:mins?|minutes|دقيق[ةه]|دقائق)$/i;

export interface OptionText {
	name: LocalizedText;
	priceText: string;
}

/** Returns the name in both languages of a common price option such as "L", "صغير" or "30 min". */
export function findSizeName(text: string): LocalizedText | undefined {
	const minuteCount = Number(DURATION_PATTERN.exec(normalizeDigits(text))?.[1]);
	if (minuteCount)
		return {
			en: `${minuteCount} min`,
			ar: `${minuteCount} ${minuteCount <= 10 ? "دقائق" : "دقيقة"}`,
		};
	const size = findSize(text);
	return size && SIZE_NAMES[size];
}

/** Parses the options that have a price. They share the currency of the first one. */
export function parsePriceOptions(
	options: readonly OptionText[],
	defaultCurrency: string,
): RowResult<{ priceOptions: PriceOption[]; currency: string }> {
	const priceOptions: PriceOption[] = [];
	let currency = defaultCurrency;
	for (const { name, priceText } of options) {
		const parsedPrice = parsePriceCell(priceText, currency);
		if (!parsedPrice.ok) return parsedPrice;
		if (parsedPrice.value.price === null) continue;
		if (priceOptions.length > 0 && parsedPrice.value.currency !== currency)
			return rejectRow("wrongCurrency", priceText);
		currency = parsedPrice.value.currency;
		priceOptions.push({ name, price: parsedPrice.value.price });
	}
	return { ok: true, value: { priceOptions, currency } };
}
