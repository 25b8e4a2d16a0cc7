import type { DocumentSnapshot } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";

/** A deleted user's ID token stays valid for up to an hour, so a callable checks the page before it writes. */
export function assertActivePage(pageSnapshot: DocumentSnapshot): void {
	if (!pageSnapshot.exists || pageSnapshot.get("isDeleting")) {
		throw new HttpsError(
			"failed-precondition",
			`${pageSnapshot.ref.path} does not exist or is being deleted`,
		);
	}
}
