import type { CountryCode, Language } from "@wijha/domain";
import { getAllTimezones, getCountryForTimezone } from "countries-and-timezones";
import { compact, sortBy, uniq, uniqBy } from "es-toolkit";
import arabicCountries from "i18n-iso-countries/langs/ar.json";
import englishCountries from "i18n-iso-countries/langs/en.json";
import { getCountries, getCountryCallingCode } from "libphonenumber-js";
import type { PickerOption } from "@/components/ui/sheets/PickerSheet";
import { isolateLtr } from "@/lib/bidi";
import { ARABIC_CITY_NAMES } from "./arabicCityNames";

/** A country with several names lists its official one first. */
const COUNTRY_NAMES: Record<Language, Record<string, string | string[]>> = {
	en: englishCountries.countries,
	ar: arabicCountries.countries,
};

const CITY_TIME_ZONE_PATTERN =
	/^(?:Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export function getCountryName(countryCode: string, language: Language): string {
	return [COUNTRY_NAMES[language][countryCode]].flat()[0] ?? countryCode;
}

/** In Arabic, a zone without a city name takes the name of its country, when that has no other zone. */
export function getTimeZoneName(timeZone: string, language: Language): string {
	if (language === "en") return getTimeZoneCity(timeZone);
	const country = getCountryForTimezone(timeZone);
	const countryName =
		country?.timezones.length === 1 ? getCountryName(country.id, language) : undefined;
	return ARABIC_CITY_NAMES[timeZone] ?? countryName ?? getTimeZoneCity(timeZone);
}

/** Returns "Buenos Aires" for "America/Argentina/Buenos_Aires". */
function getTimeZoneCity(timeZone: string): string {
	return timeZone.replace(/^.*\//, "").replaceAll("_", " ");
}

export function listCountryOptions(
	selectedCountryCode: CountryCode,
	language: Language,
): PickerOption<CountryCode>[] {
	const options = getCountries()
		.filter((countryCode) => countryCode in COUNTRY_NAMES[language])
		.map((countryCode) => ({
			value: countryCode,
			label: getCountryName(countryCode, language),
			detail: isolateLtr(`+${getCountryCallingCode(countryCode)}`),
		}));
	return sortOptions(options, selectedCountryCode, language);
}

/** Each label starts with the country's name in `language`, so that an Arabic search finds it. */
export function listTimeZoneOptions(
	selectedTimeZone: string,
	language: Language,
): PickerOption<string>[] {
	// The time zone database marks Asia/Kuwait, Asia/Muscat and many other capitals as deprecated aliases.
	const timeZones = Object.values(getAllTimezones({ deprecated: true })).filter(
		({ name }) => CITY_TIME_ZONE_PATTERN.test(name) || name === selectedTimeZone,
	);
	// A country lists each zone once: under its selected name, or else its current one.
	const distinctTimeZones = uniqBy(
		sortBy(timeZones, [({ name }) => name !== selectedTimeZone, ({ aliasOf }) => aliasOf !== null]),
		({ name, aliasOf, countries }) => `${countries[0]} ${aliasOf ?? name}`,
	);
	const options = distinctTimeZones.map(({ name, countries: [countryCode], utcOffsetStr }) => ({
		value: name,
		label: uniq(
			compact([
				countryCode && getCountryName(countryCode, language),
				getTimeZoneName(name, language),
			]),
		).join(" · "),
		detail: isolateLtr(utcOffsetStr),
	}));
	return sortOptions<string>(options, selectedTimeZone, language);
}

/** Sorts by label, with the option of selectedValue first. */
function sortOptions<Value extends string>(
	options: PickerOption<Value>[],
	selectedValue: Value,
	language: Language,
): PickerOption<Value>[] {
	const collator = new Intl.Collator(language);
	return [
		...options.filter(({ value }) => value === selectedValue),
		...options
			.filter(({ value }) => value !== selectedValue)
			.sort((left, right) => collator.compare(left.label, right.label)),
	];
}
