import {
	applyPageEdit,
	createBlockEdit,
	createDeleteEdit,
	createMenuCategoryEdit,
	createMenuItemEdit,
	createPageFieldsEdit,
	MAX_DOCUMENT_COUNTS,
} from "../page";
import {
	createTestCategory,
	createTestContent,
	createTestItem,
	createTestLink,
	createTestLinks,
	createTestMenu,
	createTestSection,
} from "../test";
import {
	applyPlanLimits,
	findExceededLimit,
	findExceededMaximum,
	PRESET_THEME_FIELDS,
} from "./applyPlanLimits";

const CUSTOM_THEME = {
	bgColor: "#102030",
	accentColor: "#A0B0C0",
	fontAr: "cairo",
	fontEn: "lora",
};
const SECTIONS = ["a", "b", "c"].map((id) => createTestSection({ id }));
const HIDDEN_LINK = createTestLink({ id: "hidden", position: 0, hidden: true });

describe("applyPlanLimits", () => {
	it("keeps the 5 links with the lowest positions on Free", () => {
		const content = createTestContent({ blocks: createTestLinks(8) });

		expect(applyPlanLimits(content, "free").blocks).toEqual(createTestLinks(5));
	});

	it("does not count a hidden link", () => {
		const content = createTestContent({ blocks: [HIDDEN_LINK, ...createTestLinks(5)] });

		expect(applyPlanLimits(content, "free")).toEqual(content);
	});

	it("counts sections separately from links", () => {
		const links = createTestLinks(5);
		const content = createTestContent({ blocks: [...SECTIONS, ...links] });

		expect(applyPlanLimits(content, "free").blocks).toEqual([...SECTIONS.slice(0, 2), ...links]);
	});

	it.each([
		{ plan: "free", itemCount: 6, expectedCategoryCount: 1, expectedItemCount: 3 },
		{ plan: "free", itemCount: 60, expectedCategoryCount: 1, expectedItemCount: 10 },
		{ plan: "starter", itemCount: 60, expectedCategoryCount: 2, expectedItemCount: 50 },
		{ plan: "pro", itemCount: 60, expectedCategoryCount: 2, expectedItemCount: 60 },
	])(
		"keeps $expectedItemCount of $itemCount items in 2 categories on $plan",
		({ plan, itemCount, expectedCategoryCount, expectedItemCount }) => {
			const content = createTestContent(createTestMenu(itemCount, 2));

			expect(applyPlanLimits(content, plan)).toMatchObject({
				menuCategories: content.menuCategories.slice(0, expectedCategoryCount),
				menuItems: content.menuItems.slice(0, expectedItemCount),
			});
		},
	);

	it.each([
		["free", { ...PRESET_THEME_FIELDS, hideBadge: false }],
		["starter", { ...CUSTOM_THEME, hideBadge: false }],
		["pro", { ...CUSTOM_THEME, hideBadge: true }],
	])("keeps the preset and only the paid page fields of %s", (plan, expectedFields) => {
		const content = createTestContent({
			page: { ...CUSTOM_THEME, themeId: "oud", hideBadge: true },
		});

		expect(applyPlanLimits(content, plan).page).toMatchObject({
			...expectedFields,
			themeId: "oud",
		});
	});
});

describe("findExceededLimit on Free", () => {
	const contentAtLimits = createTestContent({
		...createTestMenu(10),
		blocks: [HIDDEN_LINK, ...SECTIONS.slice(0, 2), ...createTestLinks(5)],
	});
	const downgradedContent = createTestContent({
		...createTestMenu(7, 2),
		blocks: createTestLinks(8),
		page: { ...CUSTOM_THEME, hideBadge: true },
	});

	it.each([
		["links", "a sixth link", createBlockEdit(createTestLink({ id: "new" }))],
		["links", "unhiding a sixth link", createBlockEdit({ ...HIDDEN_LINK, hidden: false })],
		["sections", "a third section", createBlockEdit(SECTIONS[2])],
		[
			"menuCategories",
			"a second category",
			createMenuCategoryEdit(createTestCategory({ id: "new" })),
		],
		["menuItems", "an eleventh item", createMenuItemEdit(createTestItem({ id: "new" }))],
		["customTheme", "a custom colour", createPageFieldsEdit({ bgColor: "#102030" })],
		["badgeRemoval", "hiding the badge", createPageFieldsEdit({ hideBadge: true })],
	])("returns %s for %s", (expectedLimit, _description, edit) => {
		const content = applyPageEdit(contentAtLimits, edit);

		expect(findExceededLimit(contentAtLimits, content, "free")).toBe(expectedLimit);
	});

	it.each([
		["editing another page field", createPageFieldsEdit({ defaultLang: "ar" })],
		["clearing a custom colour", createPageFieldsEdit({ bgColor: null })],
		[
			"moving an excess link to the top",
			createBlockEdit(createTestLink({ id: "link-8", position: 0 })),
		],
		["adding a hidden link", createBlockEdit(HIDDEN_LINK)],
		["deleting a link", createDeleteEdit("blocks", "link-1")],
		[
			"moving a smaller category to the top",
			createMenuCategoryEdit(createTestCategory({ id: "category-2", position: 0 })),
		],
	])("allows %s after a downgrade", (_description, edit) => {
		const content = applyPageEdit(downgradedContent, edit);

		expect(findExceededLimit(downgradedContent, content, "free")).toBeUndefined();
	});
});

describe("findExceededMaximum", () => {
	const maxCount = MAX_DOCUMENT_COUNTS.blocks;

	it.each([
		[maxCount - 1, maxCount, undefined],
		[maxCount, maxCount + 1, "blocks"],
		[maxCount + 1, maxCount + 1, undefined],
	])(
		"for a change from %i to %i blocks returns %s",
		(countBefore, countAfter, expectedCollection) => {
			const before = createTestContent({ blocks: createTestLinks(countBefore) });
			const after = createTestContent({ blocks: createTestLinks(countAfter) });

			expect(findExceededMaximum(before, after)).toBe(expectedCollection);
		},
	);
});
