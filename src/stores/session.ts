import type { Services } from "@/services/services";
import { useAccountStore } from "./accountStore";
import { usePageStore } from "./pageStore";

export function startSession(_services: Services): () => void {
	useAccountStore.setState({ session: { status: "signedOut" } });
	return () => {};
}

export function enterGuestMode(): void {
	useAccountStore.setState({ session: { status: "guest" } });
	usePageStore.setState({ loadStatus: "ready" });
}

export function leaveGuestMode(): void {
	useAccountStore.setState({ session: { status: "signedOut" } });
}

export async function signOut({ auth }: Services): Promise<void> {
	await auth.signOut();
	useAccountStore.setState({ session: { status: "signedOut" }, user: null });
}

export async function removeDeletedAccount(services: Services, _uid: string): Promise<void> {
	await signOut(services);
}
