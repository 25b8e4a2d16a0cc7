import {
	createEmptyPageContent,
	createLinkBlock,
	createMenuBlock,
	createMenuItem,
	createSectionBlock,
	type LinkBlock,
	type MenuCategory,
	type MenuItem,
	type PageContent,
	type PageFields,
	type PageLocale,
	POSITION_STEP,
	type SectionBlock,
	type User,
} from "..";

export const TEST_LOCALE: PageLocale = {
	defaultLang: "en",
	countryCode: "SA",
	timeZone: "Asia/Riyadh",
};

export function createTestContent({
	page,
	...collections
}: Partial<Omit<PageContent, "page">> & { page?: Partial<PageFields> } = {}): PageContent {
	const content = createEmptyPageContent(TEST_LOCALE);
	return { ...content, ...collections, page: { ...content.page, ...page } };
}

export function createTestLink(fields: Partial<LinkBlock> = {}): LinkBlock {
	return createLinkBlock({
		id: "link-1",
		position: POSITION_STEP,
		linkKind: "website",
		target: "https://example.com/1",
		label: { en: "Link 1", ar: "رابط 1" },
		...fields,
	});
}

/** Creates links with the ids "link-1", "link-2", … and the labels "Link 1", "Link 2", … */
export function createTestLinks(linkCount: number): LinkBlock[] {
	return listNumbers(linkCount).map((number) =>
		createTestLink({
			id: `link-${number}`,
			position: number * POSITION_STEP,
			target: `https://example.com/${number}`,
			label: { en: `Link ${number}`, ar: `رابط ${number}` },
		}),
	);
}

export function createTestSection(fields: Partial<SectionBlock> = {}): SectionBlock {
	return createSectionBlock({
		id: "section-1",
		position: POSITION_STEP,
		label: { en: "Section 1", ar: "قسم 1" },
		...fields,
	});
}

export function createTestCategory(fields: Partial<MenuCategory> = {}): MenuCategory {
	return {
		id: "category-1",
		position: POSITION_STEP,
		name: { en: "Category 1", ar: "فئة 1" },
		...fields,
	};
}

export function createTestItem(fields: Partial<MenuItem> = {}): MenuItem {
	return createMenuItem({
		id: "item-1",
		categoryId: "category-1",
		position: POSITION_STEP,
		name: { en: "Item 1", ar: "صنف 1" },
		price: "12.00",
		currency: "SAR",
		...fields,
	});
}

/** Creates the menu block and itemCount items ("item-1", …), split evenly and in order over categoryCount categories. */
export function createTestMenu(itemCount: number, categoryCount = 1): Omit<PageContent, "page"> {
	const itemsPerCategory = Math.ceil(itemCount / categoryCount);
	return {
		blocks: [createMenuBlock({ position: POSITION_STEP })],
		menuCategories: listNumbers(categoryCount).map((number) =>
			createTestCategory({
				id: `category-${number}`,
				position: number * POSITION_STEP,
				name: { en: `Category ${number}`, ar: `فئة ${number}` },
			}),
		),
		menuItems: listNumbers(itemCount).map((number) =>
			createTestItem({
				id: `item-${number}`,
				categoryId: `category-${Math.ceil(number / itemsPerCategory)}`,
				position: number * POSITION_STEP,
				name: { en: `Item ${number}`, ar: `صنف ${number}` },
			}),
		),
	};
}

export function createTestUser(fields: Partial<User> = {}): User {
	return {
		authSubject: "owner",
		email: "owner@example.com",
		createdAt: new Date("2027-01-01T00:00:00Z"),
		plan: "free",
		planExpiresAt: null,
		aiUsesThisMonth: 0,
		aiMonth: "2027-01",
		appAccountToken: "6f1c2b0e-8a4d-4c7e-9b3a-2d5e7f901234",
		...fields,
	};
}

function listNumbers(count: number): number[] {
	return Array.from({ length: count }, (_, index) => index + 1);
}
