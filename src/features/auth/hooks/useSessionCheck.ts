import { noop } from "es-toolkit";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "@/services/services";

/** Ends a revoked session when the app returns to the foreground, instead of when its ID token expires. */
export function useSessionCheck(): void {
	const { auth } = useServices();
	useEffect(() => {
		const subscription = AppState.addEventListener("change", (appState) => {
			// The SDK signs a revoked user out by itself, and a network failure changes nothing.
			if (appState === "active") auth.reloadUser().catch(noop);
		});
		return () => subscription.remove();
	}, [auth]);
}
