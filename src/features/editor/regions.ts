import type { CountryCode, Language } from "@wijha/domain";
import { getAllTimezones, getCountryForTimezone } from "countries-and-timezones";
import { compact, uniq, uniqBy } from "es-toolkit";
import arabicCountries from "i18n-iso-countries/langs/ar.json";
import englishCountries from "i18n-iso-countries/langs/en.json";
import { getCountries, getCountryCallingCode } from "libphonenumber-js";
import type { PickerOption } from "@/components/ui/sheets/PickerSheet";
import { isolateLtr } from "@/lib/bidi";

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

/** City names exist only in English, so in Arabic a country's only time zone takes the country's name. */
export function getTimeZoneName(timeZone: string, language: Language): string {
	const country = language === "ar" ? getCountryForTimezone(timeZone) : null;
	return country?.timezones.length === 1
		? getCountryName(country.id, language)
		: getTimeZoneCity(timeZone);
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
	const options = Object.values(getAllTimezones({ deprecated: true }))
		.filter(({ name }) => CITY_TIME_ZONE_PATTERN.test(name) || name === selectedTimeZone)
		.map(({ name, countries: [countryCode], utcOffsetStr }) => ({
			value: name,
			label: uniq(
				compact([countryCode && getCountryName(countryCode, language), getTimeZoneCity(name)]),
			).join(" · "),
			detail: isolateLtr(utcOffsetStr),
		}));
	return uniqBy(sortOptions<string>(options, selectedTimeZone, language), ({ label }) => label);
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
