import { HANDLE_HOLD_DAYS, MAX_HANDLES_PER_ACCOUNT } from "@wijha/domain";
import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { delay } from "es-toolkit";
import { type Auth, FirebaseAuthError } from "firebase-admin/auth";
import { type Firestore, type Query, Timestamp } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { getPageRef, getUserRef } from "../lib/references";
import type { HandleDocument } from "../pages/handles";

const DELETE_BATCH_SIZE = 500;
const MARKER_RETENTION_DAYS = 7;
/** The public site caches a page lookup for a second, and records events until it expires. */
const LATE_EVENT_WINDOW_MS = 1500;

type EraseDependencies = Pick<Dependencies, "auth" | "firestore" | "getCurrentTime">;

/** Deletes everything that belongs to `uid`. Every step can be repeated, so another call finishes an interrupted one. */
export async function eraseAccount(dependencies: EraseDependencies, uid: string): Promise<void> {
	const { auth, firestore, getCurrentTime } = dependencies;
	const { wasPublished } = await markAsDeleting(firestore, uid);

	await Promise.all([
		releaseHandles(dependencies, uid),
		deleteSubcollections(firestore, uid),
		deleteMatchingDocuments(firestore.collection("media").where("pageId", "==", uid)),
		deleteMatchingDocuments(firestore.collection("reports").where("pageId", "==", uid)),
		deleteMatchingDocuments(firestore.collection("subscriptions").where("userId", "==", uid)),
		deleteMatchingDocuments(firestore.collection("signInCodes").where("userId", "==", uid)),
		delay(wasPublished ? LATE_EVENT_WINDOW_MS : 0),
	]);
	// The second pass removes the events that arrived during the first.
	await deleteSubcollections(firestore, uid);

	// The marked documents outlive the Auth user, or initializeAccount could create them again.
	// If the last commit fails, nobody can sign in to repeat it, so a TTL policy covers them too.
	await expireMarkedDocuments(firestore, uid, getCurrentTime());
	await deleteAuthUser(auth, uid);
	await firestore
		.batch()
		.delete(getPageRef(firestore, uid))
		.delete(getUserRef(firestore, uid))
		.commit();
}

/** Takes the page offline. From this commit on, the rules and the callables refuse the owner's writes. */
function markAsDeleting(firestore: Firestore, uid: string): Promise<{ wasPublished: boolean }> {
	const pageRef = getPageRef(firestore, uid);
	return firestore.runTransaction(async (transaction) => {
		const pageSnapshot = await transaction.get(pageRef);
		if (pageSnapshot.exists && !pageSnapshot.get("isDeleting")) {
			transaction.update(pageRef, { isDeleting: true, status: "draft", publishedAt: null });
			transaction.update(getUserRef(firestore, uid), { isDeleting: true });
		}
		return { wasPublished: pageSnapshot.get("status") === "published" };
	});
}

async function releaseHandles(
	{ firestore, getCurrentTime }: EraseDependencies,
	uid: string,
): Promise<void> {
	const expiresAt = Timestamp.fromMillis(
		getCurrentTime().getTime() + HANDLE_HOLD_DAYS * millisecondsInDay,
	);
	const ownedHandles = await firestore
		.collection("handles")
		.where("ownerId", "==", uid)
		.limit(MAX_HANDLES_PER_ACCOUNT)
		.get();
	await Promise.all(
		ownedHandles.docs.map(({ ref }) =>
			ref.set({ ownerId: null, expiresAt } satisfies HandleDocument),
		),
	);
}

async function deleteSubcollections(firestore: Firestore, uid: string): Promise<void> {
	// By default a BulkWriter starts at 500 writes a second, which is 100 seconds for 50,000 events.
	const bulkWriter = firestore.bulkWriter({ throttling: false });
	for (const collection of await getPageRef(firestore, uid).listCollections()) {
		await firestore.recursiveDelete(collection, bulkWriter);
	}
	await bulkWriter.close();
}

async function deleteMatchingDocuments(query: Query): Promise<void> {
	const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
	const bulkWriter = query.firestore.bulkWriter();
	await Promise.all([...docs.map(({ ref }) => bulkWriter.delete(ref)), bulkWriter.close()]);
	if (docs.length === DELETE_BATCH_SIZE) await deleteMatchingDocuments(query);
}

function expireMarkedDocuments(firestore: Firestore, uid: string, now: Date): Promise<void> {
	return firestore.runTransaction(async (transaction) => {
		const snapshots = await transaction.getAll(
			getPageRef(firestore, uid),
			getUserRef(firestore, uid),
		);
		for (const { exists, ref } of snapshots) {
			if (exists) transaction.update(ref, { expiresAt: addDays(now, MARKER_RETENTION_DAYS) });
		}
	});
}

async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
	try {
		await auth.deleteUser(uid);
	} catch (error) {
		const isAlreadyDeleted =
			error instanceof FirebaseAuthError && error.code === "auth/user-not-found";
		if (!isAlreadyDeleted) throw error;
	}
}
