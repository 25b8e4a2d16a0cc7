import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { Text } from "@/components/ui/Text";
import { createThemedStyles, RADII } from "@/theme";

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_TIMING = { duration: 480 };

export function PendingIndicator({ label }: { label: string }): ReactNode {
	const styles = useStyles();
	return (
		<View accessible role="progressbar" aria-label={label} style={styles.indicator}>
			{DOT_DELAYS_MS.map((delayMs) => (
				<PulsingDot key={delayMs} delayMs={delayMs} />
			))}
			<Text color="textSecondary" style={styles.label}>
				{label}
			</Text>
		</View>
	);
}

function PulsingDot({ delayMs }: { delayMs: number }): ReactNode {
	const styles = useStyles();
	const opacity = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
	useEffect(
		() => opacity.set(withDelay(delayMs, withRepeat(withTiming(0.25, PULSE_TIMING), -1, true))),
		[opacity, delayMs],
	);
	return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
	indicator: { flexDirection: "row", alignItems: "center", gap: 4, minHeight: 32 },
	dot: { width: 7, height: 7, borderRadius: RADII.full, backgroundColor: colors.accent },
	label: { marginStart: 6 },
}));
