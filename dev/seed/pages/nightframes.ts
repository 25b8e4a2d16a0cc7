import {
	createEmptyPageContent,
	createSectionBlock,
	getPresetFields,
	renumberDocuments,
} from "@wijha/domain";
import { drawNightSkyline } from "../pictures/skylinePicture";
import { createIconLink, createSeedLink, type SeedContent } from "./seedContent";

/** The page-load benchmark measures this page, so it keeps an avatar and 10 links. */
export const NIGHTFRAMES_CONTENT: SeedContent = {
	page: {
		...createEmptyPageContent({ defaultLang: "en", countryCode: "EG", timeZone: "Africa/Cairo" })
			.page,
		...getPresetFields("midnight"),
		displayName: { en: "Night Frames", ar: "لقطات الليل" },
		bio: {
			en: "Street photography from Cairo. A new film every Thursday.",
			ar: "تصوير من شوارع القاهرة. فيلم جديد كل خميس.",
		},
		avatarUrl: drawNightSkyline(),
		showContactCard: true,
	},
	blocks: renumberDocuments([
		createSeedLink(
			"latest-film",
			"youtube",
			"https://www.youtube.com/@nightframes.example/videos",
			{ label: { en: "Watch the latest film", ar: "شاهد أحدث فيلم" }, displayStyle: "featured" },
		),
		createSeedLink("prints", "website", "https://nightframes.example/prints", {
			label: { en: "Shop prints", ar: "اقتنِ صورة مطبوعة" },
		}),
		createSeedLink("presets", "custom", "https://nightframes.example/presets", {
			label: { en: "Get my presets", ar: "حمّل فلاتري" },
		}),
		createSectionBlock({ id: "bookings", position: 0, label: { en: "Bookings", ar: "الحجوزات" } }),
		createSeedLink("whatsapp", "whatsapp", "+201001234567", {
			label: { en: "Join a photo walk", ar: "انضم إلى جولة تصوير" },
		}),
		createSeedLink("email", "email", "studio@nightframes.example", {
			label: { en: "Email the studio", ar: "راسل الاستوديو" },
		}),
		createSeedLink("phone", "phone", "+20234567890", {
			label: { en: "Call the studio", ar: "اتصل بالاستوديو" },
		}),
		createSeedLink(
			"directions",
			"maps",
			"https://www.google.com/maps/search/?api=1&query=Zamalek%2C%20Cairo",
			{ label: { en: "Find us in Zamalek", ar: "زُرنا في الزمالك" } },
		),
		createIconLink("instagram", "https://www.instagram.com/nightframes.example"),
		createIconLink("youtube", "https://www.youtube.com/@nightframes.example"),
		createIconLink("tiktok", "https://www.tiktok.com/@nightframes.example"),
	]),
	menuCategories: [],
	menuItems: [],
};
