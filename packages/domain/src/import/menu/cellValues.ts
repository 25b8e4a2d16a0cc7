import { compact, uniq } from "es-toolkit";
import { type Allergen, findCurrenciesByName, findPriceCurrencies, parsePrice } from "../../menu";
import { createSynonymLookup } from "../comparisonKey";
import { type RowResult, rejectRow } from "./importedItem";

const findAllergen = createSynonymLookup<Allergen>({
	gluten: "gluten, wheat, غلوتين, جلوتين, قمح",
	milk: "milk, dairy, lactose, حليب, ألبان, لبن",
	eggs: "egg, eggs, بيض",
	treeNuts: "nut, nuts, tree nuts, مكسرات",
	peanuts: "peanut, peanuts, فول سوداني",
	sesame: "sesame, سمسم",
	soy: "soy, soya, صويا, فول الصويا",
	fish: "fish, سمك, أسماك",
	crustaceans: "crustaceans, قشريات",
	molluscs: "molluscs, mollusks, رخويات",
	celery: "celery, كرفس",
	mustard: "mustard, خردل",
	lupin: "lupin, ترمس",
	sulphites: "sulphites, sulfites, كبريتيت",
});

const BLANK_PATTERN = /^(?:[-–—]*|none|n\/?a|null|لا يوجد)$/i;
const FREE_PATTERN = /^(?:free|مجان(?:ي|ا|اً|ًا))$/i;
const YES_PATTERN = /^(?:y|yes|true|1|نعم)$/i;
const NO_PATTERN = /^(?:n|no|false|0|لا)$/i;

// These ISO 4217 codes are also words in menus: "Gel 50" is a manicure, not 50 Georgian lari.
const WORD_LIKE_CODE_PATTERN = /^(?:all|bob|cop|cup|gel|mop|pen|rub|top)$/i;

/** Whether a word in running text names a currency. */
export function isCurrencyWord(word: string): boolean {
	return (
		findCurrenciesByName(word).length > 0 && !WORD_LIKE_CODE_PATTERN.test(word.replaceAll(".", ""))
	);
}

/** Whether `cell` is empty or holds a placeholder such as "-" or "N/A". */
export function isBlankCell(cell: string): boolean {
	return BLANK_PATTERN.test(cell);
}

/** Parses a price in the currency that it names, or else in defaultCurrency. */
export function parsePriceCell(
	cell: string,
	defaultCurrency: string,
): RowResult<{ price: string | null; currency: string }> {
	if (isBlankCell(cell)) return { ok: true, value: { price: null, currency: defaultCurrency } };
	const currency = selectCurrency(findPriceCurrencies(cell), defaultCurrency) ?? defaultCurrency;
	const price = parsePrice(FREE_PATTERN.test(cell) ? "0" : cell, currency);
	return price.ok
		? { ok: true, value: { price: price.value, currency } }
		: rejectRow(price.error, cell);
}

export function parseCurrencyCell(cell: string, defaultCurrency: string): RowResult<string> {
	const currency = isBlankCell(cell)
		? defaultCurrency
		: selectCurrency(findCurrenciesByName(cell), defaultCurrency);
	return currency ? { ok: true, value: currency } : rejectRow("unknownCurrency", cell);
}

/** An unknown allergen refuses the row, because visitors rely on the list being complete. */
export function parseAllergensCell(cell: string): RowResult<Allergen[]> {
	if (isBlankCell(cell)) return { ok: true, value: [] };
	const names = cell.split(/[,،;؛/|&+\n]| and | و/i).map((name) => name.trim());
	const unknownName = names.find((name) => name !== "" && !findAllergen(name));
	if (unknownName) return rejectRow("unknownAllergen", unknownName);
	return { ok: true, value: uniq(compact(names.map(findAllergen))) };
}

export function parseFlagCell(cell: string): RowResult<boolean | null> {
	if (isBlankCell(cell)) return { ok: true, value: null };
	if (YES_PATTERN.test(cell)) return { ok: true, value: true };
	return NO_PATTERN.test(cell) ? { ok: true, value: false } : rejectRow("invalidFlag", cell);
}

/** Returns undefined when `candidates` leave a choice, as "dirham" does in a menu in SAR. */
function selectCurrency(
	candidates: readonly string[],
	defaultCurrency: string,
): string | undefined {
	if (candidates.includes(defaultCurrency)) return defaultCurrency;
	return candidates.length === 1 ? candidates[0] : undefined;
}
