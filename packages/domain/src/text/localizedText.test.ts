import {
	createTextSchema,
	getTextDirection,
	hasLocalizedText,
	resolveLocalizedText,
} from "./localizedText";

it.each([
	[{ ar: "قهوة", en: "Coffee" }, "ar", { text: "قهوة", language: "ar" }],
	[{ ar: "", en: "Coffee" }, "ar", { text: "Coffee", language: "en" }],
	[{ ar: "قهوة", en: "" }, "en", { text: "قهوة", language: "ar" }],
	[{ ar: "", en: "" }, "ar", { text: "", language: "ar" }],
])("resolves %j in %s to %j", (localizedText, language, expectedText) => {
	expect(resolveLocalizedText(localizedText, language)).toEqual(expectedText);
});

it.each([
	[{ ar: "قهوة", en: "" }, true],
	[{ ar: "", en: "Coffee" }, true],
	[{ ar: "", en: "" }, false],
])("hasLocalizedText(%j) returns %s", (localizedText, expectedResult) => {
	expect(hasLocalizedText(localizedText)).toBe(expectedResult);
});

it.each([
	["ar", "rtl"],
	["en", "ltr"],
])("writes %s in the direction %s", (language, expectedDirection) => {
	expect(getTextDirection(language)).toBe(expectedDirection);
});

it.each([
	["accepts", "😀😀", true],
	["refuses", "😀😀x", false],
])("%s %s with a maxLength of 4 UTF-16 code units", (_description, text, isValid) => {
	expect(createTextSchema(4).safeParse(text).success).toBe(isValid);
});
