import {
	formatOpeningStatus,
	getOpeningStatus,
	getOtherLanguage,
	hasLocalizedText,
	type Language,
	type PageFields,
	resolveLocalizedText,
	resolveTimeZone,
} from "@wijha/domain";
import { PAGE_STRINGS, resolvePageName } from "@wijha/page-renderer";
import Languages from "lucide-react-native/icons/languages";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/theme";
import { Avatar } from "../Avatar";
import { usePageDesign } from "../design/PageDesignContext";
import { PageDesignText } from "../design/PageDesignText";
import { ThumbnailSurface } from "./ThumbnailSurface";

const OPEN_INDICATOR_COLOR = "#22A060";

interface ThumbnailHeaderProps {
	page: PageFields;
	language: Language;
	now: Date;
}

export function ThumbnailHeader({ page, language, now }: ThumbnailHeaderProps): ReactNode {
	const { theme, colors } = usePageDesign();
	const openingStatus =
		page.openingHours && getOpeningStatus(page.openingHours, resolveTimeZone(page.timeZone), now);
	return (
		<View style={styles.header}>
			<Toolbar otherLanguage={getOtherLanguage(language)} />
			<View style={[styles.avatarRing, { backgroundColor: colors.surface }]}>
				<Avatar page={page} theme={theme} language={language} size={96} />
			</View>
			<PageDesignText
				{...resolvePageName(page, language, undefined)}
				fontSize={28}
				align="center"
				numberOfLines={2}
			/>
			{hasLocalizedText(page.bio) && (
				<PageDesignText
					{...resolveLocalizedText(page.bio, language)}
					fontSize={16}
					weight="regular"
					color={colors.textSecondary}
					align="center"
					numberOfLines={3}
					style={styles.bio}
				/>
			)}
			{openingStatus && (
				<ThumbnailSurface shape="chip" style={[styles.chip, styles.openingStatus]}>
					<View
						style={[
							styles.indicator,
							{
								backgroundColor: openingStatus.isOpen ? OPEN_INDICATOR_COLOR : colors.textSecondary,
							},
						]}
					/>
					<PageDesignText
						text={formatOpeningStatus(openingStatus, language)}
						language={language}
						fontSize={14.4}
						weight="regular"
					/>
				</ThumbnailSurface>
			)}
		</View>
	);
}

function Toolbar({ otherLanguage }: { otherLanguage: Language }): ReactNode {
	const { colors } = usePageDesign();
	return (
		<View style={styles.toolbar}>
			<ThumbnailSurface shape="chip" style={styles.chip}>
				<Languages size={18} color={colors.textPrimary} strokeWidth={1.75} />
				<PageDesignText
					{...resolveLocalizedText(PAGE_STRINGS.languageName, otherLanguage)}
					fontSize={14.4}
					weight="regular"
				/>
			</ThumbnailSurface>
			<ThumbnailSurface shape="chip" style={styles.shareButton}>
				<Share size={18} color={colors.textPrimary} strokeWidth={1.75} />
			</ThumbnailSurface>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { alignItems: "center", paddingTop: 48, paddingBottom: 8 },
	toolbar: {
		position: "absolute",
		top: 20,
		width: "100%",
		flexDirection: "row",
		justifyContent: "space-between",
	},
	chip: { height: 44, gap: 8, paddingHorizontal: 16 },
	shareButton: { width: 44, height: 44 },
	avatarRing: {
		marginBottom: 12,
		padding: 5,
		borderRadius: RADII.full,
		boxShadow: "0px 12px 28px rgba(0, 0, 0, 0.13)",
	},
	bio: { marginTop: 6 },
	openingStatus: { marginTop: 12 },
	indicator: { width: 9, height: 9, borderRadius: RADII.full },
});
