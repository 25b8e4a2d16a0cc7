import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { type HapticEffect, playHaptic } from "@/lib/haptics";
import { PRESS_TIMING, PRESSED_SCALE, STATE_TIMING } from "@/theme";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps
	extends Omit<PressableProps, "style" | "children" | "onPress" | "onPressIn" | "onPressOut"> {
	onPress(): void;
	haptic?: HapticEffect;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
}

/** The base of every control: it scales down while pressed and plays a haptic effect. */
export function Touchable({
	onPress,
	haptic = "press",
	role = "button",
	style,
	...pressableProps
}: TouchableProps): ReactNode {
	const scale = useSharedValue(1);
	const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

	function handlePress(): void {
		playHaptic(haptic);
		onPress();
	}

	return (
		<AnimatedPressable
			{...pressableProps}
			role={role}
			onPress={handlePress}
			onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
			onPressOut={() => scale.set(withTiming(1, STATE_TIMING))}
			style={[style, scaleStyle]}
		/>
	);
}
