import type { Language, LocalizedText } from "@wijha/domain";

export const PAGE_STRINGS = {
	languageName: { en: "English", ar: "العربية" },
	untitledPage: { en: "My page", ar: "صفحتي" },
	defaultDescription: { en: "All our links in one place.", ar: "كل روابطنا في مكان واحد." },
	emptyPage: { en: "Links are on their way. Check back soon.", ar: "الروابط في الطريق. عُد قريبًا." },
	share: { en: "Share this page", ar: "مشاركة الصفحة" },
	linkCopied: { en: "Link copied", ar: "تم نسخ الرابط" },
	openingHours: { en: "Opening hours", ar: "ساعات العمل" },
	saveContact: { en: "Save contact", ar: "حفظ جهة الاتصال" },
	menu: { en: "Menu", ar: "القائمة" },
	categories: { en: "Categories", ar: "الفئات" },
	soldOut: { en: "Sold out", ar: "نفدت الكمية" },
	allergens: { en: "Contains", ar: "يحتوي على" },
	close: { en: "Close", ar: "إغلاق" },
	badge: { en: "Made with Wijha", ar: "صُنعت بواسطة وِجهة" },
	report: { en: "Report", ar: "إبلاغ" },
} satisfies Record<string, LocalizedText>;

export function formatCalories(calorieCount: number, language: Language): string {
	if (language === "en") return `${calorieCount} kcal`;
	if (calorieCount === 1) return "سعرة واحدة";
	if (calorieCount === 2) return "سعرتان";
	// The CLDR "few" category, written out because Hermes has no Intl.PluralRules.
	const isFew = calorieCount % 100 >= 3 && calorieCount % 100 <= 10;
	return `${calorieCount} ${isFew ? "سعرات" : "سعرة"}`;
}
