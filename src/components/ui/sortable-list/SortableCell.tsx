import { type ReactNode, useLayoutEffect } from "react";
import type { ViewProps, ViewStyle } from "react-native";
import Animated, {
	useAnimatedReaction,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { STATE_TIMING } from "@/theme";
import { CellIndexContext, useDragContext } from "./dragContext";
import { getRowShift } from "./dragGeometry";

interface SortableCellProps extends ViewProps {
	index: number;
	style: ViewStyle & { top: number };
}

/**
 * FlashList's cell, positioned by one transform instead of `top`. React and the UI thread commit
 * in different frames, so exchanging a drag transform for a new `top` would flicker on drop.
 */
export function SortableCell({ index, style, ...viewProps }: SortableCellProps): ReactNode {
	const { pendingMove, draggedIndex } = useDragContext();
	const { top } = style;
	const translateY = useSharedValue(top);
	const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

	useLayoutEffect(() => {
		if (draggedIndex === null) translateY.set(top);
	}, [draggedIndex, top, translateY]);

	useAnimatedReaction(
		() => {
			const move = pendingMove.get();
			return (
				move && {
					top,
					shiftY: getRowShift(index, move),
				}
			);
		},
		(current, previous) => {
			if (!current) return;
			const targetY = current.top + current.shiftY;
			// `top` changes during a drag only when auto-scroll recycles this cell for another row.
			if (previous && current.top !== previous.top) translateY.set(targetY);
			else if (current.shiftY !== previous?.shiftY)
				translateY.set(withTiming(targetY, STATE_TIMING));
		},
	);

	return (
		<CellIndexContext value={index}>
			<Animated.View
				{...viewProps}
				style={[style, { top: 0, opacity: index === draggedIndex ? 0 : 1 }, positionStyle]}
			/>
		</CellIndexContext>
	);
}
