import { keepPreviousData, useQuery } from "@tanstack/react-query";
import {
	buildThumbnailUrl,
	type Language,
	type PageContent,
	resolvePageTheme,
} from "@wijha/domain";
import { type ImageVariant, renderPublicPage } from "@wijha/page-renderer";
import { useState } from "react";
import { useServices } from "@/services/services";
import { useIsOnline } from "@/stores/connectionStore";
import { loadFontSources } from "../previewFonts";
import { isImageFetchable, listImagesToInline, loadInlineImages } from "../previewImages";

/** Renders `content` with the server's renderer. Returns undefined while its fonts and images are being read. */
export function usePreviewHtml(content: PageContent, language: Language): string | undefined {
	const { localImages, readFileBase64 } = useServices();
	const isOnline = useIsOnline();
	// Fixed, because a new HTML string reloads the web view and resets its scroll position.
	const [now] = useState(() => new Date());
	const { fontAr, fontEn } = resolvePageTheme(content.page);
	const imageUrls = listImagesToInline(content, isOnline);

	const fonts = useQuery({
		queryKey: ["previewFonts", fontAr, fontEn],
		queryFn: () => loadFontSources([fontAr, fontEn], readFileBase64),
		staleTime: Infinity,
	});
	const inlineImages = useQuery({
		queryKey: ["previewImages", imageUrls],
		queryFn: () => loadInlineImages(imageUrls, localImages),
		placeholderData: keepPreviousData,
	});
	if (fonts.isPending || inlineImages.isPending) return undefined;

	function resolveImageUrl(imageUrl: string, variant: ImageVariant): string | undefined {
		if (!isImageFetchable(imageUrl, isOnline)) return inlineImages.data?.get(imageUrl);
		return variant === "full" ? imageUrl : buildThumbnailUrl(imageUrl);
	}

	// When a font file is unreadable, the page still shows, in the system font.
	return renderPublicPage(content, {
		language,
		now,
		fontSources: fonts.data ?? [],
		resolveImageUrl,
	}).html;
}
