import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { sum } from "es-toolkit";
import {
	type ReactElement,
	type ReactNode,
	type Ref,
	useImperativeHandle,
	useRef,
	useState,
} from "react";
import {
	type LayoutChangeEvent,
	type NativeScrollEvent,
	type NativeSyntheticEvent,
	StyleSheet,
	View,
} from "react-native";
import { useAnimatedRef, useSharedValue } from "react-native-reanimated";
import { playHaptic } from "@/lib/haptics";
import { SIZES } from "@/theme";
import { DragContext, type DragPhase } from "./dragContext";
import type { PendingMove } from "./dragGeometry";
import { type DragLayout, LiftedRow } from "./LiftedRow";
import { SortableCell } from "./SortableCell";

export interface SortableListRef {
	scrollToRow(index: number): void;
}

interface SortableListProps<Item> {
	items: readonly Item[];
	/** A row is draggable when it contains a DragHandle. Rows are recycled, so they must hold no state. */
	renderRow(item: Item, isLifted: boolean): ReactNode;
	getRowHeight(item: Item): number;
	/** Rows of one type are recycled for each other, so all or none of them must have a DragHandle. */
	getRowType?(item: Item): string;
	/** toIndex is the row's index after the move. When `items` does not change, the row returns to fromIndex. */
	onMove(fromIndex: number, toIndex: number): void;
	rowGap?: number;
	/** The lowest index to which a row can move. */
	minIndex?: number;
	header?: ReactElement;
	footer?: ReactElement;
	emptyState?: ReactElement;
	bottomPadding?: number;
	ref?: Ref<SortableListRef>;
}

/** A virtualised list whose rows are reordered by dragging. */
export function SortableList<Item extends { id: string }>({
	items,
	renderRow,
	getRowHeight,
	getRowType,
	onMove,
	rowGap = 0,
	minIndex = 0,
	header,
	footer,
	emptyState,
	bottomPadding = 0,
	ref,
}: SortableListProps<Item>): ReactNode {
	const listRef = useAnimatedRef<FlashListRef<Item>>();
	const headerHeightRef = useRef(0);
	// FlashList's own offset is wrong from a change of the header's height until the next scroll event.
	const scrollOffsetRef = useRef(0);
	const phase = useSharedValue<DragPhase>("idle");
	const pointerOffsetY = useSharedValue(0);
	const pendingMove = useSharedValue<PendingMove | null>(null);
	const [drag, setDrag] = useState<{ item: Item; layout: DragLayout } | null>(null);

	useImperativeHandle(ref, () => ({
		scrollToRow: (index) => {
			// scrollToIndex never scrolls into the footer, so it would leave the last row under a floating button.
			if (index === items.length - 1) listRef.current?.scrollToEnd({ animated: true });
			else void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
		},
	}));

	// The items are read from the list, because depending on `items` would re-render every handle after each edit.
	function startDrag(fromIndex: number): void {
		const list = listRef.current;
		const item = list?.props.data?.[fromIndex];
		if (!list?.props.data || !item) {
			phase.set("idle");
			return;
		}
		const cellHeights = list.props.data.map((listItem) => getRowHeight(listItem) + rowGap);
		const viewportHeight = list.getWindowSize().height;
		const startScrollOffset = scrollOffsetRef.current;
		const lastRowBottom = headerHeightRef.current + sum(cellHeights);
		const layout = {
			fromIndex,
			rowTop: headerHeightRef.current + sum(cellHeights.slice(0, fromIndex)),
			rowHeight: getRowHeight(item),
			cellHeights,
			viewportHeight,
			startScrollOffset,
			maxScrollOffset: Math.max(lastRowBottom + bottomPadding - viewportHeight, startScrollOffset),
		};
		playHaptic("dragStart");
		setDrag({ item, layout });
	}

	function handleDrop(toIndex: number): void {
		// Another device can change `items` during the drag.
		const fromIndex = items.findIndex(({ id }) => id === drag?.item.id);
		if (fromIndex !== -1 && toIndex !== drag?.layout.fromIndex)
			onMove(fromIndex, Math.min(toIndex, items.length - 1));
		setDrag(null);
		phase.set("idle");
	}

	function handleHeaderLayout(event: LayoutChangeEvent): void {
		headerHeightRef.current = event.nativeEvent.layout.height;
	}

	function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
		scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
	}

	function renderItem({ item }: ListRenderItemInfo<Item>): ReactElement {
		return (
			<View style={{ height: getRowHeight(item), marginBottom: rowGap }}>
				{renderRow(item, false)}
			</View>
		);
	}

	const dragContext = {
		phase,
		pointerOffsetY,
		pendingMove,
		draggedIndex: drag?.layout.fromIndex ?? null,
		minIndex,
		maxIndex: items.length - 1,
		startDrag,
		moveRow: onMove,
	};
	return (
		<DragContext value={dragContext}>
			<View style={styles.container}>
				<FlashList
					ref={listRef}
					data={items}
					keyExtractor={(item) => item.id}
					getItemType={getRowType}
					renderItem={renderItem}
					CellRendererComponent={SortableCell}
					ListHeaderComponent={<View onLayout={handleHeaderLayout}>{header}</View>}
					ListFooterComponent={footer}
					ListEmptyComponent={emptyState}
					onScroll={handleScroll}
					scrollEnabled={drag === null}
					maintainVisibleContentPosition={{ disabled: true }}
					contentContainerStyle={{
						flexGrow: 1,
						paddingHorizontal: SIZES.screenMargin,
						paddingBottom: bottomPadding,
					}}
				/>
				{drag && (
					<LiftedRow layout={drag.layout} listRef={listRef} onDrop={handleDrop}>
						{renderRow(drag.item, true)}
					</LiftedRow>
				)}
			</View>
		</DragContext>
	);
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: "hidden" } });
