import { type ReactNode, useState } from "react";
import { useAccountStore } from "@/stores/accountStore";
import { Chat } from "./components/Chat";
import { useGuestConversation } from "./hooks/useGuestConversation";
import { useOwnerConversation } from "./hooks/useOwnerConversation";

interface RetryProps {
	onRetryLoad(): void;
}

export function AssistantScreen(): ReactNode {
	const session = useAccountStore((state) => state.session);
	// A new key remounts the chat, which loads the history again.
	const [loadAttempt, setLoadAttempt] = useState(0);
	const retryLoad = (): void => setLoadAttempt(loadAttempt + 1);
	return session.status === "signedIn" ? (
		<OwnerChat key={loadAttempt} uid={session.uid} onRetryLoad={retryLoad} />
	) : (
		<GuestChat key={loadAttempt} onRetryLoad={retryLoad} />
	);
}

function OwnerChat({ uid, onRetryLoad }: RetryProps & { uid: string }): ReactNode {
	const conversation = useOwnerConversation(uid);
	return (
		<Chat
			conversation={conversation}
			consentNoticeId={`assistantConsent:${uid}`}
			onRetryLoad={onRetryLoad}
		/>
	);
}

function GuestChat({ onRetryLoad }: RetryProps): ReactNode {
	const conversation = useGuestConversation();
	return (
		<Chat
			conversation={conversation}
			consentNoticeId="assistantConsent:guest"
			onRetryLoad={onRetryLoad}
		/>
	);
}
