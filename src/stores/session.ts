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
