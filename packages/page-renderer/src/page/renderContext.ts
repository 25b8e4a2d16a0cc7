import type { Language, PageFontWeight } from "@wijha/domain";

export type ImageVariant = "avatar" | "thumbnail" | "full";

export interface PageAddress {
	publicBaseUrl: string;
	handle: string;
}

export interface RenderOptions {
	language: Language;
	/** Decides the opening status and which scheduled links show. */
	now: Date;
	/** Maps an avatarUrl or photoUrl to the URL that the browser loads. Undefined leaves the image out. */
	resolveImageUrl: (imageUrl: string, variant: ImageVariant) => string | undefined;
	/** Where the page is published. Without it the page is a preview: it sends no events and has no link to the server. */
	address?: PageAddress;
}

export interface RenderContext extends RenderOptions {
	/** The characters rendered so far, by the language slot of their font and by weight. */
	usedCharacters: Record<Language, Record<PageFontWeight, Set<string>>>;
}

export function createRenderContext(options: RenderOptions): RenderContext {
	return {
		...options,
		usedCharacters: {
			ar: { regular: new Set(), bold: new Set() },
			en: { regular: new Set(), bold: new Set() },
		},
	};
}
