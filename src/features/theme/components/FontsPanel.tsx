import { ARABIC_FONT_IDS, LATIN_FONT_IDS, type Language } from "@wijha/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayoutDirection } from "@/theme";
import type { CustomValues } from "../customTheme";
import type { ThemeEditor } from "../hooks/useThemeEditor";
import { FontPicker } from "./FontPicker";

interface FontsPanelProps {
	editor: ThemeEditor;
	/** Called with the language of a selected font, so that the mini preview shows that font. */
	onPreviewLanguageChange(language: Language): void;
}

export function FontsPanel({
	editor: { content, theme, selectCustomValues },
	onPreviewLanguageChange,
}: FontsPanelProps): ReactNode {
	const { displayName } = content.page;
	// Each layout direction starts with the column of its own script.
	const flexDirection = useLayoutDirection() === "rtl" ? "row-reverse" : "row";

	function selectFont(language: Language, values: CustomValues): void {
		selectCustomValues(values);
		onPreviewLanguageChange(language);
	}

	return (
		<View style={{ flexDirection, gap: 8 }}>
			<FontPicker
				language="en"
				fontIds={LATIN_FONT_IDS}
				selectedId={theme.fontEn}
				pageName={displayName.en}
				onSelect={(fontEn) => selectFont("en", { fontEn })}
			/>
			<FontPicker
				language="ar"
				fontIds={ARABIC_FONT_IDS}
				selectedId={theme.fontAr}
				pageName={displayName.ar}
				onSelect={(fontAr) => selectFont("ar", { fontAr })}
			/>
		</View>
	);
}
