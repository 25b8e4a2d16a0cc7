import type { CountryCode } from "@wijha/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PickerSheet } from "@/components/ui/sheets/PickerSheet";
import { useSettingsStore } from "@/stores/settingsStore";
import { listCountryOptions } from "../regions";

interface CountrySheetProps {
	value: CountryCode;
	onChange(countryCode: CountryCode): void;
	onClose(): void;
}

export function CountrySheet(props: CountrySheetProps): ReactNode {
	const { t } = useTranslation();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	return (
		<PickerSheet
			{...props}
			title={t("profile.country")}
			options={listCountryOptions(props.value, appLanguage)}
		/>
	);
}
