import type { ReactNode } from "react";
import { View } from "react-native";
import { usePageDesign } from "@/components/page/PageDesignContext";
import { QR_BACKGROUND_COLOR, QrCode } from "@/components/page/QrCode";
import type { ArtworkRef } from "../captureArtwork";
import { EXPORT_FORMATS, type ExportFormatId } from "../exportFormats";
import type { ArtworkSubject } from "./artworkProps";
import { StoryImage } from "./StoryImage";
import { TableCard } from "./TableCard";

interface ArtworkViewProps {
	formatId: ExportFormatId;
	subject: ArtworkSubject;
	width: number;
	ref?: ArtworkRef;
}

/** The image of an export format, at any width. */
export function Artwork({ formatId, subject, width, ref }: ArtworkViewProps): ReactNode {
	const { theme } = usePageDesign();
	const { widthPx, heightPx } = EXPORT_FORMATS[formatId];
	const height = (width * heightPx) / widthPx;
	const unit = width / 100;
	return (
		<View
			ref={ref}
			collapsable={false}
			style={{ width, height, backgroundColor: QR_BACKGROUND_COLOR }}
		>
			{formatId === "qr" && <QrCode value={subject.qrUrl} color={theme.accentColor} size={width} />}
			{formatId === "tableCard" && <TableCard subject={subject} unit={unit} />}
			{formatId === "story" && <StoryImage subject={subject} unit={unit} />}
		</View>
	);
}
