import {
	cleanLocalizedText,
	EMPTY_LOCALIZED_TEXT,
	formatPriceInput,
	hasLocalizedText,
	type LocalizedText,
	type MenuItem,
	menuItemSchema,
	type PriceError,
	parseCalories,
	parsePrice,
} from "@wijha/domain";
import { pick, range } from "es-toolkit";

export interface OptionValues {
	/** Identifies the option's fields while others are added and removed. */
	key: number;
	name: LocalizedText;
	price: string;
}

export interface ItemFormValues
	extends Pick<
		MenuItem,
		"categoryId" | "name" | "description" | "currency" | "hidden" | "soldOut" | "allergens"
	> {
	price: string;
	priceOptions: OptionValues[];
	calories: string;
	/** Undefined keeps the item's photo, whose URL changes when its upload finishes. */
	newPhotoUrl: string | null | undefined;
}

interface PricedNameErrors {
	isNameMissing: boolean;
	priceError: PriceError | undefined;
}

export interface ItemFormErrors extends PricedNameErrors {
	priceOptions: PricedNameErrors[];
	areCaloriesInvalid: boolean;
}

/** A text field of the form. The number is the index of a price option. */
export type ItemField = "name" | "price" | "calories" | `${"optionName" | "optionPrice"}:${number}`;

export function createItemFormValues(item: MenuItem): ItemFormValues {
	return {
		...pick(item, [
			"categoryId",
			"name",
			"description",
			"currency",
			"hidden",
			"soldOut",
			"allergens",
		]),
		price: item.price === null ? "" : formatPriceInput(item.price),
		priceOptions: item.priceOptions.map((option, key) => ({
			key,
			name: option.name,
			price: formatPriceInput(option.price),
		})),
		calories: String(item.calories ?? ""),
		newPhotoUrl: undefined,
	};
}

/** Appends an empty option. The first call also turns the item's price into an option. */
export function appendPriceOption({ price, priceOptions }: ItemFormValues): OptionValues[] {
	const options =
		priceOptions.length > 0 ? priceOptions : [{ key: 0, name: EMPTY_LOCALIZED_TEXT, price }];
	return [
		...options,
		{ key: (options.at(-1)?.key ?? 0) + 1, name: EMPTY_LOCALIZED_TEXT, price: "" },
	];
}

/** Returns an option for each of `names`. Prices that were already typed stay, in order. */
export function namePriceOptions(
	options: readonly OptionValues[],
	names: readonly LocalizedText[],
): OptionValues[] {
	return range(Math.max(options.length, names.length)).map((index) => ({
		key: index,
		name: names[index] ?? EMPTY_LOCALIZED_TEXT,
		price: options[index]?.price ?? "",
	}));
}

/** Returns `item` with the form's values, or no item while one is invalid. TextField reports over-long text itself. */
export function parseItemForm(
	values: ItemFormValues,
	item: MenuItem,
): { item: MenuItem | undefined; errors: ItemFormErrors } {
	const main = parsePricedName(
		values.name,
		values.priceOptions.length > 0 ? "" : values.price,
		values.currency,
	);
	const options = values.priceOptions.map(({ name, price }) =>
		parsePricedName(name, price, values.currency),
	);
	const calories = parseCalories(values.calories);
	const errors: ItemFormErrors = {
		isNameMissing: main.isNameMissing,
		priceError: main.priceError === "required" ? undefined : main.priceError,
		priceOptions: options.map((option) =>
			isEmptyOption(option) ? { isNameMissing: false, priceError: undefined } : option,
		),
		areCaloriesInvalid: !calories.ok,
	};
	const hasError = [errors, ...errors.priceOptions].some(
		({ isNameMissing, priceError }) => isNameMissing || priceError,
	);
	if (hasError || !calories.ok) return { item: undefined, errors };

	const parsedItem = menuItemSchema.safeParse({
		...item,
		...values,
		name: main.name,
		description: cleanLocalizedText(values.description),
		price: main.price,
		priceOptions: options.filter((option) => !isEmptyOption(option)),
		calories: calories.value,
		photoUrl: resolvePhotoUrl(values, item),
	});
	return { item: parsedItem.data, errors };
}

export function findFirstInvalidField(errors: ItemFormErrors): ItemField | undefined {
	if (errors.isNameMissing) return "name";
	if (errors.priceError) return "price";
	for (const [index, option] of errors.priceOptions.entries()) {
		if (option.isNameMissing) return `optionName:${index}`;
		if (option.priceError) return `optionPrice:${index}`;
	}
	return errors.areCaloriesInvalid ? "calories" : undefined;
}

export function resolvePhotoUrl({ newPhotoUrl }: ItemFormValues, item: MenuItem): string | null {
	return newPhotoUrl === undefined ? item.photoUrl : newPhotoUrl;
}

function parsePricedName(
	nameInput: LocalizedText,
	priceInput: string,
	currency: string,
): PricedNameErrors & Pick<MenuItem, "name" | "price"> {
	const name = cleanLocalizedText(nameInput);
	const price = parsePrice(priceInput, currency);
	return {
		name,
		price: price.ok ? price.value : null,
		isNameMissing: !hasLocalizedText(name),
		priceError: price.ok ? undefined : price.error,
	};
}

function isEmptyOption({ isNameMissing, priceError }: PricedNameErrors): boolean {
	return isNameMissing && priceError === "required";
}
