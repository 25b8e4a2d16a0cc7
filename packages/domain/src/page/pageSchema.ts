import { type CountryCode, isSupportedCountry } from "libphonenumber-js";
import * as z from "zod";
import { openingHoursSchema } from "../hours/openingHoursSchema";
import { createLocalizedTextSchema, languageSchema } from "../text";
import { ARABIC_FONT_IDS, LATIN_FONT_IDS } from "../theme/fonts";
import { BUTTON_STYLES, THEME_PRESET_IDS } from "../theme/presets";
import { imageUrlSchema, MAX_LENGTHS } from "./fieldSchemas";

export type { CountryCode };

const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/);
export const countryCodeSchema = z.custom<CountryCode>(
	(value) => typeof value === "string" && isSupportedCountry(value),
);

/** The fields of `pages/{uid}` that the owner edits. A null colour or font takes the preset's value. */
export const pageFieldsSchema = z.object({
	defaultLang: languageSchema,
	displayName: createLocalizedTextSchema(MAX_LENGTHS.displayName),
	bio: createLocalizedTextSchema(MAX_LENGTHS.bio),
	avatarUrl: imageUrlSchema.nullable(),
	themeId: z.enum(THEME_PRESET_IDS),
	bgColor: hexColorSchema.nullable(),
	accentColor: hexColorSchema.nullable(),
	buttonStyle: z.enum(BUTTON_STYLES),
	fontAr: z.enum(ARABIC_FONT_IDS).nullable(),
	fontEn: z.enum(LATIN_FONT_IDS).nullable(),
	countryCode: countryCodeSchema,
	timeZone: z.string().regex(/^[A-Za-z0-9_+/-]{1,64}$/),
	hideBadge: z.boolean(),
	openingHours: openingHoursSchema.nullable(),
	showContactCard: z.boolean(),
});
export type PageFields = z.infer<typeof pageFieldsSchema>;

/** The fields of `pages/{uid}` that only the server writes and the app reads. */
export const publicationSchema = z.object({
	handle: z.string().nullable(),
	status: z.enum(["draft", "published", "suspended"]),
});
export type Publication = z.infer<typeof publicationSchema>;
export type PageStatus = Publication["status"];
