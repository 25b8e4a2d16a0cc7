import type { ReactNode } from "react";
import { View } from "react-native";
import { usePageDesign } from "@/components/page/design/PageDesignContext";
import { QR_BACKGROUND_COLOR } from "@/components/page/qr/QrCode";
import type { ArtworkRef } from "../captureArtwork";
import { EXPORT_FORMATS, type ExportFormatId } from "../exportFormats";
import type { ArtworkQrProps, ArtworkSubject } from "./artworkSubject";
import { StoryImage } from "./StoryImage";
import { TableCard } from "./TableCard";

interface ArtworkProps extends ArtworkQrProps {
	formatId: ExportFormatId;
	subject: ArtworkSubject;
	width: number;
	ref?: ArtworkRef;
}

/** The image of an export format, at any width. */
export function Artwork({ formatId, subject, width, renderQrCode, ref }: ArtworkProps): ReactNode {
	const { colors } = usePageDesign();
	const { widthPx, heightPx } = EXPORT_FORMATS[formatId];
	const height = (width * heightPx) / widthPx;
	const layoutProps = { subject, unit: width / 100, renderQrCode };
	const backgroundColor = formatId === "qr" ? QR_BACKGROUND_COLOR : colors.accent;
	return (
		<View ref={ref} collapsable={false} style={{ width, height, backgroundColor }}>
			{formatId === "qr" && renderQrCode(width)}
			{formatId === "tableCard" && <TableCard {...layoutProps} />}
			{formatId === "story" && <StoryImage {...layoutProps} />}
		</View>
	);
}
