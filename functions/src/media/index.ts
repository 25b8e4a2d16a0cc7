import {
	type MediaCallables,
	removeMediaRequestSchema,
	uploadMediaRequestSchema,
} from "@wijha/domain";
import type { CallableFunctions, FunctionContext } from "../lib/callables";
import { removeMedia } from "./removeMedia";
import { uploadMedia } from "./uploadMedia";

export function createMediaFunctions({
	createOwnerCallable,
}: FunctionContext): CallableFunctions<MediaCallables> {
	return {
		// A decoded image takes up to 64 MB, so an instance decodes few at a time.
		uploadMedia: createOwnerCallable(uploadMediaRequestSchema, uploadMedia, {
			memory: "1GiB",
			concurrency: 4,
		}),
		removeMedia: createOwnerCallable(removeMediaRequestSchema, removeMedia),
	};
}
