import { assistantMessageSchema, GUEST_ASSISTANT_USES } from "@wijha/domain";
import { Mutex } from "es-toolkit";
import * as z from "zod";
import {
	createRecordStorage,
	type RecordStorage,
	type StorageDependencies,
} from "./storage/recordStorage";

const guestConversationSchema = z.object({
	messages: z.array(assistantMessageSchema),
	/** The last count that the server reported. The server enforces the limit. */
	remainingUses: z.int(),
});
export type GuestConversation = z.infer<typeof guestConversationSchema>;

const EMPTY_CONVERSATION: GuestConversation = { messages: [], remainingUses: GUEST_ASSISTANT_USES };
const storageMutex = new Mutex();

export function readGuestConversation(
	dependencies: StorageDependencies,
): Promise<GuestConversation> {
	return accessRecord(dependencies, async (conversation) => conversation);
}

export function writeGuestConversation(
	dependencies: StorageDependencies,
	conversation: GuestConversation,
): Promise<void> {
	return accessRecord(dependencies, (_storedConversation, record) =>
		record.writeRecord(conversation),
	);
}

/** Keeps remainingUses, which belongs to the installation. */
export function eraseGuestMessages(dependencies: StorageDependencies): Promise<void> {
	return accessRecord(dependencies, async ({ messages, remainingUses }, record) => {
		if (messages.length > 0) await record.writeRecord({ messages: [], remainingUses });
	});
}

/** A RecordStorage requires a read before a write, and one operation at a time. */
async function accessRecord<Value>(
	dependencies: StorageDependencies,
	runOperation: (
		conversation: GuestConversation,
		record: RecordStorage<GuestConversation>,
	) => Promise<Value>,
): Promise<Value> {
	await storageMutex.acquire();
	try {
		const record = createRecordStorage(dependencies, "guestConversation", guestConversationSchema);
		return await runOperation((await record.readRecord()) ?? EMPTY_CONVERSATION, record);
	} finally {
		storageMutex.release();
	}
}
