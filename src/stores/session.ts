import AsyncStorage from "@react-native-async-storage/async-storage";
import { isEqual } from "es-toolkit";
import { createId } from "@/lib/createId";
import { getDeviceLocale } from "@/lib/deviceLocale";
import type { AuthUser } from "@/services/firebase/authService";
import type { Services } from "@/services/services";
import { type Session, useAccountStore } from "./accountStore";
import { useConnectionStore } from "./connectionStore";
import { watchAppState, watchConnection } from "./deviceEvents";
import { eraseGuestMessages } from "./guestConversation";
import { enqueueStorageOperation, loadPage, unloadPage } from "./pageLoader";
import { watchPlanExpiry } from "./planExpiry";
import { createPreferences } from "./preferences";
import { useSettingsStore } from "./settingsStore";
import { openGuestPage } from "./sync/guestPage";
import { openOwnerPage } from "./sync/ownerPage";
import { eraseReplica } from "./sync/replica";
import { createReplicaStorage } from "./sync/replicaStorage";
import type { SyncDependencies } from "./sync/syncDependencies";

/** Restores the settings and the session, then keeps the session's page open. Returns a stop function. */
export function startSession(services: Services): () => void {
	const dependencies = createSyncDependencies(services);
	const { restorePreferences, persistChanges } = createPreferences(dependencies);
	const stopFunctions = [watchConnection(), watchAppState(), watchPlanExpiry()];
	let isStopped = false;

	restorePreferences().then((restoredSession) => {
		if (isStopped) return;
		stopFunctions.push(persistChanges(), watchSession(dependencies));
		useAccountStore.setState({ session: restoredSession });
		stopFunctions.push(
			services.auth.subscribeToAuthUser((authUser) => handleAuthUser(dependencies, authUser)),
		);
	});

	return () => {
		isStopped = true;
		for (const stop of stopFunctions) stop();
		unloadPage();
	};
}

export function enterGuestMode(): void {
	setSession({ status: "guest" });
}

/** Returns to Welcome. The draft stays on the device. */
export function leaveGuestMode(): void {
	setSession({ status: "signedOut" });
}

/** Pending edits stay on the device, and are sent when the same account signs in again. */
export async function signOut({ auth }: Services): Promise<void> {
	await auth.signOut();
	setSession({ status: "signedOut" });
}

/** Signs out and erases the device's copy of the deleted account `uid`. */
export async function removeDeletedAccount(services: Services, uid: string): Promise<void> {
	await signOut(services);
	await enqueueStorageOperation(() => eraseReplica(createSyncDependencies(services), uid));
}

function setSession(session: Session): void {
	if (!isEqual(session, useAccountStore.getState().session)) useAccountStore.setState({ session });
}

function handleAuthUser(dependencies: SyncDependencies, authUser: AuthUser | null): void {
	const { session } = useAccountStore.getState();
	if (authUser) {
		setSession({ status: "signedIn", uid: authUser.uid, email: authUser.email });
	} else if (session.status === "signedIn") {
		setSession({ status: "signedOut" });
		enqueueStorageOperation(() => eraseReplicaIfDeleting(dependencies, session.uid)).catch(
			dependencies.crashReporter.reportError,
		);
	}
}

/** Covers a deletion that another device requested, or whose response this one never received. */
async function eraseReplicaIfDeleting(dependencies: SyncDependencies, uid: string): Promise<void> {
	const state = await createReplicaStorage(dependencies, uid).readRecord();
	if (state?.user?.isDeleting) await eraseReplica(dependencies, uid);
}

function watchSession(dependencies: SyncDependencies): () => void {
	const { crashReporter } = dependencies;
	return useAccountStore.subscribe(({ session }, previousState) => {
		if (session === previousState.session) return;
		if (session.status === "signedIn") {
			loadPage((onChange) => openOwnerPage(dependencies, session.uid, onChange), crashReporter);
			eraseGuestMessages(dependencies).catch(crashReporter.reportError);
		} else if (session.status === "guest") {
			loadPage((onChange) => openGuestPage(dependencies, onChange), crashReporter);
		} else {
			unloadPage();
		}
	});
}

function createSyncDependencies(services: Services): SyncDependencies {
	return {
		...services,
		storage: AsyncStorage,
		createId,
		getPageLocale: () => getDeviceLocale(useSettingsStore.getState().appLanguage),
		isOnline: () => useConnectionStore.getState().isOnline,
	};
}
