import type { Language } from "@wijha/domain";
import { format } from "date-fns/format";
import { ar } from "date-fns/locale/ar";
import { enGB } from "date-fns/locale/en-GB";

/** Formats `date` with a date-fns pattern. A TZDate is formatted in its own time zone. */
export function formatDate(date: Date, pattern: string, language: Language): string {
	return format(date, pattern, { locale: language === "ar" ? ar : enGB });
}
