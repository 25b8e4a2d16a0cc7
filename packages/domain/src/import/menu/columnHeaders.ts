import { compact } from "es-toolkit";
import { hasArabicLetters, type Language, type LocalizedText } from "../../text";
import { createSynonymLookup, listKeywords } from "../comparisonKey";
import { isCurrencyWord } from "./cellValues";
import { findSizeName } from "./priceOptions";

export type ColumnField =
	| "id"
	| "category"
	| "name"
	| "description"
	| "price"
	| "currency"
	| "calories"
	| "allergens"
	| "hidden"
	| "soldOut"
	| "optionName"
	| "optionPrice";

export interface Column {
	field: ColumnField;
	/** The slot that the header names. Without it, each cell goes to the slot of its script. */
	language?: Language;
	/** Pairs "Option 2" with "Option 2 price". */
	optionNumber?: string;
	/** The option whose prices a column such as "Large" holds. */
	sizeName?: LocalizedText;
	/** The currency in a header such as "Price (AED)". */
	currencyName?: string;
}

/** One entry per cell index. An undefined column is not read. */
export type Columns = readonly (Column | undefined)[];

const MAX_HEADER_LENGTH = 60;

const findLanguage = createSynonymLookup<Language>({
	en: "en, eng, english, إنجليزي, إنجليزية, إنكليزي, إنكليزية, انقليزي",
	ar: "ar, ara, arabic, عربي, عربية",
});

const FILLER_KEYWORDS = new Set(
	listKeywords("in of the menu incl including inc with vat tax اللغة شامل الضريبة"),
);

const findField = createSynonymLookup<ColumnField>({
	id: "wijha id",
	category:
		"category, categories, category name, item category, section, section name, group, type, الفئة, القسم, التصنيف, المجموعة, النوع, اسم الفئة, اسم القسم, اسم التصنيف",
	name: "name, item, items, item name, title, product, product name, dish, dish name, drink, service, services, service name, الاسم, الصنف, الأصناف, اسم الصنف, المنتج, اسم المنتج, الطبق, اسم الطبق, المشروب, الوجبة, الخدمة, اسم الخدمة",
	description:
		"description, desc, item description, product description, details, ingredients, الوصف, وصف الصنف, وصف المنتج, التفاصيل, المكونات",
	price:
		"price, prices, item price, unit price, selling price, السعر, الأسعار, سعر الصنف, سعر البيع, سعر الوحدة, الثمن",
	currency: "currency, العملة",
	calories: "calories, calories kcal, cal, kcal, السعرات, السعرات الحرارية",
	allergens: "allergens, allergen, allergies, الحساسية, مسببات الحساسية",
	hidden: "hidden, مخفي",
	soldOut: "sold out, out of stock, نفد, نفدت الكمية",
	optionName:
		"option, option name, size, duration, variant, variation, variation name, الخيار, الحجم, المدة",
	optionPrice: "option price, سعر الخيار",
});

/** Parses headers in English, Arabic or both. An unknown or repeated header gives an undefined column. */
export function parseColumnHeaders(headers: readonly string[]): Columns {
	const seenKeys = new Set<string>();
	return headers.map((header) => {
		const column = parseColumnHeader(header);
		if (!column || seenKeys.has(getColumnKey(column, header))) return undefined;
		seenKeys.add(getColumnKey(column, header));
		return column;
	});
}

export function hasColumn(columns: Columns, field: ColumnField): boolean {
	return columns.some((column) => column?.field === field);
}

/** "Name" beside "الاسم" is its translation, but a row has only one price. */
function getColumnKey({ field, language, optionNumber, sizeName }: Column, header: string): string {
	if (field === "price") return field;
	return [field, language, optionNumber, sizeName?.en, hasArabicLetters(header)].join();
}

function parseColumnHeader(header: string): Column | undefined {
	if (header.length > MAX_HEADER_LENGTH) return undefined;
	const sizeName = findSizeName(header);
	if (sizeName) return { field: "optionPrice", sizeName };
	const latinPart = header.replace(/[\u0600-\u06ff]/g, "");
	const arabicPart = header.replace(/[a-z]/gi, "");
	return [header, latinPart, arabicPart].map(parseHeaderText).find(Boolean);
}

function parseHeaderText(text: string): Column | undefined {
	const keywords = listKeywords(text.replace(/([a-z])([A-Z])/g, "$1 $2"));
	const language = keywords.map(findLanguage).find(Boolean);
	const sizeName = keywords.map(findSizeName).find(Boolean);
	const optionNumber = keywords.find((keyword) => /^\d$/.test(keyword));
	const currencyName = [...text.split(/[\s()[\]_]+/), ...keywords].find(isCurrencyWord);

	const qualifiers = compact([optionNumber, ...listKeywords(currencyName ?? "")]);
	const fieldName = keywords
		.filter((keyword) => !qualifiers.includes(keyword) && !FILLER_KEYWORDS.has(keyword))
		.filter((keyword) => !findLanguage(keyword) && !findSizeName(keyword))
		.join(" ");
	const field = findField(fieldName);

	if (sizeName)
		return fieldName === "" || field === "price"
			? { field: "optionPrice", sizeName, currencyName }
			: undefined;
	if (field) return { field, language, optionNumber, currencyName };
	if (fieldName !== "") return undefined;
	if (language) return { field: "name", language };
	return currencyName ? { field: "price", currencyName } : undefined;
}
