import type { Language, PageContent } from "@wijha/domain";
import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";
import { PageThumbnail } from "@/components/page/PageThumbnail";
import { createThemedStyles, RADII } from "@/theme";
import { addSampleLinks } from "../sampleLinks";

/** At this ratio the header and the first buttons of a page are in view. */
const PAGE_WIDTH_RATIO = 0.64;

interface MiniPreviewProps {
	content: PageContent;
	language: Language;
	height: number;
	/** Absolutely positioned controls. */
	children?: ReactNode;
}

export function MiniPreview({ content, language, height, children }: MiniPreviewProps): ReactNode {
	const styles = useStyles();
	// The colour picker changes `content` on every frame of a drag.
	const deferredContent = useDeferredValue(content);
	return (
		<View style={[styles.container, { height, paddingTop: height * 0.055 }]}>
			<PageThumbnail
				content={addSampleLinks(deferredContent)}
				language={language}
				width={height * PAGE_WIDTH_RATIO}
				height={height * 1.1}
				style={styles.page}
			/>
			{children}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	container: {
		alignItems: "center",
		overflow: "hidden",
		borderRadius: RADII.sheet,
		backgroundColor: colors.surfaceSecondary,
	},
	page: { boxShadow: shadows.high },
}));
