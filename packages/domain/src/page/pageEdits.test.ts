import {
	createTestCategory,
	createTestContent,
	createTestItem,
	createTestLink,
	createTestLinks,
} from "../test";
import {
	applyPageEdit,
	applyPageEdits,
	createBlockEdit,
	createDeleteEdit,
	createMenuCategoryEdit,
	createMenuItemEdit,
	createPageFieldsEdit,
	pageEditSchema,
} from "./pageEdits";

const [firstLink, secondLink] = createTestLinks(2);
const content = createTestContent({ blocks: [firstLink, secondLink] });

describe("applyPageEdit", () => {
	it("changes only the given page fields", () => {
		const { page } = applyPageEdit(content, createPageFieldsEdit({ themeId: "oud" }));

		expect(page).toEqual({ ...content.page, themeId: "oud" });
	});

	it("inserts a new document by its position", () => {
		const link = createTestLink({ id: "new", position: firstLink.position + 1 });

		expect(applyPageEdit(content, createBlockEdit(link)).blocks).toEqual([
			firstLink,
			link,
			secondLink,
		]);
	});

	it("replaces the document with the same id", () => {
		const hiddenLink = { ...firstLink, hidden: true };

		expect(applyPageEdit(content, createBlockEdit(hiddenLink)).blocks).toEqual([
			hiddenLink,
			secondLink,
		]);
	});

	it.each([
		["deletes a document", firstLink.id, [secondLink]],
		["ignores the deletion of an unknown id", "unknown", [firstLink, secondLink]],
	])("%s", (_description, id, expectedBlocks) => {
		expect(applyPageEdit(content, createDeleteEdit("blocks", id)).blocks).toEqual(expectedBlocks);
	});

	it("keeps the identity of everything that it does not change", () => {
		const result = applyPageEdit(content, createBlockEdit({ ...firstLink, hidden: true }));

		expect(result.blocks[1]).toBe(secondLink);
		expect(result.page).toBe(content.page);
		expect(result.menuItems).toBe(content.menuItems);
	});
});

describe("applyPageEdits", () => {
	const edits = [createDeleteEdit("blocks", firstLink.id), createBlockEdit(firstLink)];

	it.each([
		["restores a document that is set after its deletion", edits, [firstLink, secondLink]],
		["deletes a document that is deleted after it is set", edits.toReversed(), [secondLink]],
	])("%s", (_description, orderedEdits, expectedBlocks) => {
		expect(applyPageEdits(content, orderedEdits).blocks).toEqual(expectedBlocks);
	});

	it("does not mutate its input", () => {
		const expectedContent = structuredClone(content);

		applyPageEdits(content, [edits[0], createPageFieldsEdit({ themeId: "oud" })]);

		expect(content).toEqual(expectedContent);
	});
});

describe("pageEditSchema", () => {
	it.each([
		createPageFieldsEdit({ avatarUrl: null }),
		createBlockEdit(firstLink),
		createMenuCategoryEdit(createTestCategory()),
		createMenuItemEdit(createTestItem()),
		createDeleteEdit("menuItems", "item-1"),
	])("reads a $type edit back from JSON (case %#)", (edit) => {
		expect(pageEditSchema.parse(JSON.parse(JSON.stringify(edit)))).toStrictEqual(edit);
	});

	it("drops a server-written page field", () => {
		const edit = { type: "updatePage", fields: { status: "published" } };

		expect(pageEditSchema.parse(edit)).toEqual(createPageFieldsEdit({}));
	});

	it.each([
		["a document of another collection", createMenuItemEdit(firstLink)],
		["a path as an id", createDeleteEdit("blocks", "a/b")],
		[
			"a 61-character label",
			createBlockEdit({ ...firstLink, label: { ar: "", en: "x".repeat(61) } }),
		],
		["a javascript: target", createBlockEdit({ ...firstLink, target: "javascript:alert(1)" })],
		["a menu block with another id", createBlockEdit({ ...firstLink, type: "menu" })],
		["a price without decimals", createMenuItemEdit(createTestItem({ price: "12" }))],
		["a named colour", createPageFieldsEdit({ bgColor: "red" })],
		["opening hours for one weekday", createPageFieldsEdit({ openingHours: { sunday: [] } })],
	])("refuses %s", (_description, edit) => {
		expect(pageEditSchema.safeParse(edit).success).toBe(false);
	});
});
