// Serves a deletion request sent by email. Runs with Application Default Credentials.
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { eraseAccount } from "../src/accounts/eraseAccount";

const USAGE = "Usage: GOOGLE_CLOUD_PROJECT=ID npm run delete-account -- EMAIL";

async function deleteAccountByEmail(
	email: string | undefined,
	projectId: string | undefined,
): Promise<void> {
	if (!email || !projectId) throw new Error(USAGE);
	const app = initializeApp({ projectId });
	const auth = getAuth(app);
	const { uid } = await auth.getUserByEmail(email);
	await eraseAccount({ auth, firestore: getFirestore(app), getCurrentTime: () => new Date() }, uid);
	console.log(`Deleted the account of ${email} (uid ${uid})`);
}

deleteAccountByEmail(process.argv[2], process.env.GOOGLE_CLOUD_PROJECT).catch((error: unknown) => {
	console.error(String(error));
	process.exitCode = 1;
});
