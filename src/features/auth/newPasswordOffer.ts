import { create } from "zustand";
import { useAccountStore } from "@/stores/accountStore";

interface NewPasswordOffer {
	isPasswordRemoved: boolean;
}

/** Passes the offer from a sign-in screen, which unmounts with the new session, to AccountPrompts. */
export const useNewPasswordOffer = create<NewPasswordOffer | null>(() => null);

export function setNewPasswordOffer(offer: NewPasswordOffer | null): void {
	useNewPasswordOffer.setState(offer, true);
}

// An unanswered offer must not reach the next account.
useAccountStore.subscribe(({ session }) => {
	if (session.status === "signedOut") setNewPasswordOffer(null);
});
