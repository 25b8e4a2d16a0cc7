import type { ReactNode } from "react";
import Animated, { interpolateColor, useAnimatedStyle } from "react-native-reanimated";
import {
	createThemedStyles,
	RADII,
	SIZES,
	useAnimatedNumber,
	useLayoutDirection,
	useTheme,
} from "@/theme";
import { Touchable } from "./Touchable";

const TRACK_WIDTH = 44;
const TRACK_PADDING = 3;
const THUMB_SIZE = 20;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
	/** Read by screen readers. */
	label: string;
	isChecked: boolean;
	onChange(isChecked: boolean): void;
}

/** The platform's switch follows the device's direction and cannot mirror with a DirectionScope. */
export function Switch({ label, isChecked, onChange }: SwitchProps): ReactNode {
	const styles = useStyles();
	const { control, accent } = useTheme().colors;
	const thumbTravel = useLayoutDirection() === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
	const progress = useAnimatedNumber(isChecked ? 1 : 0);
	const trackStyle = useAnimatedStyle(() => ({
		backgroundColor: interpolateColor(progress.get(), [0, 1], [control, accent]),
	}));
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: progress.get() * thumbTravel }],
	}));

	return (
		<Touchable
			role="switch"
			aria-label={label}
			aria-checked={isChecked}
			haptic="selection"
			onPress={() => onChange(!isChecked)}
			style={styles.touchTarget}
		>
			<Animated.View style={[styles.track, trackStyle]}>
				<Animated.View style={[styles.thumb, thumbStyle]} />
			</Animated.View>
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ shadows }) => ({
	touchTarget: { minHeight: SIZES.touchTarget, justifyContent: "center" },
	track: {
		flexDirection: "row",
		width: TRACK_WIDTH,
		padding: TRACK_PADDING,
		borderRadius: RADII.full,
	},
	thumb: {
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		borderRadius: RADII.full,
		backgroundColor: "#FFFFFF",
		boxShadow: shadows.low,
	},
}));
