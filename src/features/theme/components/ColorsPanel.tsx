import { type Language, THEME_PRESETS } from "@wijha/domain";
import { type ReactNode, useState } from "react";
import type { ColorFieldName } from "../customTheme";
import type { ThemeEditor } from "../hooks/useThemeEditor";
import { ColorOptionsCard } from "./ColorOptionsCard";
import { ColorSheet } from "./ColorSheet";

const COLOR_FIELD_NAMES: readonly ColorFieldName[] = ["bgColor", "accentColor"];

interface ColorsPanelProps {
	editor: ThemeEditor;
	previewLanguage: Language;
}

export function ColorsPanel({
	editor: { content, theme, selectCustomValues },
	previewLanguage,
}: ColorsPanelProps): ReactNode {
	const [openFieldName, setOpenFieldName] = useState<ColorFieldName>();
	return (
		<>
			{COLOR_FIELD_NAMES.map((fieldName) => (
				<ColorOptionsCard
					key={fieldName}
					fieldName={fieldName}
					selectedColor={theme[fieldName]}
					presetColor={THEME_PRESETS[content.page.themeId][fieldName]}
					onSelect={(color) => selectCustomValues({ [fieldName]: color })}
					onOpenPicker={() => setOpenFieldName(fieldName)}
				/>
			))}
			{openFieldName && (
				<ColorSheet
					fieldName={openFieldName}
					initialColor={theme[openFieldName]}
					content={content}
					language={previewLanguage}
					onSubmit={(color) => {
						selectCustomValues({ [openFieldName]: color });
						setOpenFieldName(undefined);
					}}
					onClose={() => setOpenFieldName(undefined)}
				/>
			)}
		</>
	);
}
