import { useQuery } from "@tanstack/react-query";
import type { FontId, PageFontWeight } from "@wijha/domain";
import { loadAsync } from "expo-font";
import { PAGE_FONT_MODULES } from "./pageFontModules";

/** Loads a bundled page font on first use. Returns its family name, or undefined until it has loaded. */
export function usePageFontFamily(fontId: FontId, weight: PageFontWeight): string | undefined {
	const { data: fontFamily } = useQuery({
		queryKey: ["pageFont", fontId, weight],
		queryFn: () => loadPageFont(fontId, weight),
		staleTime: Infinity,
		gcTime: Infinity,
	});
	return fontFamily;
}

async function loadPageFont(fontId: FontId, weight: PageFontWeight): Promise<string> {
	const fontFamily = `page-${fontId}-${weight}`;
	await loadAsync(fontFamily, PAGE_FONT_MODULES[fontId][weight]);
	return fontFamily;
}
