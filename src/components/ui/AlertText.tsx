import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { Text, type TextProps } from "./Text";

/** An error or warning that screen readers announce when it appears or changes. */
export function AlertText({ children, ...textProps }: TextProps & { children: string }): ReactNode {
	useEffect(() => {
		// iOS has no live regions.
		if (Platform.OS === "ios")
			AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
	}, [children]);
	return (
		<Text {...textProps} role="alert" aria-live="polite">
			{children}
		</Text>
	);
}
