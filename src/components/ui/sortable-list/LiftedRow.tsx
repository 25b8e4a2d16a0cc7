import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect } from "react";
import Animated, {
	type AnimatedRef,
	clamp,
	scrollTo,
	useAnimatedStyle,
	useFrameCallback,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { playHaptic } from "@/lib/haptics";
import {
	createThemedStyles,
	EXIT_DURATION_MS,
	PRESS_TIMING,
	RADII,
	SIZES,
	STATE_TIMING,
} from "@/theme";
import { useDragContext } from "./dragContext";
import { findDropTarget, getAutoScrollVelocity } from "./dragGeometry";

const LIFTED_SCALE = 1.03;
const DROP_TIMING = { ...STATE_TIMING, duration: EXIT_DURATION_MS };

/** The list's dimensions when a drag began. */
export interface DragLayout {
	fromIndex: number;
	/** The top of the dragged row within the scroll content. */
	rowTop: number;
	rowHeight: number;
	/** The height of each row, including the gap below it. */
	cellHeights: number[];
	viewportHeight: number;
	startScrollOffset: number;
	/** Where auto-scroll stops. */
	maxScrollOffset: number;
}

interface LiftedRowProps<Item> {
	layout: DragLayout;
	listRef: AnimatedRef<FlashListRef<Item>>;
	/** Called after the drop animation. */
	onDrop(toIndex: number): void;
	children: ReactNode;
}

/**
 * A copy of the dragged row above the list, where recycling cannot reach it. While it is mounted
 * it follows the pointer, scrolls the list and finds the drop target, all on the UI thread.
 */
export function LiftedRow<Item>({
	layout,
	listRef,
	onDrop,
	children,
}: LiftedRowProps<Item>): ReactNode {
	const styles = useStyles();
	const { phase, pointerOffsetY, pendingMove, minIndex } = useDragContext();
	const {
		fromIndex,
		rowTop,
		rowHeight,
		cellHeights,
		viewportHeight,
		startScrollOffset,
		maxScrollOffset,
	} = layout;
	const startY = rowTop - startScrollOffset;
	const translateY = useSharedValue(startY);
	const scrollOffset = useSharedValue(startScrollOffset);
	const scale = useSharedValue(1);
	const liftedStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: translateY.get() }, { scale: scale.get() }],
	}));
	useEffect(() => scale.set(withTiming(LIFTED_SCALE, PRESS_TIMING)), [scale]);

	function scrollNearEdges(elapsedMs: number): void {
		"worklet";
		const velocity = getAutoScrollVelocity(translateY.get() + rowHeight / 2, viewportHeight);
		// A row that is picked up near an edge scrolls only after it moves towards that edge.
		if (velocity * pointerOffsetY.get() <= 0) return;
		scrollOffset.set(clamp(scrollOffset.get() + velocity * elapsedMs, 0, maxScrollOffset));
		scrollTo(listRef, 0, scrollOffset.get(), false);
	}

	useFrameCallback(({ timeSincePreviousFrame }) => {
		if (phase.get() !== "dragging" && phase.get() !== "released") return;
		translateY.set(startY + pointerOffsetY.get());
		scrollNearEdges(timeSincePreviousFrame ?? 0);

		const originY = rowTop - scrollOffset.get();
		const { toIndex, offsetY } = findDropTarget(
			cellHeights,
			fromIndex,
			minIndex,
			translateY.get() - originY,
		);
		if (toIndex !== (pendingMove.get()?.toIndex ?? fromIndex)) {
			pendingMove.set({
				fromIndex,
				toIndex,
				offsetY,
				cellHeight: cellHeights[fromIndex] ?? rowHeight,
			});
			scheduleOnRN(playHaptic, "selection");
		}

		if (phase.get() === "released") {
			phase.set("dropping");
			scale.set(withTiming(1, DROP_TIMING));
			translateY.set(
				withTiming(originY + offsetY, DROP_TIMING, () => {
					pendingMove.set(null);
					scheduleOnRN(onDrop, toIndex);
				}),
			);
		}
	});

	return (
		<Animated.View aria-hidden style={[styles.row, { height: rowHeight }, liftedStyle]}>
			{children}
		</Animated.View>
	);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	row: {
		position: "absolute",
		top: 0,
		start: SIZES.screenMargin,
		end: SIZES.screenMargin,
		pointerEvents: "none",
		borderRadius: RADII.card,
		backgroundColor: colors.surface,
		boxShadow: shadows.high,
	},
}));
