import { createContext, use } from "react";
import type { SharedValue } from "react-native-reanimated";
import type { PendingMove } from "./dragGeometry";

/** "released" lasts until the next frame starts the drop animation, and "dropping" until that animation ends. */
export type DragPhase = "idle" | "dragging" | "released" | "dropping";

interface DragContextValue {
	phase: SharedValue<DragPhase>;
	/** The vertical distance that the pointer has moved since the drag began. */
	pointerOffsetY: SharedValue<number>;
	pendingMove: SharedValue<PendingMove | null>;
	draggedIndex: number | null;
	minIndex: number;
	maxIndex: number;
	startDrag(index: number): void;
	moveRow(fromIndex: number, toIndex: number): void;
}

export const DragContext = createContext<DragContextValue | null>(null);

/** The index that FlashList passes to renderItem is stale after a reorder, so each cell provides its own. */
export const CellIndexContext = createContext(0);

export function useDragContext(): DragContextValue {
	const context = use(DragContext);
	if (!context) throw new Error("useDragContext was called outside a SortableList");
	return context;
}
