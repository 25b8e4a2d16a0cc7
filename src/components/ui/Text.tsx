import { hasArabicLetters } from "@wijha/domain";
import { Children, type ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type ColorName, getMaxFontScale, getTextStyle, type TextVariant, useTheme } from "@/theme";

export interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	color?: ColorName;
	align?: "start" | "center" | "end";
}

/** Text that contains Arabic letters takes the Arabic font and line height, whatever the app's language. */
export function Text({
	variant = "body",
	color = "textPrimary",
	align = "start",
	style,
	children,
	...textProps
}: TextProps): ReactNode {
	const { colors } = useTheme();
	const isArabic = Children.toArray(children).some(
		(child) => typeof child === "string" && hasArabicLetters(child),
	);
	return (
		<NativeText
			maxFontSizeMultiplier={getMaxFontScale(variant)}
			{...textProps}
			style={[
				getTextStyle(variant, isArabic ? "ar" : "en"),
				{ color: colors[color], textAlign: align },
				style,
			]}
		>
			{children}
		</NativeText>
	);
}
