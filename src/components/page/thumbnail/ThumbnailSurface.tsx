import { BUTTON_RADII } from "@wijha/domain";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADII } from "@/theme";
import { usePageDesign } from "../design/PageDesignContext";

interface ThumbnailSurfaceProps extends Pick<ViewProps, "style" | "children"> {
	shape: "button" | "card" | "chip";
}

/** A bordered row in the page's surface colour, with the corners of its button style. */
export function ThumbnailSurface({ shape, style, children }: ThumbnailSurfaceProps): ReactNode {
	const { theme, colors } = usePageDesign();
	const buttonRadius = BUTTON_RADII[theme.buttonStyle];
	const radii = {
		button: buttonRadius,
		card: Math.min(buttonRadius, RADII.card),
		chip: theme.buttonStyle === "square" ? buttonRadius : BUTTON_RADII.pill,
	};
	return (
		<View
			style={[
				{
					flexDirection: "row",
					alignItems: "center",
					justifyContent: "center",
					borderWidth: 1,
					borderColor: colors.border,
					borderRadius: radii[shape],
					backgroundColor: colors.surface,
				},
				style,
			]}
		>
			{children}
		</View>
	);
}
