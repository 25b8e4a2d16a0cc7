import type { FontId, PageFontWeight } from "@wijha/domain";
import type { ReactNode } from "react";
import { Text, type TextProps } from "@/components/ui/Text";
import { usePageFontFamily } from "./design/usePageFontFamily";

interface PageTextProps extends TextProps {
	fontId: FontId;
	weight?: PageFontWeight;
}

/** Text in one of the page fonts. It shows in the interface font until that font has loaded. */
export function PageText({
	fontId,
	weight = "bold",
	style,
	...textProps
}: PageTextProps): ReactNode {
	const fontFamily = usePageFontFamily(fontId, weight);
	return <Text {...textProps} style={[fontFamily !== undefined && { fontFamily }, style]} />;
}
