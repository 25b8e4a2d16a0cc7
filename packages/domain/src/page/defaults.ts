import { EMPTY_LOCALIZED_TEXT } from "../text";
import { DEFAULT_THEME_PRESET_ID, THEME_PRESETS } from "../theme/presets";
import { type LinkBlock, MENU_BLOCK_ID, type MenuBlock, type SectionBlock } from "./blockSchema";
import type { MenuItem } from "./menuSchema";
import type { PageContent } from "./pageContent";
import type { PageFields } from "./pageSchema";

/** The fields of a new document: RequiredKey has no default. */
type InitialFields<Document, RequiredKey extends keyof Document> = Pick<Document, RequiredKey> &
	Partial<Document>;

/** The page fields that a new page takes from the device. */
export type PageLocale = Pick<PageFields, "defaultLang" | "countryCode" | "timeZone">;

export function createEmptyPageContent(locale: PageLocale): PageContent {
	return {
		page: {
			...locale,
			displayName: EMPTY_LOCALIZED_TEXT,
			bio: EMPTY_LOCALIZED_TEXT,
			avatarUrl: null,
			themeId: DEFAULT_THEME_PRESET_ID,
			bgColor: null,
			accentColor: null,
			buttonStyle: THEME_PRESETS[DEFAULT_THEME_PRESET_ID].buttonStyle,
			fontAr: null,
			fontEn: null,
			hideBadge: false,
			openingHours: null,
			showContactCard: false,
		},
		blocks: [],
		menuCategories: [],
		menuItems: [],
	};
}

export function createLinkBlock(
	fields: InitialFields<LinkBlock, "id" | "position" | "linkKind" | "target">,
): LinkBlock {
	return {
		type: "link",
		hidden: false,
		label: EMPTY_LOCALIZED_TEXT,
		displayStyle: "button",
		whatsappMessage: EMPTY_LOCALIZED_TEXT,
		startsAtMs: null,
		endsAtMs: null,
		...fields,
	};
}

export function createSectionBlock(
	fields: InitialFields<SectionBlock, "id" | "position" | "label">,
): SectionBlock {
	return { type: "section", hidden: false, ...fields };
}

export function createMenuBlock(fields: InitialFields<MenuBlock, "position">): MenuBlock {
	return {
		type: "menu",
		id: MENU_BLOCK_ID,
		hidden: false,
		label: { en: "Menu", ar: "القائمة" },
		...fields,
	};
}

export function createMenuItem(
	fields: InitialFields<MenuItem, "id" | "categoryId" | "position" | "name" | "currency">,
): MenuItem {
	return {
		description: EMPTY_LOCALIZED_TEXT,
		price: null,
		priceOptions: [],
		photoUrl: null,
		hidden: false,
		soldOut: false,
		calories: null,
		allergens: [],
		...fields,
	};
}
