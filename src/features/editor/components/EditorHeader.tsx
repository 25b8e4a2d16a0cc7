import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SyncStatusBadge } from "@/components/page/SyncStatusBadge";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { usePageStore } from "@/stores/pageStore";
import { SIZES } from "@/theme";

/** Below this window width, at the default text size, the badge does not fit between the title and the buttons. */
const MIN_INLINE_BADGE_WIDTH = 384;

export function EditorHeader(): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { width, fontScale } = useWindowDimensions();
	const isPageReady = usePageStore(({ loadStatus }) => loadStatus === "ready");
	const isDraft = usePageStore(({ publication }) => publication.status === "draft");
	const isOffline = usePageStore(({ syncStatus }) => syncStatus === "offline");
	const isStorageFull = usePageStore(({ syncStatus }) => syncStatus === "storageFailed");
	const isBadgeInline = !isStorageFull && width / Math.max(fontScale, 1) >= MIN_INLINE_BADGE_WIDTH;
	// Publishing and sharing need a connection, so the long offline badge takes their button's space.
	const hasShareButton = !(isBadgeInline && isOffline);

	if (!isPageReady) return <ScreenHeader title={t("common.tabs.Editor")} />;
	return (
		<>
			<ScreenHeader title={t("common.tabs.Editor")}>
				{isBadgeInline && <SyncStatusBadge />}
				<IconButton
					icon={Eye}
					label={t("editor.preview")}
					onPress={() => navigation.navigate("Preview")}
				/>
				{hasShareButton && (
					<IconButton
						icon={Share}
						variant={isDraft ? "primary" : "outlined"}
						label={t(isDraft ? "editor.publish" : "editor.share")}
						onPress={() => navigation.navigate("Share")}
					/>
				)}
			</ScreenHeader>
			{!isBadgeInline && (
				<View style={styles.badgeRow}>
					<SyncStatusBadge />
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	badgeRow: {
		flexDirection: "row",
		marginTop: -8,
		paddingHorizontal: SIZES.screenMargin,
		paddingBottom: 10,
	},
});
