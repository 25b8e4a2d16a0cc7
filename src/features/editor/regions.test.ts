import { pageFieldsSchema } from "@wijha/domain";
import { getTimeZoneName, listCountryOptions, listTimeZoneOptions } from "./regions";

describe("listCountryOptions", () => {
	it("starts with the selected country, named in the given language", () => {
		expect(listCountryOptions("KW", "ar")[0]).toMatchObject({ value: "KW", label: "الكويت" });
	});
});

describe("getTimeZoneName", () => {
	it.each([
		["Asia/Riyadh", "en", "Riyadh"],
		["Asia/Riyadh", "ar", "الرياض"],
		["Asia/Tokyo", "ar", "اليابان"],
		["America/New_York", "ar", "New York"],
		["UTC", "ar", "UTC"],
	])("names %s in %s", (timeZone, language, expectedName) => {
		expect(getTimeZoneName(timeZone, language)).toBe(expectedName);
	});
});

describe("listTimeZoneOptions", () => {
	it("includes a capital whose zone is an alias", () => {
		expect(listTimeZoneOptions("UTC", "en")).toContainEqual(
			expect.objectContaining({ value: "Asia/Muscat", label: "Oman · Muscat" }),
		);
	});

	it.each([
		["UTC", "Asia/Kolkata"],
		["Asia/Calcutta", "Asia/Calcutta"],
	])(
		"with %s selected, lists India's renamed zone only as %s",
		(selectedTimeZone, expectedTimeZone) => {
			const options = listTimeZoneOptions(selectedTimeZone, "en").filter(({ label }) =>
				label.startsWith("India"),
			);
			expect(options).toMatchObject([{ value: expectedTimeZone }]);
		},
	);

	it("includes a selected zone that has no city", () => {
		expect(listTimeZoneOptions("UTC", "en")[0].value).toBe("UTC");
	});

	it("offers only zones that pageFieldsSchema accepts", () => {
		const invalidOptions = listTimeZoneOptions("UTC", "en").filter(
			({ value }) => !pageFieldsSchema.shape.timeZone.safeParse(value).success,
		);
		expect(invalidOptions).toEqual([]);
	});
});
