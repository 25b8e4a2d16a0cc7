import {
	drawCakeSlice,
	drawDumplings,
	drawFlatbread,
	drawShakshuka,
} from "../pictures/foodPictures";
import type { SeedCategory } from "./seedContent";

export const DESSERTS: SeedCategory = {
	name: { en: "Desserts", ar: "حلويات" },
	items: [
		{
			name: { en: "Date cake", ar: "كيكة التمر" },
			description: { en: "With toffee sauce", ar: "مع صلصة التوفي" },
			price: "22.00",
			calories: 410,
			allergens: ["gluten", "eggs"],
			photoUrl: drawCakeSlice("#d8b48c", "#6e3a1a", "#c47f2c"),
		},
		{
			name: { en: "Luqaimat", ar: "لقيمات" },
			description: { en: "With date syrup and sesame", ar: "بدبس التمر والسمسم" },
			price: "18.00",
			calories: 380,
			allergens: ["gluten", "sesame"],
			photoUrl: drawDumplings(),
			soldOut: true,
		},
		{
			name: { en: "Saffron milk cake", ar: "كيكة الحليب بالزعفران" },
			description: { en: "Soaked overnight in saffron milk", ar: "مشرّبة بحليب الزعفران" },
			price: "26.00",
			calories: 450,
			allergens: ["gluten", "milk", "eggs"],
			photoUrl: drawCakeSlice("#8a9a7b", "#efcb7e", "#f0a81f"),
		},
		{
			name: { en: "Kunafa", ar: "كنافة" },
			description: { en: "Filled with cream, topped with pistachio", ar: "بالقشطة والفستق" },
			price: "25.00",
			calories: 520,
			allergens: ["gluten", "milk", "treeNuts"],
		},
		{
			name: { en: "Hanini", ar: "حنيني" },
			description: { en: "Warm dates, wheat and ghee", ar: "تمر وبُرّ وسمن، يُقدَّم دافئًا" },
			price: "24.00",
			calories: 480,
			allergens: ["gluten", "milk"],
		},
		{
			name: { en: "Kleija", ar: "كليجا" },
			description: { en: "Two pieces, baked the Qassim way", ar: "قطعتان على الطريقة القصيمية" },
			price: "12.00",
			calories: 290,
			allergens: ["gluten"],
		},
		{
			name: { en: "Basbousa", ar: "بسبوسة" },
			description: { en: "Semolina, coconut and almonds", ar: "سميد وجوز هند ولوز" },
			price: "14.00",
			calories: 330,
			allergens: ["gluten", "treeNuts"],
		},
		{
			name: { en: "Tahini cookie", ar: "كوكيز بالطحينة" },
			description: { en: "With dark chocolate and sea salt", ar: "بالشوكولاتة الداكنة وملح البحر" },
			price: "11.00",
			calories: 260,
			allergens: ["gluten", "eggs", "sesame"],
		},
	],
};

export const BREAKFAST: SeedCategory = {
	name: { en: "Breakfast", ar: "فطور" },
	items: [
		{
			name: { en: "Shakshuka", ar: "شكشوكة" },
			description: {
				en: "Eggs in spiced tomato, with tamees bread",
				ar: "بيض بالطماطم والبهارات مع خبز التميس",
			},
			price: "32.00",
			calories: 460,
			allergens: ["gluten", "eggs"],
			photoUrl: drawShakshuka(),
		},
		{
			name: { en: "Zaatar manousheh", ar: "منقوشة زعتر" },
			description: { en: "With olive oil from Al Jouf", ar: "بزيت زيتون الجوف" },
			price: "16.00",
			calories: 350,
			allergens: ["gluten", "sesame"],
			photoUrl: drawFlatbread(),
		},
		{
			name: { en: "Halloumi sandwich", ar: "ساندويتش حلومي" },
			description: { en: "Grilled halloumi, tomato and mint", ar: "حلومي مشوي وطماطم ونعناع" },
			price: "27.00",
			calories: 430,
			allergens: ["gluten", "milk"],
		},
		{
			name: { en: "Foul and tamees", ar: "فول وتميس" },
			description: { en: "Slow-cooked beans with cumin", ar: "فول على نار هادئة بالكمون" },
			price: "19.00",
			calories: 510,
			allergens: ["gluten"],
		},
		{
			name: { en: "Masoub", ar: "معصوب" },
			description: { en: "Banana, bread, cream and honey", ar: "موز وخبز وقشطة وعسل" },
			price: "24.00",
			calories: 620,
			allergens: ["gluten", "milk"],
		},
		{
			name: { en: "Balaleet", ar: "بلاليط" },
			description: { en: "Sweet vermicelli under a thin omelette", ar: "شعيرية محلّاة مع البيض" },
			price: "23.00",
			calories: 440,
			allergens: ["gluten", "eggs"],
		},
		{
			name: { en: "Butter croissant", ar: "كرواسون بالزبدة" },
			description: { en: "Baked every morning", ar: "يُخبز كل صباح" },
			price: "12.00",
			calories: 270,
			allergens: ["gluten", "milk"],
		},
	],
};
