import { Alexandria_400Regular } from "@expo-google-fonts/alexandria/400Regular";
import { Alexandria_700Bold } from "@expo-google-fonts/alexandria/700Bold";
import { Cairo_400Regular } from "@expo-google-fonts/cairo/400Regular";
import { Cairo_700Bold } from "@expo-google-fonts/cairo/700Bold";
import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { ElMessiri_400Regular } from "@expo-google-fonts/el-messiri/400Regular";
import { ElMessiri_700Bold } from "@expo-google-fonts/el-messiri/700Bold";
import { Fraunces_400Regular } from "@expo-google-fonts/fraunces/400Regular";
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";
import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_700Bold } from "@expo-google-fonts/geist/700Bold";
import { Lora_400Regular } from "@expo-google-fonts/lora/400Regular";
import { Lora_700Bold } from "@expo-google-fonts/lora/700Bold";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { ReadexPro_400Regular } from "@expo-google-fonts/readex-pro/400Regular";
import { ReadexPro_700Bold } from "@expo-google-fonts/readex-pro/700Bold";
import { ReemKufi_400Regular } from "@expo-google-fonts/reem-kufi/400Regular";
import { ReemKufi_700Bold } from "@expo-google-fonts/reem-kufi/700Bold";
import { Sora_400Regular } from "@expo-google-fonts/sora/400Regular";
import { Sora_700Bold } from "@expo-google-fonts/sora/700Bold";
import { SpaceGrotesk_400Regular } from "@expo-google-fonts/space-grotesk/400Regular";
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold";
import { Tajawal_400Regular } from "@expo-google-fonts/tajawal/400Regular";
import { Tajawal_700Bold } from "@expo-google-fonts/tajawal/700Bold";
import type { FontId, PageFontWeight } from "@wijha/domain";

/** The bundled asset module of each page font. */
export const PAGE_FONT_MODULES: Record<FontId, Record<PageFontWeight, number>> = {
	tajawal: { regular: Tajawal_400Regular, bold: Tajawal_700Bold },
	cairo: { regular: Cairo_400Regular, bold: Cairo_700Bold },
	"el-messiri": { regular: ElMessiri_400Regular, bold: ElMessiri_700Bold },
	"readex-pro": { regular: ReadexPro_400Regular, bold: ReadexPro_700Bold },
	alexandria: { regular: Alexandria_400Regular, bold: Alexandria_700Bold },
	"reem-kufi": { regular: ReemKufi_400Regular, bold: ReemKufi_700Bold },
	geist: { regular: Geist_400Regular, bold: Geist_700Bold },
	"dm-sans": { regular: DMSans_400Regular, bold: DMSans_700Bold },
	fraunces: { regular: Fraunces_400Regular, bold: Fraunces_700Bold },
	"space-grotesk": { regular: SpaceGrotesk_400Regular, bold: SpaceGrotesk_700Bold },
	outfit: { regular: Outfit_400Regular, bold: Outfit_700Bold },
	sora: { regular: Sora_400Regular, bold: Sora_700Bold },
	lora: { regular: Lora_400Regular, bold: Lora_700Bold },
};
