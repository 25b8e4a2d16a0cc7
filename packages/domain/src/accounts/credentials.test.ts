import {
	accountEmailSchema,
	extractSignInCode,
	findCurrentPasswordError,
	findEmailError,
	findNewPasswordError,
} from "..";

it.each([" Owner@Example.com ", "\u200fowner@example.com\u200e", "owner@example.com\n"])(
	"accountEmailSchema cleans %j",
	(input) => {
		expect(accountEmailSchema.parse(input)).toBe("owner@example.com");
	},
);

it.each([
	["owner+cafe@example.com", undefined],
	["", "emailRequired"],
	[" \u200f", "emailRequired"],
	["owner@example", "invalidEmail"],
	["owner@example.com, other@example.com", "invalidEmail"],
])("findEmailError(%j) is %s", (input, expectedError) => {
	expect(findEmailError(input)).toBe(expectedError);
});

it.each([
	[7, "passwordTooShort"],
	[8, undefined],
	[128, undefined],
	[129, "passwordTooLong"],
])("findNewPasswordError of %i characters is %s", (length, expectedError) => {
	expect(findNewPasswordError("x".repeat(length))).toBe(expectedError);
});

it.each([
	["", "passwordRequired"],
	["short", undefined],
])("findCurrentPasswordError(%j) is %s", (password, expectedError) => {
	expect(findCurrentPasswordError(password)).toBe(expectedError);
});

it.each([
	["012 345", "012345"],
	["٠١٢٣٤٥", "012345"],
	["Your Wijha code: 012345. It works for 10 minutes.", "012345"],
	["01a", "01"],
])("extractSignInCode(%j) is %s", (input, expectedCode) => {
	expect(extractSignInCode(input)).toBe(expectedCode);
});
