import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { NewPasswordSheet } from "@/components/account/NewPasswordSheet";
import { useAccountStore } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";
import { GuestDraftSheet } from "./components/GuestDraftSheet";
import { useSessionCheck } from "./hooks/useSessionCheck";
import { setNewPasswordOffer, useNewPasswordOffer } from "./newPasswordOffer";

/** Asks the signed-in user the questions that no screen owns, one at a time. */
export function AccountPrompts(): ReactNode {
	const navigation = useNavigation();
	const isDeleting = useAccountStore(({ user }) => user?.isDeleting);
	const passwordOffer = useNewPasswordOffer();
	const guestDraft = usePageStore((page) => page.waitingGuestDraft);
	// A postponed draft stays on the device, and is offered again at the next start.
	const [isDraftPostponed, setIsDraftPostponed] = useState(false);
	useSessionCheck();

	// A partly deleted account cannot be used. Settings offers to finish the deletion.
	useEffect(() => {
		if (isDeleting) navigation.navigate("Settings");
	}, [isDeleting, navigation]);

	if (isDeleting) return null;
	if (passwordOffer)
		return <NewPasswordSheet {...passwordOffer} onClose={() => setNewPasswordOffer(null)} />;
	if (guestDraft && !isDraftPostponed)
		return <GuestDraftSheet draft={guestDraft} onClose={() => setIsDraftPostponed(true)} />;
	return null;
}
