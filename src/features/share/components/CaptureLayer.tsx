import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { DirectionScope, useTheme } from "@/theme";
import { Artwork } from "../artwork/Artwork";
import type { ArtworkSubject } from "../artwork/artworkSubject";
import type { ArtworkRef } from "../captureArtwork";
import { EXPORT_FORMATS, type ExportFormatId } from "../exportFormats";

interface CaptureLayerProps {
	formatId: ExportFormatId;
	subject: ArtworkSubject;
	artworkRef: ArtworkRef;
}

/**
 * Lays the artwork out at one device pixel per exported pixel, so that the capture is not resampled.
 * It is covered instead of hidden, because a Skia canvas has a surface only while it is being drawn.
 */
export function CaptureLayer({ formatId, subject, artworkRef }: CaptureLayerProps): ReactNode {
	const { colors } = useTheme();
	return (
		<DirectionScope aria-hidden direction="ltr" style={[StyleSheet.absoluteFill, styles.layer]}>
			<Artwork
				ref={artworkRef}
				formatId={formatId}
				subject={subject}
				width={EXPORT_FORMATS[formatId].widthPx / PixelRatio.get()}
			/>
			<View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />
		</DirectionScope>
	);
}

const styles = StyleSheet.create({
	layer: { overflow: "hidden", pointerEvents: "none" },
});
