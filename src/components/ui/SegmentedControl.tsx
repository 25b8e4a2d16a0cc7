import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import {
	createThemedStyles,
	MAX_COMPACT_FONT_SCALE,
	RADII,
	SIZES,
	useAnimatedNumber,
	useLayoutDirection,
} from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const INDICATOR_INSET = 4;

interface SegmentOption<Value> {
	value: Value;
	label: string;
	icon?: LucideIcon;
	/** Tells screen readers what `icon` shows, such as that the option is locked. */
	accessibilityHint?: string;
}

interface SegmentedControlProps<Value> {
	/** Read by screen readers. */
	label: string;
	options: readonly SegmentOption<Value>[];
	value: Value;
	onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
	label,
	options,
	value,
	onChange,
}: SegmentedControlProps<Value>): ReactNode {
	const styles = useStyles();
	const offsetSign = useLayoutDirection() === "rtl" ? -1 : 1;
	const indicatorIndex = useAnimatedNumber(options.findIndex((option) => option.value === value));
	const indicatorStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: `${indicatorIndex.get() * offsetSign * 100}%` }],
	}));

	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			<Animated.View
				style={[styles.indicatorSlot, { width: `${100 / options.length}%` }, indicatorStyle]}
			>
				<View style={styles.indicator} />
			</Animated.View>
			{options.map((option) => {
				const isChecked = option.value === value;
				const color = isChecked ? "textPrimary" : "textSecondary";
				return (
					<Touchable
						key={option.value}
						role="radio"
						aria-checked={isChecked}
						accessibilityHint={option.accessibilityHint}
						haptic="selection"
						onPress={() => onChange(option.value)}
						style={styles.segment}
					>
						{option.icon && <Icon icon={option.icon} size={14} color={color} />}
						<Text
							variant="bodyMedium"
							color={color}
							align="center"
							maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
							numberOfLines={1}
							adjustsFontSizeToFit
							style={styles.label}
						>
							{option.label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	track: {
		flexDirection: "row",
		borderRadius: RADII.control,
		backgroundColor: colors.surfaceSecondary,
	},
	indicatorSlot: { position: "absolute", top: 0, bottom: 0, start: 0, padding: INDICATOR_INSET },
	indicator: {
		flex: 1,
		borderRadius: RADII.tile,
		backgroundColor: colors.surface,
		boxShadow: shadows.low,
	},
	segment: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
		minHeight: SIZES.headerButton,
		paddingHorizontal: INDICATOR_INSET,
	},
	label: { flexShrink: 1 },
}));
