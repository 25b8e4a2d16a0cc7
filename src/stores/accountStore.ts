import { getEffectivePlan, type Plan, type User } from "@wijha/domain";
import { create } from "zustand";

export type Session =
	| { status: "loading" | "signedOut" | "guest" }
	| { status: "signedIn"; uid: string; email: string };

interface AccountState {
	session: Session;
	/** The signed-in user's document: the last copy from the server, or null before the first one. */
	user: User | null;
}

export const useAccountStore = create<AccountState>(() => ({
	session: { status: "loading" },
	user: null,
}));

export function selectPlan({ user }: AccountState): Plan {
	return user ? getEffectivePlan(user, new Date()) : "free";
}

export function usePlan(): Plan {
	return useAccountStore(selectPlan);
}

export function useIsGuest(): boolean {
	return useAccountStore(({ session }) => session.status === "guest");
}
