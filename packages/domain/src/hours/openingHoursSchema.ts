import * as z from "zod";

/** In the order of `Date.prototype.getDay`. */
export const WEEKDAYS = [
	"sunday",
	"monday",
	"tuesday",
	"wednesday",
	"thursday",
	"friday",
	"saturday",
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MAX_SHIFTS_PER_DAY = 3;

/**
 * "HH:mm-HH:mm" in the page's time zone. An end at or before the start is on the next day, so
 * "00:00-00:00" is 24 hours. A string lets the Firestore rules check a whole day with one pattern.
 */
const shiftSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d-([01]\d|2[0-3]):[0-5]\d$/);

export const openingHoursSchema = z.record(
	z.enum(WEEKDAYS),
	z.array(shiftSchema).max(MAX_SHIFTS_PER_DAY),
);
export type OpeningHours = z.infer<typeof openingHoursSchema>;
