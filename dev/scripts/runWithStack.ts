// Usage: runWithStack.ts COMMAND…
// Runs each command in turn against the development stack, which is started and stopped unless it is already running.
import { createWriteStream } from "node:fs";
import concurrently from "concurrently";
import { createDevDependencies } from "../functions/dependencies";
import { seedDatabase } from "../seed/seedDatabase";
import { isStackRunning, type Stack, startStack } from "./stack";

const LOG_PATH = "stack.log";

async function runWithStack(commands: string[]): Promise<void> {
	const stack = (await isStackRunning()) ? undefined : await startLoggedStack();
	try {
		await seedDatabase(createDevDependencies());
		const { result } = concurrently(commands, { maxProcesses: 1, raw: true });
		process.exitCode = await result.then(
			() => 0,
			() => 1,
		);
	} finally {
		await stack?.stop();
	}
}

function startLoggedStack(): Promise<Stack> {
	console.log(
		`Starting the emulators, the public site and Expo. Their output goes to ${LOG_PATH}.`,
	);
	return startStack({ expoArguments: ["--no-dev"], logStream: createWriteStream(LOG_PATH) });
}

void runWithStack(process.argv.slice(2));
