import type { Plan } from "@wijha/domain";
import type { Dependencies } from "../../functions/src/dependencies";
import { getHandleRef } from "../../functions/src/lib/references";
import { createAccount } from "./createAccount";

interface SeedAccount {
	plan: Plan;
	email: string;
	handle: string;
}

export const SEED_ACCOUNTS: readonly SeedAccount[] = [
	{ plan: "free", email: "free@wijha.test", handle: "jouri" },
	{ plan: "starter", email: "starter@wijha.test", handle: "nightframes" },
	{ plan: "pro", email: "pro@wijha.test", handle: "dallah" },
];

/** Creates each seed account that does not exist yet. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
	await Promise.all(SEED_ACCOUNTS.map((account) => seedAccount(dependencies, account)));
}

async function seedAccount(dependencies: Dependencies, account: SeedAccount): Promise<void> {
	if ((await getHandleRef(dependencies.firestore, account.handle).get()).exists) return;
	await createAccount(dependencies, account);
}
