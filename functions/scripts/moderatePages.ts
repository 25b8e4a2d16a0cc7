// Runs with Application Default Credentials against the project in GOOGLE_CLOUD_PROJECT.
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { listReports, moderatePage } from "../src/reports/moderation";

const USAGE =
	"Usage: GOOGLE_CLOUD_PROJECT=ID npm run moderate -- reports | suspend HANDLE | restore HANDLE";

/** Returns the process's exit code. */
async function runCommand(
	[command, handle]: string[],
	projectId: string | undefined,
): Promise<number> {
	const firestore = projectId && getFirestore(initializeApp({ projectId }));
	if (firestore && command === "reports") {
		// console.dir escapes control characters, so a report's text cannot drive the terminal.
		console.dir(await listReports(firestore), { maxArrayLength: null });
		return 0;
	}
	if (firestore && handle && (command === "suspend" || command === "restore")) {
		const result = await moderatePage(firestore, command, handle);
		if (result.ok) console.log(`The status of ${handle} is now ${result.value}`);
		else console.error(`No page has the handle ${handle}`);
		return result.ok ? 0 : 1;
	}
	console.error(USAGE);
	return 2;
}

void runCommand(process.argv.slice(2), process.env.GOOGLE_CLOUD_PROJECT).then((exitCode) => {
	process.exitCode = exitCode;
});
