import type { LocalizedText } from "../text";

export const ALLERGENS = [
	"gluten",
	"milk",
	"eggs",
	"treeNuts",
	"peanuts",
	"sesame",
	"soy",
	"fish",
	"crustaceans",
	"molluscs",
	"celery",
	"mustard",
	"lupin",
	"sulphites",
] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** Page content in both languages, independent of the app's language. */
export const ALLERGEN_NAMES: Record<Allergen, LocalizedText> = {
	gluten: { en: "Gluten", ar: "غلوتين" },
	milk: { en: "Milk", ar: "حليب" },
	eggs: { en: "Egg", ar: "بيض" },
	treeNuts: { en: "Nuts", ar: "مكسرات" },
	peanuts: { en: "Peanuts", ar: "فول سوداني" },
	sesame: { en: "Sesame", ar: "سمسم" },
	soy: { en: "Soy", ar: "صويا" },
	fish: { en: "Fish", ar: "سمك" },
	crustaceans: { en: "Crustaceans", ar: "قشريات" },
	molluscs: { en: "Molluscs", ar: "رخويات" },
	celery: { en: "Celery", ar: "كرفس" },
	mustard: { en: "Mustard", ar: "خردل" },
	lupin: { en: "Lupin", ar: "ترمس" },
	sulphites: { en: "Sulphites", ar: "كبريتيت" },
};
