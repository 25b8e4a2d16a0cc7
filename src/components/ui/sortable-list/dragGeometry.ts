/** The distance from an edge of the viewport within which a dragged row scrolls the list. */
const AUTO_SCROLL_ZONE = 72;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 1;

interface DropTarget {
	toIndex: number;
	/** The distance from the dragged row's original top to its top at toIndex. */
	offsetY: number;
}

/** The move that a drop would make now. */
export interface PendingMove extends DropTarget {
	fromIndex: number;
	cellHeight: number;
}

/** Finds where the row at fromIndex lands after dragOffsetY. It passes a row once it covers half of it. */
export function findDropTarget(
	cellHeights: readonly number[],
	fromIndex: number,
	minIndex: number,
	dragOffsetY: number,
): DropTarget {
	"worklet";
	const step = dragOffsetY < 0 ? -1 : 1;
	let toIndex = fromIndex;
	let passedHeight = 0;
	while (toIndex + step >= minIndex) {
		const nextHeight = cellHeights[toIndex + step];
		if (nextHeight === undefined || Math.abs(dragOffsetY) < passedHeight + nextHeight / 2) break;
		passedHeight += nextHeight;
		toIndex += step;
	}
	return { toIndex, offsetY: step * passedHeight };
}

/** Returns the distance by which `move` displaces the row at `index`. */
export function getRowShift(index: number, move: PendingMove): number {
	"worklet";
	const { fromIndex, toIndex, offsetY, cellHeight } = move;
	if (index === fromIndex) return offsetY;
	if (index > fromIndex && index <= toIndex) return -cellHeight;
	return index < fromIndex && index >= toIndex ? cellHeight : 0;
}

/** Returns the scroll velocity in points per millisecond. It grows as the dragged row nears an edge of the viewport. */
export function getAutoScrollVelocity(rowCenterY: number, viewportHeight: number): number {
	"worklet";
	const topOverlap = Math.min(Math.max(AUTO_SCROLL_ZONE - rowCenterY, 0), AUTO_SCROLL_ZONE);
	const bottomOverlap = Math.min(
		Math.max(rowCenterY - viewportHeight + AUTO_SCROLL_ZONE, 0),
		AUTO_SCROLL_ZONE,
	);
	return ((bottomOverlap - topOverlap) / AUTO_SCROLL_ZONE) * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
