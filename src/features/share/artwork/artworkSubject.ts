import type { PageFields } from "@wijha/domain";

export interface ArtworkSubject {
	page: PageFields;
	handle: string;
	qrUrl: string;
	displayUrl: string;
	hasMenu: boolean;
}

export interface ArtworkPartProps {
	subject: ArtworkSubject;
	/** 1% of the artwork's width in points. Every length is a multiple of it, so the preview and the export match. */
	unit: number;
}
