import { parseTestMenu, summarizeMenu } from "../test/parseTestMenu";

describe("an item line", () => {
	it.each([
		["Tea 5", "Tea = 5.00"],
		["Tea: SR5.5", "Tea = 5.50"],
		["Tea 5,50", "Tea = 5.50"],
		["Tea\u00a0/\u00a0شاي\u00a05\u00a0SAR", "Tea+شاي = 5.00"],
		["Tea.....5", "Tea = 5.00"],
		["Tea (5 riyals)", "Tea = 5.00"],
		["☕ *Tea* = 5/- 🔥", "Tea = 5.00"],
		["2. Tea – 5", "Tea = 5.00"],
		["١- شاي ٥ ر.س.", "شاي = 5.00"],
		["شاي بـ٥ ريال سعودي", "شاي = 5.00"],
		["5 SAR Tea", "Tea = 5.00"],
		["Tea 5 شاي", "Tea+شاي = 5.00"],
		["Tea - 5 SAR - شاي", "Tea+شاي = 5.00"],
		["[08/01/2027, 10:15] Sara: Tea 5", "Tea = 5.00"],
		["Bridal 1,250.00", "Bridal = 1250.00"],
		["Extra shot +3", "Extra shot = 3.00"],
		["Syrup + 2", "Syrup = 2.00"],
		["Water - free", "Water = 0.00"],
		["استشارة مجاناً", "استشارة = 0.00"],
		["Combo: burger x 2, fries 35", "Combo = 35.00"],
		["Gel 50", "Gel = 50.00"],
		["V60 18", "V60 = 18.00"],
		["7up 3", "7up = 3.00"],
		["Massage 60 min 200", "Massage 60 min = 200.00"],
		["Combo 1 - 25", "Combo 1 = 25.00"],
		["Combo 1 SAR 25", "Combo 1 = 25.00"],
		["Box of 12: 40", "Box of 12 = 40.00"],
		["Box of 12 / علبة 40", "Box of 12+علبة = 40.00"],
		["Massage 30 min 120, 60 min 200", "Massage = 30 min 120.00, 60 min 200.00"],
		["Latte large 15", "Latte large = 15.00"],
		["Latte: small 12, large 15 SAR", "Latte = Small 12.00, Large 15.00"],
		["لاتيه صغير ١٢ / كبير ١٥", "لاتيه = Small 12.00, Large 15.00"],
		["سشوار قصير ٥ / وسط ٧ / طويل ١٠", "سشوار = Short 5.00, Medium 7.00, Long 10.00"],
		["Gel: hands 8.5, feet 10", "Gel = hands 8.50, feet 10.00"],
		["Beans: 250g 65 / 1kg 180", "Beans = 250g 65.00, 1kg 180.00"],
	])("reads %s", (line, expectedSummary) => {
		expect(summarizeMenu(line)).toEqual([expectedSummary]);
	});

	it.each([
		"Latte 12/15",
		"Latte 12 15",
		"Haircut 50 - 80",
		"Bridal 1 250",
		"Open until 11:30",
		"Latte 20, Tea 5",
		"Tea 15 - a pot for 2",
	])("reports %s as ambiguous", (line) => {
		expect(summarizeMenu(line)).toEqual(["row 1: ambiguousPrice"]);
	});

	it("reports the whole line of a refused price", () => {
		expect(parseTestMenu("Oil bath 7,500", "KWD").rowErrors).toEqual([
			{ rowNumber: 1, error: "ambiguousComma", text: "Oil bath 7,500" },
		]);
	});

	it.each([
		["قص غرة ٧٥٠ فلس", "0.750"],
		["Water 50 fils", "0.050"],
	])("reads %s as a fraction of a dinar", (line, price) => {
		expect(parseTestMenu(line, "KWD").items).toMatchObject([{ price }]);
	});

	it.each(["Kunafa cheesecake 28 SOLD OUT", "كنافة ٢٨ (غير متوفر)"])(
		"reads %s as sold out",
		(line) => {
			expect(parseTestMenu(line).items).toMatchObject([{ price: "28.00", soldOut: true }]);
		},
	);

	it.each(["Karak (tea, milk) 6", "Karak: tea, milk 6", "Karak - tea, milk - 6"])(
		"reads the ingredients of %s as its description",
		(line) => {
			expect(parseTestMenu(line).items).toMatchObject([
				{ name: { en: "Karak" }, description: { en: "tea, milk" } },
			]);
		},
	);

	it("reads calories apart from the price", () => {
		expect(parseTestMenu("Latte 18 (120 kcal)").items).toMatchObject([
			{ name: { en: "Latte" }, price: "18.00", calories: 120 },
		]);
	});

	it.each([
		"Karak 6 - Tea with milk and cardamom",
		"Karak / كرك 6 SAR Tea with milk and cardamom",
		"Karak 6 (Tea with milk and cardamom)",
		"Karak 6\nTea with milk and cardamom",
	])("reads the description of %j", (text) => {
		expect(parseTestMenu(text).items).toMatchObject([
			{ price: "6.00", description: { en: "Tea with milk and cardamom" } },
		]);
	});
});

describe("a message", () => {
	it.each(["Teas", "Teas:", "*Teas*", "## Teas", "=== Teas ===", "--- Teas ---", "🍵 Teas 🍵"])(
		"reads the heading %s",
		(heading) => {
			expect(summarizeMenu(`Cake 9\n\n${heading}\nMint 5`)).toEqual([
				"Cake = 9.00",
				"Teas > Mint = 5.00",
			]);
		},
	);

	it.each([
		[
			"plain headings without empty lines",
			"Teas\nMint 5\nCakes\nDate 9",
			["Teas > Mint = 5.00", "Cakes > Date = 9.00"],
		],
		[
			"a greeting and a title",
			"Hi, here it is\nWinter menu 2027\n\nTeas:\nMint 5",
			["Teas > Mint = 5.00"],
		],
		[
			"prices on their own lines",
			"Teas\nMint\nSAR 5\nKarak\nSAR 6",
			["Teas > Mint = 5.00", "Teas > Karak = 6.00"],
		],
		["a separator before each price", "Teas:\n- Mint, 5", ["Teas > Mint = 5.00"]],
		[
			"descriptions between names and prices",
			"Mint\nGreen tea with fresh mint\nSAR 5",
			["Mint = 5.00"],
		],
		[
			"translations below the items",
			"Tea 5\nشاي\nCake 9\nكيك",
			["Tea+شاي = 5.00", "Cake+كيك = 9.00"],
		],
		[
			"translations above the items",
			"Tea\nشاي\n5\nCake\nكيك\n9",
			["Tea+شاي = 5.00", "Cake+كيك = 9.00"],
		],
		[
			"a heading in the other language",
			"Teas\nكرك 5\nنعناع 6",
			["Teas > كرك = 5.00", "Teas > نعناع = 6.00"],
		],
		[
			"an item whose price is on request",
			"Tea 5\nCake of the day - ask us",
			["Tea = 5.00", "Cake of the day = null"],
		],
		["a bulleted item without a price", "- Tea 5\n- Water", ["Tea = 5.00", "Water = null"]],
		[
			"a list without prices",
			"Nails:\nManicure\nPedicure",
			["Nails > Manicure = null", "Nails > Pedicure = null"],
		],
	])("reads %s", (_description, text, expectedSummary) => {
		expect(summarizeMenu(text)).toEqual(expectedSummary);
	});

	it.each([
		"Water",
		"Gluten free",
		"All prices include 15% VAT",
		"To order call us on 051 234 5678",
	])("reports %j between items instead of guessing", (line) => {
		expect(summarizeMenu(`Tea 5\n${line}\nCake 9`)).toEqual([
			"Tea = 5.00",
			"Cake = 9.00",
			"row 2: missingPrice",
		]);
	});
});
