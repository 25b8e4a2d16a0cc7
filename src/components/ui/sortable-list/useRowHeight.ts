import { useWindowDimensions } from "react-native";
import { getMaxFontScale } from "@/theme";

/** Returns baseHeight plus the growth of the row's text, which is textHeight tall at the default system text size. */
export function useRowHeight(baseHeight: number, textHeight: number): number {
	const { fontScale } = useWindowDimensions();
	const textScale = Math.min(Math.max(fontScale, 1), getMaxFontScale("row"));
	return Math.round(baseHeight + textHeight * (textScale - 1));
}
