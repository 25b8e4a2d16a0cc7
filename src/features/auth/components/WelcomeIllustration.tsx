import type { Language, PageContent } from "@wijha/domain";
import { type ReactNode, useEffect, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withTiming,
} from "react-native-reanimated";
import { PageThumbnail } from "@/components/page/PageThumbnail";
import { createThemedStyles, SIZES, STATE_TIMING } from "@/theme";
import { CAFE_PAGE, CREATOR_PAGE, SALON_PAGE } from "../samplePages";

const PAGE_HEIGHT_RATIO = 2.03;
/** The three pages together, in widths of the front page. */
const TOTAL_WIDTH_RATIO = 2.38;
const SIDE_PAGE = { offsetXRatio: 0.55, offsetYRatio: 0.1, rotationDegrees: 9, scale: 0.87 };
const ENTRANCE_DELAY_MS = 250;
const ENTRANCE_TIMING = { ...STATE_TIMING, duration: 900 };

/** Three sample pages, as large as the free space allows. The front one is in `language`. */
export function WelcomeIllustration({ language }: { language: Language }): ReactNode {
	const styles = useStyles();
	const [pageWidth, setPageWidth] = useState(0);

	function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		setPageWidth(
			Math.floor(Math.min(layout.width / TOTAL_WIDTH_RATIO, layout.height / PAGE_HEIGHT_RATIO)),
		);
	}

	// Each side page is in the language whose lines start on its uncovered side.
	return (
		<View onLayout={handleLayout} style={styles.container}>
			{pageWidth > 0 && (
				<>
					<SamplePage content={SALON_PAGE} language="en" width={pageWidth} offsetSign={-1} />
					<SamplePage content={CREATOR_PAGE} language="ar" width={pageWidth} offsetSign={1} />
					<SamplePage content={CAFE_PAGE} language={language} width={pageWidth} offsetSign={0} />
				</>
			)}
		</View>
	);
}

interface SamplePageProps {
	content: PageContent;
	language: Language;
	width: number;
	/** Where the page moves from the centre: -1 is left, 1 is right. */
	offsetSign: -1 | 0 | 1;
}

function SamplePage({ content, language, width, offsetSign }: SamplePageProps): ReactNode {
	const styles = useStyles();
	const offset = useSharedValue(0);
	useEffect(() => {
		offset.set(withDelay(ENTRANCE_DELAY_MS, withTiming(offsetSign, ENTRANCE_TIMING)));
	}, [offset, offsetSign]);

	const animatedStyle = useAnimatedStyle(() => {
		const distance = Math.abs(offset.get());
		return {
			transform: [
				{ translateX: offset.get() * width * SIDE_PAGE.offsetXRatio },
				{ translateY: distance * width * SIDE_PAGE.offsetYRatio },
				{ rotate: `${offset.get() * SIDE_PAGE.rotationDegrees}deg` },
				{ scale: 1 - distance * (1 - SIDE_PAGE.scale) },
			],
		};
	});

	return (
		<Animated.View style={[styles.page, animatedStyle]}>
			<PageThumbnail
				content={content}
				language={language}
				width={width}
				height={width * PAGE_HEIGHT_RATIO}
				style={styles.thumbnail}
			/>
		</Animated.View>
	);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	container: {
		flex: 1,
		minHeight: 140,
		alignItems: "center",
		justifyContent: "center",
		marginHorizontal: -SIZES.screenMargin,
		marginBottom: 6,
	},
	page: { position: "absolute" },
	// The ring separates a dark page from the dark background.
	thumbnail: { boxShadow: `0px 0px 0px 1px ${colors.border}, ${shadows.high}` },
}));
