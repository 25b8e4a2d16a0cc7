import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colorKit } from "reanimated-color-picker";

const CHANNELS = [
	{ name: "hue", key: "h", maxValue: 359, step: 10, unit: "°" },
	{ name: "saturation", key: "s", maxValue: 100, step: 5, unit: "%" },
	{ name: "brightness", key: "v", maxValue: 100, step: 5, unit: "%" },
] as const;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface ScreenReaderSlidersProps {
	color: string;
	onChange(color: string): void;
}

/** Invisible sliders that fill their parent. They replace the colour picker's own, whose spoken values are only in English. */
export function ScreenReaderSliders({ color, onChange }: ScreenReaderSlidersProps): ReactNode {
	const { t } = useTranslation();
	const hsv = colorKit.HSV(color).object(false);
	return (
		<View style={StyleSheet.absoluteFill}>
			{CHANNELS.map(({ name, key, maxValue, step, unit }) => (
				<View
					key={name}
					accessible
					accessibilityRole="adjustable"
					aria-label={t(`theme.colors.channels.${name}`)}
					aria-valuemin={0}
					aria-valuemax={maxValue}
					aria-valuenow={Math.round(hsv[key])}
					aria-valuetext={`${Math.round(hsv[key])}${unit}`}
					accessibilityActions={ACCESSIBILITY_ACTIONS}
					onAccessibilityAction={({ nativeEvent }) => {
						const value = hsv[key] + (nativeEvent.actionName === "increment" ? step : -step);
						onChange(colorKit.HEX({ ...hsv, [key]: clamp(value, 0, maxValue) }));
					}}
					style={styles.slider}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({ slider: { flex: 1 } });
