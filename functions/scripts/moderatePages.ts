// Runs with Application Default Credentials against the project in GOOGLE_CLOUD_PROJECT.
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { eraseAccount } from "../src/accounts/eraseAccount";
import { listReports, moderatePage } from "../src/reports/moderation";

const USAGE =
	"Usage: GOOGLE_CLOUD_PROJECT=ID npm run moderate -- reports | suspend HANDLE | restore HANDLE | delete-account EMAIL";

async function runCommand([command, argument]: string[]): Promise<void> {
	const projectId = process.env.GOOGLE_CLOUD_PROJECT;
	if (!projectId) throw new Error(USAGE);
	initializeApp({ projectId });
	const firestore = getFirestore();

	if (command === "reports") {
		// console.dir escapes the control characters in a report's text, which a terminal would interpret.
		console.dir(await listReports(firestore), { maxArrayLength: null });
	} else if (argument && (command === "suspend" || command === "restore")) {
		const result = await moderatePage(firestore, command, argument);
		if (!result.ok) throw new Error(`No page has the handle ${argument}`);
		console.log(`The status of ${argument} is now ${result.value}`);
	} else if (argument && command === "delete-account") {
		const auth = getAuth();
		const { uid } = await auth.getUserByEmail(argument);
		await eraseAccount({ auth, firestore, getCurrentTime: () => new Date() }, uid);
		console.log(`Deleted the account of ${argument}`);
	} else {
		throw new Error(USAGE);
	}
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
