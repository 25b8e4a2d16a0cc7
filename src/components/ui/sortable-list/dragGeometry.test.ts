import { findDropTarget, getAutoScrollVelocity, getRowShift } from "./dragGeometry";

const CELL_HEIGHTS = [80, 50, 80, 80];

describe("findDropTarget", () => {
	it.each([
		["stays before covering half of the next row", 0, 24, { toIndex: 0, offsetY: 0 }],
		["passes a row after covering half of it", 0, 25, { toIndex: 1, offsetY: 50 }],
		["sums the heights of the passed rows", 0, 90, { toIndex: 2, offsetY: 130 }],
		["moves up for a negative offset", 3, -110, { toIndex: 1, offsetY: -130 }],
		["stops at the last row", 1, 5000, { toIndex: 3, offsetY: 160 }],
		["stops at the first row", 2, -5000, { toIndex: 0, offsetY: -130 }],
	])("%s", (_name, fromIndex, dragOffsetY, expectedTarget) => {
		expect(findDropTarget(CELL_HEIGHTS, fromIndex, 0, dragOffsetY)).toEqual(expectedTarget);
	});

	it("stops at minIndex", () => {
		expect(findDropTarget(CELL_HEIGHTS, 3, 1, -5000).toIndex).toBe(1);
	});
});

describe("getRowShift", () => {
	it.each([
		[{ fromIndex: 0, toIndex: 2, offsetY: 130, cellHeight: 80 }, [130, -80, -80, 0]],
		[{ fromIndex: 3, toIndex: 1, offsetY: -130, cellHeight: 80 }, [0, 80, 80, -130]],
		[{ fromIndex: 1, toIndex: 1, offsetY: 0, cellHeight: 50 }, [0, 0, 0, 0]],
	])("shifts only the rows from fromIndex to toIndex of %j", (move, expectedShifts) => {
		expect(CELL_HEIGHTS.map((_, index) => getRowShift(index, move))).toEqual(expectedShifts);
	});
});

describe("getAutoScrollVelocity", () => {
	it.each([
		[300, 0],
		[36, -0.5],
		[-200, -1],
		[564, 0.5],
		[900, 1],
	])("at rowCenterY %i of 600 is %d", (rowCenterY, expectedVelocity) => {
		expect(getAutoScrollVelocity(rowCenterY, 600)).toBe(expectedVelocity);
	});
});
