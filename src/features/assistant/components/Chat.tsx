import { useNavigation } from "@react-navigation/native";
import { type AssistantRequest, cleanInput } from "@wijha/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useServices } from "@/services/services";
import { useIsGuest } from "@/stores/accountStore";
import { useIsOnline } from "@/stores/connectionStore";
import { usePageStore } from "@/stores/pageStore";
import { acknowledgeNotice, useIsNoticeAcknowledged } from "@/stores/settingsStore";
import {
	type Conversation,
	groupExchanges,
	hasPendingTranslation,
	type Prompt,
} from "../conversation";
import { useOutbox } from "../hooks/useOutbox";
import { useRoutePrompt } from "../hooks/useRoutePrompt";
import { ChatLoadBoundary } from "./ChatLoadBoundary";
import { ChatNotice } from "./ChatNotice";
import { Composer } from "./Composer";
import { ConsentSheet } from "./ConsentSheet";
import { EmptyChat } from "./EmptyChat";
import { ExchangeList } from "./ExchangeList";

interface ChatProps {
	conversation: Conversation;
	consentNoticeId: string;
	onRetryLoad(): void;
}

export function Chat({ conversation, consentNoticeId, onRetryLoad }: ChatProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { showToast } = useServices();
	const isGuest = useIsGuest();
	const isOnline = useIsOnline();
	const isPageReady = usePageStore(({ loadStatus }) => loadStatus === "ready");
	const hasConsent = useIsNoticeAcknowledged(consentNoticeId);
	const [draftText, setDraftText] = useState("");
	const [promptAwaitingConsent, setPromptAwaitingConsent] = useState<Prompt>();

	function openUpgrade(): void {
		if (isGuest) navigation.navigate("CreateAccount");
		else navigation.navigate("Plans", { limit: "assistantRequests" });
	}

	const outbox = useOutbox(conversation, openUpgrade);
	const { messages, quota } = conversation;
	const exchanges = groupExchanges(messages ?? [], outbox.outgoingMessages);
	const isQuotaExhausted = quota?.remainingUses === 0;
	const lastRefusal = exchanges.at(-1)?.outgoingMessage?.refusal;

	function sendPrompt(prompt: Prompt): void {
		Keyboard.dismiss();
		setDraftText((text) => (cleanInput(text) === prompt.text ? "" : text));
		outbox.sendPrompt(prompt);
	}

	function submitPrompt(prompt: Prompt): void {
		const isAlreadyAnswered =
			prompt.intent === "translateMissingText" &&
			hasPendingTranslation(exchanges.at(-1), usePageStore.getState().content);
		if (isAlreadyAnswered) showToast(t("assistant.translationReady"));
		else if (!isOnline) showToast(t("common.needsConnection"));
		else if (isQuotaExhausted) openUpgrade();
		else if (!hasConsent) setPromptAwaitingConsent(prompt);
		else sendPrompt(prompt);
	}

	function handleConsent(prompt: Prompt): void {
		acknowledgeNotice(consentNoticeId);
		setPromptAwaitingConsent(undefined);
		sendPrompt(prompt);
	}

	function editFailedRequest(request: AssistantRequest): void {
		setDraftText((text) => `${request.text}\n${text}`.trim());
		outbox.removeRequest(request);
	}

	useRoutePrompt(isPageReady && messages !== undefined && !outbox.isSending, submitPrompt);

	return (
		<Screen>
			<ScreenHeader title={t("assistant.title")}>
				{quota && (
					<Badge
						label={t("assistant.remainingUses", quota)}
						tone={isQuotaExhausted ? "warning" : "neutral"}
					/>
				)}
			</ScreenHeader>
			<ChatLoadBoundary conversation={conversation} onRetry={onRetryLoad}>
				{exchanges.length === 0 ? (
					<EmptyChat onSubmitPrompt={submitPrompt} />
				) : (
					<ExchangeList
						exchanges={exchanges}
						onSetActionStatus={conversation.setActionStatus}
						onEditRequest={editFailedRequest}
						onRetryRequest={outbox.retryRequest}
						onSubmitPrompt={submitPrompt}
					/>
				)}
				<Composer
					text={draftText}
					canSend={isOnline && !outbox.isSending}
					isFollowUp={exchanges.length > 0}
					onChangeText={setDraftText}
					onSubmitPrompt={submitPrompt}
				>
					<ChatNotice
						isQuotaExhausted={isQuotaExhausted || lastRefusal === "guestCapacityReached"}
						onUpgrade={openUpgrade}
					/>
				</Composer>
			</ChatLoadBoundary>
			{promptAwaitingConsent && (
				<ConsentSheet
					onAccept={() => handleConsent(promptAwaitingConsent)}
					onClose={() => setPromptAwaitingConsent(undefined)}
				/>
			)}
		</Screen>
	);
}
