import { MAX_CRASH_STACK_LENGTH } from "@wijha/domain";
import { Platform } from "react-native";
import { APP_VERSION } from "@/lib/appVersion";
import type { CallFunction } from "./firebase/callFunction";

/** React Native ends the process after a fatal error, so the report gets this long to be sent. */
const FATAL_REPORT_DELAY_MS = 2000;

export interface CrashReporter {
	reportError(error: unknown): void;
}

export function createCrashReporter(callFunction: CallFunction): CrashReporter {
	return {
		reportError: (error) => {
			const stack = (error instanceof Error && error.stack) || String(error);
			callFunction("reportCrash", {
				stack: stack.slice(0, MAX_CRASH_STACK_LENGTH),
				platform: Platform.OS,
				appVersion: APP_VERSION,
			}).catch((reportingError: unknown) => console.warn("reportCrash failed", reportingError));
		},
	};
}

/** Reports the errors that no error boundary catches, such as those in event handlers and timers. */
export function reportUncaughtErrors(crashReporter: CrashReporter): void {
	const defaultHandler = ErrorUtils.getGlobalHandler();
	ErrorUtils.setGlobalHandler((error, isFatal) => {
		crashReporter.reportError(error);
		setTimeout(() => defaultHandler(error, isFatal), isFatal ? FATAL_REPORT_DELAY_MS : 0);
	});
}
