import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { useAccountStore } from "@/stores/accountStore";
import { useConnectionStore } from "@/stores/connectionStore";
import { usePageStore } from "@/stores/pageStore";
import { useSettingsStore } from "@/stores/settingsStore";

// With a microtask, a query's result renders inside the `act` scope of the event that caused it.
notifyManager.setScheduler(queueMicrotask);

// React Query's garbage collection timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
	clearTimeout: (timeoutId) => clearTimeout(timeoutId),
	setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
	clearInterval: (intervalId) => clearInterval(intervalId),
});

beforeEach(() => {
	useAccountStore.setState(useAccountStore.getInitialState());
	useConnectionStore.setState(useConnectionStore.getInitialState());
	usePageStore.setState(usePageStore.getInitialState());
	useSettingsStore.setState(useSettingsStore.getInitialState());
});
