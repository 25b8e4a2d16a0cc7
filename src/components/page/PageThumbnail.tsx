import { getTextDirection, type Language, type PageContent, resolvePageTheme } from "@wijha/domain";
import { type ReactNode, useId } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { DirectionScope } from "@/theme";
import { createPageDesign, PageDesignContext, usePageDesign } from "./design/PageDesignContext";
import { ScaledView } from "./design/ScaledView";
import { ThumbnailBlocks } from "./thumbnail/ThumbnailBlocks";
import { ThumbnailHeader } from "./thumbnail/ThumbnailHeader";
import { useCurrentMinute } from "./useCurrentMinute";

// The thumbnail's parts use the CSS pixel values of the page's style sheet at this viewport width.
const PAGE_WIDTH = 390;
const GRADIENT_HEIGHT = 340;
const CORNER_RADIUS_RATIO = 0.11;

interface PageThumbnailProps {
	/** Drawn as given: the caller applies the plan's limits. */
	content: PageContent;
	language: Language;
	width: number;
	height: number;
	style?: StyleProp<ViewStyle>;
}

/** A decorative miniature of the top of the public page, in native views. */
export function PageThumbnail({
	content,
	language,
	width,
	height,
	style,
}: PageThumbnailProps): ReactNode {
	const now = useCurrentMinute();
	const design = createPageDesign(resolvePageTheme(content.page));
	const frameStyle: ViewStyle = {
		borderRadius: width * CORNER_RADIUS_RATIO,
		backgroundColor: design.colors.background,
		outlineWidth: 1,
		outlineStyle: "solid",
		outlineColor: design.colors.border,
	};
	return (
		<ScaledView width={width} height={height} layoutWidth={PAGE_WIDTH} style={[frameStyle, style]}>
			<PageDesignContext value={design}>
				<HeaderGradient />
				<DirectionScope direction={getTextDirection(language)} style={styles.page}>
					<ThumbnailHeader page={content.page} language={language} now={now} />
					<ThumbnailBlocks content={content} language={language} now={now} />
				</DirectionScope>
			</PageDesignContext>
		</ScaledView>
	);
}

function HeaderGradient(): ReactNode {
	const { colors } = usePageDesign();
	const gradientId = useId();
	return (
		<View style={styles.gradient}>
			<Svg width={PAGE_WIDTH} height={GRADIENT_HEIGHT}>
				<Defs>
					<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
						<Stop offset="0" stopColor={colors.backgroundTint} />
						<Stop offset="1" stopColor={colors.background} />
					</LinearGradient>
				</Defs>
				<Rect width={PAGE_WIDTH} height={GRADIENT_HEIGHT} fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	gradient: { position: "absolute", top: 0 },
	page: { flex: 1, paddingHorizontal: 20 },
});
