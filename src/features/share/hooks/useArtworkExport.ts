import { useMutation } from "@tanstack/react-query";
import { resolvePageTheme } from "@wijha/domain";
import { withTimeout } from "es-toolkit";
import type { ImageProps } from "expo-image";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { rasterizeQrCode } from "@/components/page/qr/QrCode";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services/services";
import type { ArtworkSubject } from "../artwork/artworkSubject";
import { type ArtworkRef, captureArtwork } from "../captureArtwork";
import { EXPORT_FORMATS, type ExportFormatId } from "../exportFormats";

const IMAGE_DISPLAY_TIMEOUT_MS = 10_000;

type ExportDestination = "shareSheet" | "photos";
type QrImageProps = Pick<ImageProps, "source" | "onDisplay" | "onError">;

export interface ArtworkExport {
	/** The view that exportArtwork captures. */
	artworkRef: ArtworkRef;
	/** Defined during an export, which waits until that view displays this image. */
	qrImageProps: QrImageProps | undefined;
	pendingDestination: ExportDestination | undefined;
	exportArtwork(destination: ExportDestination): void;
}

export function useArtworkExport(subject: ArtworkSubject, formatId: ExportFormatId): ArtworkExport {
	const { t } = useTranslation();
	const { shareFile, saveToPhotos, showToast, crashReporter } = useServices();
	const artworkRef: ArtworkRef = useRef(null);
	const [qrImageProps, setQrImageProps] = useState<QrImageProps>();

	// A Skia canvas presents its frames on the GPU without an event, so view-shot could capture it blank.
	async function displayQrImage(): Promise<void> {
		const uri = await rasterizeQrCode({
			value: subject.qrUrl,
			color: resolvePageTheme(subject.page).accentColor,
			size: EXPORT_FORMATS.qr.widthPx,
		});
		return new Promise((resolve, reject) =>
			setQrImageProps({
				source: { uri },
				onDisplay: resolve,
				onError: ({ error }) => reject(new Error(`The QR image failed to load: ${error}`)),
			}),
		);
	}

	async function sendArtwork(destination: ExportDestination): Promise<void> {
		await withTimeout(displayQrImage, IMAGE_DISPLAY_TIMEOUT_MS);
		const file = await captureArtwork(artworkRef, EXPORT_FORMATS[formatId], subject.handle);
		if (destination === "shareSheet") return shareFile(file);
		const isSaved = (await saveToPhotos(file)) === "saved";
		playHaptic(isSaved ? "success" : "error");
		showToast(t(isSaved ? "share.savedToPhotos" : "share.photosDenied"));
	}

	const { mutate, isPending, variables } = useMutation({
		mutationFn: sendArtwork,
		onError: (error) => {
			crashReporter.reportError(error);
			showToast(t("share.exportFailed"));
		},
		onSettled: () => setQrImageProps(undefined),
	});

	return {
		artworkRef,
		qrImageProps,
		pendingDestination: isPending ? variables : undefined,
		exportArtwork(destination) {
			if (!isPending) mutate(destination);
		},
	};
}
