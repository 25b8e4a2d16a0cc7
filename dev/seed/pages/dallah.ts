import {
	createEmptyPageContent,
	createMenuBlock,
	createSectionBlock,
	getPresetFields,
	renumberDocuments,
} from "@wijha/domain";
import { COLD_DRINKS, HOT_COFFEE } from "./dallahDrinks";
import { BREAKFAST, DESSERTS } from "./dallahFood";
import { createIconLink, createSeedLink, createSeedMenu, type SeedContent } from "./seedContent";

export const DALLAH_CONTENT: SeedContent = {
	page: {
		...createEmptyPageContent({ defaultLang: "en", countryCode: "SA", timeZone: "Asia/Riyadh" })
			.page,
		...getPresetFields("coffee"),
		displayName: { en: "Dallah Coffee", ar: "قهوة دلّة" },
		bio: {
			en: "Saudi coffee, slow mornings and date cake. Al Olaya, Riyadh.",
			ar: "قهوة سعودية وصباحات هادئة وكيكة تمر. العليا، الرياض.",
		},
		openingHours: {
			sunday: ["07:00-23:00"],
			monday: ["07:00-23:00"],
			tuesday: ["07:00-23:00"],
			wednesday: ["07:00-23:00"],
			thursday: ["07:00-01:00"],
			friday: ["07:00-11:00", "13:30-23:00"],
			saturday: ["08:00-23:00"],
		},
	},
	blocks: renumberDocuments([
		createSeedLink("whatsapp", "whatsapp", "+966512345678", {
			label: { en: "Order on WhatsApp", ar: "اطلب عبر واتساب" },
			displayStyle: "featured",
			whatsappMessage: { en: "Hello, I would like to order", ar: "مرحبًا، أودّ أن أطلب" },
		}),
		createMenuBlock({ position: 0 }),
		createSeedLink(
			"directions",
			"maps",
			"https://www.google.com/maps/search/?api=1&query=Al%20Olaya%2C%20Riyadh",
			{ label: { en: "Get directions", ar: "موقعنا على الخريطة" } },
		),
		createSectionBlock({
			id: "work-with-us",
			position: 0,
			label: { en: "Work with us", ar: "اعمل معنا" },
		}),
		createSeedLink("catering", "website", "https://dallah.example/catering", {
			label: { en: "Catering and events", ar: "الضيافة والمناسبات" },
		}),
		createSeedLink("phone", "phone", "+966112345678", {
			label: { en: "Call the shop", ar: "اتصل بنا" },
		}),
		createIconLink("instagram", "https://www.instagram.com/dallah.example"),
		createIconLink("tiktok", "https://www.tiktok.com/@dallah.example"),
		createIconLink("snapchat", "https://www.snapchat.com/add/dallah.example"),
		createIconLink("x", "https://x.com/dallah_example"),
	]),
	...createSeedMenu([HOT_COFFEE, COLD_DRINKS, DESSERTS, BREAKFAST], "SAR"),
};
