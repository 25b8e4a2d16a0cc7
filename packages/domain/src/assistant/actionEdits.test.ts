import {
	applyPageEdits,
	createBlockEdit,
	createDeleteEdit,
	createMenuItemEdit,
	createPageFieldsEdit,
	type PageContent,
	type PageEdit,
	pageEditSchema,
	renumberDocuments,
} from "../page";
import {
	createTestContent,
	createTestItem,
	createTestLink,
	createTestLinks,
	createTestMenu,
	createTestSection,
} from "../test";
import { getPresetFields } from "../theme";
import { getActionEdits } from "./actionEdits";
import type { AssistantAction } from "./actionSchema";

const ACTION_ID = "message-0";
const TEXT = { en: "Coffee", ar: "قهوة" };
const OWNER_TEXT = { en: "Mine", ar: "نصي" };
const ENGLISH_BIO = { en: "Coffee", ar: "" };
const MENU = createTestMenu(1);
const CONTENT = createTestContent({
	...MENU,
	page: { bio: ENGLISH_BIO, displayName: { en: "", ar: "دلة" }, accentColor: "#112233" },
	blocks: renumberDocuments([...createTestLinks(2), ...MENU.blocks]),
});
const ITEMS = [{ name: TEXT, description: TEXT, price: "12.00", currency: "SAR" }];

const ACTIONS = {
	addLink: {
		type: "addLink",
		payload: { linkKind: "website", target: "https://a.example/", label: TEXT },
	},
	addSection: { type: "addSection", payload: { label: TEXT } },
	addMenuItems: {
		type: "addMenuItems",
		payload: { menuLabel: null, categoryId: "category-1", categoryName: TEXT, items: ITEMS },
	},
	reorder: {
		type: "reorder",
		payload: {
			previousBlockIds: ["link-1", "link-2", "menu"],
			blockIds: ["menu", "link-1", "link-2"],
		},
	},
	writeBio: {
		type: "writeBio",
		payload: { previousBio: ENGLISH_BIO, bio: { en: "Tea", ar: "شاي" } },
	},
	translateBio: {
		type: "translateBio",
		payload: { previousBio: ENGLISH_BIO, bio: TEXT, targetLanguage: "ar" },
	},
	applyPreset: {
		type: "applyPreset",
		payload: {
			previousTheme: { ...getPresetFields("palm"), accentColor: "#112233" },
			themeId: "rose",
		},
	},
	translateMissingText: {
		type: "translateMissingText",
		payload: {
			translations: [
				{ path: "page/bio", sourceText: "Coffee", targetLanguage: "ar", targetText: "قهوة" },
				{ path: "page/displayName", sourceText: "دلة", targetLanguage: "en", targetText: "Dallah" },
			],
			untranslatedCount: 0,
		},
	},
} satisfies Record<AssistantAction["type"], AssistantAction>;

function applyAction(content: PageContent, action: AssistantAction) {
	return applyPageEdits(content, getActionEdits(content, action, ACTION_ID).applyEdits);
}

function undoAction(content: PageContent, action: AssistantAction) {
	return applyPageEdits(content, getActionEdits(content, action, ACTION_ID).undoEdits);
}

function listBlockIds({ blocks }: PageContent) {
	return blocks.map(({ id }) => id);
}

describe.each(Object.values(ACTIONS))("$type", (action) => {
	it("produces valid page edits", () => {
		const { applyEdits } = getActionEdits(CONTENT, action, ACTION_ID);

		expect(pageEditSchema.array().min(1).parse(applyEdits)).toEqual(applyEdits);
	});

	it("has nothing to apply a second time", () => {
		expect(getActionEdits(applyAction(CONTENT, action), action, ACTION_ID).applyEdits).toEqual([]);
	});

	it("restores the page when undone", () => {
		expect(undoAction(applyAction(CONTENT, action), action)).toEqual(CONTENT);
	});
});

describe("getActionEdits", () => {
	it.each<[keyof typeof ACTIONS, object]>([
		["addLink", { blocks: [...CONTENT.blocks, { id: ACTION_ID, target: "https://a.example/" }] }],
		[
			"addSection",
			{ blocks: [...CONTENT.blocks, { id: ACTION_ID, type: "section", label: TEXT }] },
		],
		[
			"addMenuItems",
			{ menuItems: [{ id: "item-1" }, { id: `${ACTION_ID}-0`, categoryId: "category-1" }] },
		],
		["reorder", { blocks: [{ id: "menu" }, { id: "link-1" }, { id: "link-2" }] }],
		["writeBio", { page: { bio: { en: "Tea", ar: "شاي" } } }],
		["translateBio", { page: { bio: TEXT } }],
		["applyPreset", { page: { themeId: "rose", accentColor: null, buttonStyle: "pill" } }],
		["translateMissingText", { page: { bio: TEXT, displayName: { en: "Dallah", ar: "دلة" } } }],
	])("applies %s", (type, expectedContent) => {
		expect(applyAction(CONTENT, ACTIONS[type])).toMatchObject(expectedContent);
	});

	it.each<[keyof typeof ACTIONS, string, PageEdit]>([
		[
			"addLink",
			"the same link is added",
			createBlockEdit(createTestLink({ target: "https://a.example/" })),
		],
		["addMenuItems", "its category is deleted", createDeleteEdit("menuCategories", "category-1")],
		["addMenuItems", "the menu is deleted", createDeleteEdit("blocks", "menu")],
		["reorder", "a block is moved", createBlockEdit(createTestLink({ id: "link-2", position: 0 }))],
		["reorder", "a block is deleted", createDeleteEdit("blocks", "link-1")],
		["writeBio", "the bio is edited", createPageFieldsEdit({ bio: OWNER_TEXT })],
		["translateBio", "its source is edited", createPageFieldsEdit({ bio: { en: "Tea", ar: "" } })],
		["applyPreset", "a colour is chosen", createPageFieldsEdit({ bgColor: "#FFFFFF" })],
	])("does not apply %s after %s", (type, _description, laterEdit) => {
		const content = applyPageEdits(CONTENT, [laterEdit]);

		expect(getActionEdits(content, ACTIONS[type], ACTION_ID).applyEdits).toEqual([]);
	});

	it.each<[keyof typeof ACTIONS, PageEdit]>([
		["addLink", createBlockEdit(createTestLink({ id: ACTION_ID }))],
		["addSection", createBlockEdit(createTestSection({ id: ACTION_ID }))],
		["addMenuItems", createMenuItemEdit(createTestItem({ id: `${ACTION_ID}-0` }))],
		["reorder", createBlockEdit(createTestLink({ id: "link-2", position: 0 }))],
		["writeBio", createPageFieldsEdit({ bio: OWNER_TEXT })],
		["applyPreset", createPageFieldsEdit({ themeId: "oud" })],
	])("does not undo %s after its result is edited", (type, laterEdit) => {
		const content = applyPageEdits(applyAction(CONTENT, ACTIONS[type]), [laterEdit]);

		expect(getActionEdits(content, ACTIONS[type], ACTION_ID).undoEdits).toEqual([]);
	});

	it("keeps the index of a block that was added after a reorder was suggested", () => {
		const content = applyAction(applyAction(CONTENT, ACTIONS.addLink), ACTIONS.reorder);

		expect(listBlockIds(content)).toEqual(["menu", "link-1", "link-2", ACTION_ID]);
	});

	it.each([
		{ en: "Tea", ar: "" },
		{ en: "Coffee", ar: "بن" },
	])("translates the other texts after the bio becomes %j", (bio) => {
		const content = applyPageEdits(CONTENT, [createPageFieldsEdit({ bio })]);

		expect(applyAction(content, ACTIONS.translateMissingText).page).toMatchObject({
			bio,
			displayName: { en: "Dallah" },
		});
	});

	it("keeps an edited translation when the others are undone", () => {
		const content = applyPageEdits(applyAction(CONTENT, ACTIONS.translateMissingText), [
			createPageFieldsEdit({ bio: OWNER_TEXT }),
		]);

		expect(undoAction(content, ACTIONS.translateMissingText).page).toMatchObject({
			bio: OWNER_TEXT,
			displayName: { en: "" },
		});
	});
});

describe("addMenuItems on a page without a menu", () => {
	const emptyContent = createTestContent();
	const action: AssistantAction = {
		type: "addMenuItems",
		payload: { menuLabel: TEXT, categoryId: null, categoryName: TEXT, items: ITEMS },
	};

	it("adds the menu block and the category", () => {
		expect(applyAction(emptyContent, action)).toMatchObject({
			blocks: [{ type: "menu", label: TEXT }],
			menuCategories: [{ id: ACTION_ID }],
			menuItems: [{ categoryId: ACTION_ID }],
		});
	});

	it("removes both when undone", () => {
		expect(undoAction(applyAction(emptyContent, action), action)).toEqual(emptyContent);
	});

	it("keeps both when the owner has added an item to the category", () => {
		const ownerItem = createTestItem({ categoryId: ACTION_ID });
		const content = applyPageEdits(applyAction(emptyContent, action), [
			createMenuItemEdit(ownerItem),
		]);

		expect(undoAction(content, action)).toEqual({ ...content, menuItems: [ownerItem] });
	});
});
