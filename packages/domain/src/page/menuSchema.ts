import * as z from "zod";
import { ALLERGENS } from "../menu/allergens";
import { createLocalizedTextSchema } from "../text";
import { documentIdSchema, imageUrlSchema, MAX_LENGTHS, positionSchema } from "./fieldSchemas";

export const MAX_PRICE_OPTIONS = 4;
export const MAX_CALORIES = 99_999;

/** The value of `parsePrice`: a decimal string with the currency's 2 or 3 decimals. */
const priceSchema = z.string().regex(/^\d{1,9}\.\d{2,3}$/);

const priceOptionSchema = z.object({
	name: createLocalizedTextSchema(MAX_LENGTHS.priceOptionName),
	price: priceSchema,
});

export const menuCategorySchema = z.object({
	id: documentIdSchema,
	position: positionSchema,
	name: createLocalizedTextSchema(MAX_LENGTHS.menuName),
});

export const menuItemSchema = z.object({
	id: documentIdSchema,
	categoryId: documentIdSchema,
	/** Orders the item within its category. */
	position: positionSchema,
	name: createLocalizedTextSchema(MAX_LENGTHS.menuName),
	description: createLocalizedTextSchema(MAX_LENGTHS.menuDescription),
	price: priceSchema.nullable(),
	/** Shown instead of `price` when not empty. */
	priceOptions: z.array(priceOptionSchema).max(MAX_PRICE_OPTIONS),
	currency: z.string().regex(/^[A-Z]{3}$/),
	photoUrl: imageUrlSchema.nullable(),
	hidden: z.boolean(),
	soldOut: z.boolean(),
	calories: z.int().min(0).max(MAX_CALORIES).nullable(),
	allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
});

export type PriceOption = z.infer<typeof priceOptionSchema>;
export type MenuCategory = z.infer<typeof menuCategorySchema>;
export type MenuItem = z.infer<typeof menuItemSchema>;
