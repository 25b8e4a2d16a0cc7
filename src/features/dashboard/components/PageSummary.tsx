import type { ReactNode } from "react";
import { View } from "react-native";
import { PageThumbnail } from "@/components/page/PageThumbnail";
import { usePublicContent } from "@/components/page/usePublicContent";
import { useSettingsStore } from "@/stores/settingsStore";
import { createThemedStyles } from "@/theme";

const THUMBNAIL_SIZES = {
	large: { width: 94, height: 150 },
	small: { width: 56, height: 84 },
};

interface PageSummaryProps {
	thumbnailSize: keyof typeof THUMBNAIL_SIZES;
	children: ReactNode;
}

/** A miniature of the page as visitors see it, with `children` beside it. */
export function PageSummary({ thumbnailSize, children }: PageSummaryProps): ReactNode {
	const styles = useStyles();
	const content = usePublicContent();
	const language = useSettingsStore((settings) => settings.appLanguage);
	return (
		<View style={styles.summary}>
			<PageThumbnail
				content={content}
				language={language}
				style={styles.thumbnail}
				{...THUMBNAIL_SIZES[thumbnailSize]}
			/>
			<View style={styles.details}>{children}</View>
		</View>
	);
}

const useStyles = createThemedStyles(({ shadows }) => ({
	summary: { flexDirection: "row", alignItems: "center", gap: 16 },
	thumbnail: { boxShadow: `${shadows.low}, ${shadows.medium}` },
	details: { flex: 1, gap: 4 },
}));
