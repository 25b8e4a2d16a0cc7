import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services/services";
import { type ArtworkRef, captureArtwork } from "../captureArtwork";
import type { ExportFormat } from "../exportFormats";

type ExportDestination = "shareSheet" | "photos";

interface ArtworkExport {
	exportArtwork(destination: ExportDestination): void;
	pendingDestination: ExportDestination | undefined;
}

export function useArtworkExport(
	artworkRef: ArtworkRef,
	format: ExportFormat,
	handle: string,
): ArtworkExport {
	const { t } = useTranslation();
	const { shareFile, saveToPhotos, showToast, crashReporter } = useServices();

	async function captureAndSend(destination: ExportDestination): Promise<void> {
		const file = await captureArtwork(artworkRef, format, handle);
		if (destination === "shareSheet") return shareFile(file);
		const isSaved = (await saveToPhotos(file)) === "saved";
		playHaptic(isSaved ? "success" : "error");
		showToast(t(isSaved ? "share.savedToPhotos" : "share.photosDenied"));
	}

	const { mutate, isPending, variables } = useMutation({
		mutationFn: captureAndSend,
		onError: (error) => {
			crashReporter.reportError(error);
			showToast(t("share.exportFailed"));
		},
	});

	return { exportArtwork: mutate, pendingDestination: isPending ? variables : undefined };
}
