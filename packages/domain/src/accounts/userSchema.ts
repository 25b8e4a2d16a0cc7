import * as z from "zod";
import { planSchema } from "../plans/planLimits";

/** Reads a Firestore Timestamp of either SDK, a Date, or the ISO string that JSON makes of a Date. */
export const dateSchema = z.union([
	z.date(),
	z.iso.datetime().transform((text) => new Date(text)),
	z
		.custom<{ toDate(): Date }>(
			(value) => typeof value === "object" && value !== null && "toDate" in value,
		)
		.transform((timestamp) => timestamp.toDate()),
]);

/** `users/{uid}`, which only the server writes. */
export const userSchema = z.object({
	authSubject: z.string(),
	email: z.string(),
	createdAt: dateSchema,
	plan: planSchema,
	planExpiresAt: dateSchema.nullable(),
	aiUsesThisMonth: z.int(),
	/** The UTC month of aiUsesThisMonth, as YYYY-MM. */
	aiMonth: z.string(),
	/** The UUID that a store purchase must carry to belong to this user. */
	appAccountToken: z.string(),
	/** Set when a deletion starts, so the app can offer to finish one that was interrupted. */
	isDeleting: z.boolean().optional(),
});
export type User = z.infer<typeof userSchema>;

export function formatUtcMonth(date: Date): string {
	return date.toISOString().slice(0, "YYYY-MM".length);
}
