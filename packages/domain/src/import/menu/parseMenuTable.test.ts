import { parseTestMenu, summarizeMenu } from "../test/parseTestMenu";
import { parseMenuImport } from "./parseMenuImport";

describe("a table with a header", () => {
	it.each([",", ";", "\t", "|", "،", "؛", " , ", "    "])("reads the separator %j", (separator) => {
		expect(summarizeMenu(`Name${separator}Price\nTea${separator}5`)).toEqual(["Tea = 5.00"]);
	});

	it.each([
		"PRICE,Arabic,English",
		"price,nameAr,nameEn",
		"السعر (ر.س),إسم الصنف باللغة العربية,الاسم الانجليزى",
		"Price / السعر,الاسم,Name",
		"Price incl. VAT,Item name in Arabic,Product",
		"Price,Name (EN),Name (AR)",
	])("reads the header %s", (header) => {
		expect(summarizeMenu(`${header}\n5,شاي,Tea`)).toEqual(["Tea+شاي = 5.00"]);
	});

	it.each([
		["a Markdown table", "| Item | Price |\n|---|--:|\n| Tea | 5 |", ["Tea = 5.00"]],
		["a space before a quoted cell", 'Price, Name\n5, "Tea, mint"', ["Tea, mint = 5.00"]],
		["a line break in a name", 'Name,Price\n"Mint\ntea",5', ["Mint tea = 5.00"]],
		["Latin text in the Arabic column", "الصنف,English,السعر\nV60,Drip,5", ["Drip+V60 = 5.00"]],
		["an unknown header over the names", "#,Smoothies,Price\n1,Mango,15", ["Mango = 15.00"]],
		[
			"merged category cells",
			"Category,Name,Price\nHot,Tea,5\n,Mocha,9",
			["Hot > Tea = 5.00", "Hot > Mocha = 9.00"],
		],
		[
			"a category in a row of its own",
			"Category,Name,Price\nTeas,,\n,Mint,5",
			["Teas > Mint = 5.00"],
		],
		[
			"headings in the name column",
			"Name,Price\nTeas,\nMint,5\nCakes,\nDate,9",
			["Teas > Mint = 5.00", "Cakes > Date = 9.00"],
		],
		[
			"items without a price",
			"Name,Price\nTea,5\nWater,\nIce,-\nDates,Free",
			["Tea = 5.00", "Water = null", "Ice = null", "Dates = 0.00"],
		],
		["a repeated header and a total", "Name,Price\nTea,5\nName,Price\nTotal,5", ["Tea = 5.00"]],
		["a column per size", "Name,S,M,Large price\nTea,5,,8", ["Tea = Small 5.00, Large 8.00"]],
		[
			"a column per duration",
			"Service,30 min,60 min\nMassage,120,200",
			["Massage = 30 min 120.00, 60 min 200.00"],
		],
		[
			"a heading after an empty row",
			"Name,Price\nTea,5\n\nCakes,\nDate,9",
			["Tea = 5.00", "Cakes > Date = 9.00"],
		],
		["a row per size", "Name,Size,Price\nTea,Cup,5\nTea,Pot,12", ["Tea = Cup 5.00, Pot 12.00"]],
	])("reads %s", (_description, text, expectedSummary) => {
		expect(summarizeMenu(text)).toEqual(expectedSummary);
	});

	it.each([
		"Name,Price (KWD)\nTea,0.750",
		"Name,Price,Currency\nTea,0.750,KD",
		"Name,Price\nTea,0.750 د.ك",
	])("takes the currency that %j names", (text) => {
		expect(parseTestMenu(text).items).toMatchObject([{ price: "0.750", currency: "KWD" }]);
	});

	it("reads descriptions, calories, allergens and flags", () => {
		const { items } = parseTestMenu(
			"الصنف;الوصف;السعرات;مسببات الحساسية;نفد\nCake;Served warm;٤١٠;قمح، البيض;نعم",
		);

		expect(items).toMatchObject([
			{
				description: { en: "Served warm" },
				calories: 410,
				allergens: ["gluten", "eggs"],
				soldOut: true,
			},
		]);
	});

	it("lists unknown and repeated columns as ignored", () => {
		expect(parseTestMenu("Name,SKU,Price,Unit price\nTea,T1,5,4").ignoredColumns).toEqual([
			"SKU",
			"Unit price",
		]);
	});

	it("numbers an unreadable row as a spreadsheet does", () => {
		expect(parseTestMenu("Menu\n\nName,Price\nTea,5\n\nCake,ask us").rowErrors).toEqual([
			{ rowNumber: 6, error: "invalidNumber", text: "ask us" },
		]);
	});

	it.each([
		["missingName", "Name,Price\n,5"],
		["tooManyDecimals", "Name,Price\nTea,1.250"],
		["wrongCurrency", "Name,Price\nTea,5 dirhams"],
		["unknownCurrency", "Name,Currency\nTea,coins"],
		["extraCells", "Name,Price\nTea,18,50"],
		["unclosedQuote", 'Name,Price\n"Tea,5\nCake,9'],
		["nameTooLong", `Name,Price\n${"x".repeat(61)},5`],
		["descriptionTooLong", `Name,Description\nTea,${"x".repeat(201)}`],
		["rowTooLong", `Name,Price\n${"x".repeat(5000)},5`],
		["invalidCalories", "Name,Calories\nTea,low"],
		["unknownAllergen", "Name,Allergens\nTea,milk & kiwi"],
		["invalidFlag", "Name,Hidden\nTea,maybe"],
		["invalidOptions", "Name,Option 1,Option 1 price\nTea,,5"],
		["garbledText", "Name,Price\n???? ???,5"],
		["garbledText", "Name,Price\nØ´Ø§ÙŠ,5"],
	])("reports %s", (expectedError, text) => {
		expect(summarizeMenu(text)).toEqual([`row 2: ${expectedError}`]);
	});
});

describe("a table without a header", () => {
	it.each([
		["a price before the name", "5\tTea\n9\tCake", ["Tea = 5.00", "Cake = 9.00"]],
		["row numbers", "1;Tea;شاي;5,5\n2;Cake;كيك;9", ["Tea+شاي = 5.50", "Cake+كيك = 9.00"]],
		["a name that ends in a number", "Combo 1,25\nTea,5", ["Combo 1 = 25.00", "Tea = 5.00"]],
		[
			"a title and headings",
			"Dallah\n\nTeas\nMint\t5\nCakes\nDate\t9",
			["Teas > Mint = 5.00", "Cakes > Date = 9.00"],
		],
		[
			"a category in two spellings",
			"Teas,Mint,\nTEAS,Karak,6\nCakes,Date,9",
			["Teas > Mint = null", "TEAS > Karak = 6.00", "Cakes > Date = 9.00"],
		],
		[
			"a repeating category column",
			"Teas,Mint,5\nTeas,Karak,6\nCakes,Date,9",
			["Teas > Mint = 5.00", "Teas > Karak = 6.00", "Cakes > Date = 9.00"],
		],
	])("reads %s", (_description, text, expectedSummary) => {
		expect(summarizeMenu(text)).toEqual(expectedSummary);
	});

	it("reads a long second text as the description", () => {
		expect(parseTestMenu("Karak\tBlack tea with milk and cardamom\t6").items).toMatchObject([
			{ name: { en: "Karak" }, description: { en: "Black tea with milk and cardamom" } },
		]);
	});

	it.each([
		["two number columns", "Tea,5,120\nCake,9,410"],
		["two possible name columns", "Hot,Tea,5\nSweet,Cake,9"],
	])("refuses %s", (_description, text) => {
		expect(parseMenuImport(text, "SAR")).toEqual({ ok: false, error: "ambiguousColumns" });
	});
});
