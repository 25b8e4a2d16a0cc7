import { LANGUAGES } from "@wijha/domain";
import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { setAppearance, setAppLanguage, useSettingsStore } from "@/stores/settingsStore";

export function PreferenceSections(): ReactNode {
	const { t } = useTranslation();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	const appearance = useSettingsStore((settings) => settings.appearance);
	return (
		<>
			<Section label={t("settings.language")}>
				<SegmentedControl
					label={t("settings.language")}
					options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
					value={appLanguage}
					onChange={setAppLanguage}
				/>
			</Section>
			<Section label={t("settings.appearance.label")}>
				<SegmentedControl
					label={t("settings.appearance.label")}
					options={[
						{ value: "system", label: t("settings.appearance.system"), icon: Smartphone },
						{ value: "light", label: t("settings.appearance.light"), icon: Sun },
						{ value: "dark", label: t("settings.appearance.dark"), icon: Moon },
					]}
					value={appearance}
					onChange={setAppearance}
				/>
			</Section>
		</>
	);
}
