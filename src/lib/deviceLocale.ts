import { type CountryCode, countryCodeSchema, type Language, type PageLocale } from "@wijha/domain";
import { getCalendars, getLocales } from "expo-localization";

const FALLBACK_COUNTRY_CODE: CountryCode = "SA";

export function getDeviceLanguage(): Language {
	return getLocales()[0].languageCode === "ar" ? "ar" : "en";
}

/** Returns the locale fields of a new page. */
export function getDeviceLocale(defaultLang: Language): PageLocale {
	return {
		defaultLang,
		countryCode: countryCodeSchema.catch(FALLBACK_COUNTRY_CODE).parse(getLocales()[0].regionCode),
		timeZone: getCalendars()[0].timeZone ?? "UTC",
	};
}
