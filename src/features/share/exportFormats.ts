export const EXPORT_FORMAT_IDS = ["qr", "tableCard", "story"] as const;
export type ExportFormatId = (typeof EXPORT_FORMAT_IDS)[number];

export interface ExportFormat {
	widthPx: number;
	heightPx: number;
	fileNameSuffix: string;
	/** Whether the file declares 300 dpi, which gives it its physical size. */
	isForPrint: boolean;
}

export const EXPORT_FORMATS: Record<ExportFormatId, ExportFormat> = {
	qr: { widthPx: 1024, heightPx: 1024, fileNameSuffix: "qr", isForPrint: true },
	// A6 is 105 x 148 mm.
	tableCard: { widthPx: 1240, heightPx: 1748, fileNameSuffix: "table-card", isForPrint: true },
	story: { widthPx: 1080, heightPx: 1920, fileNameSuffix: "story", isForPrint: false },
};
