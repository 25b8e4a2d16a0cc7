import type { FontId, PageFontWeight } from "@wijha/domain";
import type { FontSource } from "@wijha/page-renderer";
import { Asset } from "expo-asset";
import { PAGE_FONT_MODULES } from "@/components/page/design/pageFontModules";
import type { DeviceServices } from "@/services/device/deviceServices";

type ReadFileBase64 = DeviceServices["readFileBase64"];

/** Reads both weights of each bundled font as a data URL, because an about:blank document cannot load files. */
export function loadFontSources(
	fontIds: readonly FontId[],
	readFileBase64: ReadFileBase64,
): Promise<FontSource[]> {
	return Promise.all(
		fontIds.flatMap((fontId) => [
			loadFontSource(fontId, "regular", readFileBase64),
			loadFontSource(fontId, "bold", readFileBase64),
		]),
	);
}

async function loadFontSource(
	fontId: FontId,
	weight: PageFontWeight,
	readFileBase64: ReadFileBase64,
): Promise<FontSource> {
	const asset = await Asset.fromModule(PAGE_FONT_MODULES[fontId][weight]).downloadAsync();
	const base64 = await readFileBase64(asset.localUri ?? asset.uri);
	return { fontId, weight, url: `data:font/ttf;base64,${base64}` };
}
