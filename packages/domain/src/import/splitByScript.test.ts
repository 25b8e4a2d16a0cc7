import { splitByScript } from "./splitByScript";

describe("splitByScript", () => {
	it.each([
		["Latte", "Latte", ""],
		["لاتيه", "", "لاتيه"],
		["Latte / لاتيه", "Latte", "لاتيه"],
		["لاتيه-Latte", "Latte", "لاتيه"],
		["Latte (لاتيه)", "Latte", "لاتيه"],
		["Latte\nلاتيه", "Latte", "لاتيه"],
		["Spanish latte سبانش لاتيه", "Spanish latte", "سبانش لاتيه"],
		["Blow-dry (short) / سشوار (قصير)", "Blow-dry (short)", "سشوار (قصير)"],
		["V60 / قهوة V60", "V60", "قهوة V60"],
		["Hot / iced latte / لاتيه ساخن / بارد", "Hot / iced latte", "لاتيه ساخن / بارد"],
		["لاتيه ساخن / بارد / Hot / iced latte", "Hot / iced latte", "لاتيه ساخن / بارد"],
		["لاتيه (L)", "", "لاتيه (L)"],
		["ماء - 330ml", "", "ماء - 330ml"],
		["قهوة V60", "", "قهوة V60"],
		["قهوة مع حليب Oatly", "", "قهوة مع حليب Oatly"],
	])("splits %j into %j and %j", (text, en, ar) => {
		expect(splitByScript(text)).toEqual({ en, ar });
	});
});
