import type { ComponentRef, RefObject } from "react";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { ExportedFile } from "@/services/device/deviceServices";
import type { ExportFormat } from "./exportFormats";
import { setPrintResolution } from "./pngResolution";

export type ArtworkRef = RefObject<ComponentRef<typeof View> | null>;

/** Captures the view of artworkRef as a PNG of exactly the pixel size of `format`. */
export async function captureArtwork(
	artworkRef: ArtworkRef,
	format: ExportFormat,
	handle: string,
): Promise<ExportedFile> {
	// view-shot takes width and height in points on iOS and in pixels on Android.
	const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
	const pngBase64 = await captureRef(artworkRef, {
		format: "png",
		result: "base64",
		width: format.widthPx / pixelsPerUnit,
		height: format.heightPx / pixelsPerUnit,
		// The default on iOS, drawViewHierarchyInRect, can report success with a blank image for a large view.
		useRenderInContext: true,
	});
	return {
		fileName: `${handle}-${format.fileNameSuffix}.png`,
		mimeType: "image/png",
		encoding: "base64",
		content: format.isForPrint ? setPrintResolution(pngBase64) : pngBase64,
	};
}
