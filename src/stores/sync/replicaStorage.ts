import { pageContentSchema, pageEditSchema, publicationSchema, userSchema } from "@wijha/domain";
import { omit } from "es-toolkit";
import * as z from "zod";
import {
	createRecordStorage,
	type RecordStorage,
	type StorageDependencies,
} from "../storage/recordStorage";
import type { ReplicaState } from "./replicaState";

/** Takes the place of a uid for the guest's replica. */
export const GUEST_OWNER_ID = "guest";

const rejectionSchema = z.object({
	reason: z.enum(["refused", "imageMissing", "unsupportedImage", "imageTooLarge", "quotaExceeded"]),
	count: z.int(),
});
const queuedEditSchema = z.object({ edit: pageEditSchema, rejection: rejectionSchema.nullable() });

// The content collections are top-level fields, because only those are stored in chunks.
const storedReplicaSchema = pageContentSchema.extend({
	deviceId: z.string(),
	hasServerSnapshot: z.boolean(),
	publication: publicationSchema,
	user: userSchema.nullable(),
	sentEdits: z.array(queuedEditSchema),
	sequenceNumber: z.int(),
	pendingEdits: z.array(queuedEditSchema),
	unusedImageUrls: z.array(z.string()),
	guestDraftVersion: z.string().nullable(),
});

export function createReplicaStorage(
	dependencies: StorageDependencies,
	ownerId: string,
): RecordStorage<ReplicaState> {
	const recordStorage = createRecordStorage(dependencies, `pages/${ownerId}`, storedReplicaSchema);
	return {
		readRecord: async () => {
			const storedReplica = await recordStorage.readRecord();
			if (!storedReplica) return undefined;
			const { page, blocks, menuCategories, menuItems, ...fields } = storedReplica;
			const savedContent = { page, blocks, menuCategories, menuItems };
			return { ...fields, savedContent, revision: 0, uploadedImageUrls: {} };
		},
		writeRecord: (state) =>
			recordStorage.writeRecord({
				...omit(state, ["savedContent", "revision", "uploadedImageUrls"]),
				...state.savedContent,
			}),
		removeRecord: recordStorage.removeRecord,
	};
}
