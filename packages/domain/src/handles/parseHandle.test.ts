import { INPUT_CASES } from "../test";
import { parseHandle } from "./parseHandle";
import { SITE_ROUTES } from "./siteUrls";

it.each(INPUT_CASES.handles)("reads $input as $expectedHandle", ({ input, expectedHandle }) => {
	const handle = parseHandle(input);

	expect(handle.ok ? handle.value : null).toBe(expectedHandle);
});

it.each([
	["abc", "abc"],
	["x".repeat(30), "x".repeat(30)],
	["cafe٢٤", "cafe24"],
	["\u200fdallah", "dallah"],
])("accepts %j as %j", (input, expectedHandle) => {
	expect(parseHandle(input)).toEqual({ ok: true, value: expectedHandle });
});

it.each([
	["", "tooShort"],
	["@ab", "tooShort"],
	["x".repeat(31), "tooLong"],
	["my cafe", "invalidCharacters"],
	["cafe/menu", "invalidCharacters"],
])("refuses %j with %s", (input, expectedError) => {
	expect(parseHandle(input)).toEqual({ ok: false, error: expectedError });
});

it.each(["app", "Admin", "API", "wijha", "__name__", ...SITE_ROUTES])("reserves %s", (input) => {
	expect(parseHandle(input)).toEqual({ ok: false, error: "reserved" });
});
