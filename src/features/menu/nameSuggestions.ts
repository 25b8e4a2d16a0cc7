import type { LocalizedText, MenuItem } from "@wijha/domain";

// These are page content in both languages, independent of the app's language.
export const MENU_NAME_SUGGESTIONS: LocalizedText[] = [
	{ en: "Menu", ar: "قائمة الطعام" },
	{ en: "Services", ar: "الخدمات" },
	{ en: "Price list", ar: "قائمة الأسعار" },
	{ en: "Products", ar: "المنتجات" },
	{ en: "Packages", ar: "الباقات" },
];

export const CATEGORY_NAME_SUGGESTIONS: LocalizedText[] = [
	{ en: "Hot drinks", ar: "مشروبات ساخنة" },
	{ en: "Cold drinks", ar: "مشروبات باردة" },
	{ en: "Breakfast", ar: "الفطور" },
	{ en: "Main dishes", ar: "أطباق رئيسية" },
	{ en: "Desserts", ar: "حلويات" },
	{ en: "Hair", ar: "الشعر" },
	{ en: "Nails", ar: "الأظافر" },
	{ en: "Offers", ar: "العروض" },
];

const SMALL: LocalizedText = { en: "Small", ar: "صغير" };
const LARGE: LocalizedText = { en: "Large", ar: "كبير" };
const OPTION_NAME_SUGGESTIONS: LocalizedText[][] = [
	[SMALL, LARGE],
	[SMALL, { en: "Medium", ar: "وسط" }, LARGE],
	[
		{ en: "Short", ar: "قصير" },
		{ en: "Long", ar: "طويل" },
	],
	[
		{ en: "30 min", ar: "30 دقيقة" },
		{ en: "60 min", ar: "60 دقيقة" },
	],
];

/** Lists sets of price option names, starting with that of the last item that has options. */
export function listOptionNameSuggestions(items: readonly MenuItem[]): LocalizedText[][] {
	const lastItem = items.findLast(({ priceOptions }) => priceOptions.length > 1);
	return lastItem
		? [lastItem.priceOptions.map(({ name }) => name), ...OPTION_NAME_SUGGESTIONS]
		: OPTION_NAME_SUGGESTIONS;
}
