import { CURRENCIES, type Language } from "@wijha/domain";
import { memoize } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type PickerOption, PickerSheet } from "@/components/ui/sheets/PickerSheet";
import { useSettingsStore } from "@/stores/settingsStore";

interface CurrencyPickerSheetProps {
	value: string;
	onChange(currency: string): void;
	onClose(): void;
}

const listCurrencyOptions = memoize((language: Language): PickerOption<string>[] =>
	CURRENCIES.map((currency) => ({
		value: currency,
		label: getCurrencyName(currency, language),
		detail: currency,
	})),
);

export function CurrencyPickerSheet(props: CurrencyPickerSheetProps): ReactNode {
	const { t } = useTranslation();
	const appLanguage = useSettingsStore((settings) => settings.appLanguage);
	return (
		<PickerSheet {...props} title={t("menu.currency")} options={listCurrencyOptions(appLanguage)} />
	);
}

/** Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount. */
function getCurrencyName(currency: string, language: Language): string {
	return new Intl.NumberFormat(language, { style: "currency", currency, currencyDisplay: "name" })
		.format(100)
		.replace(/\p{Nd}[\p{Nd}.,٫]*/u, "")
		.trim();
}
