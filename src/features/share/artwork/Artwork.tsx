import type { ReactNode } from "react";
import { View } from "react-native";
import { usePageDesign } from "@/components/page/design/PageDesignContext";
import { QR_BACKGROUND_COLOR, QrCode } from "@/components/page/qr/QrCode";
import type { ArtworkRef } from "../captureArtwork";
import { EXPORT_FORMATS, type ExportFormatId } from "../exportFormats";
import type { ArtworkSubject } from "./artworkSubject";
import { StoryImage } from "./StoryImage";
import { TableCard } from "./TableCard";

interface ArtworkProps {
	formatId: ExportFormatId;
	subject: ArtworkSubject;
	width: number;
	ref?: ArtworkRef;
}

/** The image of an export format, at any width. */
export function Artwork({ formatId, subject, width, ref }: ArtworkProps): ReactNode {
	const { theme, colors } = usePageDesign();
	const { widthPx, heightPx } = EXPORT_FORMATS[formatId];
	const height = (width * heightPx) / widthPx;
	const unit = width / 100;
	const backgroundColor = formatId === "qr" ? QR_BACKGROUND_COLOR : colors.accent;
	return (
		<View ref={ref} collapsable={false} style={{ width, height, backgroundColor }}>
			{formatId === "qr" && <QrCode value={subject.qrUrl} color={theme.accentColor} size={width} />}
			{formatId === "tableCard" && <TableCard subject={subject} unit={unit} />}
			{formatId === "story" && <StoryImage subject={subject} unit={unit} />}
		</View>
	);
}
