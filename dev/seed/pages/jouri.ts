import {
	createEmptyPageContent,
	createMenuBlock,
	getPresetFields,
	renumberDocuments,
} from "@wijha/domain";
import {
	createIconLink,
	createSeedLink,
	createSeedMenu,
	type SeedCategory,
	type SeedContent,
} from "./seedContent";

const SERVICES: SeedCategory = {
	name: { en: "Services", ar: "الخدمات" },
	items: [
		{
			name: { en: "Cut and style", ar: "قص وتصفيف" },
			description: { en: "Includes wash and blow-dry", ar: "يشمل الغسيل والاستشوار" },
			price: "12.500",
		},
		{
			name: { en: "Nail care", ar: "عناية بالأظافر" },
			description: { en: "Manicure and pedicure", ar: "مانيكير وبديكير" },
			price: "8.750",
		},
		{
			name: { en: "Facial", ar: "تنظيف البشرة" },
			description: { en: "Deep cleansing and hydration", ar: "تنظيف عميق وترطيب" },
			priceOptions: [
				{ name: { en: "30 minutes", ar: "30 دقيقة" }, price: "10.000" },
				{ name: { en: "60 minutes", ar: "60 دقيقة" }, price: "18.000" },
			],
		},
		{
			name: { en: "Hair colour", ar: "صبغة الشعر" },
			description: { en: "Ammonia-free, with a consultation", ar: "خالية من الأمونيا، مع استشارة" },
			price: "28.000",
		},
		{
			name: { en: "Henna", ar: "نقش الحنّاء" },
			description: { en: "Natural henna for both hands", ar: "حنّاء طبيعية لليدين" },
			price: "6.500",
		},
	],
};

export const JOURI_CONTENT: SeedContent = {
	page: {
		...createEmptyPageContent({ defaultLang: "ar", countryCode: "KW", timeZone: "Asia/Kuwait" })
			.page,
		...getPresetFields("rose"),
		displayName: { en: "Jouri Salon", ar: "صالون جوري" },
		bio: {
			en: "Hair, nails and skin care in Salmiya. By appointment.",
			ar: "شعر، أظافر وعناية بالبشرة في السالمية. الحجز مسبقًا.",
		},
	},
	blocks: renumberDocuments([
		createSeedLink("whatsapp", "whatsapp", "+96550012345", {
			label: { en: "Book your appointment", ar: "احجزي موعدك" },
			displayStyle: "featured",
			whatsappMessage: {
				en: "Hello, I would like to book an appointment",
				ar: "مرحبًا، أودّ حجز موعد",
			},
		}),
		createSeedLink(
			"directions",
			"maps",
			"https://www.google.com/maps/search/?api=1&query=Salmiya%2C%20Kuwait",
			{ label: { en: "Find the salon", ar: "موقع الصالون" } },
		),
		createIconLink("instagram", "https://www.instagram.com/jouri.example"),
		createIconLink("snapchat", "https://www.snapchat.com/add/jouri.example"),
		createIconLink("tiktok", "https://www.tiktok.com/@jouri.example"),
		createMenuBlock({ position: 0, label: SERVICES.name }),
	]),
	...createSeedMenu([SERVICES], "KWD"),
};
