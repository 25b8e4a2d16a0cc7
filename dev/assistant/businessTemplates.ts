import type { LinkKind, LocalizedText, ThemePresetId } from "@wijha/domain";

export interface BusinessTemplate {
	keywordPattern: RegExp;
	themeId: ThemePresetId;
	bio: LocalizedText;
	links: { linkKind: LinkKind; label: LocalizedText }[];
	menu?: { menuLabel: LocalizedText; categoryName: LocalizedText; itemNames: LocalizedText[] };
}

export const MENU_LABEL = { en: "Menu", ar: "القائمة" };
export const SECTION_LABEL = { en: "Get in touch", ar: "تواصل معنا" };
const SERVICES_LABEL = { en: "Services", ar: "الخدمات" };
const DIRECTIONS_LABEL = { en: "Get directions", ar: "موقعنا على الخريطة" };

export const BUSINESS_TEMPLATES: readonly BusinessTemplate[] = [
	{
		keywordPattern: /restaurant|kitchen|grill|burger|pizza|food truck|مطعم|مطبخ|مشويات/i,
		themeId: "saffron",
		bio: {
			en: "Generous dishes, cooked fresh. Book a table or order in.",
			ar: "أطباق كريمة تُحضَّر طازجة. احجز طاولتك أو اطلب إلى بيتك.",
		},
		links: [
			{ linkKind: "phone", label: { en: "Book a table", ar: "احجز طاولة" } },
			{ linkKind: "website", label: { en: "Order delivery", ar: "اطلب توصيل" } },
			{ linkKind: "maps", label: DIRECTIONS_LABEL },
		],
		menu: {
			menuLabel: MENU_LABEL,
			categoryName: { en: "Mains", ar: "الأطباق الرئيسية" },
			itemNames: [
				{ en: "Chicken kabsa", ar: "كبسة دجاج" },
				{ en: "Lamb mandi", ar: "مندي لحم" },
				{ en: "Mixed grill", ar: "مشويات مشكلة" },
			],
		},
	},
	{
		keywordPattern: /caf[eé]|coffee|roaster|bakery|مقهى|مقهي|كافيه|كوفي|قهوة|محمصة|مخبز/i,
		themeId: "coffee",
		bio: {
			en: "Good coffee, something sweet and a seat waiting for you.",
			ar: "قهوة طيبة وحلى لذيذ ومقعد بانتظارك.",
		},
		links: [
			{ linkKind: "maps", label: DIRECTIONS_LABEL },
			{ linkKind: "whatsapp", label: { en: "Order on WhatsApp", ar: "اطلب عبر واتساب" } },
		],
		menu: {
			menuLabel: MENU_LABEL,
			categoryName: { en: "Hot coffee", ar: "قهوة ساخنة" },
			itemNames: [
				{ en: "Saudi coffee", ar: "قهوة سعودية" },
				{ en: "Flat white", ar: "فلات وايت" },
				{ en: "Turkish coffee", ar: "قهوة تركية" },
			],
		},
	},
	{
		keywordPattern: /salon|barber|beauty|\bspa\b|\bnails?\b|صالون|مشغل|حلاق|تجميل/i,
		themeId: "rose",
		bio: {
			en: "Hair, nails and skin care. Book your appointment below.",
			ar: "عناية بالشعر والأظافر والبشرة. الحجز من الروابط أدناه.",
		},
		links: [
			{ linkKind: "whatsapp", label: { en: "Book an appointment", ar: "حجز موعد" } },
			{ linkKind: "instagram", label: { en: "See our work", ar: "من أعمالنا" } },
			{ linkKind: "maps", label: DIRECTIONS_LABEL },
		],
		menu: {
			menuLabel: SERVICES_LABEL,
			categoryName: { en: "Hair", ar: "الشعر" },
			itemNames: [
				{ en: "Haircut", ar: "قص الشعر" },
				{ en: "Hair colour", ar: "صبغة الشعر" },
				{ en: "Blow-dry", ar: "سشوار" },
			],
		},
	},
	{
		keywordPattern:
			/freelanc|designer|developer|consultant|photographer|مستقل|عمل حر|مصمم|مبرمج|مستشار|مصور/i,
		themeId: "paper",
		bio: {
			en: "Independent and open to new projects. See my work, then say hello.",
			ar: "أعمل باستقلالية وأرحّب بالمشاريع الجديدة. شاهد أعمالي وتواصل معي.",
		},
		links: [
			{ linkKind: "website", label: { en: "My portfolio", ar: "معرض أعمالي" } },
			{ linkKind: "email", label: { en: "Request a quote", ar: "اطلب عرض سعر" } },
			{ linkKind: "linkedin", label: { en: "My experience", ar: "خبراتي" } },
		],
	},
	{
		keywordPattern:
			/creator|influencer|youtuber|podcast|videos|blogger|محتوى|مؤثر|يوتيوبر|بودكاست/i,
		themeId: "midnight",
		bio: {
			en: "My latest videos and everything I make, in one place.",
			ar: "أحدث مقاطعي وكل ما أصنعه في مكان واحد.",
		},
		links: [
			{ linkKind: "youtube", label: { en: "Watch my latest video", ar: "شاهد أحدث مقطع" } },
			{ linkKind: "tiktok", label: { en: "Follow me on TikTok", ar: "تابعني على تيك توك" } },
			{ linkKind: "email", label: { en: "Work with me", ar: "للتعاون والإعلانات" } },
		],
	},
];
