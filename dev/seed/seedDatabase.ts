import type { Plan } from "@wijha/domain";
import type { Dependencies } from "../../functions/src/dependencies";
import { getHandleRef } from "../../functions/src/lib/references";
import { createAccount, writePageContent } from "./createAccount";
import { DALLAH_CONTENT } from "./pages/dallah";
import { JOURI_CONTENT } from "./pages/jouri";
import { NIGHTFRAMES_CONTENT } from "./pages/nightframes";
import type { SeedContent } from "./pages/seedContent";
import { seedStatistics } from "./seedStatistics";
import { uploadPictures } from "./uploadPictures";

interface SeedAccount {
	plan: Plan;
	email: string;
	handle: string;
	seedContent: SeedContent;
}

export const SEED_ACCOUNTS: readonly SeedAccount[] = [
	{ plan: "free", email: "free@wijha.test", handle: "jouri", seedContent: JOURI_CONTENT },
	{
		plan: "starter",
		email: "starter@wijha.test",
		handle: "nightframes",
		seedContent: NIGHTFRAMES_CONTENT,
	},
	{ plan: "pro", email: "pro@wijha.test", handle: "dallah", seedContent: DALLAH_CONTENT },
];

/** Creates each seed account that does not exist yet. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
	await Promise.all(SEED_ACCOUNTS.map((account) => seedAccount(dependencies, account)));
}

async function seedAccount(dependencies: Dependencies, account: SeedAccount): Promise<void> {
	if ((await getHandleRef(dependencies.firestore, account.handle).get()).exists) return;
	const { uid } = await createAccount(dependencies, account);
	const content = await uploadPictures(dependencies, uid, account.seedContent);
	await writePageContent(dependencies.firestore, uid, content);
	// The Free page has no statistics, so that it shows the empty state.
	if (account.plan !== "free") await seedStatistics(dependencies, uid, content);
}
