import { selectPlan, useAccountStore } from "./accountStore";

// Timers pause while the device sleeps, so one long timer would fire late.
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Notifies the account store's subscribers when planExpiresAt passes. Returns a stop function. */
export function watchPlanExpiry(): () => void {
	let timer: ReturnType<typeof setTimeout> | undefined;

	function scheduleCheck(): void {
		clearTimeout(timer);
		const state = useAccountStore.getState();
		if (!state.user?.planExpiresAt || selectPlan(state) === "free") return;
		const remainingMs = state.user.planExpiresAt.getTime() - Date.now();
		timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_CHECK_INTERVAL_MS));
	}

	function checkExpiry(): void {
		if (selectPlan(useAccountStore.getState()) === "free") {
			// A new `user` object makes every selector and memoised value that depends on it run again.
			useAccountStore.setState(({ user }) => ({ user: user && { ...user } }));
		} else {
			scheduleCheck();
		}
	}

	scheduleCheck();
	const unsubscribe = useAccountStore.subscribe(scheduleCheck);
	return () => {
		unsubscribe();
		clearTimeout(timer);
	};
}
