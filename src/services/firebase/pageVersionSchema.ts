import * as z from "zod";

/** The fields of `pages/{uid}` that record which edit batches it includes. */
export const pageVersionSchema = z.object({
	/** Increases by 1 with each batch. */
	revision: z.int(),
	/** The sequenceNumber of each device's latest batch, by deviceId. */
	appliedSequenceNumbers: z.record(z.string(), z.int()),
});
export type PageVersion = z.infer<typeof pageVersionSchema>;
