import {
	type Block,
	createEmptyPageContent,
	createLinkBlock,
	createSectionBlock,
	getPresetFields,
	type LinkKind,
	type LocalizedText,
	type PageContent,
	type PageFields,
} from "@wijha/domain";

// The three pages of the Welcome illustration. They are only drawn, so ids, positions and targets are arbitrary.

function createButton(
	linkKind: LinkKind,
	label: LocalizedText,
	displayStyle: "button" | "featured" = "button",
): Block {
	return createLinkBlock({ id: label.en, position: 0, target: "", linkKind, label, displayStyle });
}

function createIcon(linkKind: LinkKind): Block {
	return createLinkBlock({ id: linkKind, position: 0, target: "", linkKind, displayStyle: "icon" });
}

function createSection(label: LocalizedText): Block {
	return createSectionBlock({ id: label.en, position: 0, label });
}

function createPage(
	fields: Pick<PageFields, "themeId" | "displayName" | "bio">,
	iconKinds: LinkKind[],
	blocks: Block[],
): PageContent {
	const content = createEmptyPageContent({ defaultLang: "en", countryCode: "SA", timeZone: "UTC" });
	return {
		...content,
		page: { ...content.page, ...getPresetFields(fields.themeId), ...fields },
		blocks: [...iconKinds.map(createIcon), ...blocks],
	};
}

export const CAFE_PAGE = createPage(
	{
		themeId: "coffee",
		displayName: { en: "Dallah Coffee", ar: "قهوة دلّة" },
		bio: {
			en: "Saudi coffee, slow mornings and date cake. Al\u00a0Olaya, Riyadh.",
			ar: "قهوة سعودية وكيكة تمر وصباحات هادئة. العليا، الرياض.",
		},
	},
	["instagram", "tiktok", "snapchat", "x"],
	[
		createButton("whatsapp", { en: "Order on WhatsApp", ar: "اطلب عبر واتساب" }, "featured"),
		createButton("maps", { en: "Get directions", ar: "موقعنا على الخريطة" }),
		createButton("phone", { en: "Call the shop", ar: "اتصل بنا" }),
		createSection({ en: "Work with us", ar: "اعمل معنا" }),
		createButton("website", { en: "Catering and events", ar: "الضيافة والمناسبات" }),
		createButton("email", { en: "Join the team", ar: "انضم إلى الفريق" }),
	],
);

export const SALON_PAGE = createPage(
	{
		themeId: "rose",
		displayName: { en: "Jouri Salon", ar: "صالون جوري" },
		bio: {
			en: "Hair, nails and skin care in Salmiya.",
			ar: "شعر وأظافر وعناية بالبشرة في السالمية.",
		},
	},
	["instagram", "snapchat", "tiktok"],
	[
		createButton("whatsapp", { en: "Book a visit", ar: "احجزي موعدك" }, "featured"),
		createButton("website", { en: "Services and prices", ar: "الخدمات والأسعار" }),
		createButton("custom", { en: "Gift cards", ar: "بطاقات الهدايا" }),
		createButton("maps", { en: "Find the salon", ar: "موقع الصالون" }),
		createButton("phone", { en: "Call us", ar: "اتصلي بنا" }),
	],
);

export const CREATOR_PAGE = createPage(
	{
		themeId: "midnight",
		displayName: { en: "Night Frames", ar: "لقطات الليل" },
		bio: { en: "Street photography from Cairo.", ar: "تصوير الشارع من القاهرة." },
	},
	["instagram", "tiktok", "x"],
	[
		createButton("youtube", { en: "Watch the latest film", ar: "شاهد أحدث فيلم" }, "featured"),
		createButton("website", { en: "Buy a print", ar: "اقتنِ صورة مطبوعة" }),
		createButton("custom", { en: "My presets", ar: "فلاتري" }),
		createButton("telegram", { en: "Photo walks", ar: "جولات التصوير" }),
		createButton("email", { en: "Book the studio", ar: "احجز الاستوديو" }),
	],
);
