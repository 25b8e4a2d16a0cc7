import type { CrashReporter } from "@/services/crashReporter";
import { getRequestErrorReason } from "@/services/requestErrors";

interface RetryingTaskOptions {
	runAttempt(): Promise<void>;
	/** While this returns false, requestRun does nothing. */
	canRun?(): boolean;
	onAttemptEnd?(): void;
	crashReporter: CrashReporter;
}

interface RetryingTask {
	/** Starts an attempt now, or after the current one. Resolves when it has ended, even if it failed. */
	requestRun(): Promise<void>;
	/** Whether the last attempt failed. */
	hasFailed(): boolean;
	stop(): void;
}

const INITIAL_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 30_000;

/** Runs one attempt at a time, and repeats a failed one with jittered exponential backoff. */
export function createRetryingTask({
	runAttempt,
	canRun = () => true,
	onAttemptEnd,
	crashReporter,
}: RetryingTaskOptions): RetryingTask {
	let currentRun: Promise<void> | undefined;
	let retryTimer: ReturnType<typeof setTimeout> | undefined;
	let isRunRequested = false;
	let isStopped = false;
	let failureCount = 0;

	function requestRun(): Promise<void> {
		isRunRequested = true;
		// Starting in a microtask merges the calls of one tick, and lets an attempt call requestRun.
		currentRun ??= Promise.resolve().then(runRequestedAttempts);
		return currentRun;
	}

	async function runRequestedAttempts(): Promise<void> {
		while (isRunRequested && !isStopped && canRun()) {
			isRunRequested = false;
			clearTimeout(retryTimer);
			try {
				await runAttempt();
				failureCount = 0;
			} catch (error) {
				handleFailure(error);
			}
			if (!isStopped) onAttemptEnd?.();
		}
		currentRun = undefined;
	}

	function handleFailure(error: unknown): void {
		failureCount += 1;
		if (isStopped) return;
		const isUnexpected = getRequestErrorReason(error) === "unknown";
		if (isUnexpected && failureCount === 1) crashReporter.reportError(error);
		retryTimer = setTimeout(requestRun, getBackoffDelayMs(failureCount));
	}

	return {
		requestRun,
		hasFailed: () => failureCount > 0,
		stop: () => {
			isStopped = true;
			clearTimeout(retryTimer);
		},
	};
}

function getBackoffDelayMs(failureCount: number): number {
	const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
	return maxDelayMs * (0.5 + Math.random() / 2);
}
