import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCopyPageLink } from "@/components/page/publishing/useCopyPageLink";
import { Button } from "@/components/ui/Button";
import { useIsOnline } from "@/stores/connectionStore";
import type { ExportFormatId } from "../exportFormats";
import type { ArtworkExport } from "../hooks/useArtworkExport";
import { OfflineBanner } from "./OfflineBanner";

interface ShareActionsProps {
	artworkExport: ArtworkExport;
	formatId: ExportFormatId;
	handle: string;
}

export function ShareActions({
	artworkExport: { exportArtwork, pendingDestination },
	formatId,
	handle,
}: ShareActionsProps): ReactNode {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const copyPageLink = useCopyPageLink(handle);
	return (
		<>
			{!isOnline && <OfflineBanner />}
			<Button
				icon={Share}
				label={t(`share.formats.${formatId}.action`)}
				isDisabled={!isOnline}
				isLoading={pendingDestination === "shareSheet"}
				onPress={() => exportArtwork("shareSheet")}
			/>
			<View style={styles.row}>
				<Button
					variant="secondary"
					icon={Copy}
					label={t("share.copyLink")}
					onPress={copyPageLink}
					style={styles.button}
				/>
				<Button
					variant="secondary"
					icon={Download}
					label={t("share.saveToPhotos")}
					isDisabled={!isOnline}
					isLoading={pendingDestination === "photos"}
					onPress={() => exportArtwork("photos")}
					style={styles.button}
				/>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 10 },
	button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});
