import * as z from "zod";
import { createTextSchema } from "../text";

/** Maximum text lengths in UTF-16 code units, per language slot. firestore.rules enforces the same values. */
export const MAX_LENGTHS = {
	displayName: 60,
	bio: 300,
	label: 60,
	whatsappMessage: 300,
	menuName: 60,
	menuDescription: 200,
	priceOptionName: 30,
	url: 2048,
} as const;

export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/);
export const positionSchema = z.int();
export const imageUrlSchema = createTextSchema(MAX_LENGTHS.url);
