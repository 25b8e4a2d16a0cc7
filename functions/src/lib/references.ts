import type { DocumentReference, Firestore } from "firebase-admin/firestore";

export function getUserRef(firestore: Firestore, uid: string): DocumentReference {
	return firestore.collection("users").doc(uid);
}

/** A page's id is its owner's uid. */
export function getPageRef(firestore: Firestore, pageId: string): DocumentReference {
	return firestore.collection("pages").doc(pageId);
}

export function getHandleRef(firestore: Firestore, handle: string): DocumentReference {
	return firestore.collection("handles").doc(handle);
}
