import * as z from "zod";
import { type Session, useAccountStore } from "./accountStore";
import { settingsSchema, useSettingsStore } from "./settingsStore";
import { createRecordStorage, type StorageDependencies } from "./storage/recordStorage";
import { createRetryingTask } from "./sync/retryingTask";

const preferencesSchema = z.object({
	settings: settingsSchema,
	// The Auth SDK reports a stored sign-in only after a request, which takes up to a minute on a bad connection.
	session: z.union([
		z.object({ status: z.enum(["signedOut", "guest"]) }),
		z.object({ status: z.literal("signedIn"), uid: z.string(), email: z.string() }),
	]),
});

interface Preferences {
	/** Loads the stored settings into their store, and resolves to the session that the app last had. */
	restorePreferences(): Promise<Session>;
	/** Stores every later change of the settings or the session. Returns a stop function. */
	persistChanges(): () => void;
}

export function createPreferences(dependencies: StorageDependencies): Preferences {
	const { crashReporter } = dependencies;
	const recordStorage = createRecordStorage(dependencies, "preferences", preferencesSchema);

	async function restorePreferences(): Promise<Session> {
		const preferences = await recordStorage.readRecord().catch(crashReporter.reportError);
		if (!preferences) return { status: "signedOut" };
		useSettingsStore.setState(preferences.settings);
		return preferences.session;
	}

	async function writePreferences(): Promise<void> {
		const { session } = useAccountStore.getState();
		const settings = useSettingsStore.getState();
		await recordStorage.writeRecord(preferencesSchema.parse({ settings, session }));
	}

	function persistChanges(): () => void {
		const saveTask = createRetryingTask({ runAttempt: writePreferences, crashReporter });
		const unsubscribeFromSettings = useSettingsStore.subscribe(saveTask.requestRun);
		const unsubscribeFromAccount = useAccountStore.subscribe(({ session }, previousState) => {
			if (session !== previousState.session) saveTask.requestRun();
		});
		return () => {
			unsubscribeFromSettings();
			unsubscribeFromAccount();
			saveTask.stop();
		};
	}

	return { restorePreferences, persistChanges };
}
