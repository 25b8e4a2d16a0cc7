import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import type { Writable } from "node:stream";
import concurrently, { type ConcurrentlyResult } from "concurrently";
import { context as createBuildContext } from "esbuild";
import waitOn from "wait-on";
import firebaseConfig from "../../firebase.dev.json";
import { BUNDLE_OPTIONS } from "../../functions/bundleOptions";
import { FUNCTIONS_REGION, HOST, PORTS, PROJECT_ID } from "../environment";
import { INBOX_PORT, MAIL_HOST } from "../mail/mailAddresses";

const START_TIMEOUT_MS = 180_000;
const PROBE_TIMEOUT_MS = 1500;
const IS_LOOPBACK = HOST === "127.0.0.1";

const READINESS_RESOURCES = [
	`tcp:${HOST}:${PORTS.auth}`,
	`tcp:${HOST}:${PORTS.firestore}`,
	`tcp:${HOST}:${PORTS.publicSite}`,
	`tcp:${MAIL_HOST}:${INBOX_PORT}`,
	`tcp:localhost:${PORTS.expo}`,
	`http-get://${HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/initializeAccount`,
];

export interface StackOptions {
	/** Arguments for `expo start`, such as "--no-dev". */
	expoArguments: string[];
	/** Receives the output of every process. Without it, output goes to the terminal and Expo is interactive. */
	logStream?: Writable;
}

export interface Stack {
	/** Settles when every process has exited. The exit of one process stops the others. */
	exit: Promise<unknown>;
	stop(): Promise<void>;
}

/** Starts the emulators, the public site and Expo, and resolves when all of them answer. */
export async function startStack(options: StackOptions): Promise<Stack> {
	copyCanvasKit();
	const functionsBuild = await createBuildContext({
		...BUNDLE_OPTIONS,
		entryPoints: ["dev/functions/index.ts"],
		outdir: "dev/functions/dist",
	});
	await functionsBuild.rebuild();
	await functionsBuild.watch();

	const { commands, result } = startProcesses(options);
	const exit = Promise.allSettled([result]).then(() => functionsBuild.dispose());
	const stopStack = async (): Promise<void> => {
		for (const command of commands) command.kill("SIGINT");
		await exit;
	};
	const isReady = await Promise.race([isStackRunning(START_TIMEOUT_MS), exit.then(() => false)]);
	if (!isReady) {
		await stopStack();
		throw new Error(
			`A process exited, or these did not answer within ${START_TIMEOUT_MS} ms: ${READINESS_RESOURCES.join(", ")}`,
		);
	}
	return { exit, stop: stopStack };
}

export function isStackRunning(timeoutMs = PROBE_TIMEOUT_MS): Promise<boolean> {
	// A loaded callable answers GET with 400; the emulator answers 404 until it has loaded the functions.
	return waitOn({
		resources: READINESS_RESOURCES,
		timeout: timeoutMs,
		window: 0,
		simultaneous: 1,
		proxy: false,
		validateStatus: (status) => status === 400,
	}).then(
		() => true,
		() => false,
	);
}

function startProcesses({ expoArguments, logStream }: StackOptions): ConcurrentlyResult {
	const isInteractive = !logStream && process.stdout.isTTY;
	return concurrently(
		[
			{
				name: "firebase",
				command: `firebase emulators:start --config ${prepareEmulatorConfig()} --project ${PROJECT_ID}`,
				env: { METADATA_SERVER_DETECTION: "none", FUNCTIONS_DISCOVERY_TIMEOUT: "60" },
			},
			{ name: "mail", command: "tsx dev/mail/serveMail.ts" },
			{ name: "site", command: "tsx watch --clear-screen=false dev/scripts/servePublicSite.ts" },
			{
				name: "expo",
				command: [
					"expo start dev",
					`--port ${PORTS.expo}`,
					IS_LOOPBACK ? "--localhost" : "--lan",
					...expoArguments,
				].join(" "),
				raw: isInteractive,
				env: {
					EXPO_NO_TELEMETRY: "1",
					EXPO_OFFLINE: "1",
					EXPO_UNSTABLE_HEADLESS: isInteractive ? "0" : "1",
					// Metro calls Promise.withResolvers, which Node 20 lacks.
					NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} --require promise.withresolvers/auto`,
				},
			},
		],
		{
			killOthersOn: ["success", "failure"],
			killSignal: "SIGINT",
			prefixColors: ["auto"],
			outputStream: logStream,
		},
	);
}

/** Returns the path of a Firebase CLI config whose emulators listen on HOST. The CLI has no option for the host. */
function prepareEmulatorConfig(): string {
	if (IS_LOOPBACK) return "firebase.dev.json";
	writeFileSync("firebase.lan.json", JSON.stringify(firebaseConfig).replaceAll("127.0.0.1", HOST));
	return "firebase.lan.json";
}

/** The browser preview loads Skia's WebAssembly build from dev/public. */
function copyCanvasKit(): void {
	mkdirSync("dev/public", { recursive: true });
	for (const fileName of ["canvaskit.js", "canvaskit.wasm"]) {
		copyFileSync(require.resolve(`canvaskit-wasm/bin/full/${fileName}`), `dev/public/${fileName}`);
	}
}
