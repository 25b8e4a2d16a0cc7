import { flattenObject, uniq } from "es-toolkit";
import { ar } from "./locales/ar";
import { en } from "./locales/en";

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const englishStrings = flattenObject(en);
const arabicStrings = flattenObject(ar);

function listBaseKeys(strings) {
	return uniq(Object.keys(strings).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ""))).sort();
}

function listPlaceholders(text) {
	return uniq(text.match(/(?<=\{\{)\w+/g) ?? []).sort();
}

describe("locales", () => {
	it("have the same keys in English and Arabic", () => {
		expect(listBaseKeys(arabicStrings)).toEqual(listBaseKeys(englishStrings));
	});

	it.each([
		["en", englishStrings],
		["ar", arabicStrings],
	])("have every plural form of %s", (language, strings) => {
		const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
		const missingKeys = Object.keys(englishStrings)
			.filter((key) => key.endsWith("_other"))
			.flatMap((key) => pluralCategories.map((category) => key.replace(/other$/, category)))
			.filter((key) => !(key in strings));
		expect(missingKeys).toEqual([]);
	});

	it("use the same placeholders in English and Arabic", () => {
		const mismatchedKeys = Object.keys(englishStrings)
			.filter((key) => !key.endsWith("_one") && key in arabicStrings)
			.filter(
				(key) =>
					listPlaceholders(englishStrings[key]).join() !==
					listPlaceholders(arabicStrings[key]).join(),
			);
		expect(mismatchedKeys).toEqual([]);
	});
});
