import { LANGUAGES } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { setEditingLanguage, useSettingsStore } from "@/stores/settingsStore";
import { DirectionScope } from "@/theme";

/** Selects the language slot. It does not mirror, so each segment stays under the finger that pressed it. */
export function EditingLanguageToggle(): ReactNode {
	const { t } = useTranslation();
	const editingLanguage = useSettingsStore((settings) => settings.editingLanguage);
	return (
		<DirectionScope direction="ltr">
			<SegmentedControl
				label={t("page.editingLanguage")}
				options={LANGUAGES.map((language) => ({
					value: language,
					label: t(`common.languages.${language}`),
				}))}
				value={editingLanguage}
				onChange={setEditingLanguage}
			/>
		</DirectionScope>
	);
}
