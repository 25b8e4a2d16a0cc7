import { getThemeFont, type PageFontWeight, type ResolvedText } from "@wijha/domain";
import { detectTextLanguage } from "@wijha/page-renderer";
import type { ReactNode } from "react";
import type { TextProps } from "@/components/ui/Text";
import { PageText } from "../PageText";
import { usePageDesign } from "./PageDesignContext";

const LINE_HEIGHT_RATIOS = { en: 1.35, ar: 1.6 };

interface PageDesignTextProps
	extends ResolvedText,
		Pick<TextProps, "align" | "adjustsFontSizeToFit" | "numberOfLines" | "style"> {
	fontSize: number;
	weight?: PageFontWeight;
	/** A colour value. Defaults to the page's textPrimary. */
	color?: string;
}

/** Text in the font of the surrounding PageDesignContext. It is part of a picture, so it ignores the system text size. */
export function PageDesignText({
	text,
	language,
	fontSize,
	color,
	style,
	...textProps
}: PageDesignTextProps): ReactNode {
	const { theme, colors } = usePageDesign();
	const textLanguage = detectTextLanguage({ text, language });
	return (
		<PageText
			{...textProps}
			fontId={getThemeFont(theme, textLanguage)}
			allowFontScaling={false}
			style={[
				{
					fontSize,
					lineHeight: fontSize * LINE_HEIGHT_RATIOS[textLanguage],
					color: color ?? colors.textPrimary,
				},
				style,
			]}
		>
			{text}
		</PageText>
	);
}
