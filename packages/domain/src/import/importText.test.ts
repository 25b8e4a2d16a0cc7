import {
	decodeImportFile,
	MAX_IMPORT_BYTES,
	prepareImportText,
	splitImportRows,
} from "./importText";

describe("decodeImportFile", () => {
	it("decodes UTF-8 without its byte order mark", () => {
		expect(decodeImportFile(Buffer.from("\ufeffقهوة"))).toEqual({ ok: true, value: "قهوة" });
	});

	it.each([
		["Windows-1256", Buffer.from([0xde, 0xe5, 0xe6, 0xc9]), "notUtf8"],
		["UTF-16", Buffer.from("\ufeffLatte", "utf16le"), "notUtf8"],
		["an xlsx workbook", Buffer.from("PK\x03\x04\x14"), "workbook"],
		["an xls workbook", Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1]), "workbook"],
		["a file over 2 MB", Buffer.alloc(MAX_IMPORT_BYTES + 1, "a"), "tooLarge"],
	])("refuses %s", (_description, bytes, expectedError) => {
		expect(decodeImportFile(bytes)).toEqual({ ok: false, error: expectedError });
	});
});

describe("prepareImportText", () => {
	it("measures the size in UTF-8 bytes", () => {
		expect(prepareImportText("ق".repeat(MAX_IMPORT_BYTES / 2 + 1))).toEqual({
			ok: false,
			error: "tooLarge",
		});
	});

	it("refuses UTF-16 that has no byte order mark", () => {
		expect(prepareImportText("T\0e\0a\0")).toEqual({ ok: false, error: "notUtf8" });
	});

	it("replaces Arabic presentation forms with letters", () => {
		expect(prepareImportText("\ufeb7\ufe8e\ufef1")).toEqual({ ok: true, value: "شاي" });
	});
});

describe("splitImportRows", () => {
	it("counts empty rows", () => {
		expect(splitImportRows('"Tea, hot",5\r\n\r\nPizza 12",30')).toEqual([
			'"Tea, hot",5',
			"",
			'Pizza 12",30',
		]);
	});

	it("returns undefined when a quoted cell spans two lines", () => {
		expect(splitImportRows('Tea,"Hot\nand sweet",5')).toBeUndefined();
	});
});
