import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, type StyleProp, View, type ViewStyle } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { RADII, useTheme } from "@/theme";

/** Pulses its SkeletonBlock children, and is announced as one loading indicator. */
export function Skeleton({
	style,
	children,
}: {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}): ReactNode {
	const { t } = useTranslation();
	const opacity = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
	useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
	return (
		<Animated.View
			accessible
			role="progressbar"
			aria-label={t("common.loading")}
			style={[{ gap: 12 }, style, pulseStyle]}
		>
			{children}
		</Animated.View>
	);
}

interface SkeletonBlockProps {
	height: number;
	width?: DimensionValue;
	borderRadius?: number;
}

export function SkeletonBlock({
	height,
	width,
	borderRadius = RADII.card,
}: SkeletonBlockProps): ReactNode {
	const { colors } = useTheme();
	return <View style={{ height, width, borderRadius, backgroundColor: colors.surfaceSecondary }} />;
}
