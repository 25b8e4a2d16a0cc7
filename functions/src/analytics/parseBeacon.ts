import { documentIdSchema, languageSchema } from "@wijha/domain";
import { isJSON } from "es-toolkit";
import * as z from "zod";

const baseBeaconSchema = z.object({
	id: documentIdSchema,
	handle: z.string(),
	lang: languageSchema,
	// A value that is not a host name is dropped, and the event still counts.
	referrer: z.hostname().toLowerCase().optional().catch(undefined),
	source: z.string().optional(),
});

const beaconSchema = z.discriminatedUnion("kind", [
	baseBeaconSchema.extend({ kind: z.literal("view") }),
	baseBeaconSchema.extend({ kind: z.literal("click"), blockId: documentIdSchema }),
]);

/** What the public page's script sends for one view or click. */
export type Beacon = z.infer<typeof beaconSchema>;

/** Returns undefined for a malformed `body`. sendBeacon sends its JSON as text/plain, which arrives as a string. */
export function parseBeacon(body: unknown): Beacon | undefined {
	return beaconSchema.safeParse(isJSON(body) ? JSON.parse(body) : body).data;
}
