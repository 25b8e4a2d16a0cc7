import type { PriceOption } from "../../page";
import type { LocalizedText } from "../../text";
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
	hot: "hot, ساخن, حار",
	iced: "iced, cold, بارد",
});

export interface OptionText {
	name: LocalizedText;
	priceText: string;
}

/** Returns the name in both languages of a common price option such as "L" or "صغير". */
export function findSizeName(text: string): LocalizedText | undefined {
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
