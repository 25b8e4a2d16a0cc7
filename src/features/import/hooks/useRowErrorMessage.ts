import { MAX_LENGTHS, MAX_PRICE_OPTIONS } from "@wijha/domain";
import { useTranslation } from "react-i18next";
import type { ImportRowError } from "../importPreview";

export function useRowErrorMessage({ error }: ImportRowError, currency: string): string {
	const { t } = useTranslation();
	return t(`import.rowErrors.${error}`, {
		...MAX_LENGTHS,
		maxOptionCount: MAX_PRICE_OPTIONS,
		currency,
	});
}
