import type { LocalizedText } from "@wijha/domain";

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
