import type { PageEdit, PageFields } from "@wijha/domain";
import { withTimeout } from "es-toolkit/promise";
import {
	doc,
	type Firestore,
	increment,
	runTransaction,
	serverTimestamp,
	type Transaction,
} from "firebase/firestore";
import { REQUEST_TIMEOUT_MS } from "../requestErrors";
import { pageVersionSchema } from "./pageVersionSchema";

export interface EditBatch {
	deviceId: string;
	/** Greater than that of every earlier batch of deviceId. A repeated batch keeps its number. */
	sequenceNumber: number;
	edits: readonly PageEdit[];
}

/** firestore.rules enforces the same value. */
const MAX_TRACKED_DEVICES = 20;
// The edit queue retries with its own backoff, and shows the failure in the meantime.
const MAX_TRANSACTION_ATTEMPTS = 2;

/** Uses a transaction because the SDK resends a `writeBatch` whose response is lost, over any newer edit. */
export function commitEditBatch(
	firestore: Firestore,
	uid: string,
	{ deviceId, sequenceNumber, edits }: EditBatch,
): Promise<number> {
	const pageRef = doc(firestore, "pages", uid);

	async function writeEdits(transaction: Transaction): Promise<number> {
		const pageSnapshot = await transaction.get(pageRef);
		const { revision, appliedSequenceNumbers } = pageVersionSchema.parse(pageSnapshot.data());
		if (sequenceNumber <= (appliedSequenceNumbers[deviceId] ?? 0)) return revision;

		const pageFields: Partial<PageFields> = {};
		for (const edit of edits) {
			if (edit.type === "updatePage") {
				Object.assign(pageFields, edit.fields);
			} else if (edit.type === "setDocument") {
				const documentRef = doc(pageRef, edit.collection, edit.document.id);
				transaction.set(documentRef, { ...edit.document, pageId: uid });
			} else {
				transaction.delete(doc(pageRef, edit.collection, edit.id));
			}
		}
		transaction.update(pageRef, {
			...pageFields,
			// With a literal value, the rules would turn a race with another device into a rejection.
			revision: increment(1),
			updatedAt: serverTimestamp(),
			appliedSequenceNumbers: {
				...pickRecentDevices(appliedSequenceNumbers),
				[deviceId]: sequenceNumber,
			},
		});
		return revision + 1;
	}

	// A transaction whose response is dropped never settles.
	return withTimeout(
		() => runTransaction(firestore, writeEdits, { maxAttempts: MAX_TRANSACTION_ATTEMPTS }),
		REQUEST_TIMEOUT_MS,
	);
}

/** Leaves room for one more device. Sequence numbers follow the clock, so the lowest is the least recent. */
function pickRecentDevices(numbersByDeviceId: Record<string, number>): Record<string, number> {
	const entries = Object.entries(numbersByDeviceId).sort(([, left], [, right]) => right - left);
	return Object.fromEntries(entries.slice(0, MAX_TRACKED_DEVICES - 1));
}
