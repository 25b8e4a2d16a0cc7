import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

interface ScaledViewProps {
	width: number;
	height: number;
	/** The width at which `children` are laid out, before they are scaled to `width`. */
	layoutWidth: number;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** Shows `children` as a picture: scaled, clipped, and hidden from touches and screen readers. */
export function ScaledView({
	width,
	height,
	layoutWidth,
	style,
	children,
}: ScaledViewProps): ReactNode {
	const scale = width / layoutWidth;
	return (
		<View aria-hidden style={[styles.frame, { width, height }, style]}>
			<View style={{ width: layoutWidth, height: height / scale, transform: [{ scale }] }}>
				{children}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	// A transform scales around the centre, so centring aligns the result in both layout directions.
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		pointerEvents: "none",
	},
});
