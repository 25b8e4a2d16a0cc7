import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useAnimatedNumber, useTheme } from "@/theme";

const RING_OFFSET = 4;

interface SelectionRingProps {
	isVisible: boolean;
	/** The corner radius of the parent. */
	borderRadius: number;
}

/** Outlines its parent. The gap between them keeps the ring visible around any colour. */
export function SelectionRing({ isVisible, borderRadius }: SelectionRingProps): ReactNode {
	const { colors } = useTheme();
	const opacity = useAnimatedNumber(isVisible ? 1 : 0);
	const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
	return (
		<Animated.View
			style={[
				styles.ring,
				{ borderRadius: borderRadius + RING_OFFSET, borderColor: colors.accent },
				opacityStyle,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	ring: { position: "absolute", inset: -RING_OFFSET, borderWidth: 2, pointerEvents: "none" },
});
