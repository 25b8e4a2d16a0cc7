import { type DerivedValue, Easing, useDerivedValue, withTiming } from "react-native-reanimated";

// Reanimated skips these animations when the system's Reduce Motion setting is on.
export const STATE_TIMING = { duration: 350, easing: Easing.bezier(0.2, 0.8, 0.2, 1) };
export const PRESS_TIMING = { duration: 100 };
export const EXIT_DURATION_MS = 220;
export const PRESSED_SCALE = 0.97;

/** Returns a value that starts at targetValue and animates to each new one. */
export function useAnimatedNumber(targetValue: number): DerivedValue<number> {
	return useDerivedValue(() => withTiming(targetValue, STATE_TIMING));
}
