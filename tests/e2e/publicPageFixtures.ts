import {
	ALLERGENS,
	getPresetFields,
	type PageFields,
	renumberDocuments,
	type ThemePresetId,
} from "@wijha/domain";
import {
	createTestCategory,
	createTestContent,
	createTestItem,
	createTestLink,
	createTestMenu,
	createTestSection,
} from "@wijha/domain/test";
import { PUBLIC_BASE_URL } from "../../dev/environment";
import { writePageContent } from "../../dev/seed/createAccount";
import { DALLAH_CONTENT } from "../../dev/seed/pages/dallah";
import type { SeedContent } from "../../dev/seed/pages/seedContent";
import { uploadPictures } from "../../dev/seed/uploadPictures";
import { createOwner, createUniqueHandle, dependencies } from "./support/backend";

const LONG_WORD = { en: "Supercalifragilistic".repeat(3), ar: "فأسقيناكموه".repeat(5) };

/** The longest allowed words, emoji, mixed scripts, diacritics and empty slots. */
export const EDGE_CASE_CONTENT = createTestContent({
	page: {
		...getPresetFields("gulf"),
		displayName: {
			en: `${LONG_WORD.en.slice(0, -3)} 🌙`,
			ar: "☕ مَقْهَى الرَّوْضَةِ وَالْيَاسَمِينِ Specialty Coffee",
		},
		bio: {
			en: "Best قهوة سعودية in town 🌙✨\nhttps://example.com/a/very/long/address/that/does/not/fit",
			ar: "أفضل V60 في الرياض 🌙✨\nللطلب +966 50 123 4567 أو @dallah.example",
		},
	},
	blocks: renumberDocuments([
		createTestLink({ id: "long", label: LONG_WORD, displayStyle: "featured" }),
		createTestLink({ id: "english", label: { en: "English only (50% off!)", ar: "" } }),
		createTestLink({ id: "arabic", label: { en: "", ar: "بالعربية فقط (خصم 50%)!" } }),
		createTestSection({ label: LONG_WORD }),
		createTestLink({ id: "unlabelled", label: { en: "", ar: "" } }),
		...createTestMenu(0).blocks,
	]),
	menuCategories: [
		createTestCategory({ name: LONG_WORD }),
		createTestCategory({ id: "category-2" }),
	],
	menuItems: [
		createTestItem({
			name: LONG_WORD,
			description: LONG_WORD,
			calories: 99_999,
			allergens: [...ALLERGENS],
			priceOptions: [{ name: { en: "W".repeat(30), ar: "" }, price: "999999999.00" }],
		}),
		createTestItem({ id: "item-2", categoryId: "category-2", price: null }),
	],
});

/** The seed's cafe in the preset themeId, with a short menu that has every kind of item and no photos. */
export function createPresetContent(
	themeId: ThemePresetId,
	fields: Partial<PageFields> = {},
): SeedContent {
	return {
		...DALLAH_CONTENT,
		page: { ...DALLAH_CONTENT.page, ...getPresetFields(themeId), ...fields },
		menuItems: DALLAH_CONTENT.menuItems
			.filter(({ id }) => ["flat-white", "spanish-latte", "luqaimat"].includes(id))
			.map((item) => ({ ...item, photoUrl: null })),
	};
}

/** Publishes `content` for a new Pro owner and returns the page's URL. */
export async function publishPage(content: SeedContent): Promise<string> {
	const handle = createUniqueHandle();
	const { uid } = await createOwner({ plan: "pro", handle });
	await writePageContent(
		dependencies.firestore,
		uid,
		await uploadPictures(dependencies, uid, content),
	);
	return `${PUBLIC_BASE_URL}/${handle}`;
}
