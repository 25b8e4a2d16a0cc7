import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { useConnectionStore } from "./connectionStore";
import { flushEdits, retryPageLoad } from "./pageStore";

/** Follows the network connection, and retries waiting work when it changes. Returns a stop function. */
export function watchConnection(): () => void {
	// NetInfo's reachability check polls a third-party host. A failed sync reveals a dead connection instead.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	return NetInfo.addEventListener(({ isConnected }) => {
		const isOnline = isConnected !== false;
		if (isOnline === useConnectionStore.getState().isOnline) return;
		useConnectionStore.setState({ isOnline });
		retryPageLoad();
	});
}

/** Sends edits before the system suspends the app, and retries waiting work when it returns. Returns a stop function. */
export function watchAppState(): () => void {
	const subscription = AppState.addEventListener("change", (appState) => {
		if (appState === "active") {
			// iOS delivers no connection change to a suspended app.
			NetInfo.refresh();
			retryPageLoad();
		} else {
			flushEdits();
		}
	});
	return () => subscription.remove();
}
