import type { PriceOption } from "@wijha/domain";
import { drawCoffeePot, drawCup, drawIcedDrink } from "../pictures/drinkPictures";
import type { SeedCategory } from "./seedContent";

export const HOT_COFFEE: SeedCategory = {
	name: { en: "Hot coffee", ar: "قهوة ساخنة" },
	items: [
		{
			name: { en: "Saudi coffee", ar: "قهوة سعودية" },
			description: {
				en: "A dallah with cardamom and saffron, served with dates",
				ar: "دلّة بالهيل والزعفران مع التمر",
			},
			price: "24.00",
			calories: 15,
			photoUrl: drawCoffeePot(),
		},
		{
			name: { en: "Flat white", ar: "فلات وايت" },
			description: { en: "Double espresso and steamed milk", ar: "إسبريسو مزدوج وحليب مبخَّر" },
			price: "17.00",
			calories: 120,
			allergens: ["milk"],
			photoUrl: drawCup("#cfa57a", "#b06a2e", true),
		},
		{
			name: { en: "Coffee of the day", ar: "قهوة اليوم" },
			description: { en: "Khawlani beans from Jazan", ar: "بُنّ خولاني من جازان" },
			priceOptions: createSizeOptions("12.00", "15.00"),
			calories: 5,
			photoUrl: drawCup("#8a9a7b", "#35190b", false),
		},
		{
			name: { en: "Spanish latte", ar: "سبانش لاتيه" },
			description: { en: "Sweetened with condensed milk", ar: "محلّى بالحليب المكثّف" },
			priceOptions: createSizeOptions("19.00", "23.00"),
			calories: 240,
			allergens: ["milk"],
			photoUrl: drawCup("#b9684a", "#c98f52", true),
		},
		{
			name: { en: "Espresso", ar: "إسبريسو" },
			description: {
				en: "House blend with notes of cocoa and fig",
				ar: "خلطتنا الخاصة بإيحاءات الكاكاو والتين",
			},
			price: "11.00",
			calories: 3,
		},
		{
			name: { en: "Cortado", ar: "كورتادو" },
			description: { en: "Equal parts espresso and milk", ar: "إسبريسو وحليب بمقدارين متساويين" },
			price: "15.00",
			calories: 70,
			allergens: ["milk"],
		},
		{
			name: { en: "Cappuccino", ar: "كابتشينو" },
			description: { en: "Thick foam and a dusting of cocoa", ar: "رغوة كثيفة ورشّة كاكاو" },
			price: "17.00",
			calories: 130,
			allergens: ["milk"],
		},
		{
			name: { en: "Pour-over", ar: "قهوة مقطّرة" },
			description: { en: "Ethiopian beans, brewed to order", ar: "بُنّ إثيوبي يُحضَّر عند الطلب" },
			price: "20.00",
			calories: 5,
		},
		{
			name: { en: "Cardamom latte", ar: "لاتيه بالهيل" },
			description: { en: "With freshly ground cardamom", ar: "مع هيل مطحون طازج" },
			price: "19.00",
			calories: 180,
			allergens: ["milk"],
		},
	],
};

export const COLD_DRINKS: SeedCategory = {
	name: { en: "Cold drinks", ar: "مشروبات باردة" },
	items: [
		{
			name: { en: "Iced latte", ar: "آيس لاتيه" },
			description: { en: "Espresso over cold milk", ar: "إسبريسو على حليب بارد" },
			priceOptions: createSizeOptions("18.00", "22.00"),
			calories: 140,
			allergens: ["milk"],
			photoUrl: drawIcedDrink("#d8b48c", "#7a3f17", "#f6e6cd"),
		},
		{
			name: { en: "Iced hibiscus", ar: "كركديه مثلّج" },
			description: { en: "With Taif rose water", ar: "بماء الورد الطائفي" },
			price: "16.00",
			calories: 90,
			photoUrl: drawIcedDrink("#e8bfae", "#c8324f", "#6d1029"),
		},
		{
			name: { en: "Iced matcha", ar: "ماتشا باردة" },
			description: { en: "Japanese matcha and almond milk", ar: "ماتشا يابانية وحليب اللوز" },
			price: "23.00",
			calories: 110,
			allergens: ["treeNuts"],
			photoUrl: drawIcedDrink("#d9cfae", "#5f8a35", "#f3efd8"),
		},
		{
			name: { en: "Cold brew", ar: "كولد برو" },
			description: { en: "Steeped for 18 hours", ar: "منقوعة 18 ساعة" },
			price: "20.00",
			calories: 5,
		},
		{
			name: { en: "Iced Americano", ar: "آيس أمريكانو" },
			description: { en: "Double espresso over ice", ar: "إسبريسو مزدوج على الثلج" },
			price: "14.00",
			calories: 6,
		},
		{
			name: { en: "Date shake", ar: "مخفوق التمر" },
			description: { en: "Sukkari dates, milk and tahini", ar: "تمر سكري وحليب وطحينة" },
			price: "22.00",
			calories: 340,
			allergens: ["milk", "sesame"],
		},
		{
			name: { en: "Lemon and mint", ar: "ليمون بالنعناع" },
			description: { en: "With mint from Madinah", ar: "بنعناع المدينة" },
			price: "15.00",
			calories: 110,
		},
		{
			name: { en: "Orange juice", ar: "عصير برتقال" },
			description: { en: "Squeezed to order", ar: "يُعصر عند الطلب" },
			price: "16.00",
			calories: 130,
		},
	],
};

function createSizeOptions(smallPrice: string, largePrice: string): PriceOption[] {
	return [
		{ name: { en: "Small", ar: "صغير" }, price: smallPrice },
		{ name: { en: "Large", ar: "كبير" }, price: largePrice },
	];
}
