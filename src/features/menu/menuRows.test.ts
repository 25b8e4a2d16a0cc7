import { createTestContent, createTestMenu } from "@wijha/domain/test";
import { findDropTarget, listMenuRows } from "./menuRows";

// 0 header, 1 item-1, 2 item-2, 3 add, 4 header, 5 item-3, 6 item-4, 7 add.
const ROWS = listMenuRows(createTestContent(createTestMenu(4, 2)), "pro");

describe("findDropTarget", () => {
	it.each([
		["within its category", 1, 2, "category-1", 1],
		["between the items of another category", 1, 5, "category-2", 1],
		["down past the end of its card", 2, 3, "category-2", 0],
		["up past its header", 5, 4, "category-1", 2],
		["below the last card", 1, 7, "category-2", 2],
	])(
		"resolves an item that moves %s",
		(_description, fromIndex, toIndex, categoryId, itemIndex) => {
			expect(findDropTarget(ROWS, fromIndex, toIndex)).toEqual({ categoryId, itemIndex });
		},
	);
});
