import type { PageFields } from "@wijha/domain";
import type { ReactNode } from "react";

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

export interface ArtworkQrProps {
	/** A preview renders a Skia canvas and an export renders an image. `size` is in points. */
	renderQrCode(size: number): ReactNode;
}
