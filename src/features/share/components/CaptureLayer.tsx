import { Image } from "expo-image";
import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { DirectionScope, useTheme } from "@/theme";
import { Artwork } from "../artwork/Artwork";
import type { ArtworkSubject } from "../artwork/artworkSubject";
import { EXPORT_FORMATS, type ExportFormatId } from "../exportFormats";
import type { ArtworkExport } from "../hooks/useArtworkExport";

interface CaptureLayerProps {
	formatId: ExportFormatId;
	subject: ArtworkSubject;
	artworkExport: ArtworkExport;
}

/**
 * Lays the artwork out at one device pixel per exported pixel, so that the capture is not resampled.
 * It stays mounted under a cover, so that its avatar and fonts have loaded before an export starts.
 */
export function CaptureLayer({
	formatId,
	subject,
	artworkExport: { artworkRef, qrImageProps },
}: CaptureLayerProps): ReactNode {
	const { colors } = useTheme();
	return (
		<DirectionScope aria-hidden direction="ltr" style={[StyleSheet.absoluteFill, styles.layer]}>
			<Artwork
				ref={artworkRef}
				formatId={formatId}
				subject={subject}
				width={EXPORT_FORMATS[formatId].widthPx / PixelRatio.get()}
				renderQrCode={(size) =>
					qrImageProps && (
						<Image
							{...qrImageProps}
							alt=""
							cachePolicy="none"
							style={{ width: size, height: size }}
						/>
					)
				}
			/>
			<View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />
		</DirectionScope>
	);
}

const styles = StyleSheet.create({
	layer: { overflow: "hidden", pointerEvents: "none" },
});
