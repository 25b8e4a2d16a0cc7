import { formatCsv, unescapeFormula } from "./formatCsv";

describe("formatCsv", () => {
	it("starts with a byte order mark and ends each row with CRLF", () => {
		expect(
			formatCsv([
				["قهوة", 12],
				["Tea", 8],
			]),
		).toBe("\ufeffقهوة,12\r\nTea,8\r\n");
	});

	it("quotes separators, quotes and line breaks", () => {
		expect(formatCsv([["a,b", '12"', "a\nb"]])).toBe('\ufeff"a,b","12""","a\nb"\r\n');
	});

	it.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "=1\n+1", "＝1", "'=1"])(
		"escapes the formula %j reversibly",
		(cell) => {
			expect(formatCsv([[cell]])).toBe(`\ufeff"'${cell}"\r\n`);
			expect(unescapeFormula(`'${cell}`)).toBe(cell);
		},
	);

	it("leaves a negative number unescaped", () => {
		expect(formatCsv([[-5]])).toBe("\ufeff-5\r\n");
	});
});
