import { APP_PREVIEW_URL, HOST, PORTS, PUBLIC_BASE_URL } from "../environment";
import { createDevDependencies } from "../functions/dependencies";
import { TEST_PASSWORD } from "../seed/createAccount";
import { SEED_ACCOUNTS, seedDatabase } from "../seed/seedDatabase";
import { startStack } from "./stack";

async function runDevelopment(): Promise<void> {
	const stack = await startStack({ expoArguments: ["--go"] });
	try {
		await seedDatabase(createDevDependencies());
		printSummary();
		await stack.exit;
	} finally {
		await stack.stop();
	}
}

function printSummary(): void {
	console.log(`\nWijha is running. Emails are printed here. Ctrl-C stops everything.\n`);
	console.log(`Browser preview  ${APP_PREVIEW_URL}`);
	console.log(`Expo Go          exp://${HOST}:${PORTS.expo}\n`);
	console.table(
		SEED_ACCOUNTS.map(({ plan, email, handle }) => ({
			plan,
			email,
			password: TEST_PASSWORD,
			page: `${PUBLIC_BASE_URL}/${handle}`,
		})),
	);
}

void runDevelopment();
