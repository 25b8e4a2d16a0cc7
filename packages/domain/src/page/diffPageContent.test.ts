import fc from "fast-check";
import { createTestContent, createTestLinks, createTestMenu } from "../test";
import { diffPageContent } from "./diffPageContent";
import { applyPageEdits, createBlockEdit, createPageFieldsEdit } from "./pageEdits";

const content = createTestContent({ ...createTestMenu(4, 2), blocks: createTestLinks(4) });

it("returns no edit for equal content", () => {
	expect(diffPageContent(content, JSON.parse(JSON.stringify(content)))).toEqual([]);
});

it("returns only the changed fields and documents", () => {
	const edits = [
		createPageFieldsEdit({ themeId: "oud" }),
		createBlockEdit({ ...content.blocks[2], hidden: true }),
	];

	expect(diffPageContent(content, applyPageEdits(content, edits))).toEqual(edits);
});

it("returns edits that turn any source into any target", () => {
	const contentArbitrary = fc
		.record({
			page: fc.record({ themeId: fc.constantFrom("oud", "rose"), hideBadge: fc.boolean() }),
			blocks: fc
				.tuple(fc.subarray(content.blocks), fc.boolean())
				.map(([blocks, hidden]) => blocks.map((block) => ({ ...block, hidden }))),
			menuCategories: fc.subarray(content.menuCategories),
			menuItems: fc.subarray(content.menuItems),
		})
		.map(createTestContent);
	const property = fc.property(contentArbitrary, contentArbitrary, (source, target) => {
		expect(applyPageEdits(source, diffPageContent(source, target))).toEqual(target);
	});

	fc.assert(property, { seed: 1 });
});
