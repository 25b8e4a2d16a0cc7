import { buildQrUrl, formatPageAddress, resolvePageTheme } from "@wijha/domain";
import { listVisibleBlocks } from "@wijha/page-renderer";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createPageDesign, PageDesignContext } from "@/components/page/design/PageDesignContext";
import { useCurrentMinute } from "@/components/page/useCurrentMinute";
import { usePublicContent } from "@/components/page/usePublicContent";
import { ScreenTitle } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/services/services";
import type { ArtworkSubject } from "../artwork/artworkSubject";
import { EXPORT_FORMAT_IDS, type ExportFormatId } from "../exportFormats";
import { useArtworkExport } from "../hooks/useArtworkExport";
import { ArtworkPreview } from "./ArtworkPreview";
import { CaptureLayer } from "./CaptureLayer";
import { PageLink } from "./PageLink";
import { ShareActions } from "./ShareActions";

export function PublishedView({ handle }: { handle: string }): ReactNode {
	const { t } = useTranslation();
	const subject = useArtworkSubject(handle);
	const [formatId, setFormatId] = useState<ExportFormatId>("qr");
	const artworkExport = useArtworkExport(subject, formatId);

	function selectFormat(newFormatId: ExportFormatId): void {
		// A pending export would capture the new artwork at the previous format's size.
		if (!artworkExport.pendingDestination) setFormatId(newFormatId);
	}

	return (
		<PageDesignContext value={createPageDesign(resolvePageTheme(subject.page))}>
			<View style={styles.container}>
				<CaptureLayer formatId={formatId} subject={subject} artworkExport={artworkExport} />
				<ScrollBody
					footer={
						<ShareActions artworkExport={artworkExport} formatId={formatId} handle={handle} />
					}
					contentContainerStyle={styles.content}
				>
					<View style={styles.title}>
						<ScreenTitle title={t("share.title")} />
					</View>
					<ArtworkPreview formatId={formatId} subject={subject} />
					<PageLink handle={handle} />
					<SegmentedControl
						label={t("share.format")}
						options={EXPORT_FORMAT_IDS.map((id) => ({
							value: id,
							label: t(`share.formats.${id}.name`),
						}))}
						value={formatId}
						onChange={selectFormat}
					/>
					<Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
						{t(`share.formats.${formatId}.hint`)}
					</Text>
				</ScrollBody>
			</View>
		</PageDesignContext>
	);
}

function useArtworkSubject(handle: string): ArtworkSubject {
	const { publicBaseUrl } = useServices();
	const content = usePublicContent();
	const now = useCurrentMinute();
	return {
		page: content.page,
		handle,
		qrUrl: buildQrUrl(publicBaseUrl, handle),
		displayUrl: formatPageAddress(publicBaseUrl, handle),
		hasMenu: listVisibleBlocks(content, now).some(({ type }) => type === "menu"),
	};
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	content: { gap: 4, paddingBottom: 4 },
	title: { marginBottom: 12 },
	hint: { marginTop: 4 },
});
