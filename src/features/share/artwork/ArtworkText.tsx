import {
	getOtherLanguage,
	getTextDirection,
	type PageFontWeight,
	type ResolvedText,
} from "@wijha/domain";
import { resolvePageName } from "@wijha/page-renderer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePageDesign } from "@/components/page/design/PageDesignContext";
import { PageDesignText } from "@/components/page/design/PageDesignText";
import { DirectionScope } from "@/theme";
import type { ArtworkPartProps } from "./artworkSubject";
import { fitText } from "./fitText";

const TEXT_WIDTH = 72;
const MIN_FONT_SIZE = 2.8;

/** The name in the page's default language, and under it the other language's name when that differs. */
export function ArtworkNames({ subject: { page, handle }, unit }: ArtworkPartProps): ReactNode {
	const { colors } = usePageDesign();
	const primaryName = resolvePageName(page, page.defaultLang, handle);
	const secondaryName = resolvePageName(page, getOtherLanguage(page.defaultLang), handle);
	return (
		<View>
			<ArtworkLine {...primaryName} unit={unit} maxFontSize={7.6} />
			{secondaryName.text !== primaryName.text && (
				<ArtworkLine {...secondaryName} unit={unit} maxFontSize={5.4} color={colors.textAccent} />
			)}
		</View>
	);
}

/** The invitation to scan, in both languages whatever the app's language. */
export function ArtworkCaptions({ subject: { page, hasMenu }, unit }: ArtworkPartProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View>
			{[page.defaultLang, getOtherLanguage(page.defaultLang)].map((language) => (
				<ArtworkLine
					key={language}
					text={t(hasMenu ? "share.captions.menu" : "share.captions.links", { lng: language })}
					language={language}
					unit={unit}
					maxFontSize={3.9}
				/>
			))}
		</View>
	);
}

export function ArtworkUrl({ subject, unit }: ArtworkPartProps): ReactNode {
	const { colors } = usePageDesign();
	return (
		<ArtworkLine
			text={subject.displayUrl}
			language="en"
			unit={unit}
			maxFontSize={3}
			weight="regular"
			color={colors.textSecondary}
		/>
	);
}

interface ArtworkLineProps extends ResolvedText {
	unit: number;
	/** In units. */
	maxFontSize: number;
	weight?: PageFontWeight;
	color?: string;
}

function ArtworkLine({ unit, maxFontSize, ...textProps }: ArtworkLineProps): ReactNode {
	const { fontSize, numberOfLines } = fitText(textProps.text, {
		width: TEXT_WIDTH,
		minFontSize: MIN_FONT_SIZE,
		maxFontSize,
	});
	return (
		<DirectionScope
			direction={getTextDirection(textProps.language)}
			style={{ width: TEXT_WIDTH * unit }}
		>
			<PageDesignText
				{...textProps}
				fontSize={fontSize * unit}
				numberOfLines={numberOfLines}
				adjustsFontSizeToFit
				align="center"
			/>
		</DirectionScope>
	);
}
